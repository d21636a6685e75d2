import { findMissingStays } from '../bookings/toSort';
import type { Place } from '../places/place';
import type { Day } from '../plan/day';
import { addDays, type CalendarDate } from '../time/dates';
import { daysUntil } from '../trips/timeline';
import type { TripDetail } from '../trips/trip';
import type { StayDates, StayQuery } from './criteria';

export type TripSearch = { place: Place; query: StayQuery };

/**
 * Completes a hotel search from a trip: its party, and by default the first run of upcoming nights
 * with no stay. If every night has one, it takes the remaining nights at the place.
 */
export function getTripSearch(
  trip: TripDetail,
  now: Date,
  given: Partial<StayDates> & { placeId?: string } = {},
): TripSearch {
  const upcomingDays = trip.days.filter((day) => daysUntil(day, now) >= 0);
  const candidateDays = upcomingDays.filter(
    (day) => !given.placeId || day.placeId === given.placeId,
  );
  const [gap] = given.checkIn ? [] : findMissingStays(trip, candidateDays);
  const checkIn =
    given.checkIn ?? gap?.checkIn ?? (candidateDays[0] ?? upcomingDays[0])?.date ?? trip.startDate;

  const placeId = given.placeId ?? trip.days.findLast(({ date }) => date <= checkIn)?.placeId;
  const place = trip.places.find(({ id }) => id === placeId) ?? trip.places[0];
  if (!place) throw new Error(`Trip ${trip.id} has no places`);

  const ages = trip.preferences.childAges.slice(0, trip.children).join(',');
  return {
    place,
    query: {
      in: checkIn,
      out: given.checkOut ?? gap?.checkOut ?? findDepartureDate(trip.days, place.id, checkIn),
      adults: trip.adults,
      children: trip.children,
      ...(ages && { ages }),
    },
  };
}

function findDepartureDate(days: Day[], placeId: string, checkIn: CalendarDate): CalendarDate {
  const datesAtPlace = days.filter((day) => day.placeId === placeId).map(({ date }) => date);
  let date = addDays(checkIn, 1);
  while (datesAtPlace.includes(date)) date = addDays(date, 1);
  return date;
}
