import type { Subscription } from '@daymark/core/accounts/subscription';
import type { billingEndpoints } from '@daymark/core/api/billing';
import type { ApiClient } from '@daymark/core/api/endpoints';

import { sandboxPurchaseSchema } from '../src/sandboxPurchase';
import { refusal, type World } from './world';

export function fakeBilling(world: World): Pick<ApiClient, keyof typeof billingEndpoints> {
  let subscription: Subscription | null = null;
  return {
    getSubscription: async () => ({ subscription }),
    provePurchase: async ({ body: { seller, proof } }) => {
      const purchase = sandboxPurchaseSchema.parse(JSON.parse(proof));
      if (purchase.buyerId !== world.user.id)
        throw refusal('conflict', 'That purchase belongs to another account');
      subscription = { ...purchase, seller, endsAt: purchase.endsAt.toISOString() };
      world.user = { ...world.user, tier: 'premium' };
      return world.user;
    },
  };
}
