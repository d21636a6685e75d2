import type { Sight } from '@daymark/core/places/venue';

import { visitTo } from '../choosing/sights';
import { dayTrip } from '../dayTrip';
import { type Draft, itemsOf, openDays, type Outcome, withHold } from '../draft/draft';
import { groundWith, hasVenue, stretchesOf } from '../draft/grounds';
import { isOver, lasting } from '../draft/items';
import { dayNamed } from '../fitting/placeItem';
import { move } from '../move';
import { sayItem, saySlot } from '../wording/say';
import { put, type Slot } from './put';

/** A sight by name. One that is in the plan moves, and one that is out of town brings its day trip. */
export function addSight(draft: Draft, sight: Sight, slot: Slot): Outcome {
  const { when, minutes, replaced } = slot;
  const planned = itemsOf(draft).find(({ sightId }) => sightId === sight.id);
  if (planned && isOver(draft, planned) && (replaced || !when.date))
    return {
      draft,
      text: `${sayItem(planned)} was already on ${saySlot(draft, planned)}. If you missed it, tell me which day to move it to`,
    };
  if (planned && !replaced && Object.values(when).some(Boolean)) return move(draft, planned, when);
  if (planned && (replaced ?? planned) === planned && !draft.displaced.includes(planned))
    return {
      draft: withHold(draft, planned.id),
      text: `${sayItem(planned)} is already in your plan, on ${saySlot(draft, planned)}`,
    };

  const named = dayNamed(draft, when);
  const days = named ? [named] : openDays(draft);
  const day = days.find((each) =>
    stretchesOf(draft, each).some(({ ground }) => hasVenue(ground, sight)),
  );
  const ground = groundWith(draft, sight);
  if (!day && ground && 'journey' in ground)
    return dayTrip(draft, { dayTripId: ground.id, date: named?.date }, { sightId: sight.id });
  const shown = day ?? days[0];
  if (!shown) return { draft, text: `There is no day left to put ${sight.name} on` };
  const visit = planned ?? visitTo(sight, shown);
  return put(draft, minutes ? lasting(visit, minutes) : visit, slot);
}
