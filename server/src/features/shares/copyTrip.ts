import { randomUUID } from 'node:crypto';

import type { Atlas } from '@daymark/atlas/atlas';
import { everyDay, type Plan, toPlan } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { preferencesSchema } from '@daymark/core/trips/preferences';
import { eq } from 'drizzle-orm';

import { type Database, onlyRow, type Transaction } from '../../db/database';
import type { Caller } from '../../http/access';
import { ApiError } from '../../http/apiError';
import { replacePlan } from '../plans/store';
import { applyChange } from '../tripChanges/applyChange';
import type { TripService } from '../trips/service';
import { insertTrip, type TripKey } from '../trips/store';
import { trips as tripsTable } from '../trips/tables';
import { withPlan } from '../trips/views';
import { lockUser } from '../users/store';
import { readActiveLink } from './store';

/** Copying uses no quota, so this is what bounds an account's storage. */
const MAX_TRIPS_FOR_COPYING = 500;

type Dependencies = { db: Database; atlas: Atlas; trips: Pick<TripService, 'read' | 'readJson'> };

/**
 * Copies a shared trip's places, dates and plan, and resolves to the copy's JSON. Bookings, stays,
 * notes and preferences stay private.
 */
export function copySharedTrip(
  { db, atlas, trips }: Dependencies,
  { user, sessionId }: Caller,
  { token, tripId = randomUUID() }: { token: string; tripId?: string },
): Promise<Buffer> {
  const copyKey = { id: tripId, ownerId: user.id };
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const isRepeatedRequest = (await tx.$count(tripsTable, eq(tripsTable.id, tripId))) > 0;
    if (isRepeatedRequest) return trips.readJson(copyKey, tx);

    const link = await readActiveLink(tx, token);
    if (link.targetType !== 'trip') throw new ApiError('conflict', 'Only a trip can be copied');
    const original = await trips.read({ id: link.targetId, ownerId: link.ownerId }, tx);
    if (original.days.length === 0) throw new ApiError('conflict', 'This trip has no plan yet');

    await insertTripCopy(tx, original.id, copyKey);
    const plan = { ...copyPlan(original, tripId), unplaced: [] };
    const emptyCopy = await trips.read(copyKey, tx);
    await replacePlan(tx, emptyCopy, plan);

    // An empty change refits the days that lost their bookings, and writes the new owner's info.
    const stamp = { sessionId, madeAt: Date.now() };
    await applyChange({ tx, atlas, trips, trip: withPlan(atlas, emptyCopy, plan), stamp }, {});
    return trips.readJson(copyKey, tx);
  });
}

async function insertTripCopy(tx: Transaction, originalId: string, key: TripKey): Promise<void> {
  const tripCount = await tx.$count(tripsTable, eq(tripsTable.ownerId, key.ownerId));
  if (tripCount >= MAX_TRIPS_FOR_COPYING) {
    throw new ApiError('conflict', `You have ${tripCount} trips. Delete one to copy another`);
  }
  const { title, stops, startDate, endDate, adults, children, preferences } = onlyRow(
    await tx.select().from(tripsTable).where(eq(tripsTable.id, originalId)),
  );
  // These three shape the days and are evident from the shared plan. Diets and ages are not copied.
  const { pace, arrivalTime, departureTime } = preferences;
  await insertTrip(tx, {
    ...key,
    title,
    stops,
    startDate,
    endDate,
    adults,
    children,
    preferences: preferencesSchema.parse({ pace, arrivalTime, departureTime }),
    pickedSights: [],
    ownSights: [],
    status: 'ready',
  });
}

function copyPlan(original: Plan, tripId: string): Plan {
  return toPlan(
    everyDay(original).map((day) => {
      const dayId = randomUUID();
      const items = day.items
        .filter((item) => !dependsOnBooking(item))
        .map((item, sortOrder) => ({ ...item, id: randomUUID(), dayId, notes: '', sortOrder }));
      return { ...day, id: dayId, tripId, items };
    }),
  );
}

function dependsOnBooking({ bookingId, servesId }: PlanItem): boolean {
  return bookingId !== null || servesId !== null;
}
