import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';

import { sentences } from '../../../wording/sentences';
import { PRICE_BANDS } from '../../answers/finds/foodWords';
import { addFood } from '../additions/addFood';
import type { Food } from '../choosing/eateries';
import { dayOf, type Draft, itemById, type Outcome } from '../draft/draft';
import { hasBegun, isTheirs, venueAt } from '../draft/items';
import { sayDate, sayFew } from '../wording/say';
import { changeCharacter } from './character';

const MAX_MEALS_REPLACED = 4;
const CHEAP_FOOD: Food = { is: 'food', words: '', diets: [], price: 'cheap' };

/** Replaces minor paid sights with free ones, and the most expensive restaurants with cheap ones. */
export function reduceCost(start: Draft, days: Day[]): Outcome {
  const sightsOutcome = changeCharacter(start, days, { is: 'cheaper' });
  let { draft } = sightsOutcome;
  const replacements: string[] = [];
  for (const meal of listExpensiveMeals(draft, days).slice(0, MAX_MEALS_REPLACED)) {
    const day = dayOf(draft, meal);
    const result = addFood(draft, CHEAP_FOOD, {
      when: { date: day.date },
      replaced: itemById(draft, meal.id),
    }).draft;
    if (result === draft || result.displaced.length > draft.displaced.length) continue;
    draft = result;
    replacements.push(
      `${itemById(draft, meal.id)?.placeName} for ${sayDate(draft, day)}'s ${meal.meal}`,
    );
  }
  if (replacements.length === 0) return sightsOutcome;
  const hasChangedSights = sightsOutcome.draft.days !== start.days;
  return {
    draft,
    text: sentences(
      hasChangedSights && sightsOutcome.text,
      `You eat for less at ${sayFew(replacements, 'other')}`,
    ),
  };
}

/** The meals that the planner chose above the cheap price band, the most expensive first. */
function listExpensiveMeals(draft: Draft, days: Day[]): PlanItem[] {
  const getPrice = (item: PlanItem): number => venueAt(draft, item)?.price ?? 0;
  return days
    .flatMap(({ id }) => dayOf(draft, { dayId: id }).items)
    .filter((item) => item.meal && !isTheirs(draft, item) && !hasBegun(draft, item))
    .filter((item) => getPrice(item) > Math.max(...PRICE_BANDS.cheap))
    .sort((one, other) => getPrice(other) - getPrice(one));
}
