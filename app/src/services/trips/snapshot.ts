import { applyEdits, PlanEditError, stillApplicable } from '@daymark/core/plan/edits';
import type { Trip, TripDetail } from '@daymark/core/trips/trip';

import type { QueuedChange } from './changes';
import type { CachedTrips } from './tripCache';

export type TripsSnapshot = CachedTrips & { pending: QueuedChange[] };

export function visibleTrips({ list, pending }: TripsSnapshot): Trip[] {
  return Object.values(list).filter(({ id }) => !isBeingDeleted(id, pending));
}

export function isBeingDeleted(tripId: string, pending: QueuedChange[]): boolean {
  return pending.some(({ change }) => change.kind === 'delete' && change.tripId === tripId);
}

/** What screens show: the server's newest copy, with the edits that it has yet to confirm on top. */
export function withPendingEdits(serverCopy: TripDetail, pending: QueuedChange[]): TripDetail {
  return pending.reduce((trip, { change }) => {
    if (change.kind !== 'edit' || change.tripId !== trip.id) return trip;
    const venues = {
      ...Object.fromEntries(change.venues.map((venue) => [venue.id, venue])),
      ...trip.venues,
    };
    try {
      return applyEdits({ ...trip, venues }, stillApplicable(trip, change.edits)).plan;
    } catch (error) {
      // The server will refuse it too, and the traveller is told then.
      if (error instanceof PlanEditError) return trip;
      throw error;
    }
  }, serverCopy);
}
