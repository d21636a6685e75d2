import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';
import type { CalendarDate } from '@daymark/core/time/dates';

import { createCalendar } from '../calendar';
import type { Draft, End } from '../draft';
import { around } from '../nearness';
import { createStopFinder, type Stop } from '../places/findStops';
import { FIT } from '../places/locate';
import { type Scan, scan } from '../tokens/scan';
import { gapBetween, isDate, isTime, means } from '../tokens/token';
import { dateGroups, type GroupDates } from './dateGroups';
import { describeGroups, type Description } from './describeGroups';
import { dropRepeats } from './dropRepeats';
import { groupCruise } from './groupCruise';
import { groupLegs, REACH_WORDS } from './groupLegs';
import { nameEnd } from './nameEnds';
import { readUntimed } from './readUntimed';
import { createScorer, type Group } from './scoreGroup';
import { createTransportFinder } from './transportAt';

/** Looking a phrase up is the slowest step, so only those next to a time are. */
const PHRASES_EACH_SIDE = 9;

type TransportAt = (at: number) => TransportType | undefined;

/** The legs in a confirmation's plain text. */
export function readLegs(atlas: Atlas, text: string, today: CalendarDate): Draft[] {
  const scanned = scan(atlas, text, today, /\p{Lu}/u.test(text) && /\p{Ll}/u.test(text));
  const { tokens } = scanned;
  const transportAt = createTransportFinder(atlas, tokens);
  const { groups, stops } = findGroups(atlas, scanned, transportAt, today);

  const isInAmerica = groups[0]?.route.from.terminal?.countryName === 'United States';
  const calendar = createCalendar(scanned, today, isInAmerica);
  const dates = dateGroups(groups, tokens, tokens.filter(isDate), calendar, today);
  const descriptions = describeGroups(groups, tokens);
  const hasFullLegs = groups.some(({ arrive }) => arrive);

  const drafts = groups.flatMap((group, index) => {
    const [dated = {}, description = { doubtful: [] }] = [dates[index], descriptions[index]];
    return isBooked(group, dated, description, hasFullLegs)
      ? toDraft(group, dated, description, stops)
      : [];
  });
  return drafts.length > 0
    ? dropRepeats(drafts)
    : readUntimed(atlas, scanned, transportAt, calendar);
}

function findGroups(
  atlas: Atlas,
  { tokens, phrases, isCased }: Scan,
  transportAt: TransportAt,
  today: CalendarDate,
): { groups: Group[]; stops: Stop[] } {
  const times = tokens.filter(isTime).filter(({ role }) => role !== 'aside');
  const finder = createStopFinder(atlas, phrases, isCased);
  const near = new Set(
    times.flatMap((time) =>
      around(phrases, time.at, PHRASES_EACH_SIDE).filter(
        (phrase) => gapBetween(phrase, time) <= REACH_WORDS,
      ),
    ),
  );
  const stopsBy = (how: 'whole' | 'halves', among = near): Stop[] =>
    [...among].flatMap((phrase) => {
      const type = transportAt(phrase.at);
      return type ? finder[how](phrase, type).filter(isLikelyStop) : [];
    });

  const stops = stopsBy('whole');
  if (times[0] && transportAt(times[0].at) === 'cruise')
    return { groups: groupCruise(times, stops), stops };
  const score = createScorer(today);
  const groups = groupLegs(times, stops, transportAt, score);

  // Times left without two sure stops may belong to names that ran together.
  const settled = new Set(
    groups.flatMap(({ depart, arrive, route }) =>
      arrive && Math.min(route.from.fit, route.to.fit) >= FIT.sure ? [depart, arrive] : [],
    ),
  );
  const halves = stopsBy(
    'halves',
    new Set(times.flatMap((time) => (settled.has(time) ? [] : around(phrases, time.at, 2)))),
  );
  if (halves.length === 0) return { groups, stops };
  const allStops = [...stops, ...halves].sort((one, other) => one.at - other.at);
  return { groups: groupLegs(times, allStops, transportAt, score), stops: allStops };
}

/** A name that the atlas lacks still counts where only a stop could stand. */
function isLikelyStop({ readings, side, phrase: { words, previous, next, line } }: Stop): boolean {
  if (words.every(({ meanings }) => meanings.length > 0) && !readings[0]?.isExact) return false;
  return (
    (readings[0]?.fit ?? 0) >= FIT.partly ||
    side !== undefined ||
    words.some((word) => means(word, 'stop')) ||
    [previous, next].some((token) => token?.time && token.line === line) ||
    [words[0], next].some((token) => /^ [-→] $/.test(token?.lead ?? ''))
  );
}

/** Two places and a time also turn up in offers and small talk. */
function isBooked(
  { depart, arrive, route }: Group,
  { date, isInherited }: GroupDates,
  { number, carrier, reference }: Description,
  hasFullLegs: boolean,
): boolean {
  const hasOwnDate = date !== undefined && !isInherited;
  const isLocated = route.km !== undefined;
  if (!arrive && hasFullLegs)
    return hasOwnDate && isLocated && (number !== undefined || depart.role === 'depart');
  if (!hasOwnDate && !isLocated && !number && !(route.from.terminal ?? route.to.terminal))
    return false;
  return [date, arrive, number ?? carrier, reference].filter(Boolean).length >= 2;
}

function toDraft(
  { type, from, to, depart, arrive, route }: Group,
  { date, otherDate, arriveDate }: GroupDates,
  description: Description,
  stops: Stop[],
): Draft {
  const { carrier } = description;
  const zoned = (end: End): End =>
    carrier?.zone && (!end.zone || end.isGuess)
      ? { ...end, zone: carrier.zone, point: undefined, isGuess: true }
      : end;
  return {
    ...description,
    type,
    carrier: carrier?.name,
    from: zoned(nameEnd(type, from, route.from, stops)),
    to: zoned(nameEnd(type, to, route.to, stops)),
    depart: { date, minutes: depart.time.minutes },
    arrive: { date: arriveDate, minutes: arrive?.time.minutes },
    otherDate,
  };
}
