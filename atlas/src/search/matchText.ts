import { type Leniency, matchName, UNFINISHED_PENALTY } from './matchName';
import { matchQualified } from './matchQualified';
import { isNameLength, wordsOf } from './nameKeys';
import { type Match, PROMINENCE, type Searchable, type SearchIndex } from './searchIndex';
import { EVERYDAY_NAMES, VAGUE_WORDS } from './vocabulary';

const MOST_CHARACTERS_READ = 200;
const MOST_WORDS_READ = 16;
/** The most spare words that a name has at either end, as in Long Beach or Panama City Beach. */
const MOST_SPARE_IN_NAME = 3;
/** So that "Miami Beach" is not read as Miami and a spare word. */
const POINTS_A_WORD_USED = 3;
/** In a sentence, an odd word is seldom the start or misspelling of a village's name. */
const LEAST_GUESS_IN_SENTENCE = 3.4;
const STATE_CODE_LENGTH = 2;
/** How far an airport code ranks below a notable place of the same name, as EZE does below Èze. */
const NAMESAKE_CODE_PENALTY = 0.1;

export type Reading = {
  /** Whether a word may be no part of the name. */
  isSpare: (word: string) => boolean;
  /** How prominent a place must be to be picked out from among unknown words. */
  leastMentionScore: number;
};

type Range = [start: number, end: number];

/** Every match for a text. The looser ways of reading it are tried only if the plainer ones fail. */
export function matchText(atlas: Searchable, wholeText: string, reading: Reading): Match[] {
  const text = wholeText.trim().slice(0, MOST_CHARACTERS_READ);
  const words = wordsOf(text).slice(0, MOST_WORDS_READ);
  const isVague = words.some((word) => VAGUE_WORDS.has(word));
  const isSpare = (word: string): boolean =>
    reading.isSpare(word) || (isVague && EVERYDAY_NAMES.has(word));
  // "To" may yet become Tokyo, but "somewhere" is no hamlet's name.
  if (words.every(isSpare))
    return atLeast(PROMINENCE.notable, matchName(atlas.index, words, 'begun'));

  const core: Range = [
    words.findIndex((word) => !isSpare(word)),
    words.findLastIndex((word) => !isSpare(word)) + 1,
  ];
  const matchCore = (leniency: Leniency): Match[] => [
    ...matchCode(atlas.index, words.slice(...core), text),
    ...matchAround(atlas, words, core, leniency),
  ];
  const plain = matchCore('begun');
  if (plain.some(({ score }) => score >= PROMINENCE.notable)) return plain;
  const misspelt = matchCore('misspelt');
  if (misspelt.length > 0) return misspelt;

  const [beforeComma = ''] = text.split(',');
  const unqualified = matchName(atlas.index, wordsOf(beforeComma), 'whole');
  if (unqualified.length > 0 && !wordsOf(beforeComma).every(isSpare)) return unqualified;
  return matchMentions(atlas.index, words, { ...reading, isSpare });
}

/** Tries the core of the text alone, and with the spare words beside it, which may belong to a name. */
function matchAround(atlas: Searchable, words: string[], core: Range, leniency: Leniency): Match[] {
  const match = (phrase: string[], how: Leniency): Match[] => [
    ...matchName(atlas.index, phrase, how),
    ...matchQualified(atlas, phrase, how),
  ];
  const asTyped = match(words, leniency);
  const coreWords = words.slice(...core);
  if (coreWords.length === words.length) return asTyped;

  // The last word of "London ON" or "Portland ME" is not spare after all.
  const endsInCode = words.slice(core[1]).join(' ').length === STATE_CODE_LENGTH;
  const widened = rangesOf(words).flatMap(([start, end]) => {
    const [before, after] = [core[0] - start, end - core[1]];
    if ([before, after].some((used) => used < 0 || used > MOST_SPARE_IN_NAME)) return [];
    const pointsAfter = after * (endsInCode ? PROMINENCE.famous : POINTS_A_WORD_USED);
    return raisedBy(
      before * POINTS_A_WORD_USED + pointsAfter,
      match(words.slice(start, end), 'whole'),
    );
  });
  return [...asTyped, ...widened, ...atLeast(LEAST_GUESS_IN_SENTENCE, match(coreWords, leniency))];
}

/** An airport code is surely one in capitals, and otherwise competes with names that begin so. */
function matchCode(index: SearchIndex, words: string[], text: string): Match[] {
  const code = words.join(' ').toUpperCase();
  const served = index.codes.get(code);
  if (!served) return [];
  if (text.includes(code))
    return [{ row: served.row, score: Math.max(served.score, PROMINENCE.famous) }];

  const namesakes = atLeast(PROMINENCE.notable, matchName(index, words, 'whole'));
  const scoreLimits = namesakes.map(({ score }) => score - NAMESAKE_CODE_PENALTY);
  return [{ row: served.row, score: Math.min(served.score - UNFINISHED_PENALTY, ...scoreLimits) }];
}

/** The last resort: a name anywhere among words that mean nothing here, as in "Lyon Part-Dieu". */
function matchMentions(
  index: SearchIndex,
  words: string[],
  { isSpare, leastMentionScore }: Reading,
): Match[] {
  return rangesOf(words).flatMap(([start, end]) => {
    const phrase = words.slice(start, end);
    const isJustWords = phrase.every((word) => isSpare(word) || EVERYDAY_NAMES.has(word));
    if (isJustWords || !isNameLength(phrase)) return [];
    const matches = atLeast(leastMentionScore, matchName(index, phrase, 'whole'));
    const comesFirst = words.slice(0, start).every(isSpare);
    return raisedBy((phrase.length + Number(comesFirst)) * POINTS_A_WORD_USED, matches);
  });
}

function rangesOf(words: string[]): Range[] {
  return words.flatMap((_, start) =>
    words.slice(start).map((_, extra): Range => [start, start + extra + 1]),
  );
}

function atLeast(leastScore: number, matches: Match[]): Match[] {
  return matches.filter(({ score }) => score >= leastScore);
}

function raisedBy(points: number, matches: Match[]): Match[] {
  return matches.map((match) => ({ ...match, score: match.score + points }));
}
