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

/** What one guide says about a subject. */
export type Evidence = {
  /** The total weight of the passages that match. */
  weight: number;
  /** Those of them whose quote shows the match, the best first. */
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
