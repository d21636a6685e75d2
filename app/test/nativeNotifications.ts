import type { NotificationRequestInput } from 'expo-notifications';

type Response = { notification: { request: NotificationRequestInput } };

/** The notification state of a freshly installed app. */
export const createNotificationCenter = () => ({
  permission: { status: 'undetermined', granted: false, canAskAgain: true } as object,
  /** The permission after the user has answered the prompt. */
  promptResult: { status: 'granted', granted: true, canAskAgain: true },
  promptCount: 0,
  channelIds: new Set<string>(),
  scheduled: new Map<string, NotificationRequestInput>(),
  lastResponse: null as Response | null,
  responseListeners: new Set<(response: Response) => void>(),
});

/** A mock of expo-notifications that is backed by the state that `getCenter` returns. */
export const createNotificationsMock = (
  getCenter: () => ReturnType<typeof createNotificationCenter>,
) => ({
  AndroidImportance: { DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string) => getCenter().channelIds.add(id),
  getPermissionsAsync: async () => getCenter().permission,
  requestPermissionsAsync: async () => {
    const center = getCenter();
    const canPrompt = require('react-native').Platform.OS === 'ios' || center.channelIds.size > 0;
    if (canPrompt) {
      center.promptCount += 1;
      center.permission = center.promptResult;
    }
    return center.permission;
  },
  getAllScheduledNotificationsAsync: async () => [...getCenter().scheduled.values()],
  scheduleNotificationAsync: async (request: NotificationRequestInput) => {
    getCenter().scheduled.set(request.identifier!, request);
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (id: string) => void getCenter().scheduled.delete(id),
  getLastNotificationResponse: () => getCenter().lastResponse,
  clearLastNotificationResponse: () => (getCenter().lastResponse = null),
  addNotificationResponseReceivedListener: (listener: (response: Response) => void) => {
    getCenter().responseListeners.add(listener);
    return { remove: () => getCenter().responseListeners.delete(listener) };
  },
});
