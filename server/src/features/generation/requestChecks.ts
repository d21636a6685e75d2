import type { Atlas } from '@daymark/atlas/atlas';
import { venuesOf } from '@daymark/atlas/guides/guide';
import { isBookingOutside, isStayOutside, type TripDates } from '@daymark/core/bookings/dates';
import type { StayInput } from '@daymark/core/bookings/stay';
import type { BookingInput } from '@daymark/core/bookings/transport';
import type { Place } from '@daymark/core/places/place';
import type { Picks } from '@daymark/core/trips/picks';

import { fieldError } from '../../http/apiError';

export function checkPicks(
  atlas: Atlas,
  { pickedSights, ownSights }: Picks,
  places: Place[],
): void {
  ownSights.forEach(({ id, placeId }, index) => {
    if (!places.some((place) => place.id === placeId)) {
      throw fieldError(`ownSights.${index}.placeId`, "Choose one of the trip's stops");
    }
    if (ownSights.findIndex((other) => other.id === id) < index) {
      throw fieldError(`ownSights.${index}.id`, 'That sight is in the list twice');
    }
  });

  if (pickedSights.length === 0) return;
  const known = new Set(places.flatMap((place) => sightIdsWithinReach(atlas, place)));
  const index = pickedSights.findIndex((id) => !known.has(id));
  if (index >= 0) {
    throw fieldError(`pickedSights.${index}`, "One of your picks is not in this trip's guides");
  }
}

export function checkBookings(bookings: BookingInput[], dates: TripDates): void {
  bookings.forEach((booking, index) => {
    if (isBookingOutside(booking, dates)) {
      const message = `The ${booking.type} to ${booking.toName} is outside the trip's dates`;
      throw fieldError(`bookings.${index}`, message, 'outside_trip');
    }
  });
}

export function checkStays(stays: StayInput[], dates: TripDates): void {
  stays.forEach((stay, index) => {
    if (isStayOutside(stay, dates)) {
      const message = `The stay at ${stay.hotelName} is outside the trip's dates`;
      throw fieldError(`stays.${index}`, message, 'outside_trip');
    }
  });
}

/** A place with no guide borrows the sights of those that are a day trip away. */
function sightIdsWithinReach(atlas: Atlas, place: Place): string[] {
  return (atlas.findGuide(place.id) ? [place] : atlas.guidesNear(place))
    .flatMap(({ id }) => atlas.findGuide(id) ?? [])
    .flatMap(venuesOf)
    .flatMap(({ kind, id }) => (kind === 'sight' ? id : []));
}
