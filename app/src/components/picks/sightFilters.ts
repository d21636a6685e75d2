import type { SightCategory } from '@daymark/core/places/venue';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Castle from 'lucide-react-native/icons/castle';
import Check from 'lucide-react-native/icons/check';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Landmark from 'lucide-react-native/icons/landmark';
import List from 'lucide-react-native/icons/list';
import Parasol from 'lucide-react-native/icons/parasol';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';

import { isSelected, type Selection } from '@/lib/selection';
import type { pickWords } from '@/words/picks';

import type { PickableSight } from './usePickableSights';

const MUST_SEE_FAME = 4;

/** One of the picker's chips. */
export type SightFilter = {
  id: keyof typeof pickWords.filters;
  icon: LucideIcon;
  matches: (sight: PickableSight) => boolean;
  /** Whether the user's own sights, which have no category, are listed first. */
  hasOwnSights?: boolean;
};

function matchCategories(...categories: SightCategory[]): SightFilter['matches'] {
  return ({ category }) => categories.includes(category);
}

export const ALL_SIGHTS_FILTER: SightFilter = {
  id: 'all',
  icon: List,
  hasOwnSights: true,
  matches: () => true,
};

const CATEGORY_FILTERS: SightFilter[] = [
  {
    id: 'best',
    icon: Star,
    hasOwnSights: true,
    matches: ({ fame, isDayTrip }) => fame >= MUST_SEE_FAME && !isDayTrip,
  },
  { id: 'museums', icon: Landmark, matches: matchCategories('museum', 'gallery') },
  {
    id: 'views',
    icon: Binoculars,
    matches: ({ category, tags }) => category === 'viewpoint' || tags.includes('views'),
  },
  { id: 'dayTrips', icon: TrainFront, matches: ({ isDayTrip }) => isDayTrip },
  { id: 'parks', icon: Trees, matches: matchCategories('park', 'garden', 'nature', 'hike') },
  { id: 'beaches', icon: Parasol, matches: matchCategories('beach') },
  {
    id: 'landmarks',
    icon: Castle,
    matches: matchCategories(
      'landmark',
      'palace',
      'castle',
      'ruins',
      'church',
      'temple',
      'mosque',
      'synagogue',
    ),
  },
  { id: 'streets', icon: Store, matches: matchCategories('quarter', 'square', 'market', 'shop') },
  {
    id: 'fun',
    icon: FerrisWheel,
    matches: matchCategories(
      'zoo',
      'aquarium',
      'theme-park',
      'boat',
      'ride',
      'spa',
      'stadium',
      'show',
      'nightlife',
      'activity',
    ),
  },
  { id: 'children', icon: Baby, matches: ({ children }) => children === 'great' },
];

/** The category filters that match any of `sights`, followed by All and Picked. */
export function listSightFilters(sights: PickableSight[], selection: Selection): SightFilter[] {
  return [
    ...CATEGORY_FILTERS.filter(({ matches }) => sights.some(matches)),
    ALL_SIGHTS_FILTER,
    {
      id: 'picked',
      icon: Check,
      hasOwnSights: true,
      matches: ({ id }) => isSelected(selection, id),
    },
  ];
}
