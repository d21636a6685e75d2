import { toPlan } from '@daymark/core/plan/day';
import type { TripInfo } from '@daymark/core/trips/info';
import type { Trip, TripDetail } from '@daymark/core/trips/trip';

import { type AttachmentRow, toAttachments } from '../attachments/store';
import { type BookingRow, toBooking } from '../bookings/store';
import type { TripRow } from './store';
import { type Guides, venuesIn, withTransport } from './surroundings';

export type TripWithParts = TripRow & {
  plan: Pick<TripDetail, 'days' | 'unplaced'> | null;
  info: { contents: TripInfo } | null;
  bookings: BookingRow[];
  attachments: AttachmentRow[];
  stays: TripDetail['stays'];
};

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

export function toTripDetail(
  guides: Guides,
  { plan: stored, info, bookings, stays, attachments, ...row }: TripWithParts,
): TripDetail {
  const plan = toPlan(stored?.days ?? []);
  return {
    ...toTrip(row),
    ...plan,
    stops: withTransport(guides, row.stops),
    preferences: row.preferences,
    ownSights: row.ownSights,
    bookings: bookings.map(toBooking),
    stays,
    attachments: toAttachments(attachments),
    unplaced: stored?.unplaced ?? [],
    info: info?.contents,
    venues: venuesIn(guides, plan),
  };
}
