import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { midSentence } from '@daymark/planner/wording/phrases';

import { sayDay, sayWeekday } from '../../../wording/days';
import { sayCount, sayList } from '../../../wording/sentences';
import { sayTime } from '../../../wording/times';
import { dayOf, type Draft, itemById } from '../draft/draft';

const DAYS_A_WEEK = 7;
const MOST_NAMED = 4;

/** An item inside a sentence: "lunch" or "the Louvre". One from an outline is a phrase, and so is quoted. */
export function sayItem({ meal, title, kind, origin, sightId }: PlanItem): string {
  if (meal) return meal;
  return kind === 'sight' && origin === 'planner' && !sightId ? `“${title}”` : midSentence(title);
}

export function sayItems(items: PlanItem[]): string {
  return sayFew(items.map(sayItem), 'other');
}

/** "Tuesday", with its date where the trip has more than one. */
export function sayDate({ days }: Draft, { date }: Pick<Day, 'date'>): string {
  return days.length <= DAYS_A_WEEK ? sayWeekday(date) : sayDay(date);
}

export function sayDates(draft: Draft, days: Day[]): string {
  const isAll = days.length > 2 && days.length >= draft.situation.trip.days.length;
  return isAll
    ? 'every day'
    : sayFew(
        days.map((day) => sayDate(draft, day)),
        'other day',
      );
}

export function sayClock({ situation }: Draft, time: string | number): string {
  return sayTime(time, situation.traveller);
}

/** Where an item now stands in a draft: "Tuesday at 14:00". */
export function saySlot(draft: Draft, item: PlanItem): string {
  const placed = itemById(draft, item.id) ?? item;
  return `${sayDate(draft, dayOf(draft, placed))} at ${sayClock(draft, placed.startTime)}`;
}

/** "A, B and C", or "A, B, C and 4 others". */
export function sayFew(names: string[], other: string): string {
  if (names.length <= MOST_NAMED) return sayList(names);
  return sayList([
    ...names.slice(0, MOST_NAMED - 1),
    sayCount(names.length - MOST_NAMED + 1, other),
  ]);
}

/** The form of a verb that agrees with so many things. */
export function agree({ length }: unknown[], one: string, many: string): string {
  return length === 1 ? one : many;
}
