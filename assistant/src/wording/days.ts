import type { CalendarDate } from '@daymark/core/time/dates';

const WEEKDAY = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });
const MONTH = new Intl.DateTimeFormat('en-GB', { month: 'long', timeZone: 'UTC' });

export function sayWeekday(date: CalendarDate): string {
  return WEEKDAY.format(new Date(date));
}

export function sayMonth(date: CalendarDate): string {
  return MONTH.format(new Date(date));
}

/** "Tuesday 11 May". */
export function sayDay(date: CalendarDate): string {
  return `${sayWeekday(date)} ${Number(date.slice(8))} ${sayMonth(date)}`;
}

/** "May 2027", from a date or from YYYY-MM. */
export function sayMonthAndYear(date: string): string {
  return `${sayMonth(date)} ${date.slice(0, 4)}`;
}
