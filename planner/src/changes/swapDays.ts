import { groupBy } from '@daymark/core/groupBy';
import { type Day, everyDay, findDay } from '@daymark/core/plan/day';
import { durationOf, type PlanItem } from '@daymark/core/plan/item';
import { daysBetween } from '@daymark/core/time/dates';
import type { TripDetail } from '@daymark/core/trips/trip';

import { bestOf, sumOf } from '../collections';
import type { Stretch } from '../frames/frame';
import { frameDays } from '../frames/frameDays';
import { isWholeDay } from '../frames/stretches';
import { isAvailableOn } from '../repair/availability';
import { isFrameItem } from '../repair/itemKinds';
import type { Setting } from '../setting/setting';
import { titleOf } from '../wording/titles';

/**
 * Swaps the items of two days of `trip` where that avoids closures. The solver cannot do
 * this: it never moves a day trip, and seldom finds room for a long visit on a day that is full.
 */
export function swapClosedDays(setting: Setting, before: TripDetail, trip: TripDetail): TripDetail {
  const stretches = frameDays(setting, everyDay(trip))
    .flatMap((frame) => frame.stretches)
    .filter(
      (stretch) =>
        isSwappable(setting, stretch) && !hadClosedSight(setting, before, stretch.day.id),
    );
  const stretchesByLodging = groupBy(stretches, ({ day, room }) => `${day.placeId} ${room?.name}`);

  let { days } = trip;
  for (const lodgingStretches of stretchesByLodging.values()) {
    const dayIds = lodgingStretches.map(({ day }) => day.id);
    for (const dayId of dayIds) {
      const day = days.find(({ id }) => id === dayId);
      if (!day) continue;
      const otherDays = days.filter(({ id }) => id !== dayId && dayIds.includes(id));
      const targetDay = findSwapTarget(setting, day, otherDays);
      if (targetDay) days = swapItems(days, day, targetDay);
    }
  }
  return { ...trip, days };
}

/** True for a whole day with no travel or errand, which the traveller has neither added to nor named. */
function isSwappable(setting: Setting, stretch: Stretch): boolean {
  const { day, canStayOut, isWeary } = stretch;
  return (
    isWholeDay(stretch) &&
    canStayOut &&
    !isWeary &&
    day.items.every((item) => item.origin === 'planner' && !isFrameItem(item)) &&
    day.summary === titleOf(setting, day)
  );
}

/** A sight that was already closed in `before` is on that day by the traveller's choice. */
function hadClosedSight(setting: Setting, before: TripDetail, dayId: string): boolean {
  const day = findDay(before, dayId);
  return day !== undefined && countClosedMinutes(setting, day.items, day) > 0;
}

/** The one of `otherDays` whose swap with `day` saves the most closed minutes. The nearest wins a tie. */
function findSwapTarget(setting: Setting, day: Day, otherDays: Day[]): Day | undefined {
  const closedMinutes = countClosedMinutes(setting, day.items, day);
  if (closedMinutes === 0) return undefined;
  const countSavedMinutes = (otherDay: Day): number =>
    closedMinutes +
    countClosedMinutes(setting, otherDay.items, otherDay) -
    countClosedMinutes(setting, day.items, otherDay) -
    countClosedMinutes(setting, otherDay.items, day);
  const getDistance = ({ date }: Day): number => Math.abs(daysBetween(day.date, date));

  const candidates = otherDays
    .filter(({ items }) => items.every(({ notes }) => notes === ''))
    .filter((otherDay) => !movesDayTripToFirstDay(setting, [day, otherDay]))
    .sort((left, right) => getDistance(left) - getDistance(right));
  const targetDay = bestOf(candidates, countSavedMinutes);
  return targetDay && countSavedMinutes(targetDay) > 0 ? targetDay : undefined;
}

function movesDayTripToFirstDay({ brief }: Setting, swappedDays: Day[]): boolean {
  return (
    swappedDays.some(({ date }) => date === brief.startDate) &&
    swappedDays.some(({ items }) => items.some(({ role }) => role === 'outing'))
  );
}

/** The total duration of the sights in `items` that are unavailable on `day`. */
function countClosedMinutes({ surroundings }: Setting, items: PlanItem[], day: Day): number {
  const closedItems = items.filter(
    (item) => item.kind === 'sight' && !isAvailableOn(day, item, surroundings),
  );
  return sumOf(closedItems, durationOf);
}

function swapItems(days: Day[], firstDay: Day, secondDay: Day): Day[] {
  return days.map((day) => {
    if (day !== firstDay && day !== secondDay) return day;
    const { items } = day === firstDay ? secondDay : firstDay;
    return { ...day, items: items.map((item) => ({ ...item, dayId: day.id })) };
  });
}
