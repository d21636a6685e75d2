import type { Attachment } from '@daymark/core/attachments/attachment';
import { and, eq, getTableColumns, inArray, not, or, sum } from 'drizzle-orm';

import { type Database, onlyRow } from '../../db/database';
import { notFound } from '../../http/apiError';
import { bookings } from '../bookings/tables';
import { stays } from '../stays/tables';
import { trips } from '../trips/tables';
import { attachments, isOrphan } from './tables';

export type AttachmentRow = typeof attachments.$inferSelect;

export type OwnedAttachment = AttachmentRow & { tripId: string };

/** Omits the rows whose booking or stay has been deleted. */
export function toAttachments(rows: AttachmentRow[]): Attachment[] {
  return rows.flatMap(({ id, kind, name, mime, byteLength, ...row }) => {
    const bookingId = row.bookingId ?? row.stayId;
    const remotePath = `/attachments/${id}`;
    return bookingId ? { id, bookingId, kind, name, mime, byteLength, remotePath } : [];
  });
}

export async function findAttachment(
  db: Database,
  ownerId: string,
  id: string,
): Promise<OwnedAttachment | undefined> {
  const [row] = await db
    .select({ ...getTableColumns(attachments), tripId: trips.id })
    .from(attachments)
    .innerJoin(trips, eq(trips.id, attachments.tripId))
    .where(and(eq(attachments.id, id), eq(trips.ownerId, ownerId), not(isOrphan)));
  return row;
}

/** Returns the id of the owner's trip that has a booking or a stay with `bookingId`. */
export async function requireTripId(
  db: Database,
  ownerId: string,
  bookingId: string,
): Promise<string> {
  const tripOfBooking = db
    .select({ id: bookings.tripId })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  const tripOfStay = db.select({ id: stays.tripId }).from(stays).where(eq(stays.id, bookingId));
  const hasBooking = or(inArray(trips.id, tripOfBooking), inArray(trips.id, tripOfStay));
  const [trip] = await db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.ownerId, ownerId), hasBooking));
  if (!trip) throw notFound('booking');
  return trip.id;
}

export async function sumStoredBytes(db: Database, ownerId: string): Promise<number> {
  const rows = await db
    .select({ total: sum(attachments.byteLength) })
    .from(attachments)
    .innerJoin(trips, eq(trips.id, attachments.tripId))
    .where(and(eq(trips.ownerId, ownerId), not(isOrphan)));
  return Number(onlyRow(rows).total ?? 0);
}
