import { everyDay } from '../plan/day';
import type { ClockTime } from '../time/clock';
import type { CalendarDate } from '../time/dates';
import { daysUntil } from '../trips/timeline';
import type { TripDetail } from '../trips/trip';
import { ticketTimesOf } from './dates';
import type { Stay } from './stay';
import type { TransportBooking } from './transport';

const ORDER_IN_A_DAY = ['check-out', 'travel', 'check-in'];

type Moment = { date: CalendarDate; timeZone: string };

export type TravelEntry = Moment & { kind: 'travel'; time: ClockTime; booking: TransportBooking };

/** Its time is the plan's, where the plan has one. */
export type StayEntry = Moment & { kind: 'check-in' | 'check-out'; time?: ClockTime; stay: Stay };

export type ScheduleEntry = TravelEntry | StayEntry;

/** A trip's stays and travel in the order that they are lived. */
export function scheduleOf(trip: TripDetail): ScheduleEntry[] {
  const travel = trip.bookings.map((booking): TravelEntry => ({
    kind: 'travel',
    ...ticketTimesOf(booking).departs,
    timeZone: booking.departTz,
    booking,
  }));
  const stays = trip.stays
    .filter(({ status }) => status === 'confirmed')
    .flatMap((stay) => [stayEntry(trip, stay, 'check-in'), stayEntry(trip, stay, 'check-out')]);
  // The sort is stable, so a day's travel keeps the order of its instants.
  return [...travel, ...stays].sort(
    (one, other) =>
      one.date.localeCompare(other.date) ||
      ORDER_IN_A_DAY.indexOf(one.kind) - ORDER_IN_A_DAY.indexOf(other.kind),
  );
}

/** A journey stays next until it arrives, since its ticket is needed on the way, and a check-in until its day ends. */
export function findNextEntry(schedule: ScheduleEntry[], now: Date): ScheduleEntry | undefined {
  return schedule.find((entry) =>
    entry.kind === 'travel'
      ? Date.parse(entry.booking.arriveAt) > now.getTime()
      : entry.kind === 'check-in' && daysUntil(entry, now) >= 0,
  );
}

function stayEntry(trip: TripDetail, stay: Stay, kind: StayEntry['kind']): StayEntry {
  const date = kind === 'check-in' ? stay.checkIn : stay.checkOut;
  const day = everyDay(trip).find((each) => each.date === date);
  const item = day?.items.find(({ role, servesId }) => role === kind && servesId === stay.id);
  return { kind, date, time: item?.startTime, timeZone: day?.timeZone ?? trip.timeZone, stay };
}
