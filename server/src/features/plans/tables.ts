import type { Day } from '@daymark/core/plan/day';
import type { Unplaced } from '@daymark/core/trips/picks';
import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { asciiJson } from '../../db/columns';
import { trips } from '../trips/tables';
import type { History } from './lastWriteWins';

/** A plan is read and edited whole, so it is one row. No id inside it can reach another trip. */
export const plans = pgTable('plans', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  days: asciiJson().$type<Day[]>().notNull(),
  departure: asciiJson().$type<Day>(),
  unplaced: json().$type<Unplaced[]>().notNull(),
  /** For finding an item's trip without opening each document. */
  itemIds: text().array().notNull(),
  /** For looking up a trip's venues without parsing its days. */
  venueIds: json().$type<string[]>().notNull().default([]),
});

/** Who last wrote each item or day that has been edited, and when. */
export const editHistories = pgTable(
  'edit_histories',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    subjectId: text().notNull(),
    history: json().$type<History>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.subjectId] })],
);

/** The keys of the requests whose edits have been taken. */
export const editKeys = pgTable(
  'edit_keys',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    key: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.key] })],
);
