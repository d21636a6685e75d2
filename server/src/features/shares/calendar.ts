import type { Stay } from '@daymark/core/bookings/stay';
import type { TransportBooking } from '@daymark/core/bookings/transport';
import { type Day, everyDay } from '@daymark/core/plan/day';
import { endOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { MINUTES_A_DAY, toClockTime } from '@daymark/core/time/clock';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { instantAt } from '@daymark/core/time/zones';
import type { TripDetail } from '@daymark/core/trips/trip';
import { bookingEntry } from '@daymark/planner/wording/travel';
import ical, { escape, type ICalEventData } from 'ical-generator';

/** Writes a trip as iCalendar text. Times are in UTC, and each UID is stable across exports. */
export function buildCalendar(trip: TripDetail): string {
  const days = everyDay(trip);
  const events = [
    ...days.flatMap((day, index) => createDayEvents(trip, day, days[index - 1])),
    ...trip.bookings.map(createBookingEvent),
    ...trip.stays.filter(({ status }) => status === 'confirmed').map(createStayEvent),
  ];
  const calendar = ical({
    // ical-generator escapes the text of events, but not the calendar's name.
    name: escape(trip.title, false),
    prodId: { company: 'Daymark', product: 'Trip', language: 'EN' },
    events: events.map((event) => ({
      ...event,
      stamp: new Date(trip.updatedAt),
      sequence: trip.revision,
    })),
  });
  return `${calendar.toString()}\r\n`;
}

function createDayEvents(trip: TripDetail, day: Day, previousDay = day): ICalEventData[] {
  // On a day that changes zone, the items up to the journey are on the previous day's clock.
  const journeyIndex = day.items.findIndex(
    ({ role, bookingId }) =>
      role === 'journey' ||
      trip.bookings.some(({ id, arriveTz }) => id === bookingId && arriveTz === day.timeZone),
  );
  return day.items.flatMap((item, index) => {
    if (item.kind === 'booking') return [];
    const { timeZone } = index <= journeyIndex ? previousDay : day;
    return createItemEvent(item, day.date, timeZone);
  });
}

function createItemEvent(item: PlanItem, date: CalendarDate, timeZone: string): ICalEventData {
  const start = toInstant(date, startOf(item), timeZone);
  const end = toInstant(date, endOf(item), timeZone);
  return {
    id: item.id,
    start,
    end: end > start ? end : null,
    summary: item.title,
    location: item.placeName || null,
    description: joinLines(item.notes, item.hint),
  };
}

function createBookingEvent(booking: TransportBooking): ICalEventData {
  const { id, carrier, fromName, fromCode, toName, reference } = booking;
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
    ),
  };
}

function createStayEvent({ id, hotelName, checkIn, checkOut }: Stay): ICalEventData {
  return {
    id,
    allDay: true,
    start: new Date(checkIn),
    end: new Date(checkOut),
    summary: hotelName,
  };
}

/** `minutes` counts from the midnight that begins `date`, and may reach into the next day. */
function toInstant(date: CalendarDate, minutes: number, timeZone: string): Date {
  const localDate = addDays(date, Math.floor(minutes / MINUTES_A_DAY));
  return new Date(instantAt({ date: localDate, time: toClockTime(minutes) }, timeZone));
}

function joinLines(...lines: string[]): string | null {
  return lines.filter(Boolean).join('\n') || null;
}
