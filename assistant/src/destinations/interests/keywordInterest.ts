import type { GuideIndex } from '@daymark/atlas/search/guideIndex';

import { sayList } from '../../wording/sentences';
import type { Keyword } from '../mood';
import { findEvidence, NO_EVIDENCE } from './evidence';
import { getProximity, type Interest } from './interest';
import { type KeywordMatch, matchKeywords } from './matchKeywords';

/** If no guide's match scores above this, the keywords are ignored. */
const MIN_SCORE = 0.45;
/** The weight grows with the square of the best score: one word may be chance, and three are not. */
const WEIGHT_FACTOR = 1.6;
/** From this best score, the keywords identify a place, and its neighbours are the next best. */
const MIN_IDENTIFYING_SCORE = 0.8;
const MAX_NEIGHBOUR_STRENGTH = 0.4;
const MAX_LABEL_ITEMS = 2;

export function createKeywordInterest(
  index: GuideIndex,
  keywords: Keyword[],
): Interest | undefined {
  const matches = matchKeywords(index, keywords);
  const [bestEntry] = [...matches].sort(([, left], [, right]) => right.score - left.score);
  if (!bestEntry || bestEntry[1].score <= MIN_SCORE) return undefined;
  const [bestProfile, best] = bestEntry;
  const neighbourStrength = best.score >= MIN_IDENTIFYING_SCORE ? MAX_NEIGHBOUR_STRENGTH : 0;

  return {
    kind: 'keyword',
    label: getLabel(best, keywords),
    weight: WEIGHT_FACTOR * best.score ** 2,
    isHint: best.score < MIN_IDENTIFYING_SCORE,
    getStrength: (profile) =>
      Math.max(
        (matches.get(profile)?.score ?? 0) / best.score,
        neighbourStrength * getProximity(profile, [bestProfile]),
      ),
    getEvidence: (profile) =>
      findEvidence(index, matches.get(profile)?.quotableWords ?? [], []).get(profile) ??
      NO_EVIDENCE,
    listClaims: (profile) => [...(matches.get(profile)?.associationTexts ?? [])],
  };
}

/** Empty if the themes' own labels cover what matched. */
function getLabel({ associationTexts, quotableWords }: KeywordMatch, keywords: Keyword[]): string {
  const otherWords = quotableWords.filter((word) =>
    keywords.some((keyword) => keyword.word === word && !keyword.namesTheme),
  );
  const items = associationTexts.size > 0 ? [...associationTexts] : otherWords;
  return sayList(items.slice(0, MAX_LABEL_ITEMS));
}
