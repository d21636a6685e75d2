import type { OwnSight } from '@daymark/core/trips/picks';
import type { Preferences } from '@daymark/core/trips/preferences';
import type { Stage, TripStatus, TripStop } from '@daymark/core/trips/trip';
import {
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { creationTime, WITH_ZONE } from '../../db/columns';
import { users } from '../users/tables';

/** Its place is a copy, so that the trip still opens after the atlas has changed. */
export type StoredStop = Omit<TripStop, 'transport'>;
export type StoredStops = [first: StoredStop, ...later: StoredStop[]];

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    stops: json().$type<StoredStops>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    datesReason: text(),
    adults: integer().notNull(),
    children: integer().notNull(),
    preferences: json().$type<Preferences>().notNull(),
    pickedSights: json().$type<string[]>().notNull(),
    ownSights: json().$type<OwnSight[]>().notNull(),
    status: text().$type<TripStatus>().notNull(),
    stage: text().$type<Stage>(),
    generationFailed: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
    ...creationTime,
    updatedAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [index('trips_by_owner').on(table.ownerId)],
);
