import { randomUUID } from 'node:crypto';

import { sessionSchema, tierSchema } from '@daymark/core/accounts/user';
import type { Endpoint } from '@daymark/core/api/endpoint';
import { endpoints } from '@daymark/core/api/endpoints';
import { MS_PER_DAY } from '@daymark/core/time/units';
import type { App } from '@daymark/server/app';

const PREMIUM_MS = 365 * MS_PER_DAY;

const testLogin = {
  summary: 'Sign in to a new account of any tier, for development only',
  method: 'POST',
  path: '/dev/login',
  access: 'public',
  body: endpoints.startGuestSession.body.extend({ tier: tierSchema.exclude(['guest']) }),
  reply: sessionSchema,
} as const satisfies Endpoint;

export function loginRoutes({ route, sessions }: App): void {
  route(testLogin, ({ body }) =>
    sessions.startForNewUser({
      isGuest: false,
      email: `${randomUUID()}@daymark.test`,
      homeTimeZone: body.homeTimeZone,
      premiumUntil: body.tier === 'premium' ? new Date(Date.now() + PREMIUM_MS) : null,
    }),
  );
}
