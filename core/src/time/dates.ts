import { z } from 'zod';

import { MS_PER_DAY } from './units';

export const calendarDateSchema = z.iso
  .date({ error: 'Use a real date such as 2027-05-10', abort: true })
  .refine((date) => date >= '2000' && date < '2100', 'Use a date between 2000 and 2099');

export const monthKeySchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Use a month such as 2027-05');

/** YYYY-MM-DD. It belongs to no zone, so the arithmetic here is done in UTC. */
export type CalendarDate = string;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * MS_PER_DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** Every date from the first to the last, both included. */
export function listDates(first: CalendarDate, last: CalendarDate): CalendarDate[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) =>
    addDays(first, offset),
  );
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** 1 for January to 12 for December. */
export function monthOf(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}
