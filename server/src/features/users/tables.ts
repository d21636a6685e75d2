import { boolean, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { creationTime, WITH_ZONE } from '../../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  isGuest: boolean().notNull(),
  email: text().unique(),
  /** A member is Premium until this instant, so nothing has to run when a subscription ends. */
  premiumUntil: timestamp(WITH_ZONE),
  trialEndsAt: timestamp(WITH_ZONE),
  homeTimeZone: text().notNull(),
  passport: text(),
  ...creationTime,
});
