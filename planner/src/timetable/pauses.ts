import type { Spot } from '@daymark/core/geo/point';
import { isOpenThroughout, openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';
import { roundDownToFive, roundUpToFive, type Span } from '@daymark/core/time/clock';

import { visitWindows, within } from '../choosing/windows';
import { bestOf } from '../collections';
import { type Draft, positionOf, spotOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { areaNameAt } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { DAY, HEAT, PAUSES } from '../tuning';
import {
  beachEntry,
  breakEntry,
  createEarlyBreakfastEntry,
  createShadeEntry,
  freeTimeEntry,
  isInHeat,
  restEntry,
  slowMorningEntry,
  strollEntry,
} from '../wording/pauses';
import { finishOf, type TimedStep, type Timetable } from './timeSteps';

/** The time between two steps, the way from one to the other included. */
type Gap = { span: Span; travel: number; from: Spot; to: Spot; last?: TimedStep; next?: TimedStep };

/** A break, a rest or free time for each gap. Free time suggests a sight, and takes it out of `spares`. */
export function pausesOf(setting: Setting, timetable: Timetable, spares: Set<Sight>): Draft[] {
  const { stretch } = timetable;
  const gaps = gapsIn(setting, timetable);
  const longest = bestOf(gaps, ({ span, travel }) => span[1] - span[0] - travel);
  const refreshmentGap = gaps.find((gap) => needsRefreshment(setting, timetable, gap));
  return gaps.flatMap((gap) => {
    const [start, end] = gap.span;
    const spare = end - start - gap.travel;
    const isDayStart = !gap.last && stretch.span[0] < DAY.smallHoursEnd;
    // Without a room the day opens with check-out, which is timed from the first step.
    if (isDayStart && !stretch.room && spare < PAUSES.leastFreeTime) return [];
    if (isDayStart) return slowMorning(stretch, gap);
    if (spare < PAUSES.leastBreak) return [];
    if (spare < PAUSES.leastFreeTime)
      return createShortPause(setting, stretch, gap, gap === refreshmentGap);
    return (
      beachTime(setting, stretch, gap) ??
      (gap === longest ? restInRoom(setting, stretch, gap) : undefined) ??
      freeTime(setting, stretch, gap, spares)
    );
  });
}

function gapsIn({ travelMinutes }: Setting, { stretch, timed }: Timetable): Gap[] {
  const gaps: Gap[] = [];
  let from = stretch.from;
  let last: TimedStep | undefined;
  const freeAt = (): number => roundUpToFive(last ? finishOf(last) : stretch.hours[0]);
  for (const next of timed) {
    const to = next.step.spot ?? from;
    gaps.push({
      span: [freeAt(), roundDownToFive(next.start)],
      travel: next.travel,
      from,
      to,
      last,
      next,
    });
    [from, last] = [to, next];
  }
  const { to, hours, span } = stretch;
  if (hours[1] === span[1] || (!last && stretch.isUnsure))
    gaps.push({ span: [freeAt(), hours[1]], travel: travelMinutes(from, to), from, to, last });
  // The journeys of a day trip that is not booked close up to its first and last steps.
  return stretch.isElastic ? gaps.filter((gap) => gap.last && gap.next) : gaps;
}

function slowMorning({ hours }: Stretch, { span: [, end], travel, next }: Gap): Draft[] {
  const start = Math.min(
    hours[0],
    DAY.latestStart,
    next ? end - travel - PAUSES.leastBreak : Infinity,
  );
  const isNeeded = next ? end > DAY.latestStart : end - travel - start >= PAUSES.leastBreak;
  const entry = end - travel <= hours[0] ? createEarlyBreakfastEntry() : slowMorningEntry();
  return isNeeded ? [{ entry, span: [start, end - travel] }] : [];
}

/** True for a short gap that follows a sight, on a day with no break, when no meal is about to feed the party. */
function needsRefreshment(
  { party }: Setting,
  { timed }: Timetable,
  { span, travel, last, next }: Gap,
): boolean {
  const spareMinutes = span[1] - span[0] - travel;
  const nextMeal = next?.step.entry.meal;
  return (
    spareMinutes >= PAUSES.leastBreak &&
    spareMinutes < PAUSES.leastFreeTime &&
    !timed.some(({ step }) => step.entry.role === 'break') &&
    last?.step.entry.kind === 'sight' &&
    nextMeal !== 'lunch' &&
    !(nextMeal && party.hasYoungChildren)
  );
}

function createShortPause(
  setting: Setting,
  stretch: Stretch,
  gap: Gap,
  isRefreshment: boolean,
): Draft {
  const span: Span = [gap.span[0], gap.span[1] - gap.travel];
  const areaName = areaNameAt(stretch.ground, gap.from);
  if (isRefreshment) return { entry: breakEntry(setting, stretch, span), span };
  const entry = isInHeat(stretch, span, PAUSES.leastBreak)
    ? createShadeEntry()
    : strollEntry(areaName, span[0]);
  return { entry, span };
}

function beachTime(setting: Setting, stretch: Stretch, gap: Gap): Draft[] | undefined {
  const { locale, ground, day, daylight } = stretch;
  if (locale.guide?.rhythm !== 'beach' || (day.climate?.highC ?? 0) < HEAT.beachLeastC)
    return undefined;
  const beach = bestOf(
    ground.sights.filter(({ category }) => category === 'beach'),
    (each) => -detourBy(setting, gap, each),
  );
  if (!beach || detourBy(setting, gap, beach) > PAUSES.longestDetour) return undefined;
  const [start, latest] = timeAt(setting, gap, beach);
  const span: Span = [start, Math.min(latest, roundDownToFive(daylight[1]))];
  const isWorthIt = span[1] - start >= PAUSES.leastRest;
  if (!isWorthIt || !isOpenThroughout(openSpansOn(beach.hours, day.date), span)) return undefined;

  const after: Gap = {
    ...gap,
    from: beach,
    span: [span[1], gap.span[1]],
    travel: gap.span[1] - latest,
  };
  const evening =
    latest - span[1] < PAUSES.leastRest
      ? []
      : [restInRoom(setting, stretch, after) ?? freeTime(setting, stretch, after, new Set())];
  return [{ entry: beachEntry(beach), span }, ...evening];
}

function restInRoom(setting: Setting, stretch: Stretch, gap: Gap): Draft | undefined {
  const { room } = stretch;
  if (!room || detourBy(setting, gap, room.spot) > PAUSES.longestDetour) return undefined;
  // An unknown lodging is assumed to be central, which is worth relying on only when rest is needed.
  const needsRest = setting.party.hasYoungChildren || isInHeat(stretch, gap.span);
  if (!room.isPlaced && !needsRest) return undefined;
  const span = timeAt(setting, gap, room.spot);
  const minutes = span[1] - span[0];
  const isRest = span[0] >= DAY.noon && minutes >= PAUSES.leastRest && minutes < PAUSES.halfDay;
  return isRest ? { entry: restEntry(stretch, room, span), span } : undefined;
}

function freeTime(setting: Setting, stretch: Stretch, gap: Gap, spares: Set<Sight>): Draft {
  const spot = chooseFreeTimeSpot(setting, stretch, gap);
  const movesOn = spot !== gap.from;
  const span: Span = movesOn ? timeAt(setting, gap, spot) : [gap.span[0], gap.span[1] - gap.travel];
  const extra = [...spares].find((sight) => isWithinReach(setting, stretch, sight, spot, span));
  if (extra) spares.delete(extra);
  const entry = freeTimeEntry(stretch, areaNameAt(stretch.ground, spot), span, extra);
  return { entry: { ...entry, ...positionOf(movesOn ? spot : undefined) }, span };
}

/**
 * Free time before the evening is spent in the evening's area. A long gap prefers an area where
 * visitors stay, since a hilltop or a ruin has nothing to fill it with.
 */
function chooseFreeTimeSpot(setting: Setting, { ground, locale }: Stretch, gap: Gap): Spot {
  const { span, travel, from, next } = gap;
  const ahead = next && span[1] > DAY.eveningStarts ? spotOf(next.step.entry) : undefined;
  if (!ahead) return from;
  const defaultSpot = ahead.areaId === from.areaId ? from : ahead;
  if (span[1] - span[0] - travel < PAUSES.longFreeMinutes) return defaultSpot;
  const areas = locale.guide?.areas ?? [];
  const isSuitable = (spot: Spot): boolean =>
    areas.some(({ id, isGoodBase }) => id === spot.areaId && isGoodBase) &&
    detourBy(setting, gap, spot) <= PAUSES.longestDetour;
  return [defaultSpot, from, ground.centre].find(isSuitable) ?? defaultSpot;
}

function isWithinReach(
  setting: Setting,
  stretch: Stretch,
  sight: Sight,
  from: Spot,
  [start, end]: Span,
): boolean {
  const way = setting.travelMinutes(from, sight);
  if (way > DAY.nearbyMinutes) return false;
  const wanted = { activity: sight, worth: 0, isPicked: false };
  const windows = visitWindows(setting, stretch, wanted, sight.minutes);
  return within(windows, [[start + way, end - way - sight.minutes]]).length > 0;
}

function detourBy({ travelMinutes }: Setting, { from, to }: Gap, spot: Spot): number {
  return travelMinutes(from, spot) + travelMinutes(spot, to) - travelMinutes(from, to);
}

function timeAt({ travelMinutes }: Setting, { span, from, to, next }: Gap, spot: Spot): Span {
  const lead = next?.step.leadMinutes ?? 0;
  return [span[0] + travelMinutes(from, spot), span[1] - travelMinutes(spot, to) - lead];
}
