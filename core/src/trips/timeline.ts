import { type Day, everyDay, type Plan } from '../plan/day';
import { endOf, type PlanItem } from '../plan/item';
import { toMinutes } from '../time/clock';
import { addDays, daysBetween } from '../time/dates';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { instantAt, wallClockAt } from '../time/zones';
import type { Trip } from './trip';

const TWO_DAYS_MS = 2 * MS_PER_DAY;

type Dated = Pick<Trip, 'startDate' | 'endDate' | 'timeZone'> & { places: { timeZone: string }[] };

export type NextItem = { day: Day; item: PlanItem; minutesAway: number };

/** Days from today, as it is in a zone, to a date: 0 on the day and negative after it. */
export function daysUntil({ date, timeZone }: Pick<Day, 'date' | 'timeZone'>, now: Date): number {
  return daysBetween(wallClockAt(now, timeZone).date, date);
}

/** A trip is past once its last date has ended at its last stop. */
export function isPast({ endDate, timeZone, places }: Dated, now: Date): boolean {
  // Zone conversion is slow, and matters only near the end date.
  const msSinceEndDate = now.getTime() - Date.parse(endDate);
  if (Math.abs(msSinceEndDate) > TWO_DAYS_MS) return msSinceEndDate > 0;
  return daysUntil({ date: endDate, timeZone: places.at(-1)?.timeZone ?? timeZone }, now) < 0;
}

/** Upcoming trips soonest first, those under way among them, and past ones latest first. */
export function groupTrips<Listed extends Dated>(
  trips: Listed[],
  now: Date,
): { upcoming: Listed[]; past: Listed[] } {
  const upcoming: Listed[] = [];
  const past: Listed[] = [];
  for (const trip of trips) (isPast(trip, now) ? past : upcoming).push(trip);
  return {
    upcoming: upcoming.sort((one, other) => daysBetween(other.startDate, one.startDate)),
    past: past.sort((one, other) => daysBetween(one.endDate, other.endDate)),
  };
}

/** The first day that has not ended at its own place, while the trip is under way. */
export function findToday(plan: Plan, now: Date): Day | undefined {
  const days = everyDay(plan);
  if (!days[0] || daysUntil(days[0], now) > 0) return undefined;
  return days.find((day) => daysUntil(day, now) >= 0);
}

/** During a trip, the first item that starts after now. After a day's last, that is tomorrow's first. */
export function findNextItem(plan: Plan, now: Date): NextItem | undefined {
  const today = findToday(plan, now);
  if (!today) return undefined;
  // Yesterday's evening may run past midnight.
  const yesterday = addDays(today.date, -1);
  for (const day of everyDay(plan).filter(({ date }) => date >= yesterday)) {
    for (const item of day.items) {
      const date = addDays(day.date, item.afterMidnight ? 1 : 0);
      const msAway =
        Date.parse(instantAt({ date, time: item.startTime }, day.timeZone)) - now.getTime();
      if (msAway > 0) return { day, item, minutesAway: Math.ceil(msAway / MS_PER_MINUTE) };
    }
  }
  return undefined;
}

/** Whether `item` is on today's plan and has already ended. */
export function hasEndedToday(item: PlanItem, day: Day, now: Date): boolean {
  const { date, time } = wallClockAt(now, day.timeZone);
  return date === day.date && endOf(item) <= toMinutes(time);
}
