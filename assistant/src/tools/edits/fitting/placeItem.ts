import { randomUUID } from 'node:crypto';

import { distanceKm, isLocated } from '@daymark/core/geo/point';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, type PlanItem } from '@daymark/core/plan/item';
import { typedStart } from '@daymark/core/plan/revise';
import type { Span } from '@daymark/core/time/clock';
import { sittingMinutes } from '@daymark/planner/choosing/windows';
import { sumOf } from '@daymark/planner/collections';
import { ALL_DAY } from '@daymark/planner/tuning';
import { sequelTitle } from '@daymark/planner/wording/titles';

import { spanOfPart } from '../../answers/context/partsOfDay';
import { sightsOn } from '../../answers/context/visits';
import { dayAt, dayOf, type Draft, itemById, openDays, withHold } from '../draft/draft';
import { frameOf, journeysOf, stretchesOf } from '../draft/grounds';
import { lasting, sightAt, without } from '../draft/items';
import type { When } from '../editCall';
import { TOLL } from './costs';
import { type Fit, fitFirmly, fitGently } from './fitDay';
import type { Entrant } from './pieces';
import { settle, tidy } from './settle';
import { isWithinReach, possibleStarts } from './windows';

const MOST_DAYS_TRIED = { gently: 6, firmly: 3 };
const COST_A_KM = 8;
/** In choosing a day: for one that is spent out of town, or that an early start home may yet take away. */
const AWKWARD_DAY_COST = 150;
/** Something asked for in a part of the day starts at least this long before that part ends. */
const LEAST_MINUTES_IN_PART = 45;

/** Where to put something. What `when` leaves open is chosen from `days`, and leans towards `near`. */
export type Target = { when: When; days?: Day[]; near?: number };

/** Puts an item, new or from elsewhere in the plan, where it was asked for, and holds it there. */
export function placeItem(draft: Draft, item: PlanItem, target: Target): Draft | undefined {
  const old = itemById(draft, item.id);
  const rest = old ? without(draft, [old]) : draft;
  const named = dayNamed(rest, target.when);
  const days = named ? [named] : likeliestDays(rest, item, target.days ?? openDays(rest));
  const fitsBy = (fit: typeof fitGently, most: number): Fit[] =>
    days.slice(0, most).flatMap((day) => {
      const found = fit(
        holding(rest, item, day, target.when),
        day.id,
        entrantsFor(rest, day, item, target.near),
      );
      return found ? { ...found, cost: found.cost + (named ? 0 : dayCost(rest, day, item)) } : [];
    });

  const gentle = named ? [] : fitsBy(fitGently, MOST_DAYS_TRIED.gently);
  const isEasy = gentle.some(({ cost }) => cost <= TOLL.bearable);
  const placed = settle(...gentle, ...(isEasy ? [] : fitsBy(fitFirmly, MOST_DAYS_TRIED.firmly)));
  return placed && old && itemById(placed, item.id)?.dayId !== old.dayId
    ? tidy(placed, old.dayId)
    : placed;
}

export function dayNamed(draft: Draft, { date, beforeItemId, afterItemId }: When): Day | undefined {
  const neighbourId = beforeItemId ?? afterItemId;
  const neighbour = neighbourId ? itemById(draft, neighbourId) : undefined;
  return neighbour ? dayOf(draft, neighbour) : dayAt(draft, date);
}

/** The days on which an item can be done, those with time to spare in its part of town first. */
export function likeliestDays(draft: Draft, item: PlanItem, days: Day[]): Day[] {
  const kmFrom = ({ items }: Day): number => {
    const distances = isLocated(item)
      ? items.filter(isLocated).map((other) => distanceKm(item, other))
      : [];
    return distances.length > 0 ? Math.min(...distances) : 0;
  };
  return days
    .filter((day) => startsOn(draft, day, item).length > 0)
    .map((day) => ({ day, cost: dayCost(draft, day, item) + kmFrom(day) * COST_A_KM }))
    .sort((one, other) => one.cost - other.cost)
    .map(({ day }) => day);
}

/** When an item could start on a day, were nothing else planned. */
export function startsOn(draft: Draft, day: Day, item: PlanItem): Span[] {
  return stretchesOf(draft, day)
    .filter((stretch) => isWithinReach(draft, stretch, item))
    .flatMap((stretch) => possibleStarts(draft, stretch, item));
}

export function startsAsked({ time, partOfDay }: When, day: Day, item: PlanItem): Span | undefined {
  if (time) return [typedStart(time, item.kind), typedStart(time, item.kind)];
  if (!partOfDay) return undefined;
  // A sight "at night" is seen after dark, whereas a show "on Friday night" is in the evening.
  const [from, to] = spanOfPart(
    partOfDay === 'night' && !item.sightId ? 'evening' : partOfDay,
    day,
  );
  return [
    partOfDay === 'sunset' ? Math.min(from, to - durationOf(item)) : from,
    to - LEAST_MINUTES_IN_PART,
  ];
}

/** The minutes of sights that a day holds, and those that it would at the trip's pace. */
export function loadOf(draft: Draft, day: Day): { minutes: number; usual: number } {
  return {
    minutes: sumOf(sightsOn(day), durationOf),
    usual: sumOf(frameOf(draft, day).stretches, ({ sightMinutes }) => sightMinutes),
  };
}

/** An item as it enters a day. A sight that takes all day comes with its part after lunch. */
export function entrantsFor(draft: Draft, day: Day, item: PlanItem, near?: number): Entrant[] {
  const reached = stretchesOf(draft, day).filter((stretch) => isWithinReach(draft, stretch, item));
  const away = reached.filter(({ ground, locale }) => ground !== locale.town);
  const first = {
    ...item,
    dayTrip: away.length > 0 && (item.dayTrip || away.length === reached.length),
  };
  const sight = item.sightId ? sightAt(draft, item) : undefined;
  const owed =
    sight && durationOf(item) === sittingMinutes(sight) ? sight.minutes - durationOf(item) : 0;
  if (owed === 0) return [{ item: first, near }];
  const sequel: PlanItem = {
    ...first,
    id: randomUUID(),
    title: sequelTitle(item.placeName),
    sightId: null,
    origin: 'planner',
    notes: '',
    hint: '',
  };
  return [{ item: first, near }, { item: lasting(sequel, Math.min(owed, ALL_DAY.beforeLunch)) }];
}

function dayCost(draft: Draft, day: Day, item: PlanItem): number {
  const { minutes, usual } = loadOf(draft, day);
  const isAwkward =
    journeysOf(day) !== undefined ||
    draft.shapedDayIds.includes(day.id) ||
    frameOf(draft, day).stretches.some(({ isUnsure }) => isUnsure);
  return (
    Math.max(0, minutes + durationOf(item) - usual) * TOLL.overloadedMinute +
    (isAwkward ? AWKWARD_DAY_COST : 0)
  );
}

function holding(draft: Draft, item: PlanItem, day: Day, when: When): Draft {
  const { position, beforeItemId, afterItemId } = when;
  const starts = startsAsked(when, day, item) ?? draft.holds.get(item.id)?.starts;
  return [beforeItemId, afterItemId].reduce(
    (held, neighbourId) => (neighbourId ? withHold(held, neighbourId) : held),
    withHold(draft, item.id, { starts, position, beforeItemId, afterItemId }),
  );
}
