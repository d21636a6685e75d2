import { everyDay } from '@daymark/core/plan/day';
import type { CalendarDate } from '@daymark/core/time/dates';
import { type WallClock, wallClockAt } from '@daymark/core/time/zones';

import type { Situation } from '../../situation';

/** What a mention of a day is read against. */
export type Calendar = {
  numbered: CalendarDate[];
  /** The numbered days and the day of leaving. */
  all: CalendarDate[];
  today: CalendarDate;
};

/** What the clock reads where the trip is now, or where it starts. */
export function localNow({ trip, now }: Situation): WallClock {
  const { date } = wallClockAt(now, trip.timeZone);
  return wallClockAt(
    now,
    everyDay(trip).find((day) => day.date === date)?.timeZone ?? trip.timeZone,
  );
}

export function calendarOf(situation: Situation): Calendar {
  return {
    numbered: situation.trip.days.map(({ date }) => date),
    all: everyDay(situation.trip).map(({ date }) => date),
    today: localNow(situation).date,
  };
}
