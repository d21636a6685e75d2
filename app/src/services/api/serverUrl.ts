import { Platform } from 'react-native';

/** Returns the server's base URL, with no trailing slash. */
export function getServerUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (url) return url.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building for a phone");
}
