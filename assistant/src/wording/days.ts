import { type CalendarDate, getDayOfMonth, monthOf, weekdayOf } from '@daymark/core/time/dates';
import { Info } from 'luxon';

export const WEEKDAY_NAMES = Info.weekdays('long', { locale: 'en' });
export const MONTH_NAMES = Info.months('long', { locale: 'en' });

export function sayWeekday(date: CalendarDate): string {
  return WEEKDAY_NAMES[weekdayOf(date) - 1] ?? '';
}

export function sayMonth(date: CalendarDate): string {
  return MONTH_NAMES[monthOf(date) - 1] ?? '';
}

/** "Tuesday 11 May". */
export function sayDay(date: CalendarDate): string {
  return `${sayWeekday(date)} ${getDayOfMonth(date)} ${sayMonth(date)}`;
}

/** "May 2027", from a date or from YYYY-MM. */
export function sayMonthAndYear(date: string): string {
  return `${sayMonth(date)} ${date.slice(0, 4)}`;
}
