import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { WITH_ZONE } from '../../db/columns';
import { users } from '../users/tables';

export const subscriptions = pgTable(
  'subscriptions',
  {
    seller: text().notNull(),
    purchaseId: text().notNull(),
    /** The row outlives its account, so that old proof of a refunded purchase is still known to be old. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    endsAt: timestamp(WITH_ZONE).notNull(),
    isTrial: boolean().notNull(),
    willRenew: boolean().notNull(),
    /** When the seller said so. News can arrive out of order. */
    statedAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seller, table.purchaseId] }),
    index('subscriptions_by_user').on(table.userId),
  ],
);
