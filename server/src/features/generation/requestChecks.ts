import type { Atlas } from '@daymark/atlas/atlas';
import { venuesOf } from '@daymark/atlas/guides/guide';
import type { StayInput } from '@daymark/core/bookings/stay';
import type { BookingInput } from '@daymark/core/bookings/transport';
import type { Place } from '@daymark/core/places/place';
import { daysBetween } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import type { Picks } from '@daymark/core/trips/picks';
import type { Trip } from '@daymark/core/trips/trip';

import { fieldError } from '../../http/apiError';

const LONGEST_JOURNEY_DAYS = 366;

type TripDates = Pick<Trip, 'startDate' | 'endDate'>;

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

export function checkBookings(bookings: BookingInput[], { startDate, endDate }: TripDates): void {
  bookings.forEach((booking, index) => {
    const departs = wallClockAt(booking.departAt, booking.departTz).date;
    const arrives = wallClockAt(booking.arriveAt, booking.arriveTz).date;
    if ([departs, arrives].every((date) => date < startDate || date > endDate)) {
      const message = `The ${booking.type} to ${booking.toName} is outside the trip's dates`;
      throw fieldError(`bookings.${index}`, message, 'outside_trip');
    }
    if (daysBetween(departs, arrives) > LONGEST_JOURNEY_DAYS) {
      throw fieldError(`bookings.${index}.arriveAt`, 'A journey can last up to a year');
    }
  });
}

export function checkStays(stays: StayInput[], { startDate, endDate }: TripDates): void {
  stays.forEach(({ hotelName, checkIn, checkOut }, index) => {
    if (checkOut < startDate || checkIn > endDate) {
      const message = `The stay at ${hotelName} is outside the trip's dates`;
      throw fieldError(`stays.${index}`, message, 'outside_trip');
    }
  });
}

/** A place with no guide borrows the sights of those that are a day trip away. */
function sightIdsWithinReach(atlas: Atlas, place: Place): string[] {
  return (place.guide ? [place] : atlas.guidesNear(place))
    .flatMap(({ id }) => atlas.findGuide(id) ?? [])
    .flatMap(venuesOf)
    .flatMap(({ kind, id }) => (kind === 'sight' ? id : []));
}
