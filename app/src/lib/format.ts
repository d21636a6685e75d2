import type { Place } from '@daymark/core/places/place';
import { type ClockTime, type Span, toClockTime } from '@daymark/core/time/clock';
import { type CalendarDate, getDayOfMonth, monthOf, weekdayOf } from '@daymark/core/time/dates';

import { spoken } from '@/words/grammar';
import { measureWords } from '@/words/measures';

import { type MonthKey, monthKeyOf, yearOf } from './calendar';
import type { Settings } from './settings';

const MILES_A_KM = 0.621371;
const MIN_SHOWN_DISTANCE = 0.1;

type NameLength = 'long' | 'short' | 'narrow';

export type Formatter = {
  timeParts: (time: ClockTime) => { digits: string; period?: string };
  time: (time: ClockTime) => string;
  timeAt: (minutes: number) => string;
  span: (span: Span) => string;
  date: (date: CalendarDate) => string;
  dateWithWeekday: (date: CalendarDate) => string;
  fullDate: (date: CalendarDate) => string;
  dateRange: (first: CalendarDate, last: CalendarDate) => string;
  appendYear: (dates: string, year: number) => string;
  temperature: (celsius: number) => string;
  distance: (km: number) => string;
};

export function monthName(month: number, length: NameLength = 'long'): string {
  return measureWords.months[length][month - 1] ?? '';
}

export function weekdayName(weekday: number, length: NameLength = 'long'): string {
  return measureWords.weekdays[length][weekday - 1] ?? '';
}

export function formatMonth(month: MonthKey): string {
  return `${monthName(monthOf(month))} ${yearOf(month)}`;
}

/** "Apr–Jun, Sep". A season may run over New Year. */
export function formatSeasons(months: number[]): string {
  const after = (month: number): number => (month % 12) + 1;
  const starts = months.filter((month) => !months.some((other) => after(other) === month));
  if (starts.length === 0) return measureWords.allYear;
  const seasons = starts.map((start) => {
    let end = start;
    while (months.includes(after(end))) end = after(end);
    return [...new Set([start, end])].map((month) => monthName(month, 'short')).join('–');
  });
  return seasons.join(', ');
}

/** The country, after the region where that helps to tell namesakes apart. */
export function describeWhere({ name, regionName, countryName, guide }: Place): string {
  return spoken(guide !== 'full' && regionName !== name && regionName, countryName);
}

export function formatDuration(minutes: number): string {
  return measureWords.duration(Math.floor(minutes / 60), minutes % 60);
}

export function createFormatter({ clock, units, dateOrder }: Settings): Formatter {
  const timeParts: Formatter['timeParts'] = (time) => {
    if (clock === '24') return { digits: time };
    const hour = Number(time.slice(0, 2)) % 24;
    const minutes = time.endsWith(':00') ? '' : time.slice(2);
    return {
      digits: `${hour % 12 || 12}${minutes}`,
      period: hour < 12 ? measureWords.am : measureWords.pm,
    };
  };
  const time: Formatter['time'] = (value) => Object.values(timeParts(value)).join('\u00a0');
  const timeAt: Formatter['timeAt'] = (minutes) => time(toClockTime(minutes));
  const inOrder = (day: number | string, month: string): string =>
    dateOrder === 'day-first' ? `${day} ${month}` : `${month} ${day}`;
  const date: Formatter['date'] = (value) =>
    inOrder(getDayOfMonth(value), monthName(monthOf(value), 'short'));

  return {
    timeParts,
    time,
    timeAt,
    span: ([from, to]) => (to > from ? `${timeAt(from)} – ${timeAt(to)}` : timeAt(from)),
    date,
    dateWithWeekday: (value) => `${weekdayName(weekdayOf(value), 'short')} ${date(value)}`,
    fullDate: (value) =>
      `${weekdayName(weekdayOf(value))} ${inOrder(getDayOfMonth(value), monthName(monthOf(value)))} ${yearOf(value)}`,
    dateRange: (first, last) => {
      if (first === last) return date(first);
      if (monthKeyOf(first) !== monthKeyOf(last)) return `${date(first)} – ${date(last)}`;
      return inOrder(
        `${getDayOfMonth(first)}–${getDayOfMonth(last)}`,
        monthName(monthOf(first), 'short'),
      );
    },
    appendYear: (dates, year) => `${dates}${dateOrder === 'day-first' ? '' : ','} ${year}`,
    temperature: (celsius) => `${Math.round(units === 'metric' ? celsius : celsius * 1.8 + 32)}°`,
    distance: (km) => {
      const [value, unit] = units === 'metric' ? [km, 'km'] : [km * MILES_A_KM, 'mi'];
      return `${Math.max(value, MIN_SHOWN_DISTANCE).toFixed(1)} ${unit}`;
    },
  };
}
