import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import type { Terminal } from '@daymark/core/places/terminal';
import { foldText } from '@daymark/core/text';
import { sumOf } from '@daymark/planner/collections';

import { cheapest } from '../nearness';
import { type Phrase, textOf } from '../tokens/findPhrases';
import { means, type Token } from '../tokens/token';
import { FIT, locate, type Reading } from './locate';
import { fitOf, SAME_CITY_KM, type Stop, toStop } from './stop';

const COST = { qualifier: 1.5, bareCode: 0.4, uncasedCode: 1.2, half: 0.8 };
const MOST_WORDS_SPLIT = 8;

export type StopFinder = {
  /** The phrase as one place, or as several if it is a string of airport codes. */
  whole(phrase: Phrase, type: TransportType): Stop[];
  /** The phrase as two places with nothing to part them: "Paris-Lyon", "ROME ATHENS". */
  halves(phrase: Phrase, type: TransportType): Stop[];
  /** The first and last words of a phrase that may have run on, as in "to naples cheers". */
  edges(phrase: Phrase, type: TransportType): Stop[];
};

type Context = {
  read(type: TransportType, name: string, qualifier?: string): Reading[];
  airportOf(word: Token): Terminal | undefined;
  isCased: boolean;
  qualifiers: Map<Phrase, Phrase>;
  qualifying: Set<Phrase>;
  /** The code printed in brackets after a name anywhere in the text, by the folded name. */
  codes: Map<string, string>;
};

/** A code printed where `isInFlight` is true is an airport's, so no station or port inherits it. */
export function createStopFinder(
  atlas: Atlas,
  phrases: Phrase[],
  isCased: boolean,
  isInFlight?: (phrase: Phrase) => boolean,
): StopFinder {
  const known = new Map<string, Reading[]>();
  const qualifiers = findQualifiers(phrases);
  const context: Context = {
    read(type, name, qualifier = '') {
      const key = [type, name, qualifier].join('|').toLowerCase();
      const readings =
        known.get(key) ?? (name.length > 2 ? locate(atlas, type, name, qualifier) : []);
      known.set(key, readings);
      return readings;
    },
    airportOf: ({ text }) =>
      text.length === 3 && asCode(text, isCased) ? atlas.findAirport(text) : undefined,
    isCased,
    qualifiers,
    qualifying: new Set(qualifiers.values()),
    codes: new Map(),
  };
  for (const phrase of phrases) {
    const code = bracketedCode(context, phrase);
    if (code && !isInFlight?.(phrase)) context.codes.set(foldText(phrase.text), code);
  }
  return {
    whole: (phrase, type) => whole(context, phrase, type),
    halves: (phrase, type) => halves(context, phrase, type),
    edges: (phrase, type) => edges(context, phrase, type),
  };
}

function whole(context: Context, phrase: Phrase, type: TransportType): Stop[] {
  const codes =
    type === 'flight'
      ? (asAirportCodes(context, phrase) ?? splitCodedNames(context, phrase))
      : undefined;
  if (codes) return codes;
  const stop = asName(context, phrase, type);
  const mayHoldCode = type === 'flight' && fitOf(stop) !== FIT.town;
  return [(mayHoldCode ? asCodeAndName(context, phrase) : undefined) ?? stop];
}

function halves(context: Context, phrase: Phrase, type: TransportType): Stop[] {
  const { words } = phrase;
  if (type === 'flight' && asCodeAndName(context, phrase)) return [];
  // "Glenwood Springs" is one town, though each word is also a town's name.
  if (fitOf({ readings: context.read(type, phrase.text) }) === FIT.town) return [];
  const cuts = words.slice(1, MOST_WORDS_SPLIT).flatMap((word, last) => {
    if (means(words[last], 'joiner') || means(word, 'stop')) return [];
    const parts = [words.slice(0, last + 1), words.slice(last + 1)].map((part) =>
      toStop(phrase, part, context.read(type, textOf(part))),
    );
    return parts.every((part) => fitOf(part) >= FIT.misspelt) ? [parts] : [];
  });
  const best = cheapest(cuts, (parts) => -sumOf(parts, fitOf)) ?? [];
  const cost = words.length === 2 && words[1]?.lead === '-' ? 0 : COST.half;
  return best.map((stop) => ({ ...stop, readings: lowered(stop.readings, cost) }));
}

function edges(context: Context, phrase: Phrase, type: TransportType): Stop[] {
  const { words } = phrase;
  if (whole(context, phrase, type).some((stop) => fitOf(stop) >= FIT.town)) return [];
  return [1, 2]
    .flatMap((count) => (count < words.length ? [words.slice(0, count), words.slice(-count)] : []))
    .flatMap((part) =>
      whole(context, { ...phrase, words: part, text: textOf(part) }, type).map(({ readings }) =>
        toStop(phrase, part, readings),
      ),
    );
}

function asAirportCodes({ read, airportOf, isCased }: Context, phrase: Phrase): Stop[] | undefined {
  const { words } = phrase;
  const airports = words.flatMap((word) => airportOf(word) ?? []);
  if (airports.length < words.length) return undefined;
  const isMarked = words[0]?.lead.endsWith('(') || words[1]?.lead === '-';
  const fit =
    FIT.terminal - (isMarked ? 0 : isCased || words.length > 1 ? COST.bareCode : COST.uncasedCode);
  // "Goa" and "Hua Hin" are towns before they are other airports' codes.
  const towns =
    isMarked || (isCased && words.length === 1)
      ? []
      : read('flight', phrase.text).filter((each) => each.fit === FIT.town);
  if (towns.length > 0 && words.length > 1) return undefined;
  return words.map((word, index) =>
    toStop(phrase, [word], [...towns, { terminal: airports[index], fit, isExact: true }]),
  );
}

/** Two airports with no separator, each with its code: "MNL Manila ICN Seoul". */
function splitCodedNames(context: Context, phrase: Phrase): Stop[] | undefined {
  const { words } = phrase;
  if (words.filter((word) => context.airportOf(word)).length < 2) return undefined;
  for (let index = 2; index <= words.length - 2; index++) {
    const stops = [words.slice(0, index), words.slice(index)].flatMap(
      (part) => asCodeAndName(context, phrase, part) ?? [],
    );
    if (stops.length === 2) return stops;
  }
  return undefined;
}

/** "MAN Manchester" and "Paris CDG", but not "LOS ANGELES". */
function asCodeAndName(
  { read, airportOf }: Context,
  phrase: Phrase,
  words = phrase.words,
): Stop | undefined {
  for (const code of [words[0], words.at(-1)]) {
    const airport = code && airportOf(code);
    if (!airport) continue;
    const name = textOf(words.filter((word) => word !== code));
    const agrees = read('flight', name).some(
      ({ terminal }) => terminal && distanceKm(terminal, airport) < SAME_CITY_KM,
    );
    if (agrees)
      return {
        ...toStop(phrase, words, [{ terminal: airport, fit: FIT.terminal, isExact: true }]),
        name,
      };
  }
  return undefined;
}

function asName(context: Context, phrase: Phrase, type: TransportType): Stop {
  const { read, qualifiers, qualifying, codes, isCased } = context;
  const { text, next } = phrase;
  const [qualifier, printedCode] = [qualifiers.get(phrase), bracketedCode(context, phrase)];
  const state = next?.lead === ', ' && /^[a-z]{2}$/.test(next.key) ? next.text : undefined;
  const where =
    state ?? (qualifier?.text.toUpperCase() === printedCode ? undefined : qualifier?.text);
  const isBracketed = next?.lead.includes('(');
  const qualified = where ? read(type, text, where) : [];
  const own = fitOf({ readings: qualified }) >= FIT.partly ? qualified : read(type, text);
  // An unknown pier is in the town named in its brackets.
  const town =
    where && isBracketed && type !== 'flight' && fitOf({ readings: own }) < FIT.sure
      ? read(type, where)
      : [];
  const readings = fitOf({ readings: town }) >= FIT.sure ? town : own;
  const ownCode = fitOf({ readings }) >= FIT.sure ? undefined : asCode(text, isCased);
  return {
    ...toStop(phrase, phrase.words, lowered(readings, qualifying.has(phrase) ? COST.qualifier : 0)),
    name: where && isBracketed ? `${text} (${where})` : text,
    code: printedCode ?? (type === 'flight' ? undefined : codes.get(foldText(text))) ?? ownCode,
  };
}

function bracketedCode({ qualifiers, isCased }: Context, phrase: Phrase): string | undefined {
  const qualifier = qualifiers.get(phrase);
  const [word, ...more] =
    [qualifier, qualifier && qualifiers.get(qualifier)].find((each) =>
      each?.words[0]?.lead.includes('('),
    )?.words ?? [];
  return word && more.length === 0 ? asCode(word.text, isCased) : undefined;
}

function asCode(text: string, isCased: boolean): string | undefined {
  return /^[A-Z]{2,4}$/.exec(isCased ? text : text.toUpperCase())?.[0];
}

function lowered(readings: Reading[], cost: number): Reading[] {
  return readings.map((reading) => ({ ...reading, fit: reading.fit - cost }));
}

/** For each phrase, the one after its comma or bracket: "Palma, Spain", "Chicago (Midway)". */
function findQualifiers(phrases: Phrase[]): Map<Phrase, Phrase> {
  return new Map(
    phrases.flatMap((phrase, index) => {
      const following = phrases[index + 1];
      const isNext =
        following &&
        following.words[0] === phrase.next &&
        /^(?:, | \/ | ?\()$/.test(phrase.next?.lead ?? '');
      return isNext ? [[phrase, following] as const] : [];
    }),
  );
}
