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
  const written = wordsOf(name);
  const english = inEnglish(written);
  const found = atlas.searchTerminals(
    [english.join(' '), qualifier].filter(Boolean).join(', '),
    type,
  );
  const towns = found.filter(({ kind }) => kind === 'town');
  const fitAsTown = (terminal: Terminal): number =>
    Math.max(townFit(english, terminal), townFit(written, terminal));
  const isTownsName = towns[0] !== undefined && fitAsTown(towns[0]) === FIT.town;
  const hasOwnAirport = found.some(
    (terminal) =>
      terminal.kind === 'airport' &&
      terminal.countryName === towns[0]?.countryName &&
      fitAsTown(terminal) >= FIT.sure,
  );

  const readings = found.map((terminal, rank): Reading => {
    const asTown = fitAsTown(terminal);
    const isFullName =
      [name, qualifier].some((text) => foldText(text) === foldText(terminal.name)) &&
      terminal.kind !== 'town' &&
      tellingWords(written).length > 0;
    if (isFullName || namesTerminal([...english, ...wordsOf(qualifier)], terminal, asTown > 0)) {
      // "Lyon" is the city, and only "Gare de Lyon" is in Paris.
      const isEclipsed =
        asTown === 0 &&
        (type === 'flight' ? hasOwnAirport && tellingWords(english).length === 1 : isTownsName) &&
        !isFullName;
      const suits = (terminal.kind === 'airport') === (type === 'flight');
      return { terminal, fit: isEclipsed || !suits ? FIT.partly : FIT.terminal, isExact: true };
    }
    const isFirstTown =
      terminal.kind === 'town'
        ? terminal === towns[0]
        : terminal.countryName === towns[0]?.countryName;
    const fit = asTown || (rank === 0 || terminal === towns[0] ? FIT.loose : 0);
    return {
      terminal,
      fit: fit - (isFirstTown ? 0 : COST.laterNamesake),
      isMisspelt: asTown === FIT.misspelt,
    };
  });

  return readings
    .filter(
      ({ terminal, isExact }) =>
        terminal?.kind === 'town' ||
        isExact ||
        (type === 'flight' && terminal?.kind === 'airport') ||
        terminal === found[0],
    )
    .map((reading) =>
      type === 'flight' && reading.fit >= FIT.partly ? byAir(atlas, reading) : reading,
    )
    .filter(({ fit }) => fit > 0)
    .sort((one, other) => other.fit - one.fit)
    .slice(0, MOST_READINGS);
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
  if (begins(words, town) || words.join('') === town.join('')) return FIT.town - spare;
  if (begins(town, words)) return FIT.town - COST.spareWord;
  if (town.length > 0 && town.every((word) => words.includes(word))) return FIT.partly;
  return isMisspelling(words.join(''), town.join('')) ? FIT.misspelt : 0;
}

/** With its town named too, one more word of its own is enough. */
function namesTerminal(written: string[], terminal: Terminal, isTownNamed: boolean): boolean {
  if (terminal.kind === 'town') return false;
  const town = wordsOf(terminal.townName);
  const own = tellingWords(wordsOf(`${terminal.name} ${terminal.code ?? ''}`));
  const words = tellingWords(written).filter((word) => !town.includes(word));
  const matched = words.filter(
    (word) => own.includes(word) && (isTownNamed || word !== terminal.code?.toLowerCase()),
  );
  return matched.length > 0 && (isTownNamed || matched.length === words.length);
}

function byAir(atlas: Atlas, reading: Reading): Reading {
  const { terminal, fit } = reading;
  if (!terminal || terminal.kind === 'airport') return reading;
  const [airport] = atlas.airportsNear(terminal, AIRPORT_WITHIN_KM);
  return airport
    ? { terminal: airport, fit: fit - COST.neighboursAirport }
    : { terminal, fit: fit - COST.noAirport };
}
