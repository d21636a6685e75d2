import type { GuideIndex, GuideProfile } from '@daymark/atlas/search/guideIndex';

import type { Area } from '../mood';
import { NO_EVIDENCE } from './evidence';
import { getProximity, type Interest } from './interest';

const WEIGHT = 1.5;
/** A country is represented by this many of its most popular guides. */
const MAX_EXAMPLE_GUIDES = 4;
const PROXIMITY_BONUS = 0.4;

/** Resemblance to `area`: the cosine of their reputations, and their proximity. */
export function createExampleInterest({ profiles }: GuideIndex, area: Area): Interest | undefined {
  const examples = profiles.filter(area.contains).slice(0, MAX_EXAMPLE_GUIDES);
  if (examples.length === 0) return undefined;
  return {
    kind: 'example',
    label: area.name,
    weight: WEIGHT,
    isHint: false,
    getStrength(profile) {
      const cosine = Math.max(...examples.map((example) => getReputationCosine(example, profile)));
      return Math.min(1, cosine + PROXIMITY_BONUS * getProximity(profile, examples));
    },
    getEvidence: () => NO_EVIDENCE,
    listClaims: () => [],
  };
}

function getReputationCosine(left: GuideProfile, right: GuideProfile): number {
  const sharedIds = [...left.reputations.keys()].filter((id) => right.reputations.has(id));
  return sharedIds.length / Math.sqrt(Math.max(1, left.reputations.size * right.reputations.size));
}
