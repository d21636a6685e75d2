import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../users/tables';

export const planQuotas = pgTable(
  'plan_quotas',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A month as YYYY-MM, or the one period of a guest, which never ends. */
    period: text().notNull(),
    used: integer().notNull().default(0),
    bonus: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.period] })],
);
