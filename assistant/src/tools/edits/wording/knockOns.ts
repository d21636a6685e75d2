import { durationOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { isSubstance } from '@daymark/planner/repair/itemKinds';

import { sentences } from '../../../wording/sentences';
import { sayDuration } from '../../../wording/times';
import { dayOf, type Draft } from '../draft/draft';
import { agree, sayClock, sayDate, sayFew, sayItem, sayItems } from './say';

/** A meal that moves by less than this is not worth a sentence of its own. */
const NOTABLE_SHIFT_MINUTES = 30;
const MOST_DETAILS = 3;

type Change = { old: PlanItem; item: PlanItem };

/** What changes beyond what was asked for. `pushedOut` are the sights that lost their days, wherever they are now. */
export function sayKnockOns(draft: Draft, pushedOut: PlanItem[]): string {
  const planned = draft.days.flatMap(({ items }) => items);
  const rehomed = planned.filter((item) => pushedOut.some(({ id }) => id === item.id));
  // An outline's generic ideas appear on the preview card, and are not worth naming in the text.
  const dropped = pushedOut.filter(
    (item) =>
      (item.sightId || item.origin === 'traveller') && !rehomed.some(({ id }) => id === item.id),
  );
  const changes = planned.flatMap((item): Change | [] => {
    const old = draft.originals.get(item.id);
    return old?.dayId === item.dayId && isSubstance(item) ? { old, item } : [];
  });

  const moves = rehomed.map(
    (item, index) =>
      `${sayItem(item)} ${index === 0 ? 'moves ' : ''}to ${sayDate(draft, dayOf(draft, item))}`,
  );
  const changedDayIds = new Set(
    planned
      .filter(
        (item) =>
          draft.holds.has(item.id) ||
          rehomed.includes(item) ||
          draft.shapedDayIds.includes(item.dayId),
      )
      .map(({ dayId }) => dayId),
  );
  const details = changes.flatMap((change) => {
    const detail = sayDetail(draft, change);
    if (!detail) return [];
    return changedDayIds.size > 1
      ? `${detail} on ${sayDate(draft, dayOf(draft, change.item))}`
      : detail;
  });
  const shifted = changes.filter(
    (change) =>
      !draft.holds.has(change.item.id) && shiftOf(change) > 0 && !sayDetail(draft, change),
  );
  return sentences(
    sayFew(moves, 'other'),
    dropped.length > 0 && `${sayItems(dropped)} ${agree(dropped, 'drops', 'drop')} out of the plan`,
    details.length > MOST_DETAILS
      ? 'Some other visits and meals are adjusted to fit'
      : sayFew(details, 'other'),
    details.length <= MOST_DETAILS && sayShifts(draft, shifted),
  );
}

function sayDetail(draft: Draft, change: Change): string | undefined {
  const { old, item } = change;
  const hold = draft.holds.get(item.id);
  const hasNewTime = !hold && item.meal && shiftOf(change) >= NOTABLE_SHIFT_MINUTES;
  if (item.meal && item.origin === 'planner' && item.placeName !== old.placeName) {
    const place = item.title.replace(/^\S+ /, '');
    return `${item.meal} is now ${place}${hasNewTime ? ` at ${sayClock(draft, item.startTime)}` : ''}`;
  }
  if (hasNewTime) return `${item.meal} moves to ${sayClock(draft, item.startTime)}`;
  const isTrimmed = durationOf(item) < durationOf(old) && !hold?.keepsLength;
  return isTrimmed ? `${sayItem(item)} is cut to ${sayDuration(durationOf(item))}` : undefined;
}

function sayShifts(draft: Draft, [first, ...others]: Change[]): string | undefined {
  if (others.length > 0) return 'A few other times shift to fit';
  return first && `${sayItem(first.item)} shifts to ${sayClock(draft, first.item.startTime)}`;
}

function shiftOf({ old, item }: Change): number {
  return Math.abs(startOf(item) - startOf(old));
}
