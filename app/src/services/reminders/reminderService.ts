import { listReminders, type Reminder } from '@daymark/core/reminders/reminders';
import { focusManager } from '@tanstack/react-query';
import type { createStore } from 'jotai';

import {
  areRemindersEnabledAtom,
  hasRequestedPermissionAtom,
  nextReminderAtom,
  notificationPermissionAtom,
} from '@/atoms/reminders';
import { formatterAtom } from '@/atoms/settings';
import { tripLibraryAtom, tripListAtom, tripsSnapshotAtom } from '@/atoms/trips';
import { crashReports } from '@/services/crashReports/crashReports';

import { notifications } from './notifications';
import { scheduleReminders } from './scheduleReminders';
import { toNotification } from './toNotification';

/** Batches a burst of changes, and keeps the work out of the render that follows them. */
const SYNC_DELAY_MS = 1000;

export type ReminderService = {
  /** Shows the system prompt, if the system still allows it. Never rejects. */
  requestPermission: () => Promise<void>;
  /** Returns the function that stops the service. */
  start: () => () => void;
};

/** Keeps the device's scheduled notifications equal to the reminders of the cached trips. */
export function createReminderService(state: ReturnType<typeof createStore>): ReminderService {
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let lastSync = Promise.resolve();

  function listEnabledReminders(): Reminder[] {
    const library = state.get(tripLibraryAtom);
    const isAllowed = state.get(notificationPermissionAtom) === 'granted';
    if (!library || !isAllowed || !state.get(areRemindersEnabledAtom)) return [];
    return listReminders(state.get(tripListAtom), library.readTrip, new Date());
  }

  function shouldRequestPermission(): boolean {
    return (
      state.get(areRemindersEnabledAtom) &&
      !state.get(hasRequestedPermissionAtom) &&
      state.get(tripListAtom).some(({ status }) => status === 'ready')
    );
  }

  async function syncNotifications(): Promise<void> {
    state.set(notificationPermissionAtom, await notifications.getPermission());
    // Not awaited: the user may leave the prompt unanswered.
    if (shouldRequestPermission()) void requestPermission();
    const format = state.get(formatterAtom);
    const reminders = listEnabledReminders();
    await scheduleReminders(reminders, format);
    const [next] = reminders;
    state.set(nextReminderAtom, next && toNotification(next, format));
  }

  function cancelScheduledSync(): void {
    clearTimeout(syncTimer);
    syncTimer = undefined;
  }

  function syncNow(): void {
    cancelScheduledSync();
    lastSync = lastSync.then(syncNotifications).catch(crashReports.record);
  }

  function scheduleSync(): void {
    syncTimer ??= setTimeout(syncNow, SYNC_DELAY_MS);
  }

  async function requestPermission(): Promise<void> {
    state.set(hasRequestedPermissionAtom, true);
    await notifications.requestPermission().catch(crashReports.record);
    syncNow();
  }

  function start(): () => void {
    const unsubscribers = [
      state.sub(tripsSnapshotAtom, scheduleSync),
      state.sub(formatterAtom, scheduleSync),
      state.sub(areRemindersEnabledAtom, syncNow),
      // Fires on both transitions: timers stop in the background, and Settings may change the permission.
      focusManager.subscribe(syncNow),
    ];
    scheduleSync();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      cancelScheduledSync();
    };
  }

  return { requestPermission, start };
}
