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

  async listScheduled() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body } }) => ({
      id: identifier,
      title,
      body,
    }));
  },

  async schedule({ id, title, body, fireAt, target }) {
    await createChannel();
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  },

  cancel: cancelScheduledNotificationAsync,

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
