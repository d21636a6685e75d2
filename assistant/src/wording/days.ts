import { type CalendarDate, getDayOfMonth } from '@daymark/core/time/dates';
import { getMonthName, getWeekdayName } from '@daymark/core/wording/dateNames';

export {
  MONTH_NAMES,
  getWeekdayName as sayWeekday,
  WEEKDAY_NAMES,
} from '@daymark/core/wording/dateNames';

/** "Tuesday 11 May". */
export function sayDay(date: CalendarDate): string {
  return `${getWeekdayName(date)} ${getDayOfMonth(date)} ${getMonthName(date)}`;
}

/** "May 2027", from a date or from YYYY-MM. */
export function sayMonthAndYear(date: string): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}
