import { typoCost } from '@daymark/atlas/search/typoCost';

import type { Vocabulary } from '../model/vocabulary';
import { isCapitalised, isWord, spellOut, type Token } from './tokens';

const SHORTEST_REPAIRED = 3;
/** A word more common than this is never treated as a typo. */
const COMMON_RANK = 8000;
const SMALL_SLIP = 0.7;
const ONE_SLIP = 1;
const TWO_SLIPS = 1.7;
const LONG_WORD = 8;
/** The trip's names rank after this many of the commonest candidates. */
const NAME_RANK = 30;
const RARITY_COST = 0.12;

/** Mends misspelt words, towards the trip's names and the words of the examples. */
export function repairSpelling(
  tokens: Token[],
  vocabulary: Vocabulary,
  nameWords: ReadonlySet<string>,
): Token[] {
  return tokens.flatMap((token, position) => {
    const { word } = token;
    const isSound =
      word.length < SHORTEST_REPAIRED ||
      !isWord(word) ||
      vocabulary.familiar.has(word) ||
      isFamiliarPlural(word, vocabulary) ||
      nameWords.has(word);
    const rank = vocabulary.rankOf(word);
    const isProperNoun = position > 0 && isCapitalised(token) && rank < Infinity;
    if (isSound || isProperNoun || rank < COMMON_RANK) return [token];

    const candidates = vocabulary
      .familiarLike(word)
      .toSpliced(NAME_RANK, 0, ...[...nameWords].filter((name) => couldBeSlip(word, name)));
    // A real word, such as "faro", is repaired only to a word with the same letters, as "frist" is to "first".
    const plausible =
      rank < Infinity ? candidates.filter((each) => hasSameLetters(word, each)) : candidates;
    const repaired =
      nearest(word, plausible, slipAllowed(word, rank < Infinity)) ??
      (rank === Infinity &&
      !/^\p{Lu}{2}/u.test(token.typed) &&
      (position === 0 || !isCapitalised(token))
        ? vocabulary.findHomophone(word)
        : undefined);
    return repaired ? spellOut(repaired).map((each) => ({ ...token, word: each })) : [token];
  });
}

function isFamiliarPlural(word: string, vocabulary: Vocabulary): boolean {
  return (
    word.endsWith('s') &&
    vocabulary.familiar.has(word.slice(0, -1)) &&
    vocabulary.rankOf(word) < Infinity
  );
}

function hasSameLetters(word: string, other: string): boolean {
  return (
    [...word].every((letter) => other.includes(letter)) &&
    [...other].every((letter) => word.includes(letter))
  );
}

function slipAllowed(word: string, isInDictionary: boolean): number {
  if (isInDictionary || word.length === SHORTEST_REPAIRED) return SMALL_SLIP;
  return word.length < LONG_WORD ? ONE_SLIP : TWO_SLIPS;
}

/** The nearest candidate. They come commonest first, and "delte" is more likely "delete" than "delta". */
function nearest(word: string, candidates: string[], limit: number): string | undefined {
  let best: { word?: string; cost: number } = { cost: Infinity };
  for (const [rank, candidate] of candidates.entries()) {
    if (!couldBeSlip(word, candidate)) continue;
    const cost = typoCost(word, candidate, limit) + RARITY_COST * Math.log(1 + rank);
    if (cost < best.cost) best = { word: candidate, cost };
  }
  return best.word;
}

/** A cheap test that spares most candidates the edit distance. */
function couldBeSlip(word: string, candidate: string): boolean {
  if (Math.abs(word.length - candidate.length) > 2 || candidate.length < SHORTEST_REPAIRED)
    return false;
  if (candidate[0] !== word[0] && candidate[0] !== word[1]) return false;
  let strangers = 0;
  for (const letter of word) if (!candidate.includes(letter)) strangers += 1;
  return strangers <= (word.length < LONG_WORD ? 1 : 2);
}
