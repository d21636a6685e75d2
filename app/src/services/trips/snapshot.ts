import { applyEdits, PlanEditError, stillApplicable } from '@daymark/core/plan/edits';
import type { Trip, TripDetail } from '@daymark/core/trips/trip';

import type { Ticket } from '@/services/attachments/ticket';

import type { QueuedChange } from './changes';
import type { CachedTrips } from './tripCache';

export type TripsSnapshot = CachedTrips & { pending: QueuedChange[]; tickets: Ticket[] };

/** `cachedOffline` is true only if the trip's plan and all of its tickets are on the device. */
export function visibleTrips({ list, pending, tickets }: TripsSnapshot): Trip[] {
  const missingTickets = tickets.filter((ticket) => !ticket.isOnDevice && !ticket.isRemoved);
  const incompleteTripIds = new Set(missingTickets.map(({ tripId }) => tripId));
  return Object.values(list)
    .filter(({ id }) => !isBeingDeleted(id, pending))
    .map((trip) => (incompleteTripIds.has(trip.id) ? { ...trip, cachedOffline: false } : trip));
}

/** Counts the edits and tickets that exist only on this device. */
export function countUnsentChanges({ pending, tickets }: TripsSnapshot): number {
  const uploads = tickets.filter(
    (ticket) => ticket.tripId && !ticket.isUploaded && !ticket.isRemoved,
  );
  return pending.length + uploads.length;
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
