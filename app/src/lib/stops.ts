import type { Stop } from '@daymark/core/places/route';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';

import type { DateRange } from './calendar';

export function sumNights(stops: Stop[]): number {
  return stops.reduce((sum, { nights }) => sum + nights, 0);
}

/** From the day of arriving at a stop to the day of leaving it. */
export function getStopDateRange(stops: Stop[], index: number, startDate: CalendarDate): DateRange {
  return {
    first: addDays(startDate, sumNights(stops.slice(0, index))),
    last: addDays(startDate, sumNights(stops.slice(0, index + 1))),
  };
}

export function addNights(stops: Stop[], index: number, nightCount: number): Stop[] {
  return stops.map((stop, stopIndex) =>
    stopIndex === index ? { ...stop, nights: stop.nights + nightCount } : stop,
  );
}

/** Shortens the longest stops until the total is at most `maxNights`, or each has one night. */
export function limitNights(stops: Stop[], maxNights: number): Stop[] {
  const nightCounts = stops.map(({ nights }) => nights);
  const longest = Math.max(...nightCounts);
  if (sumNights(stops) <= maxNights || longest <= 1) return stops;
  return limitNights(addNights(stops, nightCounts.lastIndexOf(longest), -1), maxNights);
}

/**
 * Changes one stop by `nightCount` and keeps the total. The last other stop that can absorb the
 * difference does, so that editing the list from top to bottom never changes an earlier stop.
 */
export function transferNights(stops: Stop[], index: number, nightCount: number): Stop[] {
  const otherIndex = stops.findLastIndex(
    ({ nights }, stopIndex) => stopIndex !== index && nights > nightCount,
  );
  if (otherIndex < 0) return stops;
  return addNights(addNights(stops, index, nightCount), otherIndex, -nightCount);
}

export function moveStop(stops: Stop[], fromIndex: number, toIndex: number): Stop[] {
  const reordered = [...stops];
  const moved = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...moved);
  return reordered;
}
