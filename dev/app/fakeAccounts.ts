import { PLAN_LIMITS } from '@daymark/core/accounts/quota';
import type { Session } from '@daymark/core/accounts/user';
import type { ApiClient } from '@daymark/core/api/endpoints';

import { addMonths, monthKeyOf } from '@/lib/calendar';

import { refusal, type World } from './world';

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
    getQuota: async () => {
      const { tier } = world.user;
      const monthKey = monthKeyOf(new Date().toISOString());
      return {
        monthKey,
        used: world.plansUsed,
        limit: PLAN_LIMITS[tier],
        bonus: 0,
        resetsOn: tier === 'guest' ? null : `${addMonths(monthKey, 1)}-01`,
      };
    },
  };
}
