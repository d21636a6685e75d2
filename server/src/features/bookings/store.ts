import type { BookingInput, TransportBooking } from '@daymark/core/bookings/transport';
import { DateTime } from 'luxon';

import type { Transaction } from '../../db/database';
import { bookings } from './tables';

export type BookingRow = typeof bookings.$inferSelect;

export async function insertBookings(
  tx: Transaction,
  tripId: string,
  inputs: BookingInput[],
): Promise<void> {
  if (inputs.length === 0) return;
  await tx.insert(bookings).values(
    inputs.map((input) => ({
      ...input,
      tripId,
      departAt: new Date(input.departAt),
      arriveAt: new Date(input.arriveAt),
    })),
  );
}

/** Each end reads as it does on the ticket: on its own zone's clock. */
export function toBooking(row: BookingRow): TransportBooking {
  return {
    ...row,
    departAt: inZone(row.departAt, row.departTz),
    arriveAt: inZone(row.arriveAt, row.arriveTz),
  };
}

function inZone(instant: Date, zone: string): string {
  const local = DateTime.fromJSDate(instant, { zone });
  return local.toISO({ suppressMilliseconds: true }) ?? instant.toISOString();
}
