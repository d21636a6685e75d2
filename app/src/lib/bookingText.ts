import { minutesAboard, ticketTimesOf } from '@daymark/core/bookings/dates';
import type { BookingInput } from '@daymark/core/bookings/transport';
import { MINUTES_A_DAY } from '@daymark/core/time/clock';
import { type CalendarDate, daysBetween } from '@daymark/core/time/dates';
import { joinDetails } from '@daymark/core/wording/grammar';

import { bookingFormWords, bookingWords } from '@/words/bookings';
import { spoken } from '@/words/grammar';
import { measureWords } from '@/words/measures';

import { formatDuration, type Formatter } from './format';

const MAX_MINUTES_SHOWN_AS_HOURS = 2 * MINUTES_A_DAY;

export type LegTimes = Pick<BookingInput, 'departAt' | 'departTz' | 'arriveAt' | 'arriveTz'>;

export function formatTravelDuration(minutes: number): string {
  return minutes > MAX_MINUTES_SHOWN_AS_HOURS
    ? bookingFormWords.days(Math.round(minutes / MINUTES_A_DAY))
    : formatDuration(minutes);
}

/** "Flight TP1351", or the type alone for a booking without a number. */
export function describeService({ type, number }: Pick<BookingInput, 'type' | 'number'>): string {
  return `${bookingWords.types[type]} ${number}`.trim();
}

/** Includes the date when it differs from the departure's. */
export function describeArrival(booking: LegTimes, format: Formatter): string {
  const { departs, arrives } = ticketTimesOf(booking);
  return bookingWords.arrives(
    spoken(format.time(arrives.time), arrives.date !== departs.date && format.date(arrives.date)),
  );
}

/** The detail of a booking's plan row on `date`. The row's own times are clipped to that date. */
export function describeJourney(booking: LegTimes, date: CalendarDate, format: Formatter): string {
  const { departs } = ticketTimesOf(booking);
  const start =
    departs.date < date
      ? bookingWords.left(spoken(format.time(departs.time), format.date(departs.date)))
      : formatTravelDuration(minutesAboard(booking));
  return joinDetails(start, describeArrival(booking, format));
}

export function describeNights(stay: { checkIn: string; checkOut: string }): string {
  return measureWords.nights(daysBetween(stay.checkIn, stay.checkOut));
}
