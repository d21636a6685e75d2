import { findBegun, findMisspelt, findWhole } from './keyList';
import { keysOf } from './nameKeys';
import { type Match, PROMINENCE, type SearchIndex, STEPS_A_POINT } from './searchIndex';

export const UNFINISHED_PENALTY = 2.5;
const TYPO_PENALTY = 2.5;
const PENALTY_A_SLIP = 2.5;
/** However famous a place, a slip of its name must not outrank a fair-sized town spelt rightly. */
const FAME_BEYOND_TYPOS = 9;
const SHARE_OF_GREATER_FAME = 0.2;
/** When more names than this begin so, only notable places are worth ranking. */
const CROWDED_START = 3000;

/** How much a match forgives. Each takes in those before it. */
export type Leniency = 'whole' | 'begun' | 'misspelt';

/** The places that go by these words. One place may be matched more than once. */
export function matchName(index: SearchIndex, words: string[], leniency: Leniency): Match[] {
  const scoreIn = (scores: Uint16Array, position: number): number =>
    (scores[position] ?? 0) / STEPS_A_POINT;
  const matches: Match[] = [];
  const add = (position: number, score: number): void => {
    const isAreaName = index.isAreaName[position] === 1;
    if (score > 0) matches.push({ row: index.rows[position] ?? 0, score, isAreaName });
  };

  for (const key of keysOf(words)) {
    for (const position of findWhole(index.names, key))
      add(position, scoreIn(index.wholeScores, position));
    if (leniency === 'whole') continue;

    const begun = findBegun(index.names, key);
    const leastScore = begun.length > CROWDED_START ? PROMINENCE.notable : 0;
    for (const position of begun) {
      const score = scoreIn(index.partScores, position);
      if (score >= leastScore) add(position, score - UNFINISHED_PENALTY);
    }
    if (leniency === 'begun') continue;

    for (const { position, cost } of findMisspelt(index.names, key))
      add(position, typoScore(scoreIn(index.partScores, position), cost));
  }
  return matches;
}

function typoScore(score: number, cost: number): number {
  const greaterFame = Math.max(0, score - FAME_BEYOND_TYPOS);
  return score - greaterFame * (1 - SHARE_OF_GREATER_FAME) - TYPO_PENALTY - cost * PENALTY_A_SLIP;
}
