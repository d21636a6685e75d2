import { MS_PER_HOUR } from '@daymark/core/time/units';

import type { NotificationPermissionState, Notifications, ReminderNotification } from './types';

const POLL_INTERVAL_MS = 30_000;
/** A reminder is skipped if the computer was asleep for longer than this after its time. */
const MAX_DELAY_MS = 4 * MS_PER_HOUR;

const PERMISSION_STATES: Record<NotificationPermission, NotificationPermissionState> = {
  granted: 'granted',
  default: 'requestable',
  denied: 'blocked',
};

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

let scheduled: ReminderNotification[] = [];
let pollTimer: ReturnType<typeof setInterval> | undefined;

/** Browsers cannot schedule a notification, so reminders appear only while the app has a tab open. */
export const notifications: Notifications = {
  getPermission: async () =>
    isSupported ? PERMISSION_STATES[Notification.permission] : 'unsupported',

  async requestPermission() {
    if (isSupported) await Notification.requestPermission();
  },

  async listScheduled() {
    // The scheduler cancels a notification whose time has passed, so it must be shown first.
    showDueReminders();
    return scheduled;
  },

  schedule: async (notification) => setScheduled([...scheduled, notification]),

  cancel: async (id) => setScheduled(scheduled.filter((notification) => notification.id !== id)),

  // The service worker handles a click by opening the notification's `data.url`.
  watchTaps: () => () => undefined,
};

function setScheduled(pending: ReminderNotification[]): void {
  scheduled = pending;
  clearInterval(pollTimer);
  // Polling, because a long timeout overflows after 24 days and is suspended during sleep.
  if (pending.length > 0) pollTimer = setInterval(showDueReminders, POLL_INTERVAL_MS);
}

function showDueReminders(): void {
  const nowMs = Date.now();
  const due = scheduled.filter(({ fireAt }) => fireAt.getTime() <= nowMs);
  scheduled = scheduled.filter((reminder) => !due.includes(reminder));
  for (const reminder of due) {
    if (nowMs - reminder.fireAt.getTime() < MAX_DELAY_MS) void showReminder(reminder);
  }
}

async function showReminder({ title, body, target }: ReminderNotification): Promise<void> {
  const url = `/app/trips/${target.tripId}?day=${target.day}`;
  const registration = await navigator.serviceWorker.ready;
  // The tag makes several open tabs show one notification.
  await registration.showNotification(title, { body, tag: url, data: { url } });
}
