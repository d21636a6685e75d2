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

import { isTicked, type Selection } from '@/lib/selection';
import type { pickWords } from '@/words/picks';

const MUST_SEE_FAME = 4;

/** One of the picker's chips. */
export type Shelf = {
  id: keyof typeof pickWords.shelves;
  icon: LucideIcon;
  holds: (sight: Sight) => boolean;
  /** The traveller's own sights, which are of no kind, come first on it. */
  hasOwnSights?: boolean;
};

function anyOf(...categories: SightCategory[]): Shelf['holds'] {
  return ({ category }) => categories.includes(category);
}

export const EVERY_SIGHT: Shelf = { id: 'all', icon: List, hasOwnSights: true, holds: () => true };

const KINDS: Shelf[] = [
  { id: 'best', icon: Star, hasOwnSights: true, holds: ({ fame }) => fame >= MUST_SEE_FAME },
  { id: 'museums', icon: Landmark, holds: anyOf('museum', 'gallery') },
  {
    id: 'views',
    icon: Binoculars,
    holds: ({ category, tags }) => category === 'viewpoint' || tags.includes('views'),
  },
  { id: 'parks', icon: Trees, holds: anyOf('park', 'garden', 'nature', 'hike') },
  { id: 'beaches', icon: Parasol, holds: anyOf('beach') },
  {
    id: 'landmarks',
    icon: Castle,
    holds: anyOf(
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
  { id: 'streets', icon: Store, holds: anyOf('quarter', 'square', 'market', 'shop') },
  {
    id: 'fun',
    icon: FerrisWheel,
    holds: anyOf(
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
  { id: 'children', icon: Baby, holds: ({ children }) => children === 'great' },
];

/** The kinds that this guide has, then everything, then the traveller's picks. */
export function shelvesFor(sights: Sight[], selection: Selection): Shelf[] {
  return [
    ...KINDS.filter(({ holds }) => sights.some(holds)),
    EVERY_SIGHT,
    { id: 'picked', icon: Check, hasOwnSights: true, holds: ({ id }) => isTicked(selection, id) },
  ];
}
