import type { Plan } from '@daymark/core/plan/day';
import type { Trip, TripDetail } from '@daymark/core/trips/trip';

import { toAttachments } from '../attachments/store';
import { toBooking } from '../bookings/store';
import type { TripRow } from './store';
import { getPlanVenues, getVenuesById, type Guides, withTransport } from './surroundings';
import type { StoredTrip } from './tripQuery';

type TripOutline = Omit<TripDetail, 'days' | 'departure' | 'info' | 'venues'>;

export function toTrip(row: TripRow): Trip {
  const [{ place }] = row.stops;
  return {
    id: row.id,
    ownerId: row.ownerId,
    title: row.title,
    destinationId: place.guide ? place.id : null,
    placeName: place.name,
    timeZone: place.timeZone,
    places: row.stops.map((stop) => stop.place),
    startDate: row.startDate,
    endDate: row.endDate,
    datesReason: row.datesReason,
    adults: row.adults,
    children: row.children,
    pickedSights: row.pickedSights,
    status: row.status,
    stage: row.stage,
    generationFailed: row.generationFailed,
    revision: row.revision,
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
    stops: withTransport(guides, trip.stops),
    preferences: trip.preferences,
    ownSights: trip.ownSights,
    bookings: bookings.map(toBooking),
    stays,
    attachments: toAttachments(attachments),
    unplaced: unplaced ?? [],
    ...toTrip(trip),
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
