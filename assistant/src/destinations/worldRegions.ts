import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import type { Region } from '@daymark/core/places/destination';

type Predicate = (profile: GuideProfile) => boolean;

/** A part of the world that is larger than a country, or crosses borders. */
export type WorldRegion = { name: string; phrases: string; contains: Predicate };

function matchRegion(region: Region): Predicate {
  return (profile) => profile.region === region;
}

/** `list` has country codes and guide ids, separated by spaces. */
function matchMembers(list: string): Predicate {
  const members = new Set(list.split(/\s+/));
  return ({ place }) => members.has(place.country) || members.has(place.id);
}

const SOUTH_AMERICA = 'AR BO BR CL CO EC GY PE PY SR UY VE';
const CENTRAL_AMERICA = 'BZ CR GT HN NI PA SV';
const CARIBBEAN = 'AG AW BB BS CU CW DM DO GD HT JM KN KY LC PR TC TT VC VG VI';

const DEFINITIONS: [name: string, phrases: string, contains: Predicate][] = [
  [
    'Europe',
    'europe, europa, european, eu, schengen, interrail, interrailing, eurotrip, euro trip, euro summer, the continent',
    matchRegion('europe'),
  ],
  ['Asia', 'asia, asian', matchRegion('asia')],
  [
    'Africa',
    'africa, african',
    (profile) => profile.region === 'africa' || profile.place.country === 'EG',
  ],
  ['Oceania', 'oceania, australasia, down under', matchRegion('oceania')],
  [
    'Middle East',
    'middle east, middle eastern, arabia, arab',
    matchMembers('AE BH EG IL IR JO KW LB OM QA SA'),
  ],
  ['The Gulf', 'the gulf', matchMembers('AE BH KW OM QA SA')],
  ['North America', 'north america, north american', matchMembers('US CA MX')],
  [
    'Latin America',
    'latin america, latin american, latam',
    matchMembers(`${SOUTH_AMERICA} ${CENTRAL_AMERICA} MX CU DO PR`),
  ],
  [
    'The Americas',
    'americas',
    matchMembers(`${SOUTH_AMERICA} ${CENTRAL_AMERICA} ${CARIBBEAN} MX US CA`),
  ],
  ['South America', 'south america, south american', matchMembers(SOUTH_AMERICA)],
  ['Central America', 'central america, central american', matchMembers(CENTRAL_AMERICA)],
  ['Caribbean', 'caribbean, west indies', matchMembers(`${CARIBBEAN} cancun tulum cartagena`)],
  [
    'South-East Asia',
    'southeast asia, south east asia, se asia, southeast asian, south east asian, indochina',
    matchMembers('BN ID KH LA MM MY PH SG TH TL VN'),
  ],
  ['East Asia', 'east asia, east asian, far east', matchMembers('CN HK JP KR MN MO TW')],
  ['South Asia', 'south asia, subcontinent', matchMembers('BD BT IN LK MV NP PK')],
  ['Central Asia', 'central asia, the stans', matchMembers('KG KZ TJ TM UZ')],
  ['Caucasus', 'caucasus', matchMembers('AM AZ GE')],
  ['Himalayas', 'himalaya, himalayan, everest', matchMembers('BT NP')],
  [
    'Nordic countries',
    'scandinavia, scandinavian, scandi, nordic',
    matchMembers('DK FI FO IS NO SE'),
  ],
  ['Baltic states', 'baltic', matchMembers('EE LT LV')],
  ['Balkans', 'balkan', matchMembers('AL BA BG HR ME MK RO RS SI XK')],
  [
    'Eastern Europe',
    'eastern europe, east europe, eastern european',
    matchMembers('AL BA BG BY CZ EE GE HR HU LT LV MD ME MK PL RO RS RU SI SK UA'),
  ],
  ['Central Europe', 'central europe, central european', matchMembers('AT CH CZ DE HU PL SI SK')],
  ['Western Europe', 'western europe', matchMembers('AT BE CH DE ES FR GB IE IT LU MC NL PT')],
  [
    'Southern Europe',
    'southern europe, south of europe',
    matchMembers('AL CY ES GR HR IT ME MT PT'),
  ],
  ['Northern Europe', 'northern europe', matchMembers('DK EE FI GB IE IS LT LV NO SE')],
  ['British Isles', 'british isles', matchMembers('GB IE')],
  [
    'Mediterranean',
    'mediterranean, the med, med',
    matchMembers(`AL CY GR MC ME MT TN amalfi-coast antalya barcelona bari bodrum cagliari catania
    cinque-terre dubrovnik genoa ibiza izmir malaga mallorca marseille montpellier naples nice palermo rome split valencia`),
  ],
  ['Adriatic', 'adriatic, dalmatia', matchMembers('AL ME bari dubrovnik split venice')],
  [
    'South of France',
    'south of france, southern france, provence, french riviera, cote dazur',
    matchMembers('MC avignon marseille montpellier nice'),
  ],
  [
    'Alps',
    'alps',
    matchMembers(
      'annecy chamonix dolomites innsbruck interlaken lake-como lucerne salzburg zermatt',
    ),
  ],
  ['Canary Islands', 'canaries, canary islands', matchMembers('gran-canaria lanzarote tenerife')],
  ['Lapland', 'lapland', matchMembers('rovaniemi tromso')],
  ['North Africa', 'north africa, north african, maghreb', matchMembers('DZ EG MA TN')],
  ['East Africa', 'east africa, east african', matchMembers('ET KE RW TZ UG')],
  ['West Africa', 'west africa, west african', matchMembers('CI CV GH GM NG SN')],
  ['Southern Africa', 'southern africa', matchMembers('BW MZ NA ZA ZM ZW')],
  ['Indian Ocean', 'indian ocean', matchMembers('LK MG MU MV SC mombasa zanzibar')],
  [
    'Pacific islands',
    'pacific, south pacific, pacific island, polynesia, polynesian, south seas',
    matchMembers('CK FJ PF TO VU WS'),
  ],
  ['Patagonia', 'patagonia', matchMembers('bariloche puerto-natales ushuaia')],
  [
    'Andes',
    'andes, andean',
    matchMembers('arequipa bariloche cuenca cusco la-paz mendoza quito san-pedro-de-atacama'),
  ],
  ['Borneo', 'borneo', matchMembers('BN kota-kinabalu')],
  [
    'American South-West',
    'southwest, american west',
    matchMembers('grand-canyon las-vegas moab phoenix santa-fe sedona'),
  ],
  [
    'American South',
    'deep south, american south',
    matchMembers('atlanta charleston memphis nashville new-orleans savannah'),
  ],
  [
    'Pacific North-West',
    'pacific northwest, pnw',
    matchMembers('portland seattle vancouver victoria'),
  ],
  [
    'US West Coast',
    'west coast',
    matchMembers('los-angeles portland san-diego san-francisco seattle'),
  ],
  [
    'US East Coast',
    'east coast, eastern seaboard',
    matchMembers('boston charleston key-west miami new-york philadelphia savannah washington'),
  ],
  ['Midwest', 'midwest', matchMembers('chicago minneapolis')],
  [
    'Rockies',
    'rockies, rocky mountains',
    matchMembers('banff calgary denver salt-lake-city yellowstone'),
  ],
  ['Iberia', 'iberia, iberian', matchMembers('AD ES PT')],
  ['Low Countries', 'benelux, low countries', matchMembers('BE LU NL')],
  ['Holy Land', 'holy land, levant', matchMembers('IL JO LB')],
  ['New England', 'new england', matchMembers('boston')],
  [
    'Southern hemisphere',
    'southern hemisphere, south of the equator, below the equator',
    ({ place }) => place.lat < 0,
  ],
  ['Northern hemisphere', 'northern hemisphere', ({ place }) => place.lat > 0],
  [
    'English-speaking',
    'english speaking, speak english, speaks english, speak only english, english is spoken, learn english, improve my english, practise my english, practice my english',
    matchMembers('AU BB BS CA FJ GB IE JM LC MT NZ SG TT US ZA'),
  ],
  [
    'Spanish-speaking',
    'spanish speaking, speak spanish, my spanish, learn spanish, learning spanish, practise spanish, practice spanish',
    matchMembers('AR BO CL CO CR CU DO EC ES GT MX PA PE PR PY SV UY'),
  ],
  [
    'French-speaking',
    'french speaking, speak french, my french, learn french, learning french, practise french, practice french',
    matchMembers('FR MC PF SN brussels geneva montreal quebec-city'),
  ],
];

export const WORLD_REGIONS = DEFINITIONS.map(([name, phrases, contains]): WorldRegion => ({
  name,
  phrases,
  contains,
}));
