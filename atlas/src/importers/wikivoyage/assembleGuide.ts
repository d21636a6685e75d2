import { distanceKm } from '@daymark/core/geo/point';
import { TAXI_TRANSPORT } from '@daymark/core/geo/travel';
import type { Region } from '@daymark/core/places/destination';
import type { Hours } from '@daymark/core/places/hours';
import type { Place } from '@daymark/core/places/place';
import type { Eatery, Sight, Venue } from '@daymark/core/places/venue';
import { foldText } from '@daymark/core/text';

import type { Guide } from '../../guides/guide';
import { parseHours } from '../../guides/parseHours';
import { classifySight } from './classifySight';
import type { Listing } from './parseArticle';
import { parseListingHours } from './parseListingHours';

const MIN_SIGHT_COUNT = 5;
const MAX_SIGHT_COUNT = 80;
const MAX_EATERY_COUNT = 40;
const MAX_DISTANCE_KM = 30;
const FAME_BY_RANK = [4, 4, 4, 3, 3, 3, 3, 3, 3, 3];
const DEFAULT_FAME = 2;
/** Excludes "Free for children, adults €10". */
const FREE_PRICE = /^free\b\D*$/i;
const LONG_TERM_CLOSURE =
  /\b(permanently|temporarily|currently) closed|\bclosed (permanently|temporarily|indefinitely|until|for (renovation|restoration|refurbishment|repair))/i;

/** Narrow hours for listings that state none. Such venues are flagged, and plans say to check. */
const ASSUMED_HOURS = {
  outdoor: parseHours('09:00-18:00'),
  indoor: parseHours('Tu-Su 10:00-16:00; Jan 1,Dec 25 off'),
  eatery: parseHours('Tu-Su 12:00-14:30,18:30-22:00; Jan 1,Dec 25 off'),
};

/** Returns undefined if fewer than MIN_SIGHT_COUNT sights are usable. */
export function assembleGuide(
  place: Place,
  region: Region,
  listings: Listing[],
): Guide | undefined {
  const listingsByName = new Map(listings.map((listing) => [foldText(listing.name), listing]));
  const rankedListings = [...listingsByName.values()]
    .filter((listing) => distanceKm(listing, place) <= MAX_DISTANCE_KM)
    .filter(
      ({ name, hours, description }) => !LONG_TERM_CLOSURE.test(`${name} ${hours} ${description}`),
    )
    .sort((left, right) => right.prominence - left.prominence);

  const sights = rankedListings
    .flatMap((listing) => (listing.type === 'eat' ? [] : (createSight(place, listing) ?? [])))
    .slice(0, MAX_SIGHT_COUNT)
    .map((sight, rank) => ({ ...sight, fame: FAME_BY_RANK[rank] ?? DEFAULT_FAME }));
  if (sights.length < MIN_SIGHT_COUNT) return undefined;

  const { name, lat, lng } = place;
  return {
    place: { ...place, guide: 'short' },
    aliases: [],
    region,
    categories: ['city'],
    rhythm: 'city',
    tagline: '',
    expect: '',
    highlights: [],
    bestMonths: [],
    nights: [1, 3],
    climate: [],
    transport: TAXI_TRANSPORT,
    transportAdvice: `Daymark does not know the public transport of ${name}, so the plan assumes walking and taxis.`,
    areas: [{ id: getAreaId(place), name, aliases: [], lat, lng, about: '', isGoodBase: true }],
    hubs: [],
    dishes: [],
    sights,
    eateries: rankedListings
      .filter(({ type }) => type === 'eat')
      .slice(0, MAX_EATERY_COUNT)
      .map((listing) => createEatery(place, listing)),
    dayTrips: [],
  };
}

function createSight(place: Place, listing: Listing): Omit<Sight, 'fame'> | undefined {
  const profile = classifySight(listing);
  if (!profile) return undefined;
  const isOutdoor = profile.setting === 'outdoor';
  return {
    kind: 'sight',
    ...createVenueFields(place, listing, isOutdoor ? ASSUMED_HOURS.outdoor : ASSUMED_HOURS.indoor),
    ...profile,
    price: FREE_PRICE.test(listing.price) ? 0 : 1,
    needsDaylight: isOutdoor,
    effort: 'easy',
    about: listing.description,
  };
}

function createEatery(place: Place, listing: Listing): Eatery {
  return {
    kind: 'eatery',
    ...createVenueFields(place, listing, ASSUMED_HOURS.eatery),
    price: 2,
    tip: listing.description || undefined,
    cuisines: [],
    serves: /caf[eé]|coffee|bakery|ice cream/i.test(listing.name) ? ['snack'] : ['lunch', 'dinner'],
    diets: [],
  };
}

function createVenueFields(
  place: Place,
  listing: Listing,
  assumedHours: Hours,
): Omit<Venue, 'kind' | 'price'> {
  const { name, alias, lat, lng, pageTitle } = listing;
  const statedHours = parseListingHours(listing.hours);
  const pagePath = pageTitle.replaceAll(' ', '_').split('/').map(encodeURIComponent).join('/');
  return {
    id: `${place.id}:${foldText(name).replaceAll(' ', '-')}`,
    name,
    aliases: alias ? [alias] : [],
    lat,
    lng,
    areaId: getAreaId(place),
    areaName: place.name,
    hours: statedHours ?? assumedHours,
    bookAhead: 'no',
    children: 'fine',
    why: 'Listed on Wikivoyage',
    source: {
      kind: 'wikivoyage',
      url: `https://en.wikivoyage.org/wiki/${pagePath}`,
      hasAssumedHours: !statedHours,
    },
  };
}

function getAreaId({ id }: Place): string {
  return `${id}:_centre`;
}
