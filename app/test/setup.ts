import 'react-native-gesture-handler/jestSetup';

import { onlineManager } from '@tanstack/react-query';

import { phone as mockPhone, resetPhone } from './phone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));
jest.mock('expo-linking', () => ({ createURL: () => 'daymark://' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [mockPhone.locale],
  getCalendars: () => [mockPhone.calendar],
}));
jest.mock('expo-notifications', () =>
  require('./nativeNotifications').createNotificationsMock(() => mockPhone.notifications),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.4,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  getItem: (name: string) => mockPhone.keychain.get(name) ?? null,
  setItem: (name: string, value: string) => mockPhone.keychain.set(name, value),
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: (listener: (state: { isConnected: boolean }) => void) => {
    mockPhone.connectionListeners.add(listener);
    listener(mockPhone);
    return () => mockPhone.connectionListeners.delete(listener);
  },
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: ({ id }: { id: string }) => {
    const file = () => mockPhone.disk.get(id) ?? mockPhone.disk.set(id, new Map()).get(id)!;
    return {
      getString: (key: string) => file().get(key),
      getAllKeys: () => [...file().keys()],
      remove: (key: string) => file().delete(key),
      set: (key: string, value: string) => {
        if (mockPhone.isDiskFull) throw new Error('No space left');
        file().set(key, value);
      },
    };
  },
}));

jest.mock('@/services/api/backend', () => ({
  connect: (token?: string) => mockPhone.api.connect(token),
}));
jest.mock('@/services/payments/submitCard', () => require('../../dev/app/payments'));
jest.mock('@/services/billing/store', () => require('../../dev/app/billing'));
jest.mock('@/services/crashReports/hasFirebase', () => ({ hasFirebase: true }));
jest.mock('@/lib/posterFiles', () => ({ findPosterFile: () => undefined }));
jest.mock(
  '../src/generated/destinations.json',
  () => require('../../dev/app/sampleGuide').sampleDestinations,
  { virtual: true },
);

// Libraries warn that scroll views have no native node, which none has in Jest.
const NO_NATIVE_NODE = /scrollable node handle|animatedRef is not initialized/;
const { warn } = console;
console.warn = (...parts) => NO_NATIVE_NODE.test(String(parts[0])) || warn(...parts);

// React captures a stack for each element in development, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-05-01T09:00:00Z') });
  resetPhone();
  onlineManager.setOnline(true);
});
