import type { Sight } from '@daymark/core/places/venue';
import type { Meal } from '@daymark/core/plan/item';
import type { Span } from '@daymark/core/time/clock';

import { bestOf } from '../collections';
import type { Stretch } from '../frames/frame';
import { findSight, type Setting } from '../setting/setting';
import { ALL_DAY, COST, DAY, MEALS, WORTH } from '../tuning';
import { capitalise } from '../wording/phrases';
import type { Step, Window } from './candidate';
import { visitWindows, within } from './windows';

/** A meal that has its hours but no place yet. Undefined if the stretch has no room for it. */
export function mealStep(setting: Setting, stretch: Stretch, meal: Meal): Step | undefined {
  if (stretch.isUnsure) return undefined;
  const usual = MEALS.minutes[meal] + (setting.party.isBigGroup ? MEALS.bigGroupExtra : 0);
  const [from, until] = stretch.hours;
  for (const minutes of [usual, MEALS.quickMinutes]) {
    const free: Span = [from + MEALS.detour, until - minutes];
    const windows = mealWindows(setting, stretch, meal, free);
    if (windows.length === 0) continue;
    const entry = { kind: 'meal', meal, title: capitalise(meal) } as const;
    return { entry, minutes, leadMinutes: MEALS.detour, windows };
  }
  return undefined;
}

/** The one of a day's stretches in which a meal is best taken. */
export function stretchForMeal(
  setting: Setting,
  stretches: Stretch[],
  meal: Meal,
): Stretch | undefined {
  return bestOf(stretches, (stretch) =>
    Math.max(...(mealStep(setting, stretch, meal)?.windows ?? []).map(({ worth }) => worth)),
  );
}

/** True when every start time of a long visit in `stretch` leaves no time for lunch at its hours. */
export function blocksLunch(setting: Setting, stretch: Stretch, sight: Sight): boolean {
  if (sight.minutes < ALL_DAY.minSplitMinutes) return false;
  const [firstLunch, lastLunch] = stretch.locale.mealTimes.lunch;
  const visit = { activity: sight, spot: sight, worth: 0, isPicked: false };
  const windows = visitWindows(setting, stretch, visit, sight.minutes);
  const startsAroundLunch: Span[] = [
    [0, lastLunch - MEALS.detour - sight.minutes],
    [firstLunch + MEALS.minutes.lunch + setting.travelMinutes(stretch.from, sight), DAY.endsAt],
  ];
  return windows.length > 0 && within(windows, startsAroundLunch).length === 0;
}

function mealWindows(setting: Setting, stretch: Stretch, meal: Meal, free: Span): Window[] {
  const limits = MEALS.stretched[meal];
  const [countryFirst, last] = stretch.locale.mealTimes[meal];
  const eatsEarly = setting.party.hasYoungChildren;
  const first = eatsEarly ? Math.min(countryFirst, MEALS.childrenDineBy) : countryFirst;
  const ideal = first + (eatsEarly ? 0 : MEALS.ideal[meal].after);
  const costing = (cost: number, earliest: number, latest: number): Window[] =>
    within(within([{ ...limits, worth: WORTH.meal - cost }], [[earliest, latest]]), [free]);

  const usual = costing(COST.meal.usual * (eatsEarly ? COST.meal.childrenFactor : 1), first, last);
  const isDinner = meal === 'dinner';
  const mayStretch = usual.length === 0 || (isDinner && hasEveningPick(setting));
  return [
    ...costing(0, ideal, Math.min(last, ideal + MEALS.ideal[meal].within)),
    ...usual,
    ...(isDinner && stretch.hasNightOut
      ? costing(COST.meal.beforeShow, first - MEALS.leewayMinutes, first)
      : []),
    ...(mayStretch
      ? costing(COST.meal.nearlyUsual, first - MEALS.leewayMinutes, last + MEALS.leewayMinutes)
      : []),
    ...(mayStretch ? costing(COST.meal.stretched, limits.earliest, limits.latest) : []),
  ];
}

function hasEveningPick(setting: Setting): boolean {
  return setting.brief.pickedSights.some((id) => findSight(setting, id)?.bestTime === 'evening');
}
