import { z } from 'zod';

import { accountExportSchema } from '../accounts/accountExport';
import { quotaSchema } from '../accounts/quota';
import { sessionSchema, tokenSchema, userSchema } from '../accounts/user';
import { countryCodeSchema } from '../places/country';
import { timeZoneSchema } from '../time/zones';
import { emptySchema, type Endpoints } from './endpoint';

export const accountEndpoints = {
  startGuestSession: {
    summary: 'Start a session with no account',
    method: 'POST',
    path: '/auth/guest',
    access: 'public',
    rate: 'new-guest',
    body: z.object({ homeTimeZone: timeZoneSchema.default('UTC') }),
    reply: sessionSchema,
  },
  refreshSession: {
    summary: 'Exchange a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    body: z.object({ refreshToken: tokenSchema }),
    reply: sessionSchema,
  },
  getUser: {
    summary: 'The caller',
    method: 'GET',
    path: '/me',
    access: 'guest',
    reply: userSchema,
  },
  changeProfile: {
    summary: "Change the caller's passport or home time zone",
    method: 'PATCH',
    path: '/me',
    access: 'guest',
    body: z
      .object({ passport: countryCodeSchema.nullable(), homeTimeZone: timeZoneSchema })
      .partial(),
    reply: userSchema,
  },
  exportAccount: {
    summary: 'Everything that is kept about the caller',
    method: 'GET',
    path: '/me/export',
    access: 'guest',
    rate: 'export',
    reply: accountExportSchema,
  },
  deleteAccount: {
    summary: 'Delete the caller, with their trips and sessions',
    method: 'DELETE',
    path: '/me',
    access: 'guest',
    reply: emptySchema,
  },
  getQuota: {
    summary: 'Plans used and allowed this month',
    method: 'GET',
    path: '/quota',
    access: 'guest',
    reply: quotaSchema,
  },
} as const satisfies Endpoints;
