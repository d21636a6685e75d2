import type { Atlas } from '@daymark/atlas/atlas';
import { wordsOf } from '@daymark/atlas/search/nameKeys';
import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import type { CalendarDate } from '@daymark/core/time/dates';

import { around, cheapest } from '../nearness';
import { createStopFinder } from '../places/findStops';
import { FIT, tellingWords } from '../places/locate';
import { fitOf, SAME_CITY_KM, type Stop } from '../places/stop';
import { isRegionCode, type Phrase } from '../tokens/findPhrases';
import type { Scan } from '../tokens/scan';
import {
  gapBetween,
  isTime,
  means,
  sectionHeadings,
  type TimeToken,
  type Token,
} from '../tokens/token';
import { groupCruise } from './groupCruise';
import { groupLegs, REACH_WORDS } from './groupLegs';
import { createScorer, type Group } from './scoreGroup';
import type { TransportAt } from './transportAt';

/** Looking a phrase up is the slowest step, so only those next to a time are, and only so many. */
const PHRASES_EACH_SIDE = { whole: 9, halves: 3 };
const MOST_NAMES = { whole: 120, halves: 12 };
const MOST_TIMES = 300;

/** Groups the text's times with the stops round them. */
export function findGroups(
  atlas: Atlas,
  scanned: Scan,
  transportAt: TransportAt,
  today: CalendarDate,
): { groups: Group[]; stops: Stop[] } {
  const times = likelyTimes(scanned.tokens).slice(0, MOST_TIMES);
  const phrases = likelyPhrases(scanned.phrases, times);
  const finder = createStopFinder(
    atlas,
    scanned.phrases,
    scanned.isCased,
    ({ at }) => transportAt(at) === 'flight',
  );
  const types = new Map<Token | undefined, TransportType | undefined>(
    times.map((time, index) => [
      time,
      transportAt((time.role === 'arrive' ? (times[index - 1] ?? time) : time).at),
    ]),
  );
  const stopsBy = (how: 'whole' | 'halves', some: TimeToken[]): Stop[] =>
    phrasesNear(phrases, some, PHRASES_EACH_SIDE[how], MOST_NAMES[how]).flatMap((phrase) => {
      const type = types.get(
        cheapest(around(times, phrase.at, 1), (time) => gapBetween(time, phrase)),
      );
      return type ? finder[how](phrase, type).filter(isLikelyStop) : [];
    });

  const stops = withImpliedSides(stopsBy('whole', times).map(resolveGenericStop));
  if (types.get(times[0]) === 'cruise') return { groups: groupCruise(times, stops), stops };
  const score = createScorer(today, sectionHeadings(scanned.tokens));
  const groups = groupLegs(times, stops, transportAt, score);

  // Times left without two sure stops may belong to names that ran together.
  const settled = new Set(
    groups.flatMap((group) => (isSettled(group) ? [group.depart, group.arrive] : [])),
  );
  const isByDashedPair = (time: Token): boolean =>
    around(phrases, time.at, 1).some(({ words }) => words.length === 2 && words[1]?.lead === '-');
  const halves = stopsBy(
    'halves',
    times.filter((time) => !settled.has(time) || isByDashedPair(time)),
  );
  if (halves.length === 0) return { groups, stops };
  const allStops = [...stops, ...halves].sort((one, other) => one.at - other.at);
  return { groups: groupLegs(times, allStops, transportAt, score), stops: allStops };
}

/** A time in running text needs a label, or a date or service in its sentence. */
function likelyTimes(tokens: Token[]): TimeToken[] {
  const particular = new Set(
    tokens.flatMap(({ date, service, sentence }) => ((date ?? service) ? sentence : [])),
  );
  const times = tokens.filter(isTime).filter(({ role }) => role !== 'aside');
  const likely = times.filter(
    ({ isInProse, role, sentence }) =>
      !isInProse || (role ? role !== 'unlikely' : particular.has(sentence)),
  );
  return likely.length > 0 ? likely : times;
}

/** A name in running text needs a label, or a time in its sentence. "Rome from £29" is an offer. */
function likelyPhrases(phrases: Phrase[], times: TimeToken[]): Phrase[] {
  const timed = new Set(times.map(({ sentence }) => sentence));
  return phrases.filter(({ words: [first], side, next, isPriced }) => {
    if (!first || isPriced) return false;
    return (
      !first.isInProse ||
      side !== undefined ||
      means(next, 'to') ||
      isRegionCode(next) ||
      timed.has(first.sentence) ||
      /[(→-]/.test(first.lead + (next?.lead ?? ''))
    );
  });
}

function phrasesNear(
  phrases: Phrase[],
  times: TimeToken[],
  eachSide: number,
  mostNames: number,
): Phrase[] {
  const near = times
    .flatMap((time) =>
      around(phrases, time.at, eachSide).map((phrase) => ({
        phrase,
        gap: gapBetween(phrase, time),
      })),
    )
    .filter(({ gap }) => gap <= REACH_WORDS)
    .sort((one, other) => one.gap - other.gap);
  const names = new Set([...new Set(near.map(({ phrase }) => phrase.text))].slice(0, mostNames));
  return [...new Set(near.map(({ phrase }) => phrase))]
    .filter(({ text }) => names.has(text))
    .sort((one, other) => one.at - other.at);
}

function isSettled({ depart, arrive, from, to, route }: Group): boolean {
  const reachesIntoProse =
    !depart.isInProse && [from, to].some(({ phrase }) => phrase.words[0]?.isInProse);
  return (
    arrive !== undefined && !reachesIntoProse && Math.min(route.from.fit, route.to.fit) >= FIT.sure
  );
}

/** A name that the atlas lacks still counts where only a stop could stand. */
function isLikelyStop({ readings, side, phrase: { words, previous, next, line } }: Stop): boolean {
  if (
    readings.length === 0 &&
    !side &&
    /[,(]/.test(words[0]?.lead ?? '') &&
    !previous?.time &&
    !previous?.date &&
    !means(next, 'to')
  )
    return false;
  if (words.every(({ meanings }) => meanings.length > 0) && !readings[0]?.isExact) return false;
  return (
    fitOf({ readings }) >= FIT.partly ||
    side !== undefined ||
    next?.lead === ' (' ||
    (means(next, 'to') && next?.line === line) ||
    words.some((word) => means(word, 'stop')) ||
    [previous, next].some((token) => token?.time && token.line === line) ||
    [words[0], next].some((token) => /^ [-→] $/.test(token?.lead ?? ''))
  );
}

/** "Union Station" takes its town from the start of "Chicago, IL - Union Station". */
function resolveGenericStop(stop: Stop, index: number, stops: Stop[]): Stop {
  const isGeneric = stop.hasStopWord && tellingWords(wordsOf(stop.name)).length === 0;
  if (!isGeneric || !/^(?: -|,) $/.test(stop.phrase.words[0]?.lead ?? '')) return stop;
  const town = stops
    .slice(Math.max(0, index - 2), index)
    .findLast((other) => other.line === stop.line && fitOf(other) >= FIT.sure);
  if (!town) return stop;
  return {
    ...town,
    name: `${town.name} ${stop.name}`,
    code: stop.code ?? town.code,
    at: stop.at,
    hasStopWord: true,
  };
}

function withImpliedSides(stops: Stop[]): Stop[] {
  stops.forEach((to, index) => {
    const from = stops[index - 1];
    const [here, there] = [from, to].map(
      (stop) => stop?.readings.find(({ fit }) => fit >= FIT.partly)?.terminal,
    );
    const isRoute =
      from?.line === to.line &&
      (to.side === 'to' || from.phrase === to.phrase || to.phrase.words[0]?.lead.includes(' - '));
    if (!isRoute || !here || !there || distanceKm(here, there) < SAME_CITY_KM) return;
    from.impliedSide = from.impliedSide ? undefined : 'from';
    to.impliedSide = 'to';
  });
  return stops;
}
