import { distanceKm } from '@daymark/core/geo/point';
import { openSpansOn } from '@daymark/core/places/hours';
import type { Eatery } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import type { Meal, PlanItem } from '@daymark/core/plan/item';
import { sumOf } from '@daymark/planner/collections';
import { suitsDiets } from '@daymark/planner/timetable/dining';
import { DINING } from '@daymark/planner/tuning';

import { foodFit, foodWordsIn, PRICE_BANDS } from '../../answers/finds/foodWords';
import { type Draft, takenVenueIds } from '../draft/draft';
import { journeysOf, stretchesOf } from '../draft/grounds';
import type { Activity } from '../editCall';
import { byMerit, routeAround } from './sights';

/** In minutes of travel. */
const MERIT = { eachFit: 12, eachKm: -9, repeat: -40, overBudget: -30 };

export type Food = Extract<Activity, { is: 'food' }>;

/** A place by name, or any that serves some food. */
export type Appetite = Eatery | Food;

export type Table = { eatery: Eatery; merit: number };

/** The places that would suit a meal or a stop on a day, best first. `slot` is the item at that time. */
export function suggestEateries(
  draft: Draft,
  day: Day,
  appetite: Appetite,
  meal?: Meal,
  slot?: PlanItem,
): Table[] {
  const { preferences, children } = draft.setting.brief;
  const taken = takenVenueIds(draft);
  const words = 'is' in appetite ? foodWordsIn(appetite.words) : [];
  const isWanted = (eatery: Eatery): boolean => {
    if (!('is' in appetite)) return eatery.id === appetite.id;
    return (
      eatery.id !== slot?.eateryId &&
      (!meal || eatery.serves.includes(meal)) &&
      (!appetite.price || PRICE_BANDS[appetite.price].includes(eatery.price)) &&
      !(children > 0 && eatery.children === 'no') &&
      suitsDiets(eatery.diets, [...preferences.diets, ...appetite.diets]) &&
      words.every((word) => foodFit(eatery, word) > 0)
    );
  };
  const isPriced = 'is' in appetite && appetite.price !== undefined;

  return stretchesOf(draft, day)
    .filter(
      ({ ground, locale }) =>
        !slot || !journeysOf(day) || slot.dayTrip === (ground !== locale.town),
    )
    .flatMap(({ ground, from }) => {
      const route = routeAround(day.items, slot, from);
      return ground.eateries
        .filter((eatery) => openSpansOn(eatery.hours, day.date).length > 0 && isWanted(eatery))
        .map((eatery) => ({
          eatery,
          merit:
            sumOf(words, (word) => foodFit(eatery, word) * MERIT.eachFit) +
            Math.min(...route.map((point) => distanceKm(point, eatery))) * MERIT.eachKm +
            (taken.has(eatery.id) ? MERIT.repeat : 0) +
            (isPriced
              ? 0
              : Math.max(
                  MERIT.overBudget,
                  -(DINING.priceCost[preferences.budget][eatery.price] ?? 0),
                )),
        }));
    })
    .sort(byMerit);
}
