import type { Place } from '../places/place';
import { daysBetween } from '../time/dates';
import { ticketTimesOf, type TripDates } from './dates';
import type { TransportBooking } from './transport';

type Stop = { place: Place; nights: number };

/** Whether the trip has a night left once `booking` has arrived. */
export function canRelocateAfter(trip: TripDates, booking: TransportBooking): boolean {
  const { date } = ticketTimesOf(booking).arrives;
  return trip.startDate <= date && date < trip.endDate;
}

/** Gives every night from the arrival of `booking` to `place`, and drops the stops left with none. */
export function relocateStops(
  trip: TripDates & { stops: Stop[] },
  booking: TransportBooking,
  place: Place,
): Stop[] {
  const { date } = ticketTimesOf(booking).arrives;
  const keptStops: Stop[] = [];
  let nightsToKeep = daysBetween(trip.startDate, date);
  for (const stop of trip.stops) {
    const nights = Math.min(stop.nights, nightsToKeep);
    if (nights > 0) keptStops.push({ place: stop.place, nights });
    nightsToKeep -= nights;
  }
  return [...keptStops, { place, nights: daysBetween(date, trip.endDate) }];
}
