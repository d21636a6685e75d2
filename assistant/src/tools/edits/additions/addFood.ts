import type { Eatery } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, type Meal, mealSchema, type PlanItem } from '@daymark/core/plan/item';
import { toMinutes } from '@daymark/core/time/clock';
import { positionOf } from '@daymark/planner/draft';
import { MEALS } from '@daymark/planner/tuning';
import { venueHint } from '@daymark/planner/wording/hints';

import { capitalise, sentences } from '../../../wording/sentences';
import { type Appetite, suggestEateries } from '../choosing/eateries';
import { ownItem } from '../choosing/ownItem';
import { byMerit } from '../choosing/sights';
import { type Draft, itemById, itemsOf, openDays, type Outcome } from '../draft/draft';
import { frameOf } from '../draft/grounds';
import { isOver, isTheirs } from '../draft/items';
import { leastHarmful } from '../fitting/leastHarmful';
import { dayNamed } from '../fitting/placeItem';
import { move } from '../move';
import { sayItem, saySlot } from '../wording/say';
import { put, type Slot } from './put';

const MOST_TRIED = { tables: 3, days: 7 };

/** Somewhere to eat: in place of a day's lunch or dinner if it is a meal, and otherwise as a stop of its own. */
export function addFood(draft: Draft, appetite: Appetite, slot: Slot): Outcome {
  const named = dayNamed(draft, slot.when);
  const days = named ? [named] : openDays(draft);
  const planned = plannedAlready(draft, appetite, slot, named);
  if (planned && slot.when.time) return move(draft, planned, slot.when);
  if (planned) return { draft, text: `${planned.title} is already on ${saySlot(draft, planned)}` };

  const dish = 'is' in appetite ? [...appetite.diets, appetite.words].join(' ').trim() : '';
  const options = ('is' in appetite ? days.slice(0, MOST_TRIED.days) : days).flatMap((day) =>
    optionsOn(draft, day, appetite, slot),
  );
  const tables = options
    .filter(({ sitting }) => named || !sitting.replaced || !isTheirs(draft, sitting.replaced))
    .sort(byMerit);
  const outcome = leastHarmful(
    draft,
    tables.slice(0, MOST_TRIED.tables),
    ({ eatery, day, sitting }) =>
      put(draft, atEatery(eatery, day, dish, sitting), sitting, 'is' in appetite),
  );
  if (outcome && (outcome.draft !== draft || !('is' in appetite))) return outcome;

  const [day] = days;
  if (!day) return { draft, text: 'There is no day left to put that on' };
  if (!('is' in appetite)) {
    const sitting = sittingFor(draft, day, slot, appetite);
    return put(draft, atEatery(appetite, day, dish, sitting), sitting);
  }
  const sitting = sittingFor(draft, day, slot);
  if (!dish && sitting.replaced)
    return {
      draft,
      text: `I know of nowhere else that suits ${sayItem(sitting.replaced)} then. Name a place, and I'll put it in`,
    };
  const title = [sitting.asMeal, dish].filter(Boolean).join(': ') || 'A bite to eat';
  const own = put(draft, mealItem(title, sitting), sitting);
  return {
    ...own,
    text: sentences(
      dish && `I know of nowhere for ${dish} that fits, so the place is yours to choose`,
      own.text,
    ),
  };
}

/** A slot on a day as the lunch or dinner that it stands for, which it then replaces. */
export function asMealOn(draft: Draft, day: Day, slot: Slot, meal: Meal): Slot {
  const old = day.items.find((item) => item.meal === meal);
  if (old && isOver(draft, old)) return { ...slot, asMeal: undefined };
  return { ...slot, when: { ...slot.when, date: day.date }, asMeal: meal, replaced: old };
}

/** A meal that replaces another keeps its id, its notes and its length. */
export function mealItem(title: string, { asMeal, minutes, replaced }: Slot): PlanItem {
  if (!asMeal) return ownItem(title, 'meal', minutes);
  const item = ownItem(
    title,
    'meal',
    minutes ?? (replaced ? durationOf(replaced) : MEALS.minutes[asMeal]),
  );
  const { id, notes, dayTrip } = replaced ?? item;
  return { ...item, id, notes, dayTrip, meal: asMeal };
}

function plannedAlready(
  draft: Draft,
  appetite: Appetite,
  { asMeal, replaced }: Slot,
  day: Day | undefined,
): PlanItem | undefined {
  const items = (day?.items ?? itemsOf(draft)).filter(
    (item) => !isOver(draft, item) && (!asMeal || item.meal === asMeal),
  );
  if (!('is' in appetite))
    return items.find((item) => item.eateryId === appetite.id && (replaced ?? item) === item);
  const isAnyFood = !appetite.words.trim() && appetite.diets.length === 0 && !appetite.price;
  return isAnyFood && asMeal && !replaced ? items[0] : undefined;
}

function optionsOn(
  draft: Draft,
  day: Day,
  appetite: Appetite,
  slot: Slot,
): { eatery: Eatery; merit: number; day: Day; sitting: Slot }[] {
  const typical =
    slot.asMeal || slot.replaced ? undefined : suggestEateries(draft, day, appetite)[0]?.eatery;
  const sitting = sittingFor(draft, day, slot, typical);
  const neighbour = itemById(draft, slot.when.afterItemId ?? slot.when.beforeItemId);
  const beside = sitting.replaced ?? (neighbour && { ...neighbour, id: '' });
  return suggestEateries(draft, day, appetite, sitting.asMeal, beside).map((table) => ({
    ...table,
    day,
    sitting,
  }));
}

/** Unless it is said, a restaurant is a meal, and a café, a bar or anything between meals is a stop. */
function sittingFor(draft: Draft, day: Day, slot: Slot, eatery?: Eatery): Slot {
  const { when, asMeal, replaced } = slot;
  if (replaced) return { ...slot, asMeal: replaced.meal ?? undefined };
  if (asMeal) return asMealOn(draft, day, slot, asMeal);
  const mealTimes = frameOf(draft, day).stretches[0]?.locale.mealTimes;
  const isAskedThen = (meal: Meal): boolean => {
    const [first = 0, last = 0] = mealTimes?.[meal] ?? [];
    if (when.time)
      return (
        toMinutes(when.time) >= first - MEALS.leewayMinutes &&
        toMinutes(when.time) <= last + MEALS.leewayMinutes
      );
    if (when.partOfDay)
      return (meal === 'lunch' ? ['midday'] : ['evening', 'night']).includes(when.partOfDay);
    return !when.afterItemId && !when.beforeItemId && !eatery?.serves.includes('snack');
  };
  const meal = mealSchema.options.findLast(
    (each) => eatery?.serves.includes(each) && isAskedThen(each),
  );
  return meal ? asMealOn(draft, day, slot, meal) : slot;
}

function atEatery(eatery: Eatery, day: Day, dish: string, sitting: Slot): PlanItem {
  const stop =
    eatery.serves.includes('drinks') && !eatery.serves.includes('snack') ? 'drinks' : 'a stop';
  return {
    ...mealItem(`${capitalise(sitting.asMeal ?? (dish || stop))} at ${eatery.name}`, sitting),
    ...positionOf(eatery),
    placeName: eatery.name,
    eateryId: eatery.id,
    hint: venueHint(eatery, day),
  };
}
