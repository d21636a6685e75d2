import type { Stay } from '@daymark/core/bookings/stay';
import { date, doublePrecision, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { trips } from '../trips/tables';

export const stays = pgTable(
  'stays',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    hotelName: text().notNull(),
    checkIn: date().notNull(),
    checkOut: date().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    status: text().$type<Stay['status']>().notNull(),
    rooms: json().$type<Stay['rooms']>().notNull().default([]),
    hotelId: text(),
    /** A decimal, kept as text because a number that is read with its trip would pass through a float. */
    totalPrice: text(),
    currency: text(),
    providerReservationId: text(),
    paymentId: text(),
  },
  (table) => [index('stays_by_trip').on(table.tripId)],
);
