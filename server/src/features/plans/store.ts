import { everyDay, everyItem, type Plan, toPlan } from '@daymark/core/plan/day';
import type { TripDetail } from '@daymark/core/trips/trip';
import type { PlannedTrip } from '@daymark/planner/brief';
import { and, arrayOverlaps, eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { listVenueIds } from '../trips/surroundings';
import { trips } from '../trips/tables';
import { editHistories, editKeys, plans } from './tables';

export async function updatePlan(tx: Transaction, tripId: string, plan: Plan): Promise<void> {
  await tx.update(plans).set(toColumns(plan)).where(eq(plans.tripId, tripId));
}

export async function updateUnplacedPicks(
  tx: Transaction,
  tripId: string,
  unplaced: TripDetail['unplaced'],
): Promise<void> {
  await tx.update(plans).set({ unplaced }).where(eq(plans.tripId, tripId));
}

export async function hasPlan(tx: Transaction, tripId: string): Promise<boolean> {
  return (await tx.$count(plans, eq(plans.tripId, tripId))) > 0;
}

/** Stores a newly generated plan in place of the trip's own, if it has one. */
export async function replacePlan(
  tx: Transaction,
  trip: TripDetail,
  planned: PlannedTrip,
): Promise<void> {
  const columns = { ...toColumns(withDayIdsOf(trip, planned)), unplaced: planned.unplaced };
  await tx
    .insert(plans)
    .values({ tripId: trip.id, ...columns })
    .onConflictDoUpdate({ target: plans.tripId, set: columns });
  await tx.delete(editHistories).where(eq(editHistories.tripId, trip.id));
}

/** The ids of a user's trips that hold any of some items. */
export async function findTripsHolding(
  tx: Transaction,
  ownerId: string,
  itemIds: string[],
): Promise<string[]> {
  if (itemIds.length === 0) return [];
  const rows = await tx
    .select({ id: trips.id })
    .from(trips)
    .innerJoin(plans, eq(plans.tripId, trips.id))
    .where(and(eq(trips.ownerId, ownerId), arrayOverlaps(plans.itemIds, itemIds)));
  return rows.map(({ id }) => id);
}

/** False if the key has been used on this trip before. */
export async function spendEditKey(tx: Transaction, tripId: string, key: string): Promise<boolean> {
  const rows = await tx.insert(editKeys).values({ tripId, key }).onConflictDoNothing().returning();
  return rows.length > 0;
}

function toColumns(plan: Plan): Omit<typeof plans.$inferSelect, 'tripId' | 'unplaced'> {
  return {
    days: plan.days,
    departure: plan.departure ?? null,
    itemIds: everyItem(plan).map(({ id }) => id),
    venueIds: listVenueIds(plan),
  };
}

/** A date keeps its id, so an item that a phone added offline still finds its day in the new plan. */
function withDayIdsOf(previous: Plan, plan: Plan): Plan {
  const ids = new Map(everyDay(previous).map(({ date, id }) => [date, id]));
  return toPlan(
    everyDay(plan).map((day) => {
      const id = ids.get(day.date) ?? day.id;
      return { ...day, id, items: day.items.map((item) => ({ ...item, dayId: id })) };
    }),
  );
}
