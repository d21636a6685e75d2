import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';
import { sightLoad } from '@daymark/core/trips/capacity';

import { sumOf } from '../collections';
import type { Stretch } from '../frames/frame';
import type { Ground } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { LONG_STAY, SHARE, VARIETY, WORTH } from '../tuning';
import { blocksLunch } from './meals';
import { isHighlight, suitabilityOf, worthOf } from './worth';

/** How a ground's sights are rationed, so that a long stay is as good at its end as at its start. */
export type Ration = {
  minutesADay: number;
  highlightsADay: number;
  /** Multiplies each sight's worth, and so how far people will go for it. */
  eagerness: number;
  isScarce: boolean;
  /** A few sights that are just for these travellers, which the famous ones would crowd out. */
  treats: Sight[];
  /** Sights that can be visited only with lunch in the middle. */
  splitSights: Sight[];
  /** When the guide is too thin for the stay, these days get an outline in place of its sights. */
  ideaDays: Stretch[];
};

export function rationOf(setting: Setting, ground: Ground, stretches: Stretch[]): Ration {
  const fullDay = Math.max(1, ...stretches.map(({ sightMinutes }) => sightMinutes));
  const days = Math.max(1, sumOf(stretches, ({ sightMinutes }) => sightMinutes) / fullDay);
  const opensDuringStay = ({ hours }: Sight): boolean =>
    stretches.some(({ day }) => openSpansOn(hours, day.date).length > 0);
  const sights = ground.sights.filter(
    (sight) => worthOf(setting, ground, sight) > 0 && opensDuringStay(sight),
  );
  const totalMinutes = sumOf(sights, (sight) => sightLoad(sight, fullDay));
  const evenShare = (totalMinutes / days) * SHARE.spread;
  const isScarce = ground.areas.length > 0 && evenShare < fullDay;
  const isOuting = stretches.every(({ locale }) => locale.town !== ground);
  const dayLimit = evenShare * (days < LONG_STAY.nights ? SHARE.shortStaySlack : 1);
  return {
    minutesADay: isScarce
      ? Math.min(fullDay, Math.round(Math.max(LONG_STAY.leastSightMinutes, dayLimit)))
      : fullDay,
    highlightsADay: Math.max(
      VARIETY.leastHighlights,
      Math.ceil(sights.filter(isHighlight).length / days) + 1,
    ),
    isScarce: isScarce && !isOuting,
    treats: treatsAmong(setting, sights, Math.round(days / WORTH.daysForEachTreat)),
    splitSights: ground.sights.filter((sight) =>
      stretches.some(
        (stretch) => stretch.sightMinutes === fullDay && blocksLunch(setting, stretch, sight),
      ),
    ),
    ideaDays:
      ground.areas.length === 0 || isOuting
        ? []
        : everySoOften(stretches, 1 - evenShare / Math.min(fullDay, LONG_STAY.leastSightMinutes)),
    eagerness: isScarce || isOuting ? LONG_STAY.worthFactor : 1,
  };
}

function treatsAmong(setting: Setting, sights: Sight[], count: number): Sight[] {
  const { interests } = setting.brief.preferences;
  const appeal = (sight: Sight): number => sight.fame * suitabilityOf(setting, sight);
  const lesser = sights
    .filter((sight) => !isHighlight(sight) && sight.bestTime !== 'evening')
    .sort((one, other) => appeal(other) - appeal(one));
  const forChildren = lesser.filter(
    ({ children }) => setting.party.hasYoungChildren && children === 'great',
  );
  const forInterests = lesser.filter(({ tags }) => tags.some((tag) => interests.includes(tag)));
  return [...forChildren.slice(0, count + 1), ...forInterests.slice(0, count)];
}

/** So great a share of the days, evenly spaced, and never the first. */
function everySoOften(stretches: Stretch[], share: number): Stretch[] {
  const dueBy = (index: number): number => Math.floor(Math.max(0, index * share));
  return share > 0 ? stretches.filter((_, index) => dueBy(index) > dueBy(index - 1)) : [];
}
