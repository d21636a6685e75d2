import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { WITH_ZONE } from '../../db/columns';

/** A migration makes it UNLOGGED, so that counting waits for no disk sync. A database crash empties it. */
export const rateWindows = pgTable('rate_windows', {
  /** A hash, so that no network or e-mail address is kept here. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(WITH_ZONE).notNull(),
});
