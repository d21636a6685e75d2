import {
  addDays,
  type CalendarDate,
  listDates,
  monthOf,
  weekdayOf,
} from '@daymark/core/time/dates';
import { DAYS_PER_WEEK } from '@daymark/core/time/units';

/** Enough for any month, so that the calendar keeps its height. */
const WEEKS_SHOWN = 6;
const MAX_DAYS_AHEAD = 730;

/** YYYY-MM. */
export type MonthKey = string;
export type DateRange = { first: CalendarDate; last: CalendarDate };

export function monthKeyOf(date: CalendarDate): MonthKey {
  return date.slice(0, 7);
}

export function yearOf(date: CalendarDate | MonthKey): number {
  return Number(date.slice(0, 4));
}

export function addMonths(month: MonthKey, count: number): MonthKey {
  return monthKeyOf(new Date(Date.UTC(yearOf(month), monthOf(month) - 1 + count)).toISOString());
}

export function listMonths({ first, last }: DateRange): MonthKey[] {
  const length = (yearOf(last) - yearOf(first)) * 12 + monthOf(last) - monthOf(first) + 1;
  return Array.from({ length }, (_, offset) => addMonths(monthKeyOf(first), offset));
}

/** The dates that a calendar offers for a new trip or hotel stay. */
export function getBookableRange(today: CalendarDate): DateRange {
  return { first: today, last: addDays(today, MAX_DAYS_AHEAD) };
}

export function isWithin(date: CalendarDate, { first, last }: DateRange): boolean {
  return first <= date && date <= last;
}

export function weekAround(date: CalendarDate, firstWeekday: number): CalendarDate[] {
  const start = addDays(date, -((weekdayOf(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
  return listDates(start, addDays(start, DAYS_PER_WEEK - 1));
}

/** A month's page, filled out with days of the months on either side. */
export function weeksOf(month: MonthKey, firstWeekday: number): CalendarDate[][] {
  return Array.from({ length: WEEKS_SHOWN }, (_, week) =>
    weekAround(addDays(`${month}-01`, week * DAYS_PER_WEEK), firstWeekday),
  );
}
