import { datesToCover, ticketTimesOf } from '@daymark/core/bookings/dates';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { DateRange } from './calendar';
import { getStopDateRange } from './stops';
import { getFixedDates, getStops, type TripDraft } from './tripDraft';

export type DraftBookings = Pick<TripDraft, 'bookings' | 'stays'>;

export function countBookings({ bookings, stays }: DraftBookings): number {
  return bookings.length + stays.length;
}

export function removeBookings({ bookings, stays }: DraftBookings, ids: string[]): DraftBookings {
  const isKept = ({ id }: { id: string }): boolean => !ids.includes(id);
  return { bookings: bookings.filter(isKept), stays: stays.filter(isKept) };
}

/** Adds each of `saved`, or replaces the entry with the same id. Both lists stay in date order. */
export function upsertBookings(draft: DraftBookings, saved: DraftBookings): DraftBookings {
  const savedIds = [...saved.bookings, ...saved.stays].map(({ id }) => id);
  const { bookings, stays } = removeBookings(draft, savedIds);
  return {
    bookings: [...bookings, ...saved.bookings].sort(
      (left, right) => Date.parse(left.departAt) - Date.parse(right.departAt),
    ),
    stays: [...stays, ...saved.stays].sort((left, right) =>
      left.checkIn.localeCompare(right.checkIn),
    ),
  };
}

/**
 * Trip dates that include every booking: the fixed dates extended, or without fixed dates, from
 * the first arrival to the last departure. Undefined when the bookings imply no change.
 */
export function findDatesForBookings(draft: TripDraft): DateRange | undefined {
  const dates = getFixedDates(draft);
  if (dates) {
    const extended = datesToCover({ startDate: dates.first, endDate: dates.last }, draft);
    return extended && { first: extended.startDate, last: extended.endDate };
  }
  const legs = draft.bookings.map(ticketTimesOf);
  const arrivals = [
    ...legs.map(({ arrives }) => arrives.date),
    ...draft.stays.map(({ checkIn }) => checkIn),
  ];
  const departures = [
    ...legs.map(({ departs }) => departs.date),
    ...draft.stays.map(({ checkOut }) => checkOut),
  ];
  const first = arrivals.sort().at(0);
  const last = departures.sort().at(-1);
  return first && last && first < last ? { first, last } : undefined;
}

/** The stop where the night of `date` is spent. It is the first stop if the dates don't say. */
export function findPlaceIdForNight(draft: TripDraft, date: CalendarDate): string | undefined {
  const dates = getFixedDates(draft);
  const stops = getStops(draft);
  const stop =
    dates &&
    stops.findLast((_, index) => getStopDateRange(stops, index, dates.first).first <= date);
  return (stop ?? stops[0])?.place.id;
}
