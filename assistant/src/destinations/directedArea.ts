import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import { distanceKm } from '@daymark/core/geo/point';

import type { Area } from './mood';
import type { Direction } from './phraseTables';

const MAX_BEYOND_KM = 700;

type Qualifier = { direction: Direction; isBeyond: boolean };

/** The half of `area` in one direction ("southern Italy"), or what lies beyond it ("east of Germany"). */
export function createDirectedArea(
  area: Area,
  { direction, isBeyond }: Qualifier,
  profiles: GuideProfile[],
): Area {
  const getOffset = ({ place: { lat, lng } }: GuideProfile): number =>
    ({ north: lat, south: -lat, east: lng, west: -lng })[direction];
  const members = profiles.filter(area.contains);
  const offsets = members.map(getOffset);
  if (offsets.length === 0) return area;

  const maxOffset = Math.max(...offsets);
  if (isBeyond) {
    return {
      name: `${direction} of ${area.name}`,
      kind: 'region',
      contains: (profile) =>
        getOffset(profile) > maxOffset &&
        members.some(({ place }) => distanceKm(place, profile.place) <= MAX_BEYOND_KM),
    };
  }
  const middleOffset = (Math.min(...offsets) + maxOffset) / 2;
  return {
    name: `${direction}ern ${area.name}`,
    kind: 'region',
    contains: (profile) => area.contains(profile) && getOffset(profile) >= middleOffset,
  };
}
