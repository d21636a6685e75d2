import type { Stay } from '@daymark/core/bookings/stay';
import type { TransportBooking } from '@daymark/core/bookings/transport';
import { type Day, everyDay, everyItem } from '@daymark/core/plan/day';
import { endOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { MINUTES_A_DAY, toClockTime } from '@daymark/core/time/clock';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { MS_PER_DAY, MS_PER_MINUTE } from '@daymark/core/time/units';
import { instantAt } from '@daymark/core/time/zones';
import type { TripDetail } from '@daymark/core/trips/trip';
import { bookingEntry } from '@daymark/planner/wording/travel';

import { type CalendarEvent, serialiseCalendar } from './serialiseCalendar';

/** Writes a trip as iCalendar text. Times are in UTC, and each UID is stable across exports. */
export function buildCalendar(trip: TripDetail): string {
  const days = everyDay(trip);
  const items = everyItem(trip);
  const events = [
    ...days.flatMap((day, index) => createDayEvents(trip, day, days[index - 1])),
    ...trip.bookings.map((booking) => createBookingEvent(booking, items)),
    ...trip.stays.filter(({ status }) => status === 'confirmed').map(createStayEvent),
  ];
  return serialiseCalendar({
    name: trip.title,
    updatedAt: new Date(trip.updatedAt),
    sequence: trip.revision,
    events,
  });
}

function createDayEvents(trip: TripDetail, day: Day, previousDay = day): CalendarEvent[] {
  // On a day that changes zone, the items up to the journey are on the previous day's clock.
  const journeyIndex = day.items.findIndex(
    ({ role, bookingId }) =>
      role === 'journey' ||
      trip.bookings.some(({ id, arriveTz }) => id === bookingId && arriveTz === day.timeZone),
  );
  return [
    ...createItemEvents(day.items.slice(0, journeyIndex + 1), day.date, previousDay.timeZone),
    ...createItemEvents(day.items.slice(journeyIndex + 1), day.date, day.timeZone),
  ];
}

function createItemEvents(
  items: PlanItem[],
  date: CalendarDate,
  timeZone: string,
): CalendarEvent[] {
  if (items.length === 0) return [];
  const toInstant = createInstantConverter(date, timeZone);
  return items
    .filter(({ kind }) => kind !== 'booking')
    .map((item) => createItemEvent(item, toInstant(startOf(item)), toInstant(endOf(item))));
}

function createItemEvent(item: PlanItem, start: Date, end: Date): CalendarEvent {
  return {
    id: item.id,
    start,
    end: end > start ? end : undefined,
    summary: item.title,
    location: item.placeName,
    description: joinLines(item.notes, item.hint),
  };
}

function createBookingEvent(booking: TransportBooking, items: PlanItem[]): CalendarEvent {
  const { id, carrier, fromName, fromCode, toName, reference } = booking;
  const notes = items.filter(({ bookingId }) => bookingId === id).map((item) => item.notes);
  return {
    id,
    start: new Date(booking.departAt),
    end: new Date(booking.arriveAt),
    summary: bookingEntry(booking).title,
    location: fromCode ? `${fromName} (${fromCode})` : fromName,
    description: joinLines(
      `${fromName} to ${toName}`,
      carrier,
      reference && `Reference ${reference}`,
      ...notes,
    ),
  };
}

function createStayEvent(stay: Stay): CalendarEvent {
  const { id, hotelName, checkIn, checkOut, providerReservationId } = stay;
  return {
    id,
    isAllDay: true,
    start: new Date(checkIn),
    end: new Date(checkOut),
    summary: hotelName,
    description: providerReservationId ? `Confirmation number ${providerReservationId}` : undefined,
  };
}

/** The converter's `minutes` count from the midnight that begins `date`, and may reach into the next day. */
function createInstantConverter(date: CalendarDate, timeZone: string): (minutes: number) => Date {
  function lookUpInstant(minutes: number): Date {
    const localDate = addDays(date, Math.floor(minutes / MINUTES_A_DAY));
    return new Date(instantAt({ date: localDate, time: toClockTime(minutes) }, timeZone));
  }

  // A zone lookup is slow, so each item gets its own only if the UTC offset changes.
  const midnightMs = lookUpInstant(0).getTime();
  const hasFixedOffset = lookUpInstant(2 * MINUTES_A_DAY).getTime() - midnightMs === 2 * MS_PER_DAY;
  return hasFixedOffset
    ? (minutes) => new Date(midnightMs + minutes * MS_PER_MINUTE)
    : lookUpInstant;
}

function joinLines(...lines: string[]): string {
  return lines.filter(Boolean).join('\n');
}
