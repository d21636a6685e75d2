import type { Spot } from '@daymark/core/geo/point';
import { type Diet, dietSchema, type Eatery } from '@daymark/core/places/venue';
import type { Meal } from '@daymark/core/plan/item';

import type { Step } from '../choosing/candidate';
import { openStarts, within } from '../choosing/windows';
import type { Setting } from '../setting/setting';
import { DINING } from '../tuning';
import { eateryEntry } from '../wording/meals';
import { stepsOf, timeSteps, type Timetable } from './timeSteps';

/** Two capitalised words, as in "Siji Minfu Dengshikou". Articles such as "The" and "Le" do not match. */
const BRAND_PATTERN = /^(?!The )\p{Lu}\p{L}{2,} \p{Lu}\p{L}{2,}(?= )/u;

type Serving = Meal | 'snack';

/** One place for one meal: the meal is step `position` of timetable `table`. */
type Option = { table: number; position: number; eatery: Eatery; gain: number; fit: number };

/**
 * Names a place for each meal and break that has a good one nearby. The best matches of the whole
 * stay are settled first, so that no place is spent on a day that had a better one.
 */
export function seatAtEateries(
  setting: Setting,
  timetables: Timetable[],
  taken: ReadonlySet<string>,
): Timetable[] {
  const seated = [...timetables];
  const used = timetables
    .flatMap(stepsOf)
    .flatMap(({ entry, isSeated }) => (isSeated && entry.eateryId ? (entry.placeName ?? []) : []));
  const options = timetables
    .flatMap((timetable, table) => optionsIn(setting, timetable, table, taken))
    .sort((one, other) => other.gain - one.gain);

  for (const { table, position, eatery, fit } of options) {
    const current = seated[table];
    const meal = current?.timed[position]?.step;
    if (!current || !meal || meal.isSeated) continue;
    if (used.some((name) => isSameChain(name, eatery.name))) continue;
    const step: Step = {
      ...meal,
      entry: { ...meal.entry, ...eateryEntry(setting, current.stretch, meal.entry, eatery) },
      spot: eatery,
      leadMinutes: 0,
      windows: within(meal.windows, openStarts(eatery.hours, current.stretch, meal.minutes)),
      isSeated: true,
    };
    const next = timeSteps(setting, current.stretch, stepsOf(current).with(position, step));
    if (!next || next.cost - current.cost > fit) continue;
    seated[table] = next;
    used.push(eatery.name);
  }
  return seated;
}

export function suitsDiets(offered: Diet[], needed: Diet[]): boolean {
  return needed.every(
    (diet) => offered.includes(diet) || (diet === 'vegetarian' && offered.includes('vegan')),
  );
}

/** Where they are before a step, and where they go after it. */
export function neighboursOf({ stretch, timed }: Timetable, position: number): [Spot, Spot] {
  const spots = timed.map(({ step }) => step.spot);
  return [
    spots.slice(0, position).findLast(Boolean) ?? stretch.from,
    spots.slice(position + 1).find(Boolean) ?? stretch.to,
  ];
}

function optionsIn(
  setting: Setting,
  timetable: Timetable,
  table: number,
  taken: ReadonlySet<string>,
): Option[] {
  const { travelMinutes } = setting;
  return timetable.timed.flatMap(({ step: { entry, isSeated } }, position) => {
    const serving = entry.meal ?? (entry.role === 'break' ? 'snack' : undefined);
    if (!serving || isSeated) return [];
    const [previous, after] = neighboursOf(timetable, position);
    const before = returnsBeforeDinner(setting, timetable, position) ? after : previous;
    return timetable.stretch.ground.eateries.flatMap((eatery): Option | [] => {
      const isStanding = eatery.id === entry.eateryId;
      if (!eatery.serves.includes(serving) || (taken.has(eatery.id) && !isStanding)) return [];
      const [there, onward] = [travelMinutes(before, eatery), travelMinutes(eatery, after)];
      const distance = serving === 'snack' ? there : Math.min(there, onward);
      if (distance > DINING.furthestMinutes[serving] && !isStanding) return [];
      const fit =
        DINING.namedPlace[serving] +
        (isStanding ? DINING.standingBonus : 0) -
        misfitOf(setting, eatery, serving);
      const detourMinutes = there + onward - travelMinutes(before, after);
      const gain = fit - detourMinutes - there * DINING.approachCost;
      return gain > 0 ? { table, position, eatery, gain, fit } : [];
    });
  });
}

/** Nobody waits hours at a remote sight for its restaurant, except where there is a beach. */
function returnsBeforeDinner(
  { travelMinutes }: Setting,
  timetable: Timetable,
  position: number,
): boolean {
  const { timed, stretch } = timetable;
  const { minWaitMinutes, minTravelMinutes } = DINING.returnFirst;
  return (
    position === timed.length - 1 &&
    stretch.locale.guide?.rhythm !== 'beach' &&
    (timed[position]?.wait ?? 0) >= minWaitMinutes &&
    travelMinutes(...neighboursOf(timetable, position)) >= minTravelMinutes
  );
}

function misfitOf({ brief, party, lastPlan }: Setting, eatery: Eatery, serving: Serving): number {
  const { budget, diets } = brief.preferences;
  const { price, children, id } = eatery;
  if (!suitsDiets(eatery.diets, diets)) return Infinity;
  const mindsChildren = party.hasYoungChildren || (brief.children > 0 && children === 'no');
  const isSpecialist = dietSchema.options.some((diet) => eatery.cuisines.includes(diet));
  const isCheap = price <= 1;
  return (
    (serving === 'snack' && price <= 2 ? 0 : (DINING.priceCost[budget][price] ?? 0)) +
    (serving === 'lunch' && price >= 3 ? DINING.dearLunchCost : 0) +
    (serving === 'dinner' && isCheap && budget !== 'low' ? DINING.cheapDinnerCost : 0) +
    (mindsChildren ? DINING.childCost[children] : 0) +
    (lastPlan.has(id) ? DINING.lastPlanCost : 0) +
    (isSpecialist && diets.length === 0 ? DINING.specialistCost : 0) -
    (diets.length > 0 ? DINING.dietBonus : 0)
  );
}

/** True when one name is a prefix of the other, or both start with the same brand. */
function isSameChain(name: string, otherName: string): boolean {
  const brand = BRAND_PATTERN.exec(name)?.[0] ?? name;
  return `${name} `.startsWith(`${otherName} `) || otherName.startsWith(`${brand} `);
}
