import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm, isWithinKm, type Point } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import type { Terminal } from '@daymark/core/places/terminal';

import { wordsOf } from '../search/nameKeys';
import { MOST_RESULTS, type TownsOfStop } from '../search/searchPlaces';
import { STOP_WORDS } from '../search/vocabulary';
import { HUB_KIND_BY_TRANSPORT } from './hubKinds';
import type { ListedTerminal, TerminalIndex } from './terminalIndex';

/** Each such distance counts against an airport as much as one point of importance. */
const KM_A_POINT = 40;
const OWN_TOWN_KM = 20;
const OWN_AIRPORT_POINTS = 2.5;
const TOWN_AIRPORTS_KM = 80;
const MOST_ALTERNATIVES = 3;
/** So that a long list of terminals leaves room for the town itself. */
const MOST_NAMED_TERMINALS = MOST_RESULTS - 2;
const IATA_CODE_LENGTH = 3;
const TERMINAL_NUMBER = /^t?\d/;

export function findAirport(index: TerminalIndex, typedCode: string): Terminal | undefined {
  const code = typedCode.trim().toUpperCase();
  return code.length === IATA_CODE_LENGTH ? index.findAirportByCode(code) : undefined;
}

export function airportsNear(index: TerminalIndex, point: Point, km: number): Terminal[] {
  const likelihood = (airport: ListedTerminal): number =>
    airport.importance -
    distanceKm(point, airport.terminal) / KM_A_POINT +
    (servesPoint(airport, point) ? OWN_AIRPORT_POINTS : 0);
  return index
    .listAirportsNearLatitude(point, km)
    .filter(({ terminal }) => isWithinKm(point, terminal, km))
    .sort((one, other) => likelihood(other) - likelihood(one))
    .map(({ terminal }) => terminal);
}

/** `towns` are the places that the same text may mean, the likeliest first. */
export function searchTerminals(
  index: TerminalIndex,
  { towns, isNotable }: TownsOfStop,
  text: string,
  type: TransportType,
): Terminal[] {
  const [town] = towns;
  const typed = wordsOf(text).filter(
    (word) => !STOP_WORDS.has(word) && !TERMINAL_NUMBER.test(word),
  );
  const named = index.listByWordPrefixes(typed);
  const suited = named.filter(({ terminal }) => terminal.kind === HUB_KIND_BY_TRANSPORT[type]);
  // "Lyon" is the town and not the Gare de Lyon, but "Gatwick" is that airport before any other.
  const namesTown = town !== undefined && wordsOf(town.name).join('').startsWith(typed.join(''));
  const outshinesTown = ({ words }: ListedTerminal): boolean =>
    !isNotable && typed.every((word) => `${words} `.includes(` ${word} `));
  const likeliest = suited.filter(
    (each) => !namesTown || servesPoint(each, town) || outshinesTown(each),
  );
  const airport = type === 'flight' ? findAirport(index, codeIn(text, namesTown)) : undefined;
  const townAirports = town && type === 'flight' ? airportsNear(index, town, TOWN_AIRPORTS_KM) : [];

  const terminals = new Set([
    ...(airport ? [airport] : []),
    ...likeliest.slice(0, MOST_NAMED_TERMINALS).map(({ terminal }) => terminal),
    ...townAirports.slice(0, MOST_ALTERNATIVES),
    ...towns.slice(0, 1).map(toTerminal),
    ...[...suited, ...named].slice(0, MOST_ALTERNATIVES).map(({ terminal }) => terminal),
    ...towns.slice(1).map(toTerminal),
  ]);
  return [...terminals].slice(0, MOST_RESULTS);
}

/** "GOA" and "Genoa (GOA)" hold a code, but "Goa" is a place. */
function codeIn(text: string, namesTown: boolean): string {
  const bracketed = /\(([A-Z]{3})\)/.exec(text)?.[1];
  return bracketed ?? (namesTown && text !== text.toUpperCase() ? '' : text);
}

function servesPoint({ serves }: ListedTerminal, point: Point): boolean {
  return distanceKm(point, serves) <= OWN_TOWN_KM;
}

function toTerminal({ name, countryName, lat, lng, timeZone }: Place): Terminal {
  return { kind: 'town', name, code: null, townName: name, countryName, lat, lng, timeZone };
}
