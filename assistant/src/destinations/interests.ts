import { getRankScore, type GuideIndex, type GuideProfile } from '@daymark/atlas/search/guideIndex';
import { distanceKm } from '@daymark/core/geo/point';

import { phrases } from '../understanding/text/phrases';
import { type Evidence, findEvidence, NO_EVIDENCE } from './evidence';
import type { Area, Keyword, Mood } from './mood';
import type { PlaceAffinities } from './placeVectors';
import type { Theme } from './themes/theme';
import { getTheme } from './themes/themes';

/** The parts of a theme's strength: being listed in reputations.yaml, the rank there, and the guide's text. */
const STRENGTH_SHARES = { listed: 0.5, rank: 0.25, evidence: 0.25, unlisted: 0.45 };
/** The share of a guide, by passage weight, at which the evidence for a theme counts as half. */
const HALF_EVIDENCE_SHARE = 0.1;
/** The passage weight at which a keyword's strength is half. */
const HALF_KEYWORD_WEIGHT = 2.5;
/** A keyword in more guides than this share does not tell them apart. */
const MAX_KEYWORD_GUIDE_SHARE = 0.15;
/** A keyword that is not a theme's term needs at least this passage weight in some guide. */
const MIN_KEYWORD_PASSAGE_WEIGHT = 2;
const KEYWORD_WEIGHTS = { term: 0.9, other: 0.5 };
const CONFLICT_WEIGHT = 0.4;
const HALF_PROXIMITY_KM = 1500;
/** A border counts as this much distance. */
const BORDER_KM = 500;
const AFFINITY_WEIGHT = 0.7;
const EXAMPLE_WEIGHT = 1;
const SAME_REGION_BONUS = 0.2;

/** One thing that the guides are scored on. */
export type Interest = Pick<Theme, 'label' | 'season' | 'minHighC' | 'isExcursion'> & {
  kind: 'theme' | 'term' | 'keyword' | 'example';
  weight: number;
  /** From 0 to 1. */
  getStrength(profile: GuideProfile): number;
  getEvidence(profile: GuideProfile): Evidence;
};

export type Interests = { likes: Interest[]; dislikes: Interest[] };

export function listInterests(index: GuideIndex, mood: Mood): Interests {
  const { likedThemes } = mood;
  const conflictIds = [...likedThemes]
    .filter(([, confidence]) => confidence >= 1)
    .flatMap(([themeId]) => getTheme(themeId).conflicts ?? [])
    .filter((themeId) => !likedThemes.has(themeId));
  const dislikeWeights = new Map([
    ...conflictIds.map((themeId) => [themeId, CONFLICT_WEIGHT] as const),
    ...mood.dislikedThemeIds.map((themeId) => [themeId, 1] as const),
  ]);
  return {
    likes: [
      ...[...mood.placeAffinities].map(([word, affinities]) =>
        createAffinityInterest(word, affinities),
      ),
      ...mood.exampleAreas.flatMap((area) => createExampleInterest(index, area) ?? []),
      ...mood.keywords.flatMap((keyword) => createKeywordInterest(index, keyword) ?? []),
      ...[...likedThemes].map(([themeId, confidence]) =>
        createThemeInterest(index, themeId, confidence * (getTheme(themeId).weight ?? 1)),
      ),
    ],
    dislikes: [...dislikeWeights].map(([themeId, weight]) =>
      createThemeInterest(index, themeId, weight),
    ),
  };
}

/** Resemblance to the best-known guide in `area`: the cosine of their reputations, and their region. */
function createExampleInterest({ profiles }: GuideIndex, area: Area): Interest | undefined {
  const example = profiles.find(area.contains);
  if (!example) return undefined;
  const exampleThemeIds = [...example.reputations.keys()];
  return {
    kind: 'example',
    label: area.name,
    weight: EXAMPLE_WEIGHT,
    getStrength({ reputations, region }) {
      const sharedCount = exampleThemeIds.filter((themeId) => reputations.has(themeId)).length;
      const cosine =
        sharedCount / Math.sqrt(Math.max(1, exampleThemeIds.length * reputations.size));
      return Math.min(1, cosine + (region === example.region ? SAME_REGION_BONUS : 0));
    },
    getEvidence: () => NO_EVIDENCE,
  };
}

function createThemeInterest(index: GuideIndex, themeId: string, weight: number): Interest {
  const {
    terms = '',
    facets = [],
    guideIds,
    label,
    season,
    minHighC,
    isExcursion,
  } = getTheme(themeId);
  const evidence = findEvidence(index, phrases(terms), facets);
  const getEvidence = (profile: GuideProfile): Evidence => evidence.get(profile) ?? NO_EVIDENCE;

  const specialists = index.profiles.filter(({ place }) => guideIds?.includes(place.id));

  function getStrength(profile: GuideProfile): number {
    const share = getEvidence(profile).weight / profile.totalPassageWeight;
    const evidenceScore = saturate(share, HALF_EVIDENCE_SHARE);
    const rank = guideIds
      ? getRankScore(guideIds, profile.place.id)
      : profile.reputations.get(themeId);
    if (rank)
      return (
        STRENGTH_SHARES.listed +
        STRENGTH_SHARES.rank * rank +
        STRENGTH_SHARES.evidence * evidenceScore
      );
    // After the few places that have a speciality, their neighbours are the next best.
    return (
      STRENGTH_SHARES.unlisted * (guideIds ? getProximity(profile, specialists) : evidenceScore)
    );
  }

  return { kind: 'theme', label, weight, season, minHighC, isExcursion, getStrength, getEvidence };
}

/** 1 beside one of `others`, falling towards 0 with distance. */
function getProximity({ place }: GuideProfile, others: GuideProfile[]): number {
  const distancesKm = others.map(
    (other) =>
      distanceKm(place, other.place) + (place.country === other.place.country ? 0 : BORDER_KM),
  );
  return HALF_PROXIMITY_KM / (HALF_PROXIMITY_KM + Math.min(...distancesKm));
}

function createAffinityInterest(word: string, affinities: PlaceAffinities): Interest {
  return {
    kind: 'keyword',
    label: word,
    weight: AFFINITY_WEIGHT,
    getStrength: (profile) => affinities.get(profile) ?? 0,
    getEvidence: () => NO_EVIDENCE,
  };
}

function createKeywordInterest(
  index: GuideIndex,
  { phrase, themeId }: Keyword,
): Interest | undefined {
  const evidence = findEvidence(index, [phrase], []);
  const isCentral = [...evidence.values()].some(
    ({ weight }) => themeId || weight >= MIN_KEYWORD_PASSAGE_WEIGHT,
  );
  if (!isCentral || evidence.size > MAX_KEYWORD_GUIDE_SHARE * index.profiles.length)
    return undefined;

  const getEvidence = (profile: GuideProfile): Evidence => evidence.get(profile) ?? NO_EVIDENCE;
  const theme = themeId ? getTheme(themeId) : undefined;
  return {
    kind: theme ? 'term' : 'keyword',
    label: phrase,
    weight: KEYWORD_WEIGHTS[theme ? 'term' : 'other'],
    season: theme?.season,
    minHighC: theme?.minHighC,
    getStrength: (profile) => saturate(getEvidence(profile).weight, HALF_KEYWORD_WEIGHT),
    getEvidence,
  };
}

/** Maps 0 to 0, `halfValue` to 0.5 and infinity to 1. */
function saturate(value: number, halfValue: number): number {
  return value / (value + halfValue);
}
