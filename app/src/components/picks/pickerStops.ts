import type { Place } from '@daymark/core/places/place';
import { addDays, type CalendarDate, listDates } from '@daymark/core/time/dates';

import { addMonths, type MonthKey } from '@/lib/calendar';
import { datesOfStop, type Stop, sumNights } from '@/lib/stops';

export type PickerStop = {
  place: Place;
  /** Null until the trip has a length. */
  nights: number | null;
  /** The dates on which the travellers may be there. Empty until some are chosen. */
  dates: CalendarDate[];
};

/** The first date of a trip, or the month in which Daymark is to pick it. */
export type When = { startDate: CalendarDate | null } | { month: MonthKey | null };

/** One for each place, however often the trip comes back to it. */
export function pickerStopsOf(stops: Stop[], when: When): PickerStop[] {
  const places = new Map(stops.map(({ place }) => [place.id, place]));
  const hasLength = 'month' in when || when.startDate !== null;
  return [...places.values()].map((place) => {
    const visits = stops.filter((stop) => stop.place.id === place.id);
    return {
      place,
      nights: hasLength ? sumNights(visits) : null,
      dates: [...new Set(visits.flatMap((visit) => datesAt(stops, stops.indexOf(visit), when)))],
    };
  });
}

function datesAt(stops: Stop[], index: number, when: When): CalendarDate[] {
  if ('month' in when) {
    const { month } = when;
    return month ? listDates(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1)) : [];
  }
  if (!when.startDate) return [];
  const { first, last } = datesOfStop(stops, index, when.startDate);
  return listDates(first, last);
}
