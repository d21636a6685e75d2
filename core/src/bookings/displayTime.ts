import type { PlanItem } from '../plan/item';
import type { ClockTime } from '../time/clock';
import type { CalendarDate } from '../time/dates';
import { wallClockAt } from '../time/zones';
import type { TransportBooking } from './transport';

export type BookingDeparture = Pick<TransportBooking, 'id' | 'departAt' | 'departTz'>;

/** A booking's `startTime` is in the day's time zone, but on its departure date the ticket's time is shown. */
export function getDisplayTime(
  item: Pick<PlanItem, 'bookingId' | 'startTime'>,
  date: CalendarDate,
  bookings: BookingDeparture[],
): ClockTime {
  const booking = bookings.find(({ id }) => id === item.bookingId);
  const departure = booking && wallClockAt(booking.departAt, booking.departTz);
  return departure?.date === date ? departure.time : item.startTime;
}
