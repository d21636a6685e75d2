import { z } from 'zod';

export const MINUTES_A_DAY = 1440;

/** A wall-clock time at the day's place. */
export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 09:30');

/** As `clockTimeSchema`, with "24:00" for something that lasts until midnight. */
export const endTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use a time such as 18:00');

export type ClockTime = string;

/** From and to, in minutes since a day's midnight. It may end on the next day. */
export type Span = [from: number, to: number];

export function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** What the clock reads so many minutes after a midnight. */
export function toClockTime(minutes: number): ClockTime {
  const wrapped = ((minutes % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;
  return [Math.floor(wrapped / 60), wrapped % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function roundUpToFive(minutes: number): number {
  return Math.ceil(minutes / 5) * 5;
}

export function roundDownToFive(minutes: number): number {
  return Math.floor(minutes / 5) * 5;
}
