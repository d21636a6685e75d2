import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import { distanceKm, type Point } from '@daymark/core/geo/point';

import type { Area, Mood } from './mood';
import type { ScoredGuide } from './scoreGuide';

export const MIN_SUGGESTIONS = 3;
const MAX_SUGGESTIONS = 6;
/** Past the minimum count, a suggestion must score within this much of the best. */
const MAX_SCORE_GAP = 0.08;

/** What a candidate loses for each earlier suggestion that it resembles in that way. */
const SIMILARITY_PENALTIES = { nearby: 0.08, country: 0.06, region: 0.015 };
const NEARBY_KM = 150;

export const FLIGHT = { kmPerHour: 800, overheadHours: 0.5 };
/** A place outside the area asked for loses 1 from its score at this distance. */
const FALLBACK_KM = 4000;

/** The guides in the areas and within the flight time that `mood` asks for. */
export function filterByLocation(profiles: GuideProfile[], mood: Mood): GuideProfile[] {
  const inAreas = filterByAreas(profiles, mood.includedAreas);
  if (!mood.flightLimit) return inAreas;
  const { origin, maxHours } = mood.flightLimit;
  const maxKm = (maxHours - FLIGHT.overheadHours) * FLIGHT.kmPerHour;
  const inRange = inAreas.filter(({ place }) => {
    const km = distanceKm(origin, place);
    return km <= maxKm && place.id !== origin.id;
  });
  // "A weekend in Japan" means Japan, however far from home it is.
  return inRange.length === 0 && mood.includedAreas.length > 0 ? inAreas : inRange;
}

/** "The Alps in France" is an intersection, and "Spain or Italy" a union. */
function filterByAreas(profiles: GuideProfile[], areas: Area[]): GuideProfile[] {
  const intersection = profiles.filter((profile) => areas.every((area) => area.contains(profile)));
  if (intersection.length > 0) return intersection;
  return profiles.filter((profile) => areas.some((area) => area.contains(profile)));
}

/** Picks the best guides one at a time, preferring those unlike the ones already picked. */
export function selectVariedGuides(candidates: ScoredGuide[]): ScoredGuide[] {
  const ranked = candidates.toSorted((left, right) => right.score - left.score);
  const minScore = (ranked[0]?.score ?? 0) - MAX_SCORE_GAP;
  let remaining = ranked.filter(({ score }, index) => index < MIN_SUGGESTIONS || score >= minScore);
  const selected: ScoredGuide[] = [];
  const getMarginalScore = ({ score, profile }: ScoredGuide): number =>
    selected.reduce((total, other) => total - getSimilarityPenalty(profile, other.profile), score);

  while (remaining.length > 0 && selected.length < MAX_SUGGESTIONS) {
    const next = remaining.reduce((best, candidate) =>
      getMarginalScore(candidate) > getMarginalScore(best) ? candidate : best,
    );
    selected.push(next);
    remaining = remaining.filter((candidate) => candidate !== next);
  }
  return selected;
}

/** The `count` best guides, allowing for their distance from `centre` if there is one. */
export function selectFallbackGuides(
  candidates: ScoredGuide[],
  centre: Point | undefined,
  count: number,
): ScoredGuide[] {
  const getScore = ({ score, profile }: ScoredGuide): number =>
    score - (centre ? distanceKm(centre, profile.place) / FALLBACK_KM : 0);
  return candidates.toSorted((left, right) => getScore(right) - getScore(left)).slice(0, count);
}

function getSimilarityPenalty(left: GuideProfile, right: GuideProfile): number {
  if (distanceKm(left.place, right.place) < NEARBY_KM) return SIMILARITY_PENALTIES.nearby;
  if (left.place.country === right.place.country) return SIMILARITY_PENALTIES.country;
  return left.region === right.region ? SIMILARITY_PENALTIES.region : 0;
}
