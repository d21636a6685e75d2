import type { Spot } from '@daymark/core/geo/point';

import type { Step } from '../choosing/candidate';
import { inTurn } from '../collections';
import { positionOf } from '../draft';
import type { Setting } from '../setting/setting';
import { MEALS, PAUSES } from '../tuning';
import { openMealEntry } from '../wording/meals';
import { neighboursOf, suitsDiets } from './dining';
import { stepsOf, timeSteps, type Timetable } from './timeSteps';

/** Gives each meal that has no named place a neighbourhood, and a dish to look for there. */
export function placeOpenMeals(setting: Setting, timetables: Timetable[]): Timetable[] {
  let turn = 0;
  return timetables.map((timetable) =>
    timetable.timed.reduce(
      (current, { step }, position) =>
        step.entry.meal && !step.isSeated
          ? placeMeal(setting, current, step, position, turn++)
          : current,
      timetable,
    ),
  );
}

function placeMeal(
  setting: Setting,
  timetable: Timetable,
  meal: Step,
  position: number,
  turn: number,
): Timetable {
  const { stretch } = timetable;
  const { ground, locale } = stretch;
  const { diets } = setting.brief.preferences;
  // A town's dishes may not be those of its day trips.
  const dishes = (ground === locale.town ? (locale.guide?.dishes ?? []) : []).filter(
    (dish) => dish.course === 'meal' && suitsDiets(dish.diets, diets),
  );
  const hasPositions = ground.areas.length > 0 || ground !== locale.town;
  for (const spot of spotsFor(timetable, position)) {
    const entry = {
      ...meal.entry,
      ...openMealEntry(setting, stretch, meal.entry, spot, inTurn(dishes, turn)),
      ...positionOf(hasPositions ? spot : undefined),
    };
    const leadMinutes = Math.min(meal.leadMinutes, hasPositions ? MEALS.findingATable : Infinity);
    const step = { ...meal, entry, spot, leadMinutes, isSeated: true };
    const placed = timeSteps(setting, stretch, stepsOf(timetable).with(position, step));
    if (placed) return placed;
  }
  return timetable;
}

/** They eat where they are, unless that is a poor place for it or dinner is hours away. */
function spotsFor(timetable: Timetable, position: number): Spot[] {
  const [before, after] = neighboursOf(timetable, position);
  const hasTables = ({ areaId }: Spot): boolean =>
    timetable.stretch.ground.eateries.some((eatery) => eatery.areaId === areaId);
  const waitBefore = timetable.timed[position]?.wait ?? 0;
  const waitAfter = timetable.timed[position + 1]?.wait ?? 0;
  const isLongWait = waitBefore >= PAUSES.leastFreeTime && waitAfter < PAUSES.leastFreeTime;
  if (isLongWait && !hasTables(before) && !hasTables(after)) return [timetable.stretch.to, before];
  return hasTables(after) && (isLongWait || !hasTables(before)) ? [after, before] : [before];
}
