import type { Stay, StayInput } from '@daymark/core/bookings/stay';
import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import { notFound } from '../../http/apiError';
import { trips } from '../trips/tables';
import { stays } from './tables';

export async function insertStaysBookedElsewhere(
  tx: Transaction,
  tripId: string,
  inputs: StayInput[],
): Promise<void> {
  if (inputs.length === 0) return;
  await tx
    .insert(stays)
    .values(inputs.map((input) => ({ ...input, tripId, status: 'confirmed' as const })));
}

/** Adds a stay or replaces the trip's own of that id. The id of another trip's is refused. */
export async function saveStayBookedElsewhere(
  tx: Transaction,
  tripId: string,
  stay: StayInput & { id: string },
): Promise<void> {
  const saved = await tx
    .insert(stays)
    .values({ ...stay, tripId, status: 'confirmed' })
    .onConflictDoUpdate({ target: stays.id, set: stay, setWhere: eq(stays.tripId, tripId) })
    .returning({ id: stays.id });
  if (saved.length === 0) throw notFound('stay');
}

export async function deleteStay(tx: Transaction, tripId: string, id: string): Promise<void> {
  await tx.delete(stays).where(and(eq(stays.id, id), eq(stays.tripId, tripId)));
}

export async function readStay(db: Database, tripId: string, id: string): Promise<Stay> {
  const [stay] = await db
    .select()
    .from(stays)
    .where(and(eq(stays.id, id), eq(stays.tripId, tripId)));
  if (!stay) throw notFound('stay');
  return stay;
}

export async function findTripOfStay(db: Database, ownerId: string, id: string): Promise<string> {
  const [trip] = await db
    .select({ id: trips.id })
    .from(stays)
    .innerJoin(trips, eq(trips.id, stays.tripId))
    .where(and(eq(stays.id, id), eq(trips.ownerId, ownerId)));
  if (!trip) throw notFound('stay');
  return trip.id;
}
