import { findBegun, findMisspelt, findWhole } from './keyList';
import { keysOf } from './nameKeys';
import { type Match, type SearchIndex, STEPS_A_POINT } from './searchIndex';

export const UNFINISHED_PENALTY = 2.5;
const TYPO_PENALTY = 2.5;
const PENALTY_A_SLIP = 2.5;
/** However famous a place, a slip of its name must not outrank a fair-sized town spelt rightly. */
const FAME_BEYOND_TYPOS = 9;
const SHARE_OF_GREATER_FAME = 0.2;

/** How much a match forgives. Each takes in those before it. */
export type Leniency = 'whole' | 'begun' | 'misspelt';

/** The places that go by these words. One place may be matched more than once. */
export function matchName(index: SearchIndex, words: string[], leniency: Leniency): Match[] {
  const rowAt = (position: number): number => index.rows[position] ?? 0;
  const partScoreAt = (position: number): number =>
    (index.partScores[position] ?? 0) / STEPS_A_POINT;
  const matches: Match[] = [];

  for (const key of keysOf(words)) {
    for (const position of findWhole(index.names, key)) {
      const score = (index.wholeScores[position] ?? 0) / STEPS_A_POINT;
      matches.push({ row: rowAt(position), score });
    }
    for (const position of leniency === 'whole' ? [] : findBegun(index.names, key)) {
      matches.push({ row: rowAt(position), score: partScoreAt(position) - UNFINISHED_PENALTY });
    }
    for (const { position, cost } of leniency === 'misspelt'
      ? findMisspelt(index.names, key)
      : []) {
      matches.push({ row: rowAt(position), score: typoScore(partScoreAt(position), cost) });
    }
  }
  return matches.filter(({ score }) => score > 0);
}

function typoScore(score: number, cost: number): number {
  const greaterFame = Math.max(0, score - FAME_BEYOND_TYPOS);
  return score - greaterFame * (1 - SHARE_OF_GREATER_FAME) - TYPO_PENALTY - cost * PENALTY_A_SLIP;
}
