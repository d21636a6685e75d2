import type { Amenity } from './amenities';
import type { HotelResult } from './hotel';

export type HotelSort = 'recommended' | 'price' | 'rating' | 'distance' | 'luxury';

export type HotelFilters = {
  /** In major units of the results' currency. */
  maxNightlyPrice?: number;
  minStars?: number;
  minRating?: number;
  hasFreeCancellation?: boolean;
  hasBreakfast?: boolean;
  amenities?: Amenity[];
};

/** A rating is shrunk towards this prior, so that a few perfect reviews do not outrank many good ones. */
const PRIOR = { rating: 7.5, reviewCount: 30 };
/** The recommended order trades one rating point for this much travel, or for a doubled price. */
const MINUTES_PER_RATING_POINT = 6;
const RATING_POINTS_PER_STAR = 0.5;
const MINUTES_PER_CENTRE_KM = 3;

/** Results are ordered by ascending key. */
const SORT_KEYS: Record<HotelSort, (hotel: HotelResult) => number> = {
  recommended: (hotel) =>
    getTravelMinutes(hotel) / MINUTES_PER_RATING_POINT +
    Math.log2(getNightlyAmount(hotel)) -
    getWeightedRating(hotel) -
    hotel.stars * RATING_POINTS_PER_STAR,
  price: getNightlyAmount,
  rating: ({ rating }) => -(rating ?? 0),
  distance: getTravelMinutes,
  luxury: (hotel) => -(hotel.stars * 100 + getWeightedRating(hotel)),
};

export function filterHotels(hotels: HotelResult[], filters: HotelFilters): HotelResult[] {
  const { maxNightlyPrice = Infinity, minStars = 0, minRating = 0, amenities = [] } = filters;
  return hotels.filter(
    (hotel) =>
      getNightlyAmount(hotel) <= maxNightlyPrice &&
      hotel.stars >= minStars &&
      (hotel.rating ?? 0) >= minRating &&
      (hotel.hasFreeCancellation || !filters.hasFreeCancellation) &&
      (hotel.hasBreakfast || !filters.hasBreakfast) &&
      amenities.every((amenity) => hotel.amenities.includes(amenity)),
  );
}

export function sortHotels(hotels: HotelResult[], sort: HotelSort): HotelResult[] {
  const getKey = SORT_KEYS[sort];
  return [...hotels].sort((left, right) => getKey(left) - getKey(right));
}

function getNightlyAmount({ price }: HotelResult): number {
  return Number(price.nightly.amount);
}

function getTravelMinutes({ planDistance, centreKm }: HotelResult): number {
  return planDistance?.meanMinutes ?? centreKm * MINUTES_PER_CENTRE_KM;
}

function getWeightedRating({ rating, reviewCount }: HotelResult): number {
  const ratingSum = (rating ?? PRIOR.rating) * reviewCount + PRIOR.rating * PRIOR.reviewCount;
  return ratingSum / (reviewCount + PRIOR.reviewCount);
}
