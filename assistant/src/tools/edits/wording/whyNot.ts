import { isOpenThroughout, openSpansOn } from '@daymark/core/places/hours';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, endOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import type { Span } from '@daymark/core/time/clock';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';
import { DAY } from '@daymark/planner/tuning';
import { midSentence } from '@daymark/planner/wording/phrases';

import { sayHours } from '../../../wording/hours';
import { sentences } from '../../../wording/sentences';
import { sayDuration, saySpan } from '../../../wording/times';
import { sayPart } from '../../answers/context/partsOfDay';
import { type Draft, itemById, openDays, type Outcome } from '../draft/draft';
import { groundWith, stretchesOf } from '../draft/grounds';
import { isTheirs, venueAt } from '../draft/items';
import type { When } from '../editCall';
import { dayNamed, likeliestDays, placeItem, startsAsked, startsOn } from '../fitting/placeItem';
import { clip, isWithinReach } from '../fitting/windows';
import { sayClock, sayDate, sayItem } from './say';

const MOST_DAYS_OFFERED = 2;

/** Why an item cannot go where it was asked for, with commands for the nearest things that can be done. */
export function refusePlacing(draft: Draft, item: PlanItem, when: When): Outcome {
  const day = dayNamed(draft, when);
  if (!day) return { draft, text: sentences(whyNoDay(draft, item, when)) };
  const choices = alternatives(draft, item, day, when);
  const reason = whyNot(draft, item, day, startsAsked(when, day, item));
  return {
    draft,
    text: sentences(
      `I can't fit ${sayItem(item)} in on ${sayDate(draft, day)}${sayAsked(draft, when)}`,
      reason,
      choices.length > 0 && 'Here is the nearest I can do',
    ),
    choices,
  };
}

/** What stands in the way of an item on a day, at some starts or at any. */
export function whyNot(draft: Draft, item: PlanItem, day: Day, starts?: Span): string {
  const { present, situation } = draft;
  const stretches = stretchesOf(draft, day);
  if (stretches.length === 0) return "You're travelling all that day";
  if (!stretches.some((stretch) => isWithinReach(draft, stretch, item))) {
    const venue = venueAt(draft, item);
    return `It's in ${(venue && groundWith(draft, venue)?.name) ?? 'another town'}, and you're in ${day.placeName} then`;
  }
  if (starts && present?.date === day.date && starts[1] < present.minute)
    return 'That time has passed';

  const [from, to] = starts ?? [0, DAY.endsAt];
  const obstacles = day.items.filter(
    (other) =>
      other.id !== item.id &&
      durationOf(other) > 0 &&
      (isFrameItem(other) || other.role === 'outing' || isTheirs(draft, other)) &&
      startOf(other) < to + durationOf(item) + DAY.leastMinutesOut &&
      endOf(other) > from - DAY.leastMinutesOut,
  );
  const obstacle = obstacles.find(({ kind }) => kind === 'booking') ?? obstacles[0];
  const clash =
    obstacle &&
    `It would clash with ${sayItem(obstacle)} (${saySpan([startOf(obstacle), endOf(obstacle)], situation.traveller)})`;
  return (
    whyShut(draft, item, day, starts) ??
    clash ??
    "There isn't enough time around the rest of the day"
  );
}

function whyShut(
  draft: Draft,
  item: PlanItem,
  day: Day,
  starts: Span | undefined,
): string | undefined {
  const venue = venueAt(draft, item);
  if (!venue || clip(startsOn(draft, day, item), starts ?? [0, DAY.endsAt]).length > 0)
    return undefined;
  const open = openSpansOn(venue.hours, day.date);
  const hours = `${item.meal ? `${venue.name} is` : "It's"} usually ${sayHours(open, draft.situation.traveller)} that day`;
  const start = starts?.[0] ?? open[0]?.[0];
  if (start === undefined || !isOpenThroughout(open, [start, start + 1])) return hours;
  if (!isOpenThroughout(open, [start, start + durationOf(item)]))
    return `${hours}, and you'd need ${sayDuration(durationOf(item))}`;
  const [sunrise, sunset] = day.daylight;
  const isDark =
    venue.kind === 'sight' &&
    venue.needsDaylight &&
    (start < sunrise || start + durationOf(item) > sunset);
  return isDark
    ? `It's only worth going in daylight, which lasts from ${saySpan(day.daylight, draft.situation.traveller)}`
    : undefined;
}

function whyNoDay(draft: Draft, item: PlanItem, when: When): string {
  const venue = venueAt(draft, item);
  const hours = openDays(draft).map(({ date }) => (venue ? openSpansOn(venue.hours, date) : []));
  const open = hours.find(({ length }) => length > 0);
  if (venue && !open && hours.length > 0)
    return `${midSentence(venue.name)} is usually closed on every day that you have there`;
  return sentences(
    `I can't find a day with room for ${sayItem(item)}${sayAsked(draft, when)}`,
    open && `It's usually ${sayHours(open, draft.situation.traveller)}`,
    'Tell me a day, or what it should replace',
  );
}

function sayAsked(
  draft: Draft,
  { time, partOfDay, beforeItemId, afterItemId, position }: When,
): string {
  if (time) return ` at ${sayClock(draft, time)}`;
  const neighbour = itemById(draft, beforeItemId ?? afterItemId);
  if (neighbour) return ` ${beforeItemId ? 'before' : 'after'} ${sayItem(neighbour)}`;
  if (partOfDay) return ` ${sayPart(partOfDay)}`;
  return position ? ` as the ${position} stop` : '';
}

function alternatives(draft: Draft, item: PlanItem, day: Day, when: When): string[] {
  const old = draft.originals.get(item.id);
  const name = item.eateryId && !item.meal ? item.placeName : midSentence(item.title);
  const command = (on: Day): string =>
    `${old ? `Move ${name} to` : `Add ${name} on`} ${sayDate(draft, on)}`;
  const startOn = (on: Day, { time }: When, near?: number): string | undefined => {
    const placed = placeItem(draft, item, { when: { date: on.date, time }, near });
    return placed && itemById(placed, item.id)?.startTime;
  };

  const start = startOn(day, {}, startsAsked(when, day, item)?.[0]);
  const isNews = start !== undefined && !(old?.dayId === day.id && old.startTime === start);
  if (item.meal)
    return isNews && old
      ? [`Move ${item.meal} on ${sayDate(draft, day)} to ${sayClock(draft, start)}`]
      : [];
  const others = likeliestDays(
    draft,
    item,
    openDays(draft).filter(({ id }) => id !== day.id && id !== old?.dayId),
  );
  return [
    ...(isNews ? [`${command(day)} at ${sayClock(draft, start)}`] : []),
    ...others
      .slice(0, MOST_DAYS_OFFERED)
      .filter((other) => startOn(other, when))
      .map((other) => command(other) + sayAsked(draft, { time: when.time })),
  ];
}
