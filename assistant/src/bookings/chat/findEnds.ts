import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { everyDay } from '@daymark/core/plan/day';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';

import type { Situation } from '../../situation';
import type { End } from '../draft';
import { nameEnd } from '../legs/nameEnds';
import { cheapest } from '../nearness';
import { createStopFinder } from '../places/findStops';
import { FIT, locate, type Reading } from '../places/locate';
import { chooseRoute, toEnd } from '../places/route';
import { fitOf, SAME_CITY_KM, type Stop } from '../places/stop';
import type { Side } from '../tokens/findPhrases';
import type { Scan } from '../tokens/scan';
import { means, type Token } from '../tokens/token';
import { isCorrection } from './findMoments';
import { isPersonName } from './isPersonName';
import { asTerminal, readOnTrip } from './tripStops';

const POINTS = {
  rightSide: 2.5,
  wrongSide: -8,
  justBeforeTo: 2,
  backwards: -0.5,
  partOfPhrase: -1,
  aWordLater: 0.02,
  lone: 2.2,
};
const IN_TOWN_KM = 12;
const AIRPORT_WITHIN_KM = 120;
const MOST_PHRASES_READ = 12;

export type Ends = { from?: End; to?: End };

/** The two ends of a mentioned journey. One that goes unsaid is the trip's place on that day, or home. */
export function findEnds(
  situation: Situation,
  scanned: Scan,
  type: TransportType,
  date: CalendarDate | undefined,
): Ends {
  const stops = withoutCorrected(findStops(situation, scanned, type), scanned.tokens);
  const pairs = stops.flatMap((from) =>
    stops.flatMap((to) => {
      if (from.name === to.name || from.name.includes(to.name) || to.name.includes(from.name))
        return [];
      const route = chooseRoute(type, from.readings, to.readings);
      return { from, to, route, points: route.fit + pointsForWording(from, to) };
    }),
  );
  const pair = cheapest(pairs, ({ points }) => -points);
  const pointsAlone = (stop: Stop): number =>
    fitOf(stop) + (stop.side ? POINTS.rightSide : 0) + pointsForPart(stop);
  const lone = cheapest(stops, (stop) => -pointsAlone(stop));

  if (pair && lone && pair.points > pointsAlone(lone))
    return {
      from: toSpeltEnd(type, pair.from, pair.route.from, stops),
      to: toSpeltEnd(type, pair.to, pair.route.to, stops),
    };
  return completeEnds(
    situation,
    scanned,
    type,
    date,
    lone && pointsAlone(lone) > POINTS.lone ? lone : undefined,
  );
}

export function isAt(place: Place, { point }: End, type: TransportType): boolean {
  return (
    point !== undefined &&
    distanceKm(place, point) <= (type === 'flight' || type === 'cruise' ? SAME_CITY_KM : IN_TOWN_KM)
  );
}

function findStops(situation: Situation, scanned: Scan, type: TransportType): Stop[] {
  // Commas in a message part its clauses, so no phrase is read as qualifying another.
  const finder = createStopFinder(situation.atlas, [], false);
  return scanned.phrases
    .filter(({ words }) => words.some(({ meanings }) => meanings.length === 0))
    .slice(-MOST_PHRASES_READ)
    .filter((phrase) => !isPersonName(phrase, scanned))
    .flatMap((phrase) => [
      ...finder.whole(phrase, type),
      ...finder.halves(phrase, type),
      ...finder.edges(phrase, type),
    ])
    .map((stop) => ({
      ...stop,
      code: undefined,
      readings: readOnTrip(situation, type, stop),
    }))
    .filter(({ name, readings, side, phrase }) => {
      const isLabelled = side ?? means(phrase.next, 'to');
      const fit = fitOf({ readings });
      return (
        fit >= FIT.town ||
        name === readings[0]?.terminal?.code ||
        (isLabelled &&
          name === phrase.text &&
          (fit >= FIT.partly || (side && (/^\p{Lu}/u.test(name) || means(phrase.next, 'to')))))
      );
    })
    .sort((one, other) => one.at - other.at);
}

/** In "to Faro, sorry, to Porto", Faro is taken back. */
function withoutCorrected(stops: Stop[], tokens: Token[]): Stop[] {
  const turn = tokens.findLast(isCorrection)?.at ?? Infinity;
  return stops.filter(
    ({ at, side }) =>
      at > turn || !side || !stops.some((later) => later.at > turn && later.side === side),
  );
}

function toSpeltEnd(type: TransportType, stop: Stop, reading: Reading, stops: Stop[]): End {
  const end = nameEnd(type, stop, reading, stops);
  return reading.isMisspelt ? { ...end, name: reading.terminal?.name } : end;
}

function pointsForPart({ name, phrase }: Stop): number {
  return name === phrase.text ? 0 : POINTS.partOfPhrase;
}

function pointsForWording(from: Stop, to: Stop): number {
  const forSide = ({ side }: Stop, wanted: Side): number =>
    side ? (side === wanted ? POINTS.rightSide : POINTS.wrongSide) : 0;
  const isJustBefore =
    from.at < to.at &&
    (from.phrase === to.phrase ||
      [to.phrase.previous, to.phrase.words[0]].includes(from.phrase.next));
  return (
    forSide(from, 'from') +
    forSide(to, 'to') +
    (from.phrase === to.phrase ? 0 : pointsForPart(from) + pointsForPart(to)) +
    (isJustBefore && !from.side ? POINTS.justBeforeTo : 0) +
    (from.at > to.at ? POINTS.backwards : 0) +
    (from.at + to.at) * POINTS.aWordLater
  );
}

function completeEnds(
  situation: Situation,
  { tokens }: Scan,
  type: TransportType,
  date: CalendarDate | undefined,
  stop: Stop | undefined,
): Ends {
  const { trip } = situation;
  const isHomeward = tokens.some((token) => means(token, 'return'));
  const day = date ?? (isHomeward ? trip.endDate : trip.startDate);
  const [wakes, sleeps] = [placeOn(situation, addDays(day, -1)), placeOn(situation, day)];
  if (!wakes || !sleeps) return {};
  const local = (place: Place): End => toEnd(type, place, readingOf(situation, type, place));
  const home = isHomeward ? findHome(situation, type) : undefined;
  const isComing =
    !isHomeward && (date ? date <= trip.startDate : tokens.some((token) => means(token, 'arrive')));
  if (!stop && wakes !== sleeps) return { from: local(wakes), to: local(sleeps) };
  if (!stop) return isComing ? { to: local(sleeps) } : { from: local(wakes), to: home };

  const end = toSpeltEnd(type, stop, stop.readings[0] ?? { fit: 0 }, [stop]);
  const side = stop.side ?? (isComing === isAt(wakes, end, type) ? 'to' : 'from');
  if (side === 'to') return { from: isAt(wakes, end, type) ? undefined : local(wakes), to: end };
  const isLeaving =
    isAt(sleeps, end, type) ||
    (!isComing && stop.readings[0]?.terminal?.townName === sleeps.name && stop.readings[0].isExact);
  return { from: end, to: isLeaving ? home : local(sleeps) };
}

/** Where the night of that date is spent, or the nearest night of the trip. */
function placeOn({ trip }: Situation, date: CalendarDate): Place | undefined {
  const placeId = everyDay(trip).findLast((day) => day.date <= date)?.placeId;
  return trip.places.find(({ id }) => id === placeId) ?? trip.places[0];
}

function readingOf({ atlas }: Situation, type: TransportType, place: Place): Reading {
  const [airport] = type === 'flight' ? atlas.airportsNear(place, AIRPORT_WITHIN_KM) : [];
  return { terminal: airport ?? asTerminal(place), fit: FIT.town };
}

/** Where the booking that brings the traveller to the trip starts. */
function findHome({ atlas, trip }: Situation, type: TransportType): End | undefined {
  const first = cheapest(trip.bookings, ({ departAt }) => Date.parse(departAt));
  if (!first || first.departAt.slice(0, 10) > trip.startDate) return undefined;
  const airport = type === 'flight' ? atlas.findAirport(first.fromCode) : undefined;
  const [reading] = airport
    ? [{ terminal: airport, fit: FIT.terminal, isExact: true }]
    : locate(atlas, type, first.fromName);
  const home = reading && toEnd(type, { name: first.fromName }, reading);
  return home && !trip.places.some((place) => isAt(place, home, type)) ? home : undefined;
}
