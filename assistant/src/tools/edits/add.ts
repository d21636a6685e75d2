import { addFood, asMealOn, mealItem } from './additions/addFood';
import { addKind } from './additions/addKind';
import { addSight } from './additions/addSight';
import { put, type Slot } from './additions/put';
import { mealNamedIn, ownItem } from './choosing/ownItem';
import type { Draft, Outcome } from './draft/draft';
import type { Activity } from './editCall';
import { dayNamed } from './fitting/placeItem';
import { move } from './move';

export function add(draft: Draft, { activity, ...slot }: Slot & { activity: Activity }): Outcome {
  switch (activity.is) {
    case 'venue': {
      const venue = Object.values(draft.setting.surroundings.venues).find(
        ({ id }) => id === activity.venueId,
      );
      if (!venue) return { draft, text: "That place isn't at any stop of this trip" };
      return venue.kind === 'sight' ? addSight(draft, venue, slot) : addFood(draft, venue, slot);
    }
    case 'kind':
      return addKind(draft, activity, slot);
    case 'anything':
      return slot.asMeal || slot.replaced?.kind === 'meal'
        ? addFood(draft, { is: 'food', words: '', diets: [] }, slot)
        : addKind(draft, undefined, slot);
    case 'food':
      return addFood(draft, activity, slot);
    case 'own':
      return addOwn(draft, activity, slot);
  }
}

function addOwn(
  draft: Draft,
  { title, kind }: Extract<Activity, { is: 'own' }>,
  slot: Slot,
): Outcome {
  const { when, minutes, asMeal, replaced } = slot;
  const day = dayNamed(draft, when);
  const meal = replaced
    ? kind === 'meal' && replaced.meal
    : (asMeal ?? (kind === 'meal' && mealNamedIn(title)));
  if (meal && !day) return { draft, text: `Which day is that ${meal} for?` };
  if (meal && day) {
    const sitting = asMealOn(draft, day, slot, meal);
    return put(draft, mealItem(title, sitting), sitting);
  }
  const item = { ...ownItem(title, kind, minutes), dayTrip: replaced?.dayTrip ?? false };
  const twin =
    !replaced &&
    day?.items.find(
      (other) => other.title === item.title && (when.time ?? other.startTime) === other.startTime,
    );
  return twin ? move(draft, twin, when) : put(draft, item, slot);
}
