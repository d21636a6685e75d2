import type { Atlas } from '@daymark/atlas/atlas';
import type { Point } from '@daymark/core/geo/point';
import { type Amenity, amenitySchema } from '@daymark/core/hotels/amenities';
import type { Hotel, Review } from '@daymark/core/hotels/hotel';
import type { Place } from '@daymark/core/places/place';
import { addDays } from '@daymark/core/time/dates';
import type { Random } from '@daymark/planner/solver/random';
import { LRUCache } from 'lru-cache';

import { getPriceLevel, selectCurrency } from './currencies';
import { getPictureId, type Scene } from './pictures/drawPicture';
import { createRandom, getCyclic } from './seededRandom';
import {
  BUILDING_DESCRIPTIONS,
  MIXED_REVIEWS,
  NAME_PATTERNS,
  NAME_STEMS,
  POSITIVE_REVIEWS,
  REVIEW_AUTHORS,
  STREET_NAMES,
} from './texts';

const HOTEL_CLASSES = [
  { stars: 3, nightlyUsd: 110 },
  { stars: 4, nightlyUsd: 175 },
  { stars: 2, nightlyUsd: 68 },
  { stars: 3, nightlyUsd: 95 },
  { stars: 5, nightlyUsd: 340 },
  { stars: 4, nightlyUsd: 150 },
  { stars: 3, nightlyUsd: 125 },
];
const BUILDING_STYLES = ['townhouse', 'tower', 'townhouse', 'villa'] as const;
/** About 450 m of latitude. */
const MAX_OFFSET_DEGREES = 0.004;
const NEARBY_TOWN_KM = 8;
const LISTED_REVIEW_COUNT = 5;

type Area = Point & { name: string; about: string };

export type SandboxHotel = {
  content: Hotel;
  currency: string;
  nightlyUsd: number;
  country: string;
};

const CACHED_PLACE_COUNT = 10;

export type Catalogue = {
  listHotels(placeId: string): SandboxHotel[];
  findHotel(hotelId: string): SandboxHotel | undefined;
};

/** Generates `hotelCount` fictional hotels for any place, deterministically from its id. */
export function createCatalogue(atlas: Atlas, hotelCount: number): Catalogue {
  const hotelsByPlaceId = new LRUCache<string, SandboxHotel[]>({ max: CACHED_PLACE_COUNT });

  function listHotels(placeId: string): SandboxHotel[] {
    const place = atlas.findPlace(placeId);
    if (!place) return [];
    const hotels = hotelsByPlaceId.get(place.id) ?? generateHotels(atlas, place, hotelCount);
    hotelsByPlaceId.set(place.id, hotels);
    return hotels;
  }

  return {
    listHotels,
    findHotel(hotelId) {
      const [placeId = ''] = hotelId.split('~');
      return listHotels(placeId).find(({ content }) => content.id === hotelId);
    },
  };
}

function generateHotels(atlas: Atlas, place: Place, hotelCount: number): SandboxHotel[] {
  const areas = listAreas(atlas, place);
  const currency = selectCurrency(atlas.findCountry(place.country)?.currency?.code);
  const nameOffset = createRandom(place.id).below(NAME_STEMS.length * NAME_PATTERNS.length);

  return Array.from({ length: hotelCount }, (_, index) => {
    const id = `${place.id}~${index}`;
    const random = createRandom(id);
    const { stars, nightlyUsd } = getCyclic(HOTEL_CLASSES, index);
    const name = getCyclic(NAME_PATTERNS, nameOffset + index).replace(
      '#',
      getCyclic(NAME_STEMS, nameOffset + index),
    );
    return {
      content: generateContent({ id, name, stars }, place, getCyclic(areas, index), random),
      currency,
      country: place.country,
      nightlyUsd: nightlyUsd * getPriceLevel(place.country) * random.between(0.8, 1.25),
    };
  });
}

/** A good base is listed twice, so that it gets twice the hotels. */
function listAreas(atlas: Atlas, place: Place): Area[] {
  const neighbourhoods = atlas.findGuide(place.id)?.areas ?? [];
  if (neighbourhoods.length > 0)
    return [...neighbourhoods.filter(({ isGoodBase }) => isGoodBase), ...neighbourhoods];

  const centre = { lat: place.lat, lng: place.lng, name: `Central ${place.name}`, about: '' };
  const towns = atlas.townsNear(place, NEARBY_TOWN_KM).filter(({ id }) => id !== place.id);
  return [centre, ...towns.flatMap((town) => [centre, { ...town, about: '' }])];
}

function generateContent(
  identity: Pick<Hotel, 'id' | 'name' | 'stars'>,
  place: Place,
  area: Area,
  random: Random,
): Hotel {
  const { stars } = identity;
  const style = random.pick(BUILDING_STYLES);
  const rating = Number((6.6 + stars * 0.35 + random.between(0, 1.4)).toFixed(1));
  const amenities = amenitySchema.options.filter(
    (amenity) => amenity === 'wifi' || random.chance(stars * 0.15 - 0.05),
  );
  const photos = generatePhotos(style, amenities, random);
  const addOffset = (degrees: number): number =>
    Number((degrees + random.between(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES)).toFixed(5));
  return {
    ...identity,
    rating,
    reviewCount: 24 + Math.round(random.next() ** 2 * 2400),
    areaName: area.name,
    lat: addOffset(area.lat),
    lng: addOffset(area.lng),
    photoId: photos[0]?.id ?? null,
    amenities,
    isSandbox: true,
    address: `${1 + random.below(120)} ${random.pick(STREET_NAMES)}, ${area.name}, ${place.name}`,
    description:
      `${random.pick(BUILDING_DESCRIPTIONS[style])} ${area.about && `${area.name}: ${area.about}`}`.trim(),
    timeZone: place.timeZone,
    checkInTime: '15:00',
    checkOutTime: '11:00',
    photos,
    reviews: generateReviews(rating, area.name, random),
  };
}

/** The list is rotated, so that search results lead with different scenes. */
function generatePhotos(style: Scene, amenities: Amenity[], random: Random): Hotel['photos'] {
  const variant = random.below(1000);
  const createPhoto = (scene: Scene, caption: string): Hotel['photos'][number] => ({
    id: getPictureId(scene, variant),
    caption,
  });
  const photos = [
    createPhoto(style, 'The hotel from the street'),
    createPhoto('double', 'A double room'),
    amenities.includes('pool')
      ? createPhoto('pool', 'The pool')
      : createPhoto('terrace', 'The roof terrace'),
    createPhoto('lounge', 'The lounge'),
    createPhoto('twin', 'A twin room'),
  ];
  const firstIndex = random.pick([0, 0, 0, 1, 2, 2, 3]);
  return photos.map((_, index) => getCyclic(photos, firstIndex + index));
}

function generateReviews(meanRating: number, areaName: string, random: Random): Review[] {
  const today = new Date().toISOString().slice(0, 10);
  const offset = random.below(REVIEW_AUTHORS.length);
  return Array.from({ length: LISTED_REVIEW_COUNT }, (_, index) => {
    const rating = Math.min(10, Math.round(meanRating + random.between(-1.4, 1.4)));
    return {
      author: getCyclic(REVIEW_AUTHORS, offset + index * 3),
      date: addDays(today, -(5 + index * 30 + random.below(25))),
      rating,
      text: getCyclic(rating >= 9 ? POSITIVE_REVIEWS : MIXED_REVIEWS, offset + index).replace(
        '#',
        areaName,
      ),
    };
  });
}
