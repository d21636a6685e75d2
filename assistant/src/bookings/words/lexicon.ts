import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';
import { foldText } from '@daymark/core/text';

import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { ITALIAN } from './italian';
import { entriesOf, type Language, type Meaning } from './language';
import { AIRLINE_SHORT_NAMES, OPERATORS, TRAIN_BRANDS } from './operators';
import { SPANISH } from './spanish';

const CODE_CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];
/** Many small airlines are named after a place or an everyday word, so only these are taken. */
const AIRLINE_LIKE = /air|jet|fly|wings|avia|aero/;
const SHORTEST_TELLING_WORD = 3;
const FEWEST_TELLING_WORDS = 2;
/** A second language counts when it has this share of the first one's words. */
const SECOND_LANGUAGE_SHARE = 0.6;

export type Carrier = { name: string; type?: TransportType; code?: string; zone?: string };

export type Entry = { meanings: Meaning[]; carrier?: Carrier; brand?: string };

const CUES = new Map(
  [ENGLISH, GERMAN, FRENCH, SPANISH, ITALIAN].map((language) => [language, indexCues(language)]),
);
const MONTHS = new Map(
  [...CUES.keys()].map((language) => [
    language,
    new Set(entriesOf(language.months).map((names) => names.split(' ')[0])),
  ]),
);
const BRANDS = new Map(entriesOf(TRAIN_BRANDS).map((brand) => [foldText(brand), brand]));
const carriersByAtlas = new WeakMap<Atlas, Map<string, Carrier>>();

/** English, which tickets in every language borrow from, and any other that the words show. */
export function detectLanguages(words: string[]): Language[] {
  const telling = [...new Set(words)].filter(
    (word) => word.length >= SHORTEST_TELLING_WORD && !CUES.get(ENGLISH)?.has(word),
  );
  const counts = [...CUES].map(([language, cues]) => ({
    language,
    // An English ticket names foreign stations too.
    count: telling.filter(
      (word) =>
        isOwnMonth(language, word) ||
        cues.get(word)?.some((it) => it !== 'stop' && it !== 'joiner'),
    ).length,
  }));
  const least = Math.max(
    FEWEST_TELLING_WORDS,
    ...counts.map(({ count }) => count * SECOND_LANGUAGE_SHARE),
  );
  return [ENGLISH, ...counts.filter(({ count }) => count >= least).map(({ language }) => language)];
}

/** Looks up a folded word or phrase among the languages' cues, the carriers and the kinds of train. */
export function createLexicon(
  atlas: Atlas,
  languages: Language[],
): (phrase: string) => Entry | undefined {
  const carriers = carriersByAtlas.get(atlas) ?? indexCarriers(atlas);
  carriersByAtlas.set(atlas, carriers);
  const indexes = languages.flatMap((language) => CUES.get(language) ?? []);
  return (phrase) => {
    const [carrier, brand] = [carriers.get(phrase), BRANDS.get(phrase)];
    if (!carrier && !brand && !indexes.some((cues) => cues.has(phrase))) return undefined;
    return { meanings: indexes.flatMap((cues) => cues.get(phrase) ?? []), carrier, brand };
  };
}

/** In any of the languages. */
export function hasMeaning(word: string, meaning: Meaning): boolean {
  return [...CUES.values()].some((cues) => cues.get(word)?.includes(meaning));
}

export function isKnownWord(word: string): boolean {
  return [...CUES.values()].some((cues) => cues.has(word));
}

function isOwnMonth(language: Language, word: string): boolean {
  return Boolean(MONTHS.get(language)?.has(word)) && !MONTHS.get(ENGLISH)?.has(word);
}

function indexCues({ cues, weekdays }: Language): Map<string, Meaning[]> {
  const days = entriesOf(weekdays).flatMap((names) =>
    names.split(' ').slice(0, cues === ENGLISH.cues ? undefined : 1),
  );
  const index = new Map<string, Meaning[]>(days.map((day) => [day, ['plain']]));
  for (const [meaning, list] of Object.entries(cues) as [Meaning, string][]) {
    for (const cue of entriesOf(list)) index.set(cue, [...(index.get(cue) ?? []), meaning]);
  }
  return index;
}

function indexCarriers(atlas: Atlas): Map<string, Carrier> {
  const carriers = new Map<string, Carrier>();
  for (const code of CODE_CHARACTERS.flatMap((first) =>
    CODE_CHARACTERS.map((second) => first + second),
  )) {
    const name = atlas.findAirlineName(code);
    if (name && AIRLINE_LIKE.test(foldText(name)))
      carriers.set(foldText(name), { name, type: 'flight', code });
  }
  for (const entry of entriesOf(AIRLINE_SHORT_NAMES)) {
    const [short, code] = [entry.slice(0, -3), entry.slice(-2)];
    carriers.set(foldText(short), {
      name: atlas.findAirlineName(code) ?? short,
      type: 'flight',
      code,
    });
  }
  for (const { type, zone, names } of OPERATORS) {
    for (const spellings of entriesOf(names).map((entry) => entry.split('/'))) {
      const carrier = { name: spellings[0] ?? '', type, zone };
      for (const spelling of spellings) carriers.set(foldText(spelling), carrier);
    }
  }
  return carriers;
}
