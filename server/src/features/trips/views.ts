import type { Plan } from '@daymark/core/plan/day';
import type { Trip, TripDetail } from '@daymark/core/trips/trip';

import { toAttachments } from '../attachments/store';
import { toBooking } from '../bookings/store';
import type { TripRow } from './store';
import { getPlanVenues, getVenuesById, type Guides, withTransport } from './surroundings';
import type { StoredTrip } from './tripQuery';

type TripOutline = Omit<TripDetail, 'days' | 'departure' | 'info' | 'venues'>;

export function toTrip({ stops, preferences, ownSights, ...row }: TripRow): Trip {
  const [{ place }] = stops;
  return {
    ...row,
    destinationId: place.guide ? place.id : null,
    placeName: place.name,
    timeZone: place.timeZone,
    places: stops.map((stop) => stop.place),
    cachedOffline: false,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toTripOutline(
  guides: Guides,
  { trip, bookings, stays, attachments, unplaced }: StoredTrip,
): TripOutline {
  return {
    ...toTrip(trip),
    stops: withTransport(guides, trip.stops),
    preferences: trip.preferences,
    ownSights: trip.ownSights,
    bookings: bookings.map(toBooking),
    stays,
    attachments: toAttachments(attachments),
    unplaced: unplaced ?? [],
  };
}

export function toTripDetail(guides: Guides, stored: StoredTrip): TripDetail {
  const { daysJson, departureJson, infoJson, venueIds } = stored;
  return {
    ...toTripOutline(guides, stored),
    days: JSON.parse(daysJson ?? '[]'),
    departure: departureJson ? JSON.parse(departureJson) : undefined,
    info: infoJson ? JSON.parse(infoJson) : undefined,
    venues: getVenuesById(guides, venueIds ?? []),
  };
}

/** Puts `plan` in `trip`, and derives its places and venues again as a read would. */
export function withPlan(guides: Guides, trip: TripDetail, plan: Plan): TripDetail {
  return {
    ...trip,
    days: plan.days,
    departure: plan.departure,
    places: trip.stops.map(({ place }) => place),
    venues: getPlanVenues(guides, plan),
  };
}
