import type { Vocabulary } from '../understanding/model/vocabulary';

const RANKS = { common: 150, rare: 15_000 };

/** From 0 for the commonest words of English to 1 for rare and unknown ones, on a log scale. */
export function getRarity(word: string, vocabulary: Vocabulary): number {
  const rank = Math.min(RANKS.rare, Math.max(RANKS.common, vocabulary.rankOf(word)));
  return Math.log(rank / RANKS.common) / Math.log(RANKS.rare / RANKS.common);
}
