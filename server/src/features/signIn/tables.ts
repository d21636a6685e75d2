import type { Provider } from '@daymark/core/accounts/signIn';
import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { creationTime, WITH_ZONE } from '../../db/columns';
import { users } from '../users/tables';

/** Who a provider says that someone is. An address that it has not verified is left out. */
export type Identity = { subject: string; email: string | null; refreshToken: string | null };

/** One row for each sign-in e-mail that can still be used. */
export const emailCodes = pgTable(
  'email_codes',
  {
    linkHash: text().primaryKey(),
    email: text().notNull(),
    ticketHash: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index('email_codes_by_ticket').on(table.ticketHash)],
);

/** A visit to Apple or Google. Its callback trades `stateHash` for `codeHash` and `identity`. */
export const providerVisits = pgTable('provider_visits', {
  ticketHash: text().primaryKey(),
  provider: text().$type<Provider>().notNull(),
  stateHash: text().unique('provider_visits_by_state'),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  returnUrl: text().notNull(),
  codeHash: text(),
  identity: json().$type<Identity>(),
  expiresAt: timestamp(WITH_ZONE).notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<Provider>().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to be revoked when the account is deleted, as Apple requires. */
    refreshToken: text(),
    ...creationTime,
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_by_user').on(table.userId),
  ],
);
