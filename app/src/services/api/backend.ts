import { onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';

import type { Connect } from './client';
import { createHttpClient } from './http';

/** Import this as `@/services/api/backend`, the name by which Metro and Jest replace it. */
export const connect: Connect = (accessToken) =>
  createHttpClient({
    baseUrl: apiAddress(),
    accessToken,
    isOnline: () => onlineManager.isOnline(),
  });

function apiAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (address) return address.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building for a phone");
}
