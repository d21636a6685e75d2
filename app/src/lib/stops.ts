import type { Place } from '@daymark/core/places/place';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';

import type { DateRange } from './calendar';

export type Stop = { place: Place; nights: number };

export function sumNights(stops: Stop[]): number {
  return stops.reduce((sum, { nights }) => sum + nights, 0);
}

/** From the day of arriving at a stop to the day of leaving it. */
export function datesOfStop(stops: Stop[], index: number, startDate: CalendarDate): DateRange {
  return {
    first: addDays(startDate, sumNights(stops.slice(0, index))),
    last: addDays(startDate, sumNights(stops.slice(0, index + 1))),
  };
}
