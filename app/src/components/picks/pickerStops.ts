import type { Place } from '@daymark/core/places/place';
import type { Stop } from '@daymark/core/places/route';
import { addDays, type CalendarDate, listDates } from '@daymark/core/time/dates';

import { addMonths, type MonthKey } from '@/lib/calendar';
import { getStopDateRange, sumNights } from '@/lib/stops';

export type PickerStop = {
  place: Place;
  /** Null until the trip has a length. */
  nights: number | null;
  /** The dates on which the travellers may be there. Empty until some are chosen. */
  dates: CalendarDate[];
};

/** The first date of a trip, or the month in which Daymark is to pick it. */
export type TripTiming = { startDate: CalendarDate | null } | { month: MonthKey | null };

/** One for each place, however often the trip comes back to it. */
export function listPickerStops(stops: Stop[], timing: TripTiming): PickerStop[] {
  const places = new Map(stops.map(({ place }) => [place.id, place]));
  const hasLength = 'month' in timing || timing.startDate !== null;
  return [...places.values()].map((place) => {
    const visits = stops.filter((stop) => stop.place.id === place.id);
    return {
      place,
      nights: hasLength ? sumNights(visits) : null,
      dates: [
        ...new Set(visits.flatMap((visit) => listStopDates(stops, stops.indexOf(visit), timing))),
      ],
    };
  });
}

function listStopDates(stops: Stop[], index: number, timing: TripTiming): CalendarDate[] {
  if ('month' in timing) {
    const { month } = timing;
    return month ? listDates(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1)) : [];
  }
  if (!timing.startDate) return [];
  const { first, last } = getStopDateRange(stops, index, timing.startDate);
  return listDates(first, last);
}
