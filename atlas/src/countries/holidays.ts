import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { MS_PER_DAY } from '@daymark/core/time/units';
// This cannot be put off with `require`: the CommonJS build throws on the Chinese calendar.
import Holidays from 'date-holidays';
import { LRUCache } from 'lru-cache';

import type { Atlas } from '../atlas';

const YEARS_KEPT_IN_MEMORY = 500;
const MAX_HOLIDAY_DAYS = 14;

type Region = Parameters<Atlas['holidayOn']>[0];

/** The code by which date-holidays knows a region, under its `holidayRegionKey`. */
export type HolidayRegions = Map<string, string>;

export function holidayRegionKey(country: string, regionName: string | null): string {
  return `${country} ${regionName}`;
}

export function createHolidayCalendar(regions: HolidayRegions): Atlas['holidayOn'] {
  const years = new LRUCache<string, Map<CalendarDate, string>>({ max: YEARS_KEPT_IN_MEMORY });

  function findHoliday(
    { country, regionName }: Region,
    year: number,
    date: CalendarDate,
  ): string | undefined {
    const state = regions.get(holidayRegionKey(country, regionName));
    const key = [country, state, year].join();
    const names =
      years.get(key) ?? listHolidays(new Holidays({ country, state }, { types: ['public'] }), year);
    years.set(key, names);
    return names.get(date);
  }

  return (region, date) =>
    findHoliday(region, getYear(date), date) ??
    // A holiday of several days may have begun in the year before.
    findHoliday(region, getYear(addDays(date, -MAX_HOLIDAY_DAYS)), date);
}

function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function listHolidays(rules: Holidays, year: number): Map<CalendarDate, string> {
  return new Map(
    rules.getHolidays(year, 'en').flatMap(({ date, start, end, name }) => {
      // `date` is the local calendar's. `start` and `end` are instants, good only for the length.
      const length = Math.max(1, Math.round((end.getTime() - start.getTime()) / MS_PER_DAY));
      return Array.from({ length }, (_, day) => [addDays(date.slice(0, 10), day), name] as const);
    }),
  );
}
