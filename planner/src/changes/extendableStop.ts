import { ticketTimesOf } from '@daymark/core/bookings/dates';
import { addDays, daysBetween } from '@daymark/core/time/dates';
import { MAX_NIGHTS } from '@daymark/core/trips/limits';

import { picksIn } from '../choosing/picks';
import type { Setting } from '../setting/setting';

/**
 * Returns the index of the stop that has the pick `pickId`, if that stop can gain a night. It cannot
 * when the trip has `MAX_NIGHTS`, or when travel or a stay is booked from its last date onwards.
 */
export function findExtendableStopIndex(setting: Setting, pickId: string): number | undefined {
  const { startDate, endDate, bookings, stays } = setting.brief;
  const stopIndex = setting.stops.findLastIndex(({ locale: { town, outings } }) =>
    [town, ...outings].some((ground) => picksIn(setting, ground).some(({ id }) => id === pickId)),
  );
  const stop = setting.stops[stopIndex];
  if (!stop || daysBetween(startDate, endDate) >= MAX_NIGHTS) return undefined;

  // A one-day trip has no nights, and its inbound travel is on its last date.
  const lastDate = addDays(startDate, stop.firstDay + Math.max(1, stop.nights));
  const bookedDates = [
    ...bookings.map((booking) => ticketTimesOf(booking).departs.date),
    ...stays.map(({ checkIn }) => checkIn),
  ];
  return bookedDates.some((date) => date >= lastDate) ? undefined : stopIndex;
}
