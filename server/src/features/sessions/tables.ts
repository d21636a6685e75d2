import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { creationTime, WITH_ZONE } from '../../db/columns';
import { users } from '../users/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...creationTime,
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** One row for each pair of tokens that was handed out and may still be held. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessHash: text().primaryKey(),
    refreshHash: text().notNull().unique('token_pairs_by_refresh_hash'),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** How many refreshes lie between the session's first pair and this one. */
    rotation: integer().notNull(),
    accessExpiresAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index('token_pairs_by_session').on(table.sessionId)],
);
