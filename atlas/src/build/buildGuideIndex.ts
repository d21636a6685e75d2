import type { Guide } from '../guides/guide';
import { type GuideIndex, type GuideProfile, padStems } from '../search/guideIndex';
import { getStems } from '../search/stems';
import { readGuideRatings } from './guideRatings';
import { indexAssociations } from './indexAssociations';
import { listPassages, type PassageSource } from './listPassages';

type PassageIndex = Omit<GuideIndex, 'associationsByRoot'>;

export function buildGuideIndex(guides: Guide[]): GuideIndex {
  const getRatings = readGuideRatings();
  const index: PassageIndex = { profiles: [], passages: [], postings: new Map() };

  for (const guide of guides) {
    const { place, aliases, region, tagline, bestMonths, climate } = guide;
    const sources = listPassages(guide);
    const profile: GuideProfile = {
      place,
      aliases,
      region,
      tagline,
      bestMonths,
      climate,
      ...getRatings(place),
      totalPassageWeight: sources.reduce((total, { weight }) => total + weight, 0),
    };
    index.profiles.push(profile);
    for (const source of sources) addPassage(index, profile, source);
  }
  index.profiles.sort((left, right) => right.popularity - left.popularity);
  return { ...index, associationsByRoot: indexAssociations(index.profiles) };
}

function addPassage(
  { passages, postings }: PassageIndex,
  profile: GuideProfile,
  { kind, quote, text, weight, facets = [], closedMonths = [] }: PassageSource,
): void {
  const stems = getStems(text);
  for (const key of new Set([...stems, ...facets])) {
    const passageIndexes = postings.get(key) ?? [];
    passageIndexes.push(passages.length);
    postings.set(key, passageIndexes);
  }
  passages.push({ profile, kind, quote, stems: padStems(stems), weight, closedMonths });
}
