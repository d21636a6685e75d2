import { PLAN_LIMITS, type Quota } from '@daymark/core/accounts/quota';
import type { Session } from '@daymark/core/accounts/user';
import type { ApiClient } from '@daymark/core/api/endpoints';

import { addMonths, monthKeyOf } from '@/lib/calendar';

import { createWorld, refusal, type World } from './world';

export function fakeAccounts(world: World): Partial<ApiClient> {
  const session = (): Session => ({
    accessToken: world.accessToken,
    refreshToken: world.user.id,
    user: world.user,
  });
  return {
    startGuestSession: async () => session(),
    refreshSession: async ({ body }) => {
      if (body.refreshToken !== world.user.id)
        throw refusal('unauthorized', 'Your session has ended');
      return session();
    },
    getUser: async () => world.user,
    getQuota: async () => quotaIn(world),
    changeProfile: async ({ body }) => (world.user = { ...world.user, ...body }),
    exportAccount: async () => ({
      exportedAt: new Date().toISOString(),
      user: world.user,
      quota: quotaIn(world),
      signIns: [],
      subscriptions: [],
      shareLinks: [],
      bookedStays: [...world.bookedStays.values()],
      trips: [...world.trips.values()].map((trip) => ({ ...trip, messages: [] })),
    }),
    deleteAccount: async () => {
      Object.assign(world, createWorld());
      return {};
    },
  };
}

function quotaIn({ user: { id, tier }, plansUsed }: World): Quota {
  const monthKey = monthKeyOf(new Date().toISOString());
  return {
    userId: id,
    monthKey,
    used: plansUsed,
    limit: PLAN_LIMITS[tier],
    bonus: 0,
    resetsOn: tier === 'guest' ? null : `${addMonths(monthKey, 1)}-01`,
  };
}
