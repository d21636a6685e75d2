import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderWords } from '@/words/reminders';

import {
  type NotificationPermissionState,
  type Notifications,
  type ReminderNotification,
  reminderTargetSchema,
} from './types';

const CHANNEL_ID = 'morning-reminders';

// Without a handler, a notification that fires while the app is in the foreground is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // On Android, a silent notification shows no banner.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  getPermission: async () => toPermissionState(await getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    await requestPermissionsAsync();
  },

  async replaceScheduled(reminders) {
    const unscheduled = new Map(reminders.map((reminder) => [getIdentifier(reminder), reminder]));
    for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
      const reminder = unscheduled.get(identifier);
      const isCurrent = reminder?.title === content.title && reminder.body === content.body;
      if (isCurrent) unscheduled.delete(identifier);
      else await cancelScheduledNotificationAsync(identifier);
    }

    if (unscheduled.size > 0) await createChannel();
    for (const [identifier, { title, body, fireAt, target }] of unscheduled) {
      await scheduleNotificationAsync({
        identifier,
        content: { title, body, data: target, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    }
  },

  watchTaps(onTap) {
    function handleResponse(response: NotificationResponse | null): void {
      const target = reminderTargetSchema.safeParse(response?.notification.request.content.data);
      if (!target.success) return;
      clearLastNotificationResponse();
      onTap(target.data);
    }
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Includes the time, because iOS reports a pending date trigger only as a relative interval. */
function getIdentifier({ target, fireAt }: ReminderNotification): string {
  return `${target.tripId}/${target.day}/${fireAt.getTime()}`;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: reminderWords.label,
    importance: AndroidImportance.DEFAULT,
  });
}

function toPermissionState({
  status,
  granted,
  canAskAgain,
  ios,
}: NotificationPermissionsStatus): NotificationPermissionState {
  if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  // On Android, `granted` can be true while the app's notifications are disabled in Settings.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}
