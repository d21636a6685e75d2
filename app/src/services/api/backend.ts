import { onlineManager } from '@tanstack/react-query';

import type { Connect } from './client';
import { createHttpClient } from './http';
import { getServerUrl } from './serverUrl';

/** Import this as `@/services/api/backend`, the name by which Metro and Jest replace it. */
export const connect: Connect = (accessToken) =>
  createHttpClient({
    baseUrl: getServerUrl(),
    accessToken,
    isOnline: () => onlineManager.isOnline(),
  });
