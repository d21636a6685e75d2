import type { Sight, SightCategory } from '@daymark/core/places/venue';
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
import Trees from 'lucide-react-native/icons/trees';

import { isSelected, type Selection } from '@/lib/selection';
import type { pickWords } from '@/words/picks';

const MUST_SEE_FAME = 4;

/** One of the picker's chips. */
export type SightFilter = {
  id: keyof typeof pickWords.filters;
  icon: LucideIcon;
  matches: (sight: Sight) => boolean;
  /** The traveller's own sights, which are of no kind, come first on it. */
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
  { id: 'best', icon: Star, hasOwnSights: true, matches: ({ fame }) => fame >= MUST_SEE_FAME },
  { id: 'museums', icon: Landmark, matches: matchCategories('museum', 'gallery') },
  {
    id: 'views',
    icon: Binoculars,
    matches: ({ category, tags }) => category === 'viewpoint' || tags.includes('views'),
  },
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

/** The kinds that this guide has, then everything, then the traveller's picks. */
export function listSightFilters(sights: Sight[], selection: Selection): SightFilter[] {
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
