import { type BookingDeparture, getDisplayTime } from '../bookings/displayTime';
import { everyDay, type Plan } from '../plan/day';
import type { ClockTime } from '../time/clock';
import { addDays, type CalendarDate, daysBetween, listDates } from '../time/dates';
import { instantAt, wallClockAt } from '../time/zones';
import type { Trip } from '../trips/trip';

export const REMINDER_TIME = '08:00';

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_REMINDERS = 60;

type TripSummary = Pick<Trip, 'id' | 'title' | 'status' | 'startDate' | 'endDate'>;

type PlanWithBookings = Plan & { bookings: BookingDeparture[] };

export type Reminder = {
  tripId: string;
  tripTitle: string;
  date: CalendarDate;
  /** 1-based. Undefined for the departure card. */
  dayNumber: number | undefined;
  /** An ISO 8601 instant, with the offset of the zone in which the traveller wakes up. */
  fireAtLocal: string;
  /** Undefined for a day with no items. */
  firstItem: { title: string; time: ClockTime } | undefined;
  /** Whether the system holds this reminder's notification. False until the scheduler has checked. */
  scheduled: boolean;
};

/**
 * Returns the next `MAX_REMINDERS` reminders in date order. `readPlan` is called only for trips
 * that can contribute one, because reading a plan from storage is expensive.
 */
export function listReminders(
  trips: TripSummary[],
  readPlan: (tripId: string) => PlanWithBookings | undefined,
  now: Date,
): Reminder[] {
  const earliestDate = addDays(wallClockAt(now, 'UTC').date, -1);
  const candidates = trips
    .filter(({ status, endDate }) => status !== 'archived' && endDate >= earliestDate)
    .flatMap((trip) => listDates(trip.startDate, trip.endDate).map((date) => ({ trip, date })))
    .sort((left, right) => daysBetween(right.date, left.date));

  const reminders: Reminder[] = [];
  for (const { trip, date } of candidates) {
    if (reminders.length === MAX_REMINDERS) break;
    const plan = readPlan(trip.id);
    const reminder = plan && createReminder(trip, plan, date);
    if (reminder && new Date(reminder.fireAtLocal) > now) reminders.push(reminder);
  }
  return reminders;
}

function createReminder(
  trip: TripSummary,
  plan: PlanWithBookings,
  date: CalendarDate,
): Reminder | undefined {
  const days = everyDay(plan);
  const index = days.findIndex((day) => day.date === date);
  const day = days[index];
  if (!day) return undefined;
  // A day's zone is that of its night, so its morning is in the previous day's zone.
  const { timeZone } = days[index - 1] ?? day;
  const [item] = day.items;
  return {
    tripId: trip.id,
    tripTitle: trip.title,
    date,
    dayNumber: day === plan.departure ? undefined : index + 1,
    fireAtLocal: instantAt({ date, time: REMINDER_TIME }, timeZone),
    firstItem: item && { title: item.title, time: getDisplayTime(item, date, plan.bookings) },
    scheduled: false,
  };
}
