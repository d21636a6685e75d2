import { daysUntil, groupTrips, isPast } from '@daymark/core/trips/timeline';
import type { Trip } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';

import { measureWords } from '@/words/measures';
import { tripsWords } from '@/words/trips';

import { yearOf } from './calendar';
import type { Formatter } from './format';

/** "10–14 May · 2 adults", with the year when it is not this one. */
export function describeTrip(
  {
    startDate,
    endDate,
    adults,
    children,
  }: Pick<Trip, 'startDate' | 'endDate' | 'adults' | 'children'>,
  format: Formatter,
  now: Date,
): string {
  const dates = format.dateRange(startDate, endDate);
  return joinDetails(
    yearOf(endDate) === now.getFullYear() ? dates : format.appendYear(dates, yearOf(endDate)),
    tripsWords.party(adults, children),
  );
}

/** How a trip stands, in a few words. A past or archived trip needs none. */
export function describeStanding(trip: Trip, now: Date): string | undefined {
  if (trip.status === 'generating') return tripsWords.building;
  if (trip.status === 'failed') return tripsWords.failed;
  if (trip.status === 'archived' || isPast(trip, now)) return undefined;
  const days = daysUntil({ date: trip.startDate, timeZone: trip.timeZone }, now);
  return days > 0 ? measureWords.daysAway(days) : tripsWords.underWay;
}

export function findTripInProgress(trips: Trip[], now: Date): Trip | undefined {
  const trip = groupTrips(trips, now).upcoming.find(({ status }) => status === 'ready');
  return trip && daysUntil({ date: trip.startDate, timeZone: trip.timeZone }, now) <= 0
    ? trip
    : undefined;
}
