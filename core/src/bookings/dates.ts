import type { CalendarDate } from '../time/dates';
import { getMinutesBetween } from '../time/instants';
import { type WallClock, wallClockAt } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { StayInput } from './stay';
import type { BookingInput } from './transport';

export type TripDates = Pick<Trip, 'startDate' | 'endDate'>;

type Passage = Pick<BookingInput, 'departAt' | 'departTz' | 'arriveAt' | 'arriveTz'>;
type Nights = Pick<StayInput, 'checkIn' | 'checkOut'>;

/** The two ends as the ticket has them, each on its own clock. */
export function ticketTimesOf(booking: Passage): { departs: WallClock; arrives: WallClock } {
  return {
    departs: wallClockAt(booking.departAt, booking.departTz),
    arrives: wallClockAt(booking.arriveAt, booking.arriveTz),
  };
}

export function minutesAboard({
  departAt,
  arriveAt,
}: Pick<Passage, 'departAt' | 'arriveAt'>): number {
  return getMinutesBetween(departAt, arriveAt);
}

export function isBookingOutside(booking: Passage, { startDate, endDate }: TripDates): boolean {
  const { departs, arrives } = ticketTimesOf(booking);
  return [departs, arrives].every(({ date }) => date < startDate || date > endDate);
}

export function isStayOutside({ checkIn, checkOut }: Nights, dates: TripDates): boolean {
  return checkOut < dates.startDate || checkIn > dates.endDate;
}

/** Checking out of one on the day of checking in to the other is no clash. */
export function shareANight(one: Nights, other: Nights): boolean {
  return one.checkIn < other.checkOut && other.checkIn < one.checkOut;
}

/** The least extension of a trip that takes in what lies outside it. Undefined when nothing does. */
export function datesToCover(
  dates: TripDates,
  { bookings = [], stays = [] }: { bookings?: Passage[]; stays?: Nights[] },
): TripDates | undefined {
  const needed = [
    ...bookings
      .filter((booking) => isBookingOutside(booking, dates))
      .flatMap((booking) => datesNeededBy(booking, dates)),
    ...stays
      .filter((stay) => isStayOutside(stay, dates))
      .flatMap(({ checkIn, checkOut }) => [checkIn, checkOut]),
  ];
  if (needed.length === 0) return undefined;
  return {
    startDate: needed.reduce((first, date) => (date < first ? date : first), dates.startDate),
    endDate: needed.reduce((last, date) => (date > last ? date : last), dates.endDate),
  };
}

/** A way in counts from its arrival, and a way home until its departure. */
function datesNeededBy(booking: Passage, { startDate, endDate }: TripDates): CalendarDate[] {
  const { departs, arrives } = ticketTimesOf(booking);
  if (arrives.date < startDate) return [arrives.date];
  return departs.date > endDate ? [departs.date] : [departs.date, arrives.date];
}
