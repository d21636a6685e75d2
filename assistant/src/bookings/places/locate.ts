import type { Atlas } from '@daymark/atlas/atlas';
import { wordsOf } from '@daymark/atlas/search/nameKeys';
import { typoCost } from '@daymark/atlas/search/typoCost';
import { STOP_WORDS } from '@daymark/atlas/search/vocabulary';
import type { TransportType } from '@daymark/core/bookings/transport';
import type { Terminal } from '@daymark/core/places/terminal';
import { foldText } from '@daymark/core/text';

import { ENGLISH_TOWN_NAMES } from '../words/townNames';

/** How well words fit a place. The atlas matches as one types, so most of what it offers is only `loose`. */
export const FIT = { terminal: 3.5, town: 3, sure: 2.3, misspelt: 2, partly: 1.5, loose: 0.4 };
const COST = { spareWord: 0.2, laterNamesake: 0.6, neighboursAirport: 0.6, noAirport: 2 };
const AIRPORT_WITHIN_KM = 60;
const MOST_READINGS = 5;
const SHORTEST_SURE_NAME = 4;
const SHORTEST_MISSPELLING = 5;
const SMALL_WORDS = new Set(
  'de del di du des la le el of the am upon union city int hb apt'.split(' '),
);

export type Reading = {
  /** Missing for a place that the atlas lacks. */
  terminal?: Terminal;
  fit: number;
  /** The words name this very airport or station, and not only its town. */
  isExact?: boolean;
  isMisspelt?: boolean;
};

/** The places that a name may mean, the best first. `qualifier` is what follows its comma or bracket. */
export function locate(atlas: Atlas, type: TransportType, name: string, qualifier = ''): Reading[] {
  const english = inEnglish(wordsOf(name));
  if (tellingWords(english).length === 0) return [];
  const found = atlas.searchTerminals(
    [english.join(' '), qualifier].filter(Boolean).join(', '),
    type,
  );
  const readings = weigh(found, type, name, qualifier).filter(
    ({ terminal, isExact }) =>
      isExact ??
      (terminal === found[0] ||
        terminal?.kind === 'town' ||
        (type === 'flight' && terminal?.kind === 'airport')),
  );
  return (type === 'flight' ? byAir(atlas, readings) : readings)
    .filter(({ fit }) => fit > 0)
    .sort((one, other) => other.fit - one.fit)
    .slice(0, MOST_READINGS);
}

function weigh(found: Terminal[], type: TransportType, name: string, qualifier: string): Reading[] {
  const written = wordsOf(name);
  const english = inEnglish(written);
  const fitAsTown = (terminal: Terminal): number =>
    Math.max(townFit(english, terminal), townFit(written, terminal));
  const town = found.find(({ kind }) => kind === 'town');
  const isFirst = (terminal: Terminal): boolean =>
    terminal.kind === 'town' ? terminal === town : terminal.countryName === town?.countryName;
  // "Lyon" is the city, and only "Gare de Lyon" is in Paris.
  const isTownsName =
    type === 'flight'
      ? tellingWords(english).length === 1 &&
        found.some(
          (each) => each.kind === 'airport' && isFirst(each) && fitAsTown(each) >= FIT.sure,
        )
      : town !== undefined && fitAsTown(town) === FIT.town;
  // "Regional" is in the names of many airports, and means none of them.
  const isCommonWord =
    new Set(
      found.filter((each) => namesTerminal(english, each, false)).map(({ townName }) => townName),
    ).size > 2;

  return found.map((terminal, rank) => {
    const asTown = fitAsTown(terminal);
    const isFullName =
      terminal.kind !== 'town' &&
      [name, qualifier].some((text) => foldText(text) === foldText(terminal.name));
    if (
      isFullName ||
      ((asTown > 0 || !isCommonWord) &&
        namesTerminal([...english, ...wordsOf(qualifier)], terminal, asTown > 0))
    ) {
      const isEclipsed = asTown === 0 && isTownsName && !isFullName;
      const suits = (terminal.kind === 'airport') === (type === 'flight');
      return { terminal, fit: isEclipsed || !suits ? FIT.partly : FIT.terminal, isExact: true };
    }
    const fit = asTown || (rank === 0 || terminal === town ? FIT.loose : 0);
    const cost = isFirst(terminal) ? 0 : COST.laterNamesake * (qualifier ? 2 : 1);
    return { terminal, fit: fit - cost, isMisspelt: asTown === FIT.misspelt };
  });
}

export function tellingWords(words: string[]): string[] {
  return words
    .filter((word) => !STOP_WORDS.has(word) && !SMALL_WORDS.has(word) && word.length > 1)
    .map((word) => (word === 'saint' ? 'st' : word));
}

export function isMisspelling(typed: string, name: string): boolean {
  return typed.length >= SHORTEST_MISSPELLING && typoCost(typed, name, 1) <= 1;
}

function inEnglish(words: string[]): string[] {
  for (let count = Math.min(words.length, 3); count > 0; count--) {
    const english = ENGLISH_TOWN_NAMES.get(words.slice(0, count).join(' '));
    if (english) return [...english.split(' '), ...words.slice(count)];
  }
  return words;
}

function townFit(written: string[], { townName }: Terminal): number {
  const [words, town] = [tellingWords(written), tellingWords(wordsOf(townName))];
  const spare = words.filter((word) => !town.includes(word)).length * COST.spareWord;
  const begins = (whole: string[], part: string[]): boolean =>
    part.length > 0 && part.every((word, index) => whole[index] === word);
  // Somewhere, nearly any short word is a village's name.
  if (spare > 0 && town.join('').length < SHORTEST_SURE_NAME)
    return begins(words, town) ? FIT.partly : 0;
  if (begins(words, town) || words.join('') === town.join('')) return FIT.town - spare;
  if (begins(town, words)) return FIT.town - COST.spareWord;
  const holds = (whole: string[], part: string[]): boolean =>
    part.length > 0 && part.every((word) => whole.includes(word));
  if (holds(words, town) || holds(town, words)) return FIT.partly;
  return isMisspelling(words.join(''), town.join('')) ? FIT.misspelt : 0;
}

/** With its town named too, one more word of its own is enough. */
function namesTerminal(written: string[], terminal: Terminal, isTownNamed: boolean): boolean {
  if (terminal.kind === 'town') return false;
  const town = wordsOf(terminal.townName);
  const own = tellingWords(wordsOf(`${terminal.name} ${terminal.code ?? ''}`));
  const words = tellingWords(written).filter((word) => !town.includes(word));
  const matched = words.filter(
    (word) =>
      own.some(
        (each) =>
          each === word || (isTownNamed && word.length > SHORTEST_SURE_NAME && each.endsWith(word)),
      ) &&
      (isTownNamed || word !== terminal.code?.toLowerCase()),
  );
  return matched.length > 0 && (isTownNamed || matched.length === words.length);
}

/** A town stands for the airport that serves it, unless one was found by that name. */
function byAir(atlas: Atlas, readings: Reading[]): Reading[] {
  const airports = readings.filter(({ terminal }) => terminal?.kind === 'airport');
  const town = readings.find(({ terminal, fit }) => terminal?.kind === 'town' && fit >= FIT.partly);
  if (!town?.terminal || airports.some(({ fit }) => fit >= town.fit - COST.neighboursAirport))
    return airports;
  const [airport] = atlas.airportsNear(town.terminal, AIRPORT_WITHIN_KM);
  return [
    ...airports,
    {
      ...town,
      terminal: airport ?? town.terminal,
      fit: town.fit - (airport ? COST.neighboursAirport : COST.noAirport),
    },
  ];
}
