import type { TransportBooking } from '@daymark/core/bookings/transport';
import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { wallClockAt } from '@daymark/core/time/zones';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { capitalise } from '../../../wording/sentences';
import { sayTime } from '../../../wording/times';

/** A title that says what the item is for: a meal's may be only the restaurant's name. */
export function titleOf({ title, meal }: PlanItem): string {
  return meal && !title.toLowerCase().includes(meal) ? `${capitalise(meal)} at ${title}` : title;
}

/** An item inside a sentence. Only a sight's title is a name; other titles are quoted or lose their capital. */
export function nameOf(item: PlanItem): string {
  if (item.kind === 'sight') return item.sightId ? item.title : `“${item.title}”`;
  return item.meal ? titleOf(item).replace(/^(Lunch|Dinner)\b/, item.meal) : `“${item.title}”`;
}

export function sayItemAt({ traveller }: Situation, item: PlanItem): string {
  return `${nameOf(item)}${item.meal ? ',' : ''} at ${sayTime(startOf(item), traveller)}`;
}

/** Each end is on its own clock, as on the ticket. */
export function sayBooking({ traveller }: Situation, booking: TransportBooking): string {
  const departs = wallClockAt(booking.departAt, booking.departTz);
  const arrives = wallClockAt(booking.arriveAt, booking.arriveTz);
  const service = `${booking.type} ${booking.number}`.trim();
  return [
    `Your ${service} leaves ${booking.fromName} at ${sayTime(departs.time, traveller)} on ${sayDay(departs.date)}`,
    ` and reaches ${booking.toName} at ${sayTime(arrives.time, traveller)}`,
    arrives.date === departs.date ? '' : ` on ${sayDay(arrives.date)}`,
    booking.departTz === booking.arriveTz ? '' : ' (local times)',
  ].join('');
}

/** A booking's item is cut off at midnight, so its own times may not be the ticket's. */
export function sayBookingOf(situation: Situation, { bookingId }: PlanItem): string | undefined {
  const booking = situation.trip.bookings.find(({ id }) => id === bookingId);
  return booking && sayBooking(situation, booking);
}

export function bookingsInOrder({ trip }: Situation): TransportBooking[] {
  return trip.bookings.toSorted(
    (one, other) => Date.parse(one.departAt) - Date.parse(other.departAt),
  );
}
