import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';
import { weekdayOf } from '@daymark/core/time/dates';

import { picksIn } from '../choosing/picks';
import { isEssential, renownOf, suitabilityOf, worthOf } from '../choosing/worth';
import { bestOf, sumOf } from '../collections';
import type { Stretch } from '../frames/frame';
import type { Ground, Locale, Outing } from '../setting/locale';
import { findSight, type Setting } from '../setting/setting';
import { OUTINGS, WORTH } from '../tuning';
import type { OutingDays } from './outingDays';

const SATURDAY = 6;

/** The outings that suit these travellers, best first. */
export function rankOutings(setting: Setting, { outings }: Locale): Outing[] {
  const { party, lastPlan } = setting;
  const appeal = (outing: Outing): number => {
    const { sights } = outing;
    const suited = sumOf(sights, (sight) => renownOf(sight) * suitabilityOf(setting, sight));
    return (
      OUTINGS.rankDecay ** outings.indexOf(outing) *
      (sights.length > 0 ? suited / sumOf(sights, renownOf) : OUTINGS.unguidedAppeal) *
      (sights.some(({ id }) => lastPlan.has(id)) ? WORTH.seenInLastPlan : 1)
    );
  };
  const suits = (outing: Outing): boolean => {
    const sights = outing.sights.filter((sight) => worthOf(setting, outing, sight) > 0);
    const isThin =
      outing.sights.length > 0 &&
      sumOf(sights, ({ minutes }) => minutes) < OUTINGS.leastSightMinutes;
    return (
      !isThin && !(party.hasYoungChildren && outing.journey.minutes > OUTINGS.longestWithChildren)
    );
  };
  return outings.filter(suits).sort((one, other) => appeal(other) - appeal(one));
}

/** A day near the target on which the outing's doors are open, and ideally the town's are shut. */
export function bestDay(
  setting: Setting,
  outing: Outing,
  days: Stretch[],
  chosen: OutingDays,
  target: number,
): Stretch | undefined {
  const free = days.filter(({ day }) => !chosen.has(day.id));
  const leastOpen =
    picksIn(setting, outing).length > 0 ? OUTINGS.leastOpenShare / 2 : OUTINGS.leastOpenShare;
  return bestOf(free, ({ day, dayIndex, locale }) => {
    const open = openShare(setting, outing, day.date);
    if (open < leastOpen) return -Infinity;
    const isBesideAnother = days.some(
      (other) => chosen.has(other.day.id) && Math.abs(other.dayIndex - dayIndex) === 1,
    );
    const displaced = day.items
      .flatMap(({ sightId }) => findSight(setting, sightId) ?? [])
      .filter((sight) => isEssential(sight, locale.town));
    const isCrowded = day.holiday !== null || weekdayOf(day.date) >= SATURDAY;
    return (
      open -
      (sumOf(displaced, ({ minutes }) => minutes) / 60) * OUTINGS.displacedEssential -
      openShare(setting, locale.town, day.date) * OUTINGS.townClosures -
      Math.abs(dayIndex - target) * OUTINGS.dayOffTarget -
      (isCrowded ? OUTINGS.crowds : 0) -
      (isBesideAnother ? OUTINGS.backToBack : 0)
    );
  });
}

function openShare(setting: Setting, ground: Ground, date: string): number {
  const worth = (sight: Sight): number =>
    worthOf(setting, ground, sight) +
    (setting.brief.pickedSights.includes(sight.id) ? WORTH.crowdedPick * ground.sights.length : 0);
  const open = ground.sights.filter(({ hours }) => openSpansOn(hours, date).length > 0);
  const total = sumOf(ground.sights, worth);
  return total > 0 ? sumOf(open, worth) / total : 1;
}
