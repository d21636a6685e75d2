import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';
import { bestOf } from '@daymark/planner/collections';

import type { Draft, End } from '../draft';
import { createStopFinder } from '../places/findStops';
import { FIT } from '../places/locate';
import { chooseRoute } from '../places/route';
import type { Stop } from '../places/stop';
import type { Scan } from '../tokens/scan';
import { means, type Token } from '../tokens/token';
import { describeWhole } from './describeGroups';
import { nameEnd } from './nameEnds';

const MAX_PHRASE_COUNT = 20;
/** Subtracted from a route's fit for each line above it, so that a title outranks small print. */
const LINE_PENALTY = 0.2;
const ROUTE_SEPARATOR = /[-/]/;

/** `knownEndCount` is how many of the two ends the atlas identifies. */
export type ExplicitRoute = { from: End; to: End; knownEndCount: number; originCountry?: string };

/** Finds a route written as "A to B", "A-B" or "From: A" and "To: B". It needs no times. */
export function findRoute(
  atlas: Atlas,
  { phrases, isCased }: Scan,
  type: TransportType,
): ExplicitRoute | undefined {
  const finder = createStopFinder(atlas, phrases, isCased);
  const stops = phrases.slice(0, MAX_PHRASE_COUNT).flatMap((phrase) => {
    const whole = finder.whole(phrase, type);
    const halves =
      whole.length === 1 && ROUTE_SEPARATOR.test(phrase.text) ? finder.halves(phrase, type) : [];
    return halves.length > 0 ? halves : whole;
  });
  const candidates = stops.flatMap((from) =>
    stops
      .filter((to) => isExplicitRoute(from, to))
      .map((to) => ({ from, to, route: chooseRoute(type, from.readings, to.readings) })),
  );
  const best = bestOf(
    candidates,
    ({ from, to, route }) => route.fit - Math.max(from.line, to.line) * LINE_PENALTY,
  );
  if (!best) return undefined;

  const [origin, destination] = [best.route.from, best.route.to].map((reading) =>
    reading.fit >= FIT.misspelt ? reading : undefined,
  );
  return {
    from: nameEnd(type, best.from, origin ?? { fit: 0 }, stops),
    to: nameEnd(type, best.to, destination ?? { fit: 0 }, stops),
    knownEndCount: [origin, destination].filter(Boolean).length,
    originCountry: origin?.terminal?.countryName,
  };
}

/** The leg on `route`, without times. If neither end is known, both take the carrier's zone. */
export function describeRoute(type: TransportType, route: ExplicitRoute, tokens: Token[]): Draft {
  const { carrier, ...description } = describeWhole(type, tokens);
  const addCarrierZone = (end: End): End =>
    route.knownEndCount === 0 ? { ...end, zone: carrier?.zone, isGuess: true } : end;
  return {
    ...description,
    type,
    carrier: carrier?.name,
    from: addCarrierZone(route.from),
    to: addCarrierZone(route.to),
    depart: {},
    arrive: {},
  };
}

function isExplicitRoute(from: Stop, to: Stop): boolean {
  if (from.side === 'from' && to.side === 'to')
    return from.line === to.line || (isFieldValue(from) && isFieldValue(to));
  if (from.line !== to.line || from.at >= to.at || means(from.phrase.previous, 'to')) return false;
  return (
    to.side === 'to' || from.phrase === to.phrase || Boolean(to.phrase.words[0]?.lead.includes('-'))
  );
}

/** Whether the stop's label has a colon or starts a line. */
function isFieldValue({ phrase: { words, previous } }: Stop): boolean {
  return Boolean(words[0]?.lead.includes(':')) || Boolean(previous?.lead.includes('\n'));
}
