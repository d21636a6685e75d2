import { Info } from 'luxon';

import { type CalendarDate, monthOf, weekdayOf } from '../time/dates';

/** Monday first. */
export const WEEKDAY_NAMES = Info.weekdays('long', { locale: 'en' });
export const MONTH_NAMES = Info.months('long', { locale: 'en' });

export function getWeekdayName(date: CalendarDate): string {
  return WEEKDAY_NAMES[weekdayOf(date) - 1] ?? '';
}

export function getMonthName(date: CalendarDate): string {
  return MONTH_NAMES[monthOf(date) - 1] ?? '';
}
