import type { TransportType } from '@daymark/core/bookings/transport';
import { MINUTES_A_DAY } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';
import { IANAZone } from 'luxon';

import { between } from '../nearness';
import { chooseRoute, type Route } from '../places/route';
import type { Stop } from '../places/stop';
import { isBelievable } from '../timeAboard';
import type { Side } from '../tokens/findPhrases';
import { gapBetween, means, type Role, type TimeToken, type Token } from '../tokens/token';

const POINTS = {
  anyGroup: -0.5,
  bothTimes: 3.5,
  rightSide: 1.2,
  wrongSide: -2.5,
  rightRole: 1.5,
  wrongRole: -4,
  unlikelyTime: -2.5,
  unlikeStyles: -3.5,
  believable: 1.5,
  unbelievable: -4,
  /** Each stop stands in the same relation to its time. */
  parallel: 1.2,
  sameLines: 1,
  /** Lets a small station that the atlas lacks outweigh a town in the journey's heading. */
  timelineRows: 3.5,
  /** A route more often heads its times than follows them. */
  stopsLast: -1.2,
  routeUnderTimeRange: -0.6,
  routeUnderStackedTimes: -2.4,
  acrossSections: -2.5,
  stopWord: 0.5,
  inLaterProse: -6,
  dashed: 0.6,
  routeBroken: -2.5,
  aWordApart: -0.07,
};
/** So that one leg with two times beats two legs with one each. */
const SHARE_WITH_ONE_TIME = 0.35;

type Parts = { type: TransportType; from: Stop; to: Stop; depart: TimeToken; arrive?: TimeToken };

type CachedRoute = { type: TransportType; route: Route };

export type Group = Parts & {
  route: Route;
  score: number;
  start: number;
  end: number;
  isUnbelievable: boolean;
};

/** Undefined when the parts make no leg. */
export type Scorer = (parts: Parts) => Group | undefined;

export function createScorer(today: CalendarDate, sections: Token[]): Scorer {
  const offsets = new Map<string, number[]>();
  /** The date is not known yet, so both winter's and summer's. */
  const offsetsOf = (zone: string): number[] => {
    const known =
      offsets.get(zone) ??
      ['01', '07'].map((month) =>
        IANAZone.create(zone).offset(Date.parse(`${today.slice(0, 4)}-${month}`)),
      );
    offsets.set(zone, known);
    return known;
  };

  const routesByOrigin = new Map<Stop, Map<Stop, CachedRoute>>();
  const getRoute = (type: TransportType, from: Stop, to: Stop): Route => {
    const routes = routesByOrigin.get(from) ?? new Map<Stop, CachedRoute>();
    const cached = routes.get(to);
    if (cached?.type === type) return cached.route;
    const route = chooseRoute(type, from.readings, to.readings);
    routesByOrigin.set(from, routes.set(to, { type, route }));
    return route;
  };

  const pointsForDuration = ({ type, depart, arrive }: Parts, { from, to, km }: Route): number => {
    if (!arrive || !from.terminal || !to.terminal || km === undefined) return 0;
    const [here, there] = [offsetsOf(from.terminal.timeZone), offsetsOf(to.terminal.timeZone)];
    const fits = here.some((offset, season) => {
      const apart = arrive.time.minutes - depart.time.minutes + offset - (there[season] ?? 0);
      const minutes = (apart + 2 * MINUTES_A_DAY) % MINUTES_A_DAY;
      return (
        isBelievable(type, km, minutes) ||
        (minutes > 0 && isBelievable(type, km, minutes + MINUTES_A_DAY))
      );
    });
    return fits ? POINTS.believable : POINTS.unbelievable;
  };

  return (parts) => {
    const { type, from, to, depart, arrive } = parts;
    const isInOrder = from.at < to.at || (from.side === 'from' && to.side === 'to');
    if (
      !isInOrder ||
      from.name === to.name ||
      isUnrelatedTime(depart, parts) ||
      isUnrelatedTime(arrive, parts)
    )
      return undefined;
    const route = getRoute(type, from, to);
    const start = Math.min(from.at, to.at, depart.at);
    const end = Math.max(from.at, to.at, (arrive ?? depart).at);
    const forDuration = pointsForDuration(parts, route);
    const forSections = between(sections, start, end).length > 0 ? POINTS.acrossSections : 0;
    const points =
      POINTS.anyGroup +
      route.fit +
      scoreLabels(parts) +
      scoreLayout(parts) +
      forDuration +
      forSections;
    if (points <= 0) return undefined;
    const score = points * (arrive ? 1 : SHARE_WITH_ONE_TIME);
    return {
      type,
      from,
      to,
      depart,
      arrive,
      route,
      start,
      end,
      score,
      isUnbelievable: forDuration < 0,
    };
  };
}

/** An unlabelled time in running text belongs to no stop outside its own sentence. */
function isUnrelatedTime(time: TimeToken | undefined, { from, to }: Parts): boolean {
  if (!time?.isInProse || time.role === 'depart' || time.role === 'arrive') return false;
  return [from, to].every(({ phrase }) => phrase.words[0]?.sentence !== time.sentence);
}

function scoreLabels(parts: Parts): number {
  return (
    scoreStopLabel(parts.from, 'from', parts) +
    scoreStopLabel(parts.to, 'to', parts) +
    scoreTimeLabel(parts.depart.role, 'depart') +
    scoreTimeLabel(parts.arrive?.role, 'arrive')
  );
}

function scoreStopLabel(stop: Stop, expected: Side, { depart, arrive = depart }: Parts): number {
  const { side, impliedSide = expected, phrase, hasStopWord } = stop;
  const isInLaterProse =
    phrase.words[0]?.isInProse && !depart.isInProse && phrase.line > arrive.line;
  return (
    ((side ?? impliedSide) === expected ? 0 : POINTS.wrongSide) +
    (side === expected ? POINTS.rightSide : 0) +
    (isInLaterProse ? POINTS.inLaterProse : 0) +
    (hasStopWord ? POINTS.stopWord : 0)
  );
}

function scoreTimeLabel(role: Role | undefined, expected: Role): number {
  if (!role) return 0;
  if (role === 'unlikely') return POINTS.unlikelyTime;
  return role === expected ? POINTS.rightRole : POINTS.wrongRole;
}

function scoreLayout(parts: Parts): number {
  const { from, to, depart, arrive } = parts;
  // In "York to Leeds" or "York - Leeds", Leeds pairs with the name on its own line.
  const isRouteBroken =
    !from.side &&
    from.line !== to.line &&
    (to.impliedSide === 'to' ||
      (means(to.phrase.previous, 'to') && to.phrase.previous?.lead === ' '));
  const isDashed =
    from.line === to.line &&
    (from.phrase === to.phrase ||
      from.phrase.next === to.phrase.previous ||
      to.phrase.words[0]?.lead.includes('-'));
  const points =
    (gapBetween(from, depart) + gapBetween(to, arrive ?? depart)) * POINTS.aWordApart +
    (isDashed ? POINTS.dashed : 0) +
    (isRouteBroken ? POINTS.routeBroken : 0);
  if (!arrive) return points;
  const isParallel =
    from.line - depart.line === to.line - arrive.line && from.at < depart.at === to.at < arrive.at;
  const isTimeline =
    parts.type !== 'flight' && isTimelineRow(depart, from) && isTimelineRow(arrive, to);
  return (
    points +
    (isTimeline ? POINTS.timelineRows : 0) +
    POINTS.bothTimes +
    (gapBetween(depart, arrive) * POINTS.aWordApart) / 2 +
    (depart.time.style === arrive.time.style ? 0 : POINTS.unlikeStyles) +
    (isParallel ? POINTS.parallel : 0) +
    (from.line > arrive.line ? scoreTrailingStops(parts) : 0) +
    (from.line === depart.line && to.line === arrive.line ? POINTS.sameLines : 0)
  );
}

/** A one-line route under times on separate lines usually heads the next leg. */
function scoreTrailingStops({ from, to, depart, arrive = depart }: Parts): number {
  if (from.line !== to.line) return POINTS.stopsLast;
  if (depart.line !== arrive.line) return POINTS.routeUnderStackedTimes;
  return from.line === arrive.line + 1 && to.side === 'to'
    ? POINTS.routeUnderTimeRange
    : POINTS.stopsLast;
}

/** Whether a line starts with `time` and continues with `stop`, as in "13:05 Myrdal". */
function isTimelineRow(time: TimeToken, stop: Stop): boolean {
  return stop.at === time.at + 1 && time.lead.includes('\n');
}
