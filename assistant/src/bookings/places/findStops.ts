import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import type { Terminal } from '@daymark/core/places/terminal';

import { type Phrase, type Side, textOf } from '../tokens/findPhrases';
import { means, type Token } from '../tokens/token';
import { FIT, locate, type Reading } from './locate';

export const SAME_CITY_KM = 90;
const COST = { qualifier: 1.5, bareCode: 0.4, uncasedCode: 1.2, half: 0.8 };
const MOST_WORDS_SPLIT = 8;

/** A phrase, with the places that it may mean. */
export type Stop = {
  name: string;
  /** A station's code, as printed. */
  code?: string;
  at: number;
  line: number;
  side?: Side;
  /** From its position in a route such as "Paris - Lyon". */
  impliedSide?: Side;
  phrase: Phrase;
  readings: Reading[];
};

export type StopFinder = {
  /** The phrase as one place, or as several if it is a string of airport codes. */
  whole(phrase: Phrase, type: TransportType): Stop[];
  /** The phrase as two places with nothing to part them: "Paris-Lyon", "ROME ATHENS". */
  halves(phrase: Phrase, type: TransportType): Stop[];
  /** The first and last words of a phrase that may have run on, as in "to naples cheers". */
  edges(phrase: Phrase, type: TransportType): Stop[];
};

export function createStopFinder(atlas: Atlas, phrases: Phrase[], isCased: boolean): StopFinder {
  const known = new Map<string, Reading[]>();
  const read = (type: TransportType, name: string, qualifier = ''): Reading[] => {
    const key = [type, name, qualifier].join('|');
    const readings =
      known.get(key) ?? (name.length > 2 ? locate(atlas, type, name, qualifier) : []);
    known.set(key, readings);
    return readings;
  };
  const qualifiers = findQualifiers(phrases);
  const qualifying = new Set(qualifiers.values());
  const airportOf = ({ text }: Token): Terminal | undefined =>
    (isCased ? /^[A-Z]{3}$/ : /^[a-z]{3}$/i).test(text) ? atlas.findAirport(text) : undefined;

  const asCodes = (phrase: Phrase): Stop[] | undefined => {
    const { words } = phrase;
    const airports = words.flatMap((word) => airportOf(word) ?? []);
    if (airports.length < words.length) return undefined;
    const isMarked = words.length > 1 || words[0]?.lead.endsWith('(');
    const fit = FIT.terminal - (isMarked ? 0 : isCased ? COST.bareCode : COST.uncasedCode);
    // "Goa" and "Kos" are towns before they are other airports' codes.
    const asName =
      isMarked || isCased ? [] : read('flight', phrase.text).filter((it) => it.fit >= FIT.town);
    return words.map((word, index) =>
      toStop(phrase, [word], [...asName, { terminal: airports[index], fit, isExact: true }]),
    );
  };

  /** "MAN Manchester" and "Paris CDG", but not "LOS ANGELES". */
  const asCodeAndName = (phrase: Phrase): Stop[] | undefined => {
    for (const code of [phrase.words[0], phrase.words.at(-1)]) {
      const airport = code && airportOf(code);
      if (!airport) continue;
      const name = textOf(phrase.words.filter((word) => word !== code));
      if (
        read('flight', name).some(
          ({ terminal }) => terminal && distanceKm(terminal, airport) < SAME_CITY_KM,
        )
      )
        return [
          {
            ...toStop(phrase, phrase.words, [
              { terminal: airport, fit: FIT.terminal, isExact: true },
            ]),
            name,
          },
        ];
    }
    return undefined;
  };

  const asName = (phrase: Phrase, type: TransportType): Stop => {
    const qualifier = qualifiers.get(phrase);
    const isBracketed = qualifier?.words[0]?.lead.includes('(');
    const bracketed = [qualifier, qualifier && qualifiers.get(qualifier)].find((each) =>
      each?.words[0]?.lead.includes('('),
    );
    const code = [bracketed?.text, phrase.text].find((text) =>
      /^[A-Z]{2,4}$/.test(isCased ? (text ?? '') : (text ?? '').toUpperCase()),
    );
    const region =
      phrase.next?.lead === ', ' && /^[a-z]{2}$/.test(phrase.next.key)
        ? phrase.next.text
        : undefined;
    const where = region ?? (code ? undefined : qualifier?.text);
    const qualified = where ? read(type, phrase.text, where) : [];
    const readings = (qualified[0]?.fit ?? 0) >= FIT.partly ? qualified : read(type, phrase.text);
    const cost = qualifying.has(phrase) ? COST.qualifier : 0;
    const stop = toStop(
      phrase,
      phrase.words,
      readings.map((reading) => ({ ...reading, fit: reading.fit - cost })),
    );
    const isTownsName = code === phrase.text && (readings[0]?.fit ?? 0) >= FIT.sure;
    return {
      ...stop,
      name: isBracketed && where ? `${stop.name} (${where})` : stop.name,
      code: isTownsName ? undefined : code?.toUpperCase(),
    };
  };

  const whole: StopFinder['whole'] = (phrase, type) => {
    const codes = type === 'flight' ? asCodes(phrase) : undefined;
    if (codes) return codes;
    const stop = asName(phrase, type);
    const mayHoldCode = type === 'flight' && stop.readings[0]?.fit !== FIT.town;
    return (mayHoldCode ? asCodeAndName(phrase) : undefined) ?? [stop];
  };

  return {
    whole,
    edges(phrase, type) {
      const { words } = phrase;
      if ((whole(phrase, type)[0]?.readings[0]?.fit ?? 0) >= FIT.town) return [];
      return [1, 2]
        .flatMap((count) =>
          count < words.length ? [words.slice(0, count), words.slice(-count)] : [],
        )
        .flatMap((part) =>
          whole({ ...phrase, words: part, text: textOf(part) }, type).map(({ readings }) =>
            toStop(phrase, part, readings),
          ),
        );
    },
    halves(phrase, type) {
      const { words } = phrase;
      let [best, bestFit]: [Stop[], number] = [[], 0];
      for (let cut = 1; cut < Math.min(words.length, MOST_WORDS_SPLIT); cut++) {
        if (means(words[cut - 1], 'joiner') || means(words[cut], 'stop')) continue;
        const parts = [words.slice(0, cut), words.slice(cut)].map((part) =>
          toStop(phrase, part, read(type, textOf(part))),
        );
        const fits = parts.map(({ readings }) => readings[0]?.fit ?? 0);
        const fit = fits.reduce((sum, each) => sum + each);
        if (Math.min(...fits) >= FIT.misspelt && fit > bestFit) [best, bestFit] = [parts, fit];
      }
      return best.map((stop) => ({
        ...stop,
        readings: stop.readings.map((it) => ({
          ...it,
          fit: it.fit - (words.length === 2 && words[1]?.lead === '-' ? 0 : COST.half),
        })),
      }));
    },
  };
}

function toStop(phrase: Phrase, words: Token[], readings: Reading[]): Stop {
  const side = words[0] === phrase.words[0] ? phrase.side : undefined;
  return {
    name: textOf(words),
    at: words[0]?.at ?? phrase.at,
    line: phrase.line,
    side,
    phrase,
    readings,
  };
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
