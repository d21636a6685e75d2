import type { AccountExport } from '@daymark/core/accounts/accountExport';
import type { User } from '@daymark/core/accounts/user';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { Log } from '../../log';
import { listSubscriptions } from '../billing/store';
import { MAX_MESSAGES_KEPT, readMessages, toMessage } from '../chat/store';
import { listBookedStays } from '../checkout/bookedStays';
import { purgeOwnerlessCheckouts } from '../checkout/store';
import { readQuota } from '../quota/store';
import { shareLinks } from '../shares/tables';
import type { OpenIdProviders } from '../signIn/openId';
import { identities } from '../signIn/tables';
import type { TripService } from '../trips/service';
import { users } from '../users/tables';

export type AccountDataService = {
  gather(user: User): Promise<AccountExport>;
  erase(userId: string): Promise<void>;
};

type Tools = {
  db: Database;
  trips: Pick<TripService, 'list' | 'read'>;
  providers: OpenIdProviders;
  log: Log;
};

export function createAccountDataService({ db, trips, providers, log }: Tools): AccountDataService {
  const identitiesOf = (userId: string): Promise<(typeof identities.$inferSelect)[]> =>
    db.select().from(identities).where(eq(identities.userId, userId));

  async function tripsOf(ownerId: string): Promise<AccountExport['trips']> {
    const whole = [];
    for (const { id } of await trips.list(ownerId)) {
      const latestFirst = await readMessages(db, id, { limit: MAX_MESSAGES_KEPT });
      whole.push({
        ...(await trips.read({ id, ownerId })),
        messages: latestFirst.map(toMessage).reverse(),
      });
    }
    return whole;
  }

  async function listShareLinks(ownerId: string): Promise<AccountExport['shareLinks']> {
    const rows = await db.select().from(shareLinks).where(eq(shareLinks.ownerId, ownerId));
    return rows.map(({ id, targetType, targetId, title, revoked, createdAt }) => ({
      id,
      targetType,
      targetId,
      title,
      revoked,
      createdAt: createdAt.toISOString(),
    }));
  }

  return {
    async gather(user) {
      const [quota, signIns, subscriptions, bookedStays, links, ownTrips] = await Promise.all([
        readQuota(db, user),
        identitiesOf(user.id),
        listSubscriptions(db, user.id),
        listBookedStays(db, user.id),
        listShareLinks(user.id),
        tripsOf(user.id),
      ]);
      return {
        exportedAt: new Date().toISOString(),
        user,
        quota,
        signIns: signIns.map(({ provider, subject }) => ({ provider, subject })),
        subscriptions,
        bookedStays,
        shareLinks: links,
        trips: ownTrips,
      };
    },

    async erase(userId) {
      const held = await identitiesOf(userId);
      await db.delete(users).where(eq(users.id, userId));
      await purgeOwnerlessCheckouts(db);
      // A provider's outage is no reason to keep someone's data.
      for (const { provider, refreshToken } of held) {
        if (!refreshToken) continue;
        await providers[provider]
          ?.revoke(refreshToken)
          .catch((err: unknown) => log.warn({ err, provider }, 'A token was not revoked'));
      }
    },
  };
}
