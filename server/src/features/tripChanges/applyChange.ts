import { isDeepStrictEqual } from 'node:util';

import type { Atlas } from '@daymark/atlas/atlas';
import type { LeftOut, TripChange } from '@daymark/core/bookings/tripChange';
import type { TripDetail } from '@daymark/core/trips/trip';

import type { Transaction } from '../../db/database';
import { deleteBooking, saveBooking } from '../bookings/store';
import { titleOf } from '../generation/draftTrip';
import { refreshTripInfo } from '../info/store';
import { editPlan } from '../plans/editPlan';
import type { Stamp } from '../plans/lastWriteWins';
import { updatePlan, updateUnplacedPicks } from '../plans/store';
import { deleteStay, saveStayBookedElsewhere } from '../stays/store';
import type { TripService } from '../trips/service';
import { reviseTrip } from '../trips/store';
import { withPlan } from '../trips/views';
import { workOutChange } from './workOut';

/** A locked trip, and what it takes to change it. */
export type Desk = {
  tx: Transaction;
  atlas: Atlas;
  trips: Pick<TripService, 'read'>;
  trip: TripDetail;
  stamp: Stamp;
};

/** Stores new bookings, stays or dates with the plan that fits them. Resolves to what had no room on its day. */
export async function applyChange(
  desk: Desk,
  change: TripChange,
  moveIds?: string[],
): Promise<LeftOut[]> {
  const { tx, atlas, trip, stamp } = desk;
  const { carried, edits, leftOut, unplaced } = workOutChange(atlas, trip, change, moveIds);

  for (const booking of change.bookings ?? []) await saveBooking(tx, trip.id, booking);
  for (const stay of change.stays ?? []) await saveStayBookedElsewhere(tx, trip.id, stay);
  if (change.removeId) {
    await deleteBooking(tx, trip.id, change.removeId);
    await deleteStay(tx, trip.id, change.removeId);
  }
  const plan = await editPlan(tx, carried, edits, stamp);
  if (change.dates || change.relocation) {
    await saveDatesAndStops(desk, carried);
    // With no edit to apply, `editPlan` has not stored the days with their new dates.
    if (plan === carried) await updatePlan(tx, trip.id, carried);
  }
  if (!isDeepStrictEqual(unplaced, trip.unplaced)) await updateUnplacedPicks(tx, trip.id, unplaced);
  await refreshTripInfo(tx, atlas, withPlan(atlas, carried, plan));
  return leftOut;
}

async function saveDatesAndStops({ tx, trip }: Desk, carried: TripDetail): Promise<void> {
  const [first, ...later] = carried.stops.map(({ place, nights }) => ({ place, nights }));
  const isNamedByHand = trip.title !== titleOf(trip.places);
  await reviseTrip(tx, trip.id, {
    startDate: carried.startDate,
    endDate: carried.endDate,
    datesReason: null,
    stops: first && [first, ...later],
    title: isNamedByHand ? trip.title : titleOf(carried.stops.map(({ place }) => place)),
  });
}
