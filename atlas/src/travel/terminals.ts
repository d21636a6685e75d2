import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm, type Point } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import type { Terminal } from '@daymark/core/places/terminal';

import { wordsOf } from '../search/nameKeys';
import { MOST_RESULTS } from '../search/searchPlaces';
import { STOP_WORDS } from '../search/vocabulary';

/** Each such distance counts against an airport as much as one point of importance. */
const KM_A_POINT = 40;
const OWN_TOWN_KM = 20;
const OWN_AIRPORT_POINTS = 2;
const TOWN_AIRPORTS_KM = 80;
const MOST_TOWN_AIRPORTS = 3;
/** So that a long list of terminals leaves room for the town itself. */
const MOST_NAMED_TERMINALS = MOST_RESULTS - 2;

const KIND_FOR: Record<TransportType, Terminal['kind']> = {
  flight: 'airport',
  train: 'station',
  bus: 'coach',
  ferry: 'port',
  cruise: 'port',
};

/** An airport with scheduled flights, or a guide's hub. Lists have the best known first. */
export type ListedTerminal = {
  terminal: Terminal;
  /** The folded words of its names and its town's, each after a space. */
  words: string;
  /** The middle of the place that it serves. */
  serves: Point;
  /** From 0 for an airstrip to about 8 for a great city's main airport. */
  importance: number;
};

export function findAirport(listed: ListedTerminal[], typedCode: string): Terminal | undefined {
  const code = typedCode.trim().toUpperCase();
  return listed.find(({ terminal }) => terminal.code === code && terminal.kind === 'airport')
    ?.terminal;
}

export function airportsNear(listed: ListedTerminal[], point: Point, km: number): Terminal[] {
  const likelihood = ({ terminal, serves, importance }: ListedTerminal): number =>
    importance -
    distanceKm(point, terminal) / KM_A_POINT +
    (distanceKm(point, serves) <= OWN_TOWN_KM ? OWN_AIRPORT_POINTS : 0);
  return listed
    .filter(({ terminal }) => terminal.kind === 'airport' && distanceKm(point, terminal) <= km)
    .sort((one, other) => likelihood(other) - likelihood(one))
    .map(({ terminal }) => terminal);
}

/** `towns` are the places that the same text may mean, the likeliest first. */
export function searchTerminals(
  listed: ListedTerminal[],
  towns: Place[],
  text: string,
  type: TransportType,
): Terminal[] {
  const [town] = towns;
  const named = findNamed(listed, text, town);
  const suits = ({ kind }: Terminal): boolean => kind === KIND_FOR[type];
  const townAirports =
    town && type === 'flight' ? airportsNear(listed, town, TOWN_AIRPORTS_KM) : [];
  const terminals = new Set([
    ...named.filter(suits).slice(0, MOST_NAMED_TERMINALS),
    ...townAirports.slice(0, MOST_TOWN_AIRPORTS),
    ...towns.slice(0, 1).map(toTerminal),
    ...named.slice(0, MOST_TOWN_AIRPORTS),
    ...towns.slice(1).map(toTerminal),
  ]);
  return [...terminals].slice(0, MOST_RESULTS);
}

/** The terminals that have every typed word: the one with that code, then the town's own, then the rest. */
function findNamed(listed: ListedTerminal[], text: string, town: Place | undefined): Terminal[] {
  const typed = wordsOf(text).filter((word) => !STOP_WORDS.has(word) && !/^t?\d/.test(word));
  if (typed.length === 0) return [];
  const starts = typed.map((word) => ` ${word}`);
  const hasCode = ({ terminal: { code } }: ListedTerminal): number =>
    Number(code !== null && (typed.join() === code.toLowerCase() || text.includes(`(${code})`)));
  const servesTown = ({ serves }: ListedTerminal): number =>
    Number(town !== undefined && distanceKm(town, serves) <= OWN_TOWN_KM);
  return listed
    .filter(({ words }) => starts.every((start) => words.includes(start)))
    .sort((one, other) => hasCode(other) - hasCode(one) || servesTown(other) - servesTown(one))
    .map(({ terminal }) => terminal);
}

function toTerminal({ name, countryName, lat, lng, timeZone }: Place): Terminal {
  return { kind: 'town', name, code: null, townName: name, countryName, lat, lng, timeZone };
}
