import {
  type Facet,
  findPassagesByFacet,
  findPassagesByPhrase,
  type GuideIndex,
  type GuideProfile,
  type Passage,
} from '@daymark/atlas/search/guideIndex';
import { stemWord } from '@daymark/atlas/search/stems';

/** Phrases in which a term has another sense. */
const MISLEADING_PHRASES = [' coral stone ', ' ski jump ', ' white tiger ', ' sand bar '];
const MAX_QUOTABLE_PASSAGES = 4;

/** What one guide says about a subject. */
export type Evidence = {
  /** The total weight of the passages that match. */
  weight: number;
  /** The best few of them whose quote shows the match, in order. */
  quotablePassages: Passage[];
};

export const NO_EVIDENCE: Evidence = { weight: 0, quotablePassages: [] };

export function findEvidence(
  index: GuideIndex,
  terms: string[],
  facets: Facet[],
): Map<GuideProfile, Evidence> {
  const termMatches = terms.flatMap((term) => findTermMatches(index, term));
  const quotable = new Set([
    ...sortByWeight(termMatches.filter(({ isVisible }) => isVisible).map(({ passage }) => passage)),
    ...facets.flatMap((facet) => sortByWeight(findPassagesByFacet(index, facet))),
  ]);

  const evidenceByProfile = new Map<GuideProfile, Evidence>();
  for (const passage of new Set([...quotable, ...termMatches.map((match) => match.passage)])) {
    const evidence = evidenceByProfile.get(passage.profile) ?? { weight: 0, quotablePassages: [] };
    evidence.weight += passage.weight;
    if (quotable.has(passage)) evidence.quotablePassages.push(passage);
    evidenceByProfile.set(passage.profile, evidence);
  }
  // Callers cache the result, and `slice` also frees each array's spare capacity.
  for (const evidence of evidenceByProfile.values())
    evidence.quotablePassages = evidence.quotablePassages.slice(0, MAX_QUOTABLE_PASSAGES);
  return evidenceByProfile;
}

function findTermMatches(
  index: GuideIndex,
  term: string,
): { passage: Passage; isVisible: boolean }[] {
  const stem = stemWord(term);
  const misleadingPhrases = MISLEADING_PHRASES.filter((phrase) => phrase.includes(` ${stem} `));
  return findPassagesByPhrase(index, term)
    .filter(({ stems }) => !misleadingPhrases.some((phrase) => stems.includes(phrase)))
    .map((passage) => ({ passage, isVisible: passage.quote.toLowerCase().includes(stem) }));
}

function sortByWeight(passages: Passage[]): Passage[] {
  return passages.toSorted((left, right) => right.weight - left.weight);
}
