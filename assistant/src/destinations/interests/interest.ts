import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import { distanceKm } from '@daymark/core/geo/point';

import type { Theme } from '../themes/theme';
import type { Evidence } from './evidence';

const HALF_PROXIMITY_KM = 1500;
/** A border counts as this much distance. */
const BORDER_KM = 500;

/** One thing that the guides are scored on. */
export type Interest = Pick<Theme, 'label' | 'season' | 'minHighC' | 'isExcursion'> & {
  kind: 'theme' | 'keyword' | 'example';
  weight: number;
  /** True if the text only hints at it. */
  isHint: boolean;
  /** From 0 to 1. */
  getStrength(profile: GuideProfile): number;
  getEvidence(profile: GuideProfile): Evidence;
  /** What a reason may say that the place has: the theme's label, or the associations that match. */
  listClaims(profile: GuideProfile): string[];
};

export type Interests = { likes: Interest[]; dislikes: Interest[] };

/** 1 beside one of `others`, falling towards 0 with distance. */
export function getProximity({ place }: GuideProfile, others: GuideProfile[]): number {
  const distancesKm = others.map(
    (other) =>
      distanceKm(place, other.place) + (place.country === other.place.country ? 0 : BORDER_KM),
  );
  return HALF_PROXIMITY_KM / (HALF_PROXIMITY_KM + Math.min(...distancesKm));
}

/** Maps 0 to 0, `halfValue` to 0.5 and infinity to 1. */
export function saturate(value: number, halfValue: number): number {
  return value / (value + halfValue);
}
