import type { BookingInput, TransportBooking } from '@daymark/core/bookings/transport';
import { and, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';

import type { Database, Transaction } from '../../db/database';
import { notFound } from '../../http/apiError';
import { trips } from '../trips/tables';
import { bookings } from './tables';

export type BookingRow = typeof bookings.$inferSelect;

export async function insertBookings(
  tx: Transaction,
  tripId: string,
  inputs: BookingInput[],
): Promise<void> {
  if (inputs.length === 0) return;
  await tx.insert(bookings).values(inputs.map((input) => toRow(tripId, input)));
}

/** Adds a booking or replaces the trip's own of that id. The id of another trip's is refused. */
export async function saveBooking(
  tx: Transaction,
  tripId: string,
  booking: Omit<TransportBooking, 'tripId'>,
): Promise<void> {
  const row = toRow(tripId, booking);
  const saved = await tx
    .insert(bookings)
    .values(row)
    .onConflictDoUpdate({ target: bookings.id, set: row, setWhere: eq(bookings.tripId, tripId) })
    .returning({ id: bookings.id });
  if (saved.length === 0) throw notFound('booking');
}

export async function deleteBooking(tx: Transaction, tripId: string, id: string): Promise<void> {
  await tx.delete(bookings).where(and(eq(bookings.id, id), eq(bookings.tripId, tripId)));
}

export async function readBooking(tx: Transaction, id: string): Promise<TransportBooking> {
  const [row] = await tx.select().from(bookings).where(eq(bookings.id, id));
  if (!row) throw notFound('booking');
  return toBooking(row);
}

export async function findTripOfBooking(
  db: Database,
  ownerId: string,
  id: string,
): Promise<string> {
  const [trip] = await db
    .select({ id: trips.id })
    .from(bookings)
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(and(eq(bookings.id, id), eq(trips.ownerId, ownerId)));
  if (!trip) throw notFound('booking');
  return trip.id;
}

/** Each end reads as it does on the ticket: on its own zone's clock. */
export function toBooking(row: BookingRow): TransportBooking {
  return {
    ...row,
    departAt: inZone(row.departAt, row.departTz),
    arriveAt: inZone(row.arriveAt, row.arriveTz),
  };
}

function toRow(tripId: string, input: BookingInput): typeof bookings.$inferInsert {
  return {
    ...input,
    tripId,
    departAt: new Date(input.departAt),
    arriveAt: new Date(input.arriveAt),
  };
}

function inZone(instant: Date, zone: string): string {
  const local = DateTime.fromJSDate(instant, { zone });
  return local.toISO({ suppressMilliseconds: true }) ?? instant.toISOString();
}
