import { type Meal, type PlanItem, startOf } from '@daymark/core/plan/item';
import { midSentence } from '@daymark/planner/wording/phrases';

import { sentences } from '../../../wording/sentences';
import { type Draft, itemById, type Outcome, withHold, withUnwanted } from '../draft/draft';
import { venueAt, without } from '../draft/items';
import type { When } from '../editCall';
import { placeItem } from '../fitting/placeItem';
import { saySlot } from '../wording/say';
import { refusePlacing } from '../wording/whyNot';

/** Where something new is wanted, and what it takes the place of. */
export type Slot = { when: When; minutes?: number; asMeal?: Meal; replaced?: PlanItem };

/** Puts an item in its slot and says so. `isOurChoice` adds a word on why it was chosen. */
export function put(
  draft: Draft,
  item: PlanItem,
  { when, minutes, replaced }: Slot,
  isOurChoice = false,
): Outcome {
  const cleared = replaced ? withUnwanted(without(draft, [replaced]), [replaced]) : draft;
  const ready = minutes ? withHold(cleared, item.id, { keepsLength: true }) : cleared;
  const placed = placeItem(ready, item, { when, near: replaced && startOf(replaced) });
  if (!placed) return { ...refusePlacing(ready, item, when), draft };

  const { title } = itemById(placed, item.id) ?? item;
  const verb = replaced
    ? `replaces ${midSentence(replaced.title).replace(/^(Lunch|Dinner)\b/, (meal) => meal.toLowerCase())}`
    : 'goes in';
  return {
    draft: placed,
    text: sentences(
      `${title} ${verb} on ${saySlot(placed, item)}`,
      isOurChoice && venueAt(placed, item)?.why,
    ),
  };
}
