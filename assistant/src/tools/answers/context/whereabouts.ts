import type { Place } from '@daymark/core/places/place';
import { type Day, everyDay } from '@daymark/core/plan/day';
import { toMinutes } from '@daymark/core/time/clock';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import { findToday } from '@daymark/core/trips/timeline';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';

export function dayOn({ trip }: Situation, date: CalendarDate | undefined): Day | undefined {
  return everyDay(trip).find((day) => day.date === date);
}

/** While the trip is under way: its day, and the minute on that day's clock. */
export function presentOf({ trip, now }: Situation): { day: Day; minute: number } | undefined {
  const day = findToday(trip, now);
  return day && { day, minute: toMinutes(wallClockAt(now, day.timeZone).time) };
}

/** The date that a question is about when it names none. */
export function usualDate(situation: Situation): CalendarDate {
  return presentOf(situation)?.day.date ?? situation.trip.startDate;
}

export function placeOn(situation: Situation, date = usualDate(situation)): Place {
  const { places } = situation.trip;
  const placeId = dayOn(situation, date)?.placeId;
  const place = places.find(({ id }) => id === placeId) ?? places[0];
  if (!place) throw new Error('A trip has at least one stop');
  return place;
}

/** The days that have not ended, or all of them before and after the trip. */
export function daysLeft(situation: Situation): Day[] {
  const from = usualDate(situation);
  return everyDay(situation.trip).filter(({ date }) => date >= from);
}

/** "today", "tomorrow" or "on Tuesday 11 May". */
export function sayWhen(situation: Situation, date: CalendarDate): string {
  const today = presentOf(situation)?.day.date;
  if (date === today) return 'today';
  return today && date === addDays(today, 1) ? 'tomorrow' : `on ${sayDay(date)}`;
}

/** The next date that is spent at a place, for a question about it that names none. */
export function dateAt(situation: Situation, { id }: Place): CalendarDate {
  const isThere = ({ placeId }: Day): boolean => placeId === id;
  const day = daysLeft(situation).find(isThere) ?? everyDay(situation.trip).find(isThere);
  return day?.date ?? usualDate(situation);
}
