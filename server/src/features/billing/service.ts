import type { PurchaseProof, Subscription } from '@daymark/core/accounts/subscription';
import type { User } from '@daymark/core/accounts/user';

import type { Database } from '../../db/database';
import { ApiError, fieldError, notFound } from '../../http/apiError';
import type { Sellers } from './seller';
import { listSubscriptions, recordStatement } from './store';

export type BillingService = {
  current(userId: string): Promise<Subscription | null>;
  prove(userId: string, proof: PurchaseProof): Promise<User>;
  takeNotification(seller: string, body: unknown): Promise<void>;
};

export function createBillingService(db: Database, sellers: Sellers): BillingService {
  return {
    async current(userId) {
      const [longest] = await listSubscriptions(db, userId);
      return longest && new Date(longest.endsAt) > new Date() ? longest : null;
    },

    async prove(userId, { seller, proof }) {
      const statement = await sellers.get(seller)?.verify(proof);
      if (!statement) throw fieldError('seller', 'This server takes no purchases from that store');
      const owner = await recordStatement(db, seller, statement, userId);
      await statement.acknowledge?.();
      if (owner?.id === userId) return owner;
      throw new ApiError(
        'conflict',
        'That purchase belongs to another Daymark account. Sign in to that one to use it',
      );
    },

    async takeNotification(name, body) {
      const seller = sellers.get(name);
      if (!seller?.readNotification) throw notFound('store');
      const statement = await seller.readNotification(body);
      if (statement && (await recordStatement(db, name, statement)))
        await statement.acknowledge?.();
    },
  };
}
