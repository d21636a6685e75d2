import type { ClockTime } from '@daymark/core/time/clock';
import { type CalendarDate, daysBetween } from '@daymark/core/time/dates';
import { formatCount } from '@daymark/core/wording/grammar';

export type FormatOptions = { clock: '12' | '24'; dateOrder: 'day-first' | 'month-first' };

export type PageFormatter = {
  formatTime(time: ClockTime): string;
  formatDate(date: CalendarDate): string;
  formatDateRange(first: CalendarDate, last: CalendarDate): string;
};

// Plan dates and times are wall-clock values, so they are parsed and formatted in UTC.
function createFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
}

const TIME_FORMATS = {
  '12': createFormat('en-US', { timeStyle: 'short' }),
  '24': createFormat('en-GB', { timeStyle: 'short' }),
};
const DATE_FORMATS = {
  'month-first': createFormat('en-US', { day: 'numeric', month: 'short' }),
  'day-first': createFormat('en-GB', { day: 'numeric', month: 'short' }),
};
const DATE_RANGE_FORMATS = {
  'month-first': createFormat('en-US', { dateStyle: 'medium' }),
  'day-first': createFormat('en-GB', { dateStyle: 'medium' }),
};

export function createPageFormatter({ clock, dateOrder }: FormatOptions): PageFormatter {
  return {
    formatTime: (time) => TIME_FORMATS[clock].format(new Date(`2000-01-01T${time}Z`)),
    formatDate: (date) => DATE_FORMATS[dateOrder].format(new Date(date)),
    formatDateRange: (first, last) =>
      DATE_RANGE_FORMATS[dateOrder].formatRange(new Date(first), new Date(last)),
  };
}

/** `languageTag` is the visitor's first Accept-Language value. */
export function getFormatOptions(languageTag: string | undefined): FormatOptions {
  return languageTag?.toLowerCase() === 'en-us'
    ? { clock: '12', dateOrder: 'month-first' }
    : { clock: '24', dateOrder: 'day-first' };
}

export function formatNights(first: CalendarDate, last: CalendarDate): string {
  const nightCount = daysBetween(first, last);
  return nightCount === 0 ? 'One day' : formatCount(nightCount, 'night');
}
