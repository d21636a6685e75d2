import { MINUTES_A_DAY, toMinutes } from '@daymark/core/time/clock';
import { daysBetween } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';

import type { Draft, Entry } from '../draft';
import type { Setting } from '../setting/setting';

/** Wall-clock minutes since the midnight that begins the trip, so that travel can span days. */
export type TripTime = number;

export type DatedDraft = Draft & { dayIndex: number };

export function tripTimeAt({ brief }: Setting, instant: string, zone: string): TripTime {
  const { date, time } = wallClockAt(instant, zone);
  return midnightOf(daysBetween(brief.startDate, date)) + toMinutes(time);
}

export function dayIndexOf(time: TripTime): number {
  return Math.floor(time / MINUTES_A_DAY);
}

export function midnightOf(dayIndex: number): TripTime {
  return dayIndex * MINUTES_A_DAY;
}

export function timeOfDay(time: TripTime): number {
  return time - midnightOf(dayIndexOf(time));
}

/** It belongs to the day on which it starts, unless it is given to the evening before. */
export function dated(
  entry: Entry,
  [from, to]: [TripTime, TripTime],
  dayIndex = dayIndexOf(from),
): DatedDraft {
  return { entry, dayIndex, span: [from - midnightOf(dayIndex), to - midnightOf(dayIndex)] };
}
