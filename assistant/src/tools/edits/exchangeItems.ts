import { type PlanItem, startOf } from '@daymark/core/plan/item';
import type { ClockTime } from '@daymark/core/time/clock';
import { capitalise } from '@daymark/planner/wording/phrases';

import { sentences } from '../../wording/sentences';
import { dayOf, type Draft, type Outcome, withHold } from './draft/draft';
import { isOver, isPause, without } from './draft/items';
import { fitFirmly } from './fitting/fitDay';
import { entrantsFor, placeItem, startsOn } from './fitting/placeItem';
import { settle } from './fitting/settle';
import { sayDate, saySlot } from './wording/say';
import { whyNot } from './wording/whyNot';

/** Two items trade places. With a `time`, the first is to start then. */
export function exchangeItems(
  draft: Draft,
  one: PlanItem,
  other: PlanItem,
  time?: ClockTime,
): Outcome {
  if (one === other) return { draft, text: `${one.title} is already there` };
  const refusal = `${one.title} and ${other.title} can't trade places`;
  if ([one, other].some((item) => item.role === 'outing' || isPause(item) || isOver(draft, item)))
    return {
      draft,
      text: sentences(refusal, 'Tell me the day or time that you want for one of them'),
    };

  const [first, second] = [inPlaceOf(one, other), inPlaceOf(other, one)];
  const exchanged =
    one.dayId === other.dayId
      ? withinDay(draft, first, second)
      : acrossDays(draft, first, second, time);
  if (exchanged) {
    const [name, otherName] = [one, other].map(({ eateryId, placeName, title }) =>
      eateryId ? placeName : title,
    );
    return {
      draft: exchanged,
      text: `${name} moves to ${saySlot(exchanged, one)}, and ${otherName} to ${saySlot(exchanged, other)}`,
    };
  }
  if (one.dayId === other.dayId)
    return { draft, text: `${refusal}: their hours don't allow the other order` };
  const [stuck, day] =
    startsOn(draft, dayOf(draft, one), other).length === 0
      ? [other, dayOf(draft, one)]
      : [one, dayOf(draft, other)];
  return {
    draft,
    text: sentences(
      `${refusal}, as ${stuck.title} won't work on ${sayDate(draft, day)}`,
      whyNot(draft, stuck, day),
    ),
  };
}

/** A lunch that takes a dinner's place becomes the dinner. */
function inPlaceOf(item: PlanItem, { meal }: PlanItem): PlanItem {
  if (!item.meal || !meal) return item;
  return { ...item, meal, title: item.title.replace(capitalise(item.meal), capitalise(meal)) };
}

function withinDay(draft: Draft, one: PlanItem, other: PlanItem): Draft | undefined {
  const [early, late] = startOf(one) <= startOf(other) ? [one, other] : [other, one];
  const rest = withHold(withHold(without(draft, [one, other]), early.id), late.id, {
    beforeItemId: early.id,
    mayLieApart: true,
  });
  const day = dayOf(rest, one);
  const entrants = [
    ...entrantsFor(rest, day, late, startOf(early)),
    ...entrantsFor(rest, day, early, startOf(late)),
  ];
  return settle(fitFirmly(rest, day.id, entrants));
}

function acrossDays(
  draft: Draft,
  one: PlanItem,
  other: PlanItem,
  time?: ClockTime,
): Draft | undefined {
  const rest = without(draft, [one, other]);
  const half = placeItem(rest, one, {
    when: { date: dayOf(rest, other).date, time },
    near: startOf(other),
  });
  return (
    half && placeItem(half, other, { when: { date: dayOf(rest, one).date }, near: startOf(one) })
  );
}
