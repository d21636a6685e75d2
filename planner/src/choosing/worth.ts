import type { Guide } from '@daymark/atlas/guides/guide';
import type { Sight, SightCategory } from '@daymark/core/places/venue';

import type { Stretch } from '../frames/frame';
import type { Ground } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { HEAT, WORTH } from '../tuning';

export const AMUSEMENTS: SightCategory[] = ['zoo', 'aquarium', 'theme-park'];
const RHYTHM_SIGHTS: Record<Guide['rhythm'], SightCategory[]> = {
  city: [],
  beach: ['beach', 'boat'],
  nature: ['hike', 'nature'],
};
const TOP_FAME = 5;
const HIGHLIGHT_FAME = 4;

export function isHighlight({ fame }: Sight): boolean {
  return fame >= HIGHLIGHT_FAME;
}

export function hasTopFame({ fame }: Sight): boolean {
  return fame === TOP_FAME;
}

export function isEssential(sight: Sight, { sights }: Ground): boolean {
  return hasTopFame(sight) || (isHighlight(sight) && sights.indexOf(sight) < WORTH.essentials);
}

/** What a sight is worth to anyone. */
export function renownOf(sight: Sight): number {
  return forLengthOf(sight, WORTH.byFame[sight.fame - 1] ?? 0);
}

export function forLengthOf({ minutes }: Pick<Sight, 'minutes'>, worthOfAnHour: number): number {
  return worthOfAnHour * (minutes / 60) ** WORTH.lengthExponent;
}

/** What a sight is worth to these travellers: 0 if it does not suit them at all. */
export function worthOf(setting: Setting, ground: Ground, sight: Sight): number {
  const suitability = suitabilityOf(setting, sight);
  if (!isEssential(sight, ground)) {
    const repeatFactor = setting.lastPlan.has(sight.id) ? WORTH.seenInLastPlan : 1;
    const quarterFactor = surroundsEssential(sight, ground) ? WORTH.surroundingQuarter : 1;
    return renownOf(sight) * suitability * repeatFactor * quarterFactor;
  }
  // People make an exception for what a place is known for.
  const share = hasTopFame(sight) ? 1 : WORTH.lesserEssential;
  const standing = WORTH.byRank[ground.sights.indexOf(sight)] ?? 1;
  return renownOf({ ...sight, fame: TOP_FAME }) * share * standing * Math.sqrt(suitability);
}

function surroundsEssential(sight: Sight, ground: Ground): boolean {
  return (
    sight.category === 'quarter' &&
    isHighlight(sight) &&
    ground.sights.some((other) => other.areaId === sight.areaId && isEssential(other, ground))
  );
}

/** 1 for a sight that suits them as well as it does anyone. */
export function suitabilityOf(setting: Setting, sight: Sight): number {
  return partyFactor(setting, sight) * tasteFactor(setting, sight);
}

function partyFactor({ party: { youngest } }: Setting, sight: Sight): number {
  const appeal = AMUSEMENTS.includes(sight.category) ? WORTH.amusements[youngest] : 1;
  if (youngest === 'adult') return appeal;
  if (sight.category === 'nightlife' && sight.children !== 'great') return 0;
  if (youngest === 'toddler' && sight.effort === 'hard') return 0;
  return appeal * (youngest === 'teenager' ? WORTH.teenagers : WORTH.children)[sight.children];
}

function tasteFactor({ brief }: Setting, { tags, price, effort }: Sight): number {
  const { interests, budget, lessWalking } = brief.preferences;
  return (
    (tags.some((tag) => interests.includes(tag)) ? WORTH.interest : 1) *
    (WORTH.budget[budget][price] ?? 1) *
    (lessWalking ? WORTH.lessWalking[effort] : 1)
  );
}

/** Multiplies a sight's worth on one day, for the kind of place and the time of year. */
export function seasonFactor({ category }: Sight, { day, locale }: Stretch): number {
  if (category === 'beach' && (day.climate?.highC ?? Infinity) < HEAT.beachLeastC)
    return WORTH.coldBeach;
  return RHYTHM_SIGHTS[locale.guide?.rhythm ?? 'city'].includes(category) ? WORTH.inRhythm : 1;
}
