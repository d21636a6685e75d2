import type { Destination } from '@daymark/core/places/destination';
import { type MonthClimate, type Place, placeSchema } from '@daymark/core/places/place';
import type { Eatery, Sight } from '@daymark/core/places/venue';

const MILD: MonthClimate[] = [15, 16, 19, 20, 22, 26, 28, 28, 27, 23, 18, 15].map((highC) => ({
  highC,
  lowC: highC - 8,
  rainDays: 29 - highC,
}));

function sight(
  slug: string,
  fields: Pick<Sight, 'name' | 'category' | 'lat' | 'lng' | 'why'> & Partial<Sight>,
): Sight {
  return {
    kind: 'sight',
    id: `lisbon:${slug}`,
    aliases: [],
    areaId: 'lisbon:alfama',
    areaName: 'Alfama',
    hours: [{ spans: [[0, 24 * 60]] }],
    price: 0,
    bookAhead: 'no',
    tags: ['history'],
    fame: 4,
    minutes: 60,
    setting: 'outdoor',
    needsDaylight: false,
    children: 'fine',
    effort: 'easy',
    about: `${fields.name} is in the oldest part of Lisbon.`,
    ...fields,
  };
}

export const castle = sight('castle', {
  name: 'São Jorge Castle',
  category: 'castle',
  lat: 38.7139,
  lng: -9.1335,
  why: 'Ramparts above the whole city',
  tip: 'The bus saves the climb.',
  hours: [{ spans: [[9 * 60, 18 * 60]] }],
  price: 2,
  bookAhead: 'advised',
});

export const viewpoint = sight('santa-luzia', {
  name: 'Santa Luzia viewpoint',
  category: 'viewpoint',
  lat: 38.7117,
  lng: -9.1302,
  why: 'Tiled terrace, river view',
});

export const cathedral = sight('cathedral', {
  name: 'Lisbon Cathedral',
  category: 'church',
  lat: 38.7099,
  lng: -9.1326,
  why: "The city's oldest church",
  hours: [{ spans: [[9 * 60, 19 * 60]] }],
});

const fadoMuseum = sight('fado-museum', {
  name: 'Fado Museum',
  aliases: ['Museu do Fado'],
  category: 'museum',
  lat: 38.7111,
  lng: -9.1276,
  why: 'Listening booths and guitars',
  hours: [{ weekdays: [2, 3, 4, 5, 6, 7], spans: [[10 * 60, 18 * 60]] }],
});

export const tavern: Eatery = {
  kind: 'eatery',
  id: 'lisbon:sample-tavern',
  name: 'Sample Tavern',
  aliases: [],
  lat: 38.7112,
  lng: -9.129,
  areaId: 'lisbon:alfama',
  areaName: 'Alfama',
  hours: [{ spans: [[12 * 60, 23 * 60]] }],
  price: 1,
  bookAhead: 'no',
  why: 'Grilled sardines',
  cuisines: ['portuguese'],
  serves: ['lunch', 'dinner'],
  diets: ['vegetarian'],
  children: 'fine',
};

export const lisbonSights: Sight[] = [castle, viewpoint, cathedral, fadoMuseum];

/** Also stands in for the bundled destinations in the app's tests. */
export const sampleDestinations: Destination[] = [
  {
    id: 'lisbon',
    name: 'Lisbon',
    regionName: null,
    country: 'PT',
    countryName: 'Portugal',
    lat: 38.7119,
    lng: -9.1398,
    timeZone: 'Europe/Lisbon',
    guide: 'full',
    region: 'europe',
    categories: ['city', 'beach'],
    tagline: 'Hills, tiles and river light',
    expect: 'Steep streets and long lunches.',
    highlights: ['Fado after dark in Alfama'],
    bestMonths: [4, 5, 6, 9],
    nights: [3, 5],
    climate: MILD,
  },
  {
    id: 'kyoto',
    name: 'Kyoto',
    regionName: null,
    country: 'JP',
    countryName: 'Japan',
    lat: 35.0116,
    lng: 135.7681,
    timeZone: 'Asia/Tokyo',
    guide: 'full',
    region: 'asia',
    categories: ['city'],
    tagline: 'Temples, moss and lantern-lit lanes',
    expect: 'Early starts and quiet gardens.',
    highlights: ['Gion at dusk'],
    bestMonths: [3, 4, 11],
    nights: [3, 5],
    climate: MILD,
  },
];

/** A short guide, which the app does not bundle. */
export const coimbra: Destination = {
  id: 'coimbra',
  name: 'Coimbra',
  regionName: null,
  country: 'PT',
  countryName: 'Portugal',
  lat: 40.2089,
  lng: -8.4263,
  timeZone: 'Europe/Lisbon',
  guide: 'short',
  region: 'europe',
  categories: ['city'],
  tagline: 'A university town above the Mondego',
  expect: 'Students in black capes, and a steep climb to every sight.',
  highlights: ['The Joanina Library'],
  bestMonths: [5, 6, 9],
  nights: [2, 2],
  climate: MILD,
};

export const samplePlaces: Place[] = [
  ...sampleDestinations.map((destination) => placeSchema.parse(destination)),
  {
    id: 'tomar',
    name: 'Tomar',
    regionName: 'Santarém',
    country: 'PT',
    countryName: 'Portugal',
    lat: 39.6,
    lng: -8.41,
    timeZone: 'Europe/Lisbon',
    guide: null,
  },
];
