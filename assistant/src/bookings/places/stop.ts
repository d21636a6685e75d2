import { type Phrase, type Side, textOf } from '../tokens/findPhrases';
import { means, type Token } from '../tokens/token';
import type { Reading } from './locate';

export const SAME_CITY_KM = 90;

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
  /** Whether `phrase` contains a word such as "station". */
  hasStopWord: boolean;
  readings: Reading[];
};

/** How well the stop's best reading fits. */
export function fitOf({ readings }: Pick<Stop, 'readings'>): number {
  return readings[0]?.fit ?? 0;
}

export function toStop(phrase: Phrase, words: Token[], readings: Reading[]): Stop {
  const side = words[0] === phrase.words[0] ? phrase.side : undefined;
  // Every property is initialised here, since stops of different shapes slow the scoring of groups.
  return {
    name: textOf(words),
    code: undefined,
    at: words[0]?.at ?? phrase.at,
    line: phrase.line,
    side,
    impliedSide: undefined,
    phrase,
    hasStopWord: phrase.words.some((word) => means(word, 'stop')),
    readings,
  };
}
