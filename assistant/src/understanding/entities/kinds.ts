import type { SightCategory, Tag } from '@daymark/core/places/venue';

import type { SightKind } from '../../tools/arguments';

type Traits = Omit<SightKind, 'words'>;

const of = (categories: SightCategory[], tags: Tag[] = []): Traits => ({ categories, tags });
const about = (...tags: Tag[]): Traits => of([], tags);

/** What people call kinds of sight. Plurals are added when the lexicon is made. */
export const KINDS: [names: string, traits: Traits][] = [
  ['museum, exhibition', of(['museum', 'gallery'])],
  ['gallery, art gallery, art museum', of(['gallery', 'museum'], ['art'])],
  ['history museum', of(['museum'], ['history'])],
  ['science museum, planetarium', of(['museum'], ['science'])],
  ['landmark, monument, bridge, fountain, statue, arch, memorial', of(['landmark'])],
  ['tower', of(['viewpoint', 'landmark'])],
  ['palace, chateau, mansion', of(['palace', 'castle'])],
  ['castle, fort, fortress', of(['castle'])],
  ['ruin, ancient site, archaeological site, archaeology', of(['ruins'])],
  ['church, cathedral, basilica, chapel, abbey, monastery', of(['church'])],
  ['temple, shrine, pagoda', of(['temple'])],
  ['mosque', of(['mosque'])],
  ['synagogue', of(['synagogue'])],
  ['viewpoint, view point, lookout, observation deck, observatory, panorama', of(['viewpoint'])],
  ['park, green space, greenery', of(['park', 'garden'])],
  ['garden, botanical garden, botanic garden', of(['garden', 'park'])],
  ['hike, hiking, trail, trek', of(['hike', 'nature'])],
  ['beach', about('beach')],
  ['seaside, coast, sea, ocean', of(['beach'])],
  ['neighbourhood, old town, old quarter', of(['quarter'])],
  ['square, piazza, plaza', of(['square'])],
  ['market, bazaar, street market', of(['market'])],
  [
    'food market, food hall, farmers market, fish market, street food market',
    of(['market'], ['food']),
  ],
  ['flea market, antique market, vintage market', of(['market'], ['shopping'])],
  ['shop, store, mall, department store, boutique', of(['shop'])],
  ['shopping', of(['shop', 'market'], ['shopping'])],
  ['zoo', of(['zoo'])],
  ['aquarium', of(['aquarium'])],
  ['theme park, amusement park, funfair', of(['theme-park'])],
  [
    'boat ride, boat trip, boat tour, river cruise, canal cruise, river boat, boat cruise',
    of(['boat']),
  ],
  ['cable car, funicular, ferris wheel, tram ride', of(['ride'])],
  ['spa, onsen, hot spring, thermal bath, hammam, bathhouse, sauna', of(['spa'])],
  ['stadium', of(['stadium'])],
  ['nightlife, night life', about('nightlife')],
  ['art, modern art, contemporary art, painting, arty, artsy', about('art')],
  ['history, historic, historical, historic site, historical site, heritage', about('history')],
  ['culture, cultural', about('art', 'history')],
  ['architecture', about('architecture')],
  ['nature, countryside, mountain, lake, forest, waterfall, scenery', about('nature')],
  ['view, skyline, scenic', about('views')],
  ['science', about('science')],
  ['religious, religious site, religion', about('religion')],
  ['adventure, adventurous', about('adventure')],
  ['animal, wildlife', about('animals')],
  ['sport, sporty', about('sport')],
  ['foodie', about('food')],
  ['indoor, under cover', { ...about(), setting: 'indoor' }],
  ['outdoor, outdoorsy, open air, fresh air', { ...about(), setting: 'outdoor' }],
];
