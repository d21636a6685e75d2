import { openSpansOn } from '@daymark/core/places/hours';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, endOf, type PlanItem } from '@daymark/core/plan/item';
import { isEssential, renownOf } from '@daymark/planner/choosing/worth';
import { bestOf, sumOf } from '@daymark/planner/collections';
import { isSubstance } from '@daymark/planner/repair/itemKinds';
import type { Outing } from '@daymark/planner/setting/locale';
import { midSentence } from '@daymark/planner/wording/phrases';

import { sayList, sentences } from '../../../wording/sentences';
import { sayDuration } from '../../../wording/times';
import {
  dayOf,
  type Draft,
  openDays,
  type Outcome,
  withDisplaced,
  withVenues,
} from '../draft/draft';
import { groundWith, journeysOf } from '../draft/grounds';
import { isAppointment, isTheirs, sightAt, visitsIn, worthAt } from '../draft/items';
import { placeItem } from '../fitting/placeItem';
import { agree, sayClock, sayDate, sayItem, sayItems, saySlot } from '../wording/say';
import { refill } from './refill';

/** With more than this share of its renown shut, a place is not worth the journey. */
const MOST_SHUT_SHARE = 0.5;
/** An essential sight takes the place of others only if they are worth less than this share of it. */
const MOST_SACRIFICED_SHARE = 0.6;

/** Gives a day over to a day trip, and finds other days for what must not be lost from it. */
export function goOut(draft: Draft, day: Day, outing: Outing, sightId?: string): Outcome {
  const [name, date] = [midSentence(outing.name), sayDate(draft, day)];
  const refuse = (reason: string): Outcome => ({
    draft,
    text: `A day trip to ${name} won't work on ${date}: ${reason}`,
  });
  const shut = outing.sights.filter(({ hours }) => openSpansOn(hours, day.date).length === 0);
  if (
    shut.some(({ id }) => id === sightId) ||
    sumOf(shut, renownOf) > sumOf(outing.sights, renownOf) * MOST_SHUT_SHARE
  )
    return refuse(
      `${sayList(shut.map((sight) => midSentence(sight.name)))} ${agree(shut, 'is', 'are')} usually closed then`,
    );

  const leaving = visitsIn(day).filter((item) => !isAppointment(item));
  const staying = day.items.filter(
    (item) =>
      isSubstance(item) &&
      isTheirs(draft, item) &&
      !leaving.includes(item) &&
      !(item.meal === 'lunch' && item.origin === 'planner'),
  );
  const setting = withVenues(draft.setting, [...outing.sights, ...outing.eateries]);
  const away = refill({ ...draft, setting, shapedDayIds: [...draft.shapedDayIds, day.id] }, day, {
    staying,
    outing,
    // As a pick, the main sight may be shortened to fit between two long journeys.
    sightId:
      sightId ??
      bestOf(
        outing.sights.filter((sight) => !shut.includes(sight)),
        renownOf,
      )?.id,
  });
  if (!away)
    return refuse(
      staying.length > 0
        ? `it would clash with ${sayItems(staying)}`
        : "there isn't enough time there",
    );

  let result = withDisplaced(away, leaving);
  const rescued: PlanItem[] = [];
  for (const item of leaving.toSorted(
    (one, other) => worthAt(draft, other) - worthAt(draft, one),
  )) {
    const moved = rescue(result, item);
    if (!moved && isTheirs(draft, item))
      return refuse(`no other day has room for ${sayItem(item)}, which you chose`);
    if (moved) rescued.push(item);
    result = moved ?? result;
  }
  const moves = rescued.map((item) => `${sayItem(item)} moves to ${saySlot(result, item)}`);
  return {
    draft: result,
    text: sentences(sayOuting(result, dayOf(result, { dayId: day.id }), outing), sayList(moves)),
  };
}

/** What the traveller chose, and what the town is known for, may push lesser sights off another day. */
function rescue(draft: Draft, item: PlanItem): Draft | undefined {
  const sight = sightAt(draft, item);
  const ground = sight && groundWith(draft, sight);
  if (!isTheirs(draft, item) && !(sight && ground && isEssential(sight, ground))) return undefined;
  const days = openDays(draft).filter(
    (day) => !journeysOf(day) && !draft.shapedDayIds.includes(day.id),
  );
  const moved = placeItem(draft, item, { when: {}, days });
  if (!moved || isTheirs(draft, item)) return moved;
  const sacrificed = moved.displaced.filter((each) => !draft.displaced.includes(each));
  const isWorthIt =
    sumOf(sacrificed, (each) => worthAt(draft, each)) <
    worthAt(draft, item) * MOST_SACRIFICED_SHARE;
  return isWorthIt ? { ...moved, holds: draft.holds } : undefined;
}

function sayOuting(draft: Draft, day: Day, { name, sights }: Outing): string {
  const [out, back] = journeysOf(day) ?? [];
  const visits = visitsIn(day).filter(({ dayTrip }) => dayTrip);
  return sentences(
    `${sayDate(draft, day)} becomes a day trip to ${midSentence(name)}${sights.length > 0 ? `, with ${sayItems(visits)}` : ''}`,
    out &&
      back &&
      `You leave at ${sayClock(draft, out.startTime)} and are back by ${sayClock(draft, endOf(back))}, with about ${sayDuration(durationOf(out))} each way`,
    sights.length === 0 &&
      `I have no guide to ${name}, so the day is an outline and the journey an estimate`,
  );
}
