import type { Association, GuideIndex, GuideProfile } from '@daymark/atlas/search/guideIndex';
import { getRoot, stemWord } from '@daymark/atlas/search/stems';
import { groupBy } from '@daymark/core/groupBy';

import type { Keyword } from '../mood';
import { findEvidence } from './evidence';
import { saturate } from './interest';

/** A commoner word is looked for in the guides' text only if it names a theme. */
const MIN_TEXT_RARITY = 0.8;
/** A word in more passages than this does not tell the guides apart. */
const MAX_PASSAGE_COUNT = 150;
/** The passage weight at which a match in a guide's text has half of MAX_TEXT_STRENGTH. */
const HALF_PASSAGE_WEIGHT = 2.5;
/** A whole association has a strength of 1. */
const MAX_TEXT_STRENGTH = 0.6;
/** The rarity of a word that matches together with another word of the same association. */
const MIN_COLLOCATION_RARITY = 0.8;
/** Above 1, so that half of an association counts for less than half. */
const COVERAGE_EXPONENT = 1.5;
const MIN_CLAIM_COVERAGE = 0.5;
/** For a word's specificity, this many passages count as much as one guide's association. */
const PASSAGES_PER_ASSOCIATION = 15;

/** `coverage` is the fraction of the association's roots that the mood's keywords contain. */
type AssociationHit = Association & { keywordCount: number; coverage: number };

/** What one guide has of a mood's keywords. */
export type KeywordMatch = {
  /** About 1 for each rare keyword that is specific to the guide. */
  score: number;
  /** The keywords that its text contains. */
  quotableWords: string[];
  /** Its associations that the keywords cover by more than half, unless they only name a theme. */
  associationTexts: Set<string>;
};

/** Scores the guides as TF-IDF does, so that several words that point to one place add up. */
export function matchKeywords(
  index: GuideIndex,
  keywords: Keyword[],
): Map<GuideProfile, KeywordMatch> {
  const findAssociations = ({ word }: Keyword): Association[] =>
    index.associationsByRoot.get(getRoot(word)) ?? [];
  const hitsByAssociation = groupBy(keywords.flatMap(findAssociations), (each) => each);
  const toHit = (association: Association): AssociationHit => {
    const keywordCount = hitsByAssociation.get(association)?.length ?? 0;
    return { ...association, keywordCount, coverage: keywordCount / association.rootCount };
  };

  const matches = new Map<GuideProfile, KeywordMatch>();
  for (const keyword of keywords) {
    const hitsByProfile = groupBy(findAssociations(keyword).map(toHit), ({ profile }) => profile);
    const textStrengths = getTextStrengths(index, keyword);
    const specificity = getSpecificity(index, keyword, hitsByProfile.size);

    for (const profile of new Set([...hitsByProfile.keys(), ...textStrengths.keys()])) {
      const hits = hitsByProfile.get(profile) ?? [];
      const strength = Math.max(
        keyword.rarity * (textStrengths.get(profile) ?? 0),
        ...hits.map((hit) => getHitStrength(hit, keyword)),
      );
      const match = matches.get(profile) ?? createEmptyMatch();
      match.score += specificity * strength;
      if (textStrengths.has(profile)) match.quotableWords.push(keyword.word);
      for (const { text, coverage } of keyword.namesTheme ? [] : hits)
        if (coverage > MIN_CLAIM_COVERAGE) match.associationTexts.add(text);
      matches.set(profile, match);
    }
  }
  return matches;
}

function createEmptyMatch(): KeywordMatch {
  return { score: 0, quotableWords: [], associationTexts: new Set() };
}

function getHitStrength({ keywordCount, coverage }: AssociationHit, { rarity }: Keyword): number {
  const minRarity = keywordCount > 1 ? MIN_COLLOCATION_RARITY : 0;
  return Math.max(rarity, minRarity) * coverage ** COVERAGE_EXPONENT;
}

function getPassageCount({ postings }: GuideIndex, { word }: Keyword): number {
  return postings.get(stemWord(word))?.length ?? 0;
}

/** From 1 for a word that belongs to one guide, towards 0 for one that belongs to all. */
function getSpecificity(index: GuideIndex, keyword: Keyword, associatedGuideCount: number): number {
  const guideCount = Math.max(
    1,
    associatedGuideCount + getPassageCount(index, keyword) / PASSAGES_PER_ASSOCIATION,
  );
  return Math.max(0, 1 - Math.log(guideCount) / Math.log(index.profiles.length + 1));
}

function getTextStrengths(index: GuideIndex, keyword: Keyword): Map<GuideProfile, number> {
  const isSearched =
    (keyword.rarity >= MIN_TEXT_RARITY || keyword.namesTheme) &&
    getPassageCount(index, keyword) <= MAX_PASSAGE_COUNT;
  const evidence = isSearched ? [...findEvidence(index, [keyword.word], [])] : [];
  return new Map(
    evidence.map(([profile, { weight }]) => [
      profile,
      MAX_TEXT_STRENGTH * saturate(weight, HALF_PASSAGE_WEIGHT),
    ]),
  );
}
