import type { Sight } from '@daymark/core/places/venue';

import type { Listing } from './parseArticle';

export type SightProfile = Pick<Sight, 'category' | 'tags' | 'minutes' | 'setting'>;

/** The first pattern that matches a listing's name or alias decides its profile. */
const PROFILES: [RegExp, SightProfile][] = [
  [
    /galler|art museum|museum of .*art|art cent/i,
    { category: 'gallery', tags: ['art'], minutes: 75, setting: 'indoor' },
  ],
  [
    /(?<!a)mus[eé]|museum|museet/i,
    { category: 'museum', tags: ['history'], minutes: 75, setting: 'indoor' },
  ],
  [/aquarium/i, { category: 'aquarium', tags: ['animals'], minutes: 90, setting: 'indoor' }],
  [/\bzoo/i, { category: 'zoo', tags: ['animals'], minutes: 150, setting: 'outdoor' }],
  [
    /\bcastle|\bfort(ress)?\b|citadel|château|schloss/i,
    { category: 'castle', tags: ['history'], minutes: 75, setting: 'mixed' },
  ],
  [
    /palace|palazzo|palais/i,
    { category: 'palace', tags: ['history', 'architecture'], minutes: 75, setting: 'mixed' },
  ],
  [
    /\bchurch\b|cathedral|basilica|abbey|monastery|chapel/i,
    { category: 'church', tags: ['religion', 'architecture'], minutes: 30, setting: 'indoor' },
  ],
  [
    /mosque/i,
    { category: 'mosque', tags: ['religion', 'architecture'], minutes: 30, setting: 'indoor' },
  ],
  [
    /synagogue/i,
    { category: 'synagogue', tags: ['religion', 'history'], minutes: 30, setting: 'indoor' },
  ],
  [
    /ruins|acropolis|archaeological/i,
    { category: 'ruins', tags: ['history'], minutes: 60, setting: 'outdoor' },
  ],
  [
    /temple|shrine|pagoda|\bwat\b/i,
    { category: 'temple', tags: ['religion'], minutes: 40, setting: 'mixed' },
  ],
  [
    /\bmarket|bazaar/i,
    { category: 'market', tags: ['food', 'local-life'], minutes: 45, setting: 'mixed' },
  ],
  [/beach/i, { category: 'beach', tags: ['beach'], minutes: 120, setting: 'outdoor' }],
  [/garden|\bpark\b/i, { category: 'park', tags: ['nature'], minutes: 50, setting: 'outdoor' }],
  [
    /\blake\b|falls\b|waterfall|gorge/i,
    { category: 'nature', tags: ['nature'], minutes: 75, setting: 'outdoor' },
  ],
  [
    /viewpoint|lookout/i,
    { category: 'viewpoint', tags: ['views'], minutes: 30, setting: 'outdoor' },
  ],
  [
    /square|plaza|piazza|street|\bbridge/i,
    { category: 'square', tags: ['local-life'], minutes: 25, setting: 'outdoor' },
  ],
];

const EVENT_NAME = /\b(festival|carnival|parade|marathon|fair|concerts?|christmas market)\b/i;

const LANDMARK: SightProfile = {
  category: 'landmark',
  tags: ['history'],
  minutes: 30,
  setting: 'mixed',
};

/** Returns undefined for a `do` listing that is an event or of no known kind, such as a sports club. */
export function classifySight({ type, name, alias }: Listing): SightProfile | undefined {
  if (type === 'do' && EVENT_NAME.test(name)) return undefined;
  const match = PROFILES.find(([pattern]) => pattern.test(`${name} ${alias}`));
  return match?.[1] ?? (type === 'see' ? LANDMARK : undefined);
}
