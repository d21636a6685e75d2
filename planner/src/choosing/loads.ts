import type { Sight, SightCategory } from '@daymark/core/places/venue';
import { sightLoad } from '@daymark/core/trips/capacity';

import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { VARIETY } from '../tuning';
import type { Candidate } from './candidate';
import { isSplitVisit } from './windows';
import { AMUSEMENTS, isHighlight } from './worth';

type Kind = { most: number; includes: (sight: Sight) => boolean };

function categories(most: number, ...members: SightCategory[]): Kind {
  return { most, includes: ({ category }) => members.includes(category) };
}

const KINDS: Kind[] = [
  categories(VARIETY.museums, 'museum', 'gallery'),
  categories(VARIETY.worship, 'church', 'temple', 'mosque', 'synagogue'),
  categories(VARIETY.views, 'viewpoint'),
  categories(VARIETY.greenery, 'park', 'garden', 'beach'),
  categories(VARIETY.shopping, 'market', 'shop'),
  categories(VARIETY.amusements, ...AMUSEMENTS),
  {
    most: VARIETY.exertions,
    includes: ({ category, effort }) => category === 'hike' || effort === 'hard',
  },
];

export function areAlike(one: Sight, other: Sight): boolean {
  return KINDS.some(({ includes }) => includes(one) && includes(other));
}

/** What a visit takes from each of a day's capacities. The first is its minutes. */
export function loadsOf(
  { entry, sight, minutes }: Pick<Candidate, 'entry' | 'sight' | 'minutes'>,
  minutesADay: number,
): number[] {
  const isVisit = entry.kind === 'sight';
  const isNightOut = sight?.bestTime === 'evening';
  const visit = sight && isSplitVisit(sight, minutes) ? sight : { ...sight, minutes };
  return [
    isVisit ? sightLoad(visit, minutesADay) : 0,
    Number(isVisit && !isNightOut),
    Number(isNightOut),
    Number(sight !== undefined && !isNightOut && isHighlight(sight)),
    ...KINDS.map(({ includes }) => Number(sight !== undefined && includes(sight))),
  ];
}

/** A stretch's capacities, in the order of `loadsOf`. */
export function capacitiesOf(
  { brief }: Setting,
  stretch: Stretch,
  { minutes, highlights }: { minutes: number; highlights: number },
): number[] {
  const stretched = (most: number): number => Math.round(most * (stretch.leeway ?? 1));
  return [
    stretched(minutes),
    stretched(VARIETY.visits[brief.preferences.pace]),
    Number(stretch.canStayOut),
    stretched(highlights),
    ...KINDS.map(({ most }) => most),
  ];
}
