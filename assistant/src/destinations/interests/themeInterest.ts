import { getRankScore, type GuideIndex, type GuideProfile } from '@daymark/atlas/search/guideIndex';

import { phrases } from '../../understanding/text/phrases';
import { getTheme } from '../themes/themes';
import { type Evidence, findEvidence, NO_EVIDENCE } from './evidence';
import { getProximity, type Interest, saturate } from './interest';

/** The parts of a listed guide's strength: being listed, its rank in the list, and its text. */
const LISTED_SHARES = { base: 0.5, rank: 0.32, evidence: 0.18 };
/** The most that an unlisted guide gets for its text, or for being near a speciality. */
const MAX_UNLISTED_STRENGTH = { evidence: 0.35, proximity: 0.55 };
/** The share of a guide, by passage weight, at which the evidence for a theme counts as half. */
const HALF_EVIDENCE_SHARE = 0.1;

export function createThemeInterest(index: GuideIndex, themeId: string): Interest {
  const {
    terms = '',
    facets = [],
    weight = 1,
    guideIds,
    label,
    season,
    minHighC,
    isExcursion,
  } = getTheme(themeId);
  const evidence = findEvidence(index, phrases(terms), facets);
  const specialists = index.profiles.filter(({ place }) => guideIds?.includes(place.id));

  const getEvidence = (profile: GuideProfile): Evidence => evidence.get(profile) ?? NO_EVIDENCE;
  const getRank = ({ place, reputations }: GuideProfile): number =>
    guideIds ? getRankScore(guideIds, place.id) : (reputations.get(themeId) ?? 0);

  function getStrength(profile: GuideProfile): number {
    const share = getEvidence(profile).weight / profile.totalPassageWeight;
    const evidenceScore = saturate(share, HALF_EVIDENCE_SHARE);
    const rank = getRank(profile);
    if (rank > 0)
      return (
        LISTED_SHARES.base + LISTED_SHARES.rank * rank + LISTED_SHARES.evidence * evidenceScore
      );
    // After the few places that have a speciality, their neighbours are the next best.
    return guideIds
      ? MAX_UNLISTED_STRENGTH.proximity * getProximity(profile, specialists)
      : MAX_UNLISTED_STRENGTH.evidence * evidenceScore;
  }

  return {
    kind: 'theme',
    label,
    weight,
    isHint: false,
    season,
    minHighC,
    isExcursion,
    getStrength,
    getEvidence,
    listClaims: (profile) => (getRank(profile) > 0 ? [label] : []),
  };
}
