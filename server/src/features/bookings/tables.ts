import type { TransportBooking, TransportType } from '@daymark/core/bookings/transport';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { WITH_ZONE } from '../../db/columns';
import { trips } from '../trips/tables';

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    type: text().$type<TransportType>().notNull(),
    carrier: text().notNull(),
    number: text().notNull(),
    fromCode: text().notNull(),
    fromName: text().notNull(),
    toCode: text().notNull(),
    toName: text().notNull(),
    departAt: timestamp(WITH_ZONE).notNull(),
    departTz: text().notNull(),
    arriveAt: timestamp(WITH_ZONE).notNull(),
    arriveTz: text().notNull(),
    reference: text().notNull(),
    source: text().$type<TransportBooking['source']>().notNull().default('typed'),
  },
  (table) => [index('bookings_by_trip').on(table.tripId)],
);
