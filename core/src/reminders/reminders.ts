import { type Day, everyDay, type Plan } from '../plan/day';
import { addDays, type CalendarDate, daysBetween, listDates } from '../time/dates';
import { instantAt, wallClockAt } from '../time/zones';
import type { Trip } from '../trips/trip';

export const REMINDER_TIME = '08:00';

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_REMINDERS = 60;

type TripSummary = Pick<Trip, 'id' | 'title' | 'status' | 'startDate' | 'endDate'>;

export type Reminder = {
  trip: TripSummary;
  day: Day;
  /** 1-based. Undefined for the departure card. */
  dayNumber: number | undefined;
  /** An ISO 8601 instant, with the offset of the zone in which the traveller wakes up. */
  fireAtLocal: string;
};

/**
 * Returns the next `MAX_REMINDERS` reminders in date order. `readPlan` is called only for trips
 * that can contribute one, because reading a plan from storage is expensive.
 */
export function listReminders(
  trips: TripSummary[],
  readPlan: (tripId: string) => Plan | undefined,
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

function createReminder(trip: TripSummary, plan: Plan, date: CalendarDate): Reminder | undefined {
  const days = everyDay(plan);
  const index = days.findIndex((day) => day.date === date);
  const day = days[index];
  if (!day) return undefined;
  // A day's zone is that of its night, so its morning is in the previous day's zone.
  const { timeZone } = days[index - 1] ?? day;
  return {
    trip,
    day,
    dayNumber: day === plan.departure ? undefined : index + 1,
    fireAtLocal: instantAt({ date, time: REMINDER_TIME }, timeZone),
  };
}
