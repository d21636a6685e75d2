import { and, eq, type SQL, sql } from 'drizzle-orm';

import { type Database, onlyRow, type Transaction } from '../../db/database';
import { notFound } from '../../http/apiError';
import { trips } from './tables';

export type TripRow = typeof trips.$inferSelect;
export type NewTrip = typeof trips.$inferInsert;

/** A request names a trip together with its owner, so another's trip is simply not found. */
export type TripKey = { id: string; ownerId: string };

export function isTrip({ id, ownerId }: TripKey): SQL | undefined {
  return and(eq(trips.id, id), eq(trips.ownerId, ownerId));
}

/** Locks the row until `tx` ends. Resolves to false if the owner has no such trip. */
export async function lockTripRowIfExists(tx: Transaction, key: TripKey): Promise<boolean> {
  const rows = await tx.select({ id: trips.id }).from(trips).where(isTrip(key)).for('update');
  return rows.length > 0;
}

export async function lockTripRow(tx: Transaction, key: TripKey): Promise<void> {
  if (!(await lockTripRowIfExists(tx, key))) throw notFound('trip');
}

export async function insertTrip(tx: Transaction, trip: NewTrip): Promise<TripRow> {
  return onlyRow(await tx.insert(trips).values(trip).returning());
}

/** Every change to a trip, or to anything that is read with it, passes here so that `revision` rises. */
export async function reviseTrip(
  db: Database,
  tripId: string,
  changes: Partial<NewTrip> = {},
  onlyIf?: SQL,
): Promise<void> {
  await db
    .update(trips)
    .set({ ...changes, revision: sql`${trips.revision} + 1`, updatedAt: sql`clock_timestamp()` })
    .where(and(eq(trips.id, tripId), onlyIf));
}
