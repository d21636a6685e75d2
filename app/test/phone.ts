import { Dimensions } from 'react-native';

import { createFakeApi } from '../../dev/app/fakeApi';
import { createNotificationCenter } from './nativeNotifications';

const freshPhone = () => ({
  api: createFakeApi(),
  /** MMKV's files, by id. They outlive a restart of the app. */
  disk: new Map<string, Map<string, string>>(),
  isDiskFull: false,
  keychain: new Map<string, string>(),
  notifications: createNotificationCenter(),
  isConnected: true,
  connectionListeners: new Set<(state: { isConnected: boolean }) => void>(),
  locale: { languageTag: 'en-GB', temperatureUnit: 'celsius' },
  calendar: { uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/London' },
});

/** The device and the server that the mocked native modules read. Each test gets new ones. */
export const phone = freshPhone();

export function resetPhone() {
  setFontScale(1);
  Object.assign(phone, freshPhone());
}

/** Sets the system's text size. React Native's own Jest preset starts with a `fontScale` of 2. */
export function setFontScale(fontScale: number) {
  const window = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window, screen: window });
}
