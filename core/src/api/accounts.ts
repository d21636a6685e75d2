import { z } from 'zod';

import { quotaSchema } from '../accounts/quota';
import { sessionSchema, userSchema } from '../accounts/user';
import { typedText } from '../text';
import { timeZoneSchema } from '../time/zones';
import type { Endpoints } from './endpoint';

export const accountEndpoints = {
  startGuestSession: {
    summary: 'Start a session with no account',
    method: 'POST',
    path: '/auth/guest',
    access: 'public',
    body: z.object({ homeTimeZone: timeZoneSchema.default('UTC') }),
    reply: sessionSchema,
  },
  refreshSession: {
    summary: 'Exchange a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    body: z.object({ refreshToken: typedText(500) }),
    reply: sessionSchema,
  },
  getUser: {
    summary: 'The caller',
    method: 'GET',
    path: '/me',
    access: 'guest',
    reply: userSchema,
  },
  getQuota: {
    summary: 'Plans used and allowed this month',
    method: 'GET',
    path: '/quota',
    access: 'guest',
    reply: quotaSchema,
  },
} as const satisfies Endpoints;
