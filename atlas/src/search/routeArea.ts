import type { RouteArea } from '@daymark/core/places/route';

import type { Atlas } from '../atlas';
import type { SearchResult } from './searchPlaces';

/** The first result may be the area itself, as Tuscany is. */
const LEADING_RESULT_COUNT = 2;
const MIN_STOP_COUNT = 2;
const MIN_STOP_NIGHTS = 2;

/** The country or region that a search names, if it has enough guides for a route. */
export function findRouteArea(
  atlas: Pick<Atlas, 'findGuide'>,
  results: SearchResult[],
): RouteArea | undefined {
  const bestPlace = results
    .slice(0, LEADING_RESULT_COUNT)
    .find(({ isAreaMatch }) => isAreaMatch)?.place;
  if (!bestPlace || bestPlace.country !== results[0]?.place.country) return undefined;

  const stops = results
    .filter(({ place }) => place.country === bestPlace.country)
    .flatMap(({ place }) => atlas.findGuide(place.id) ?? [])
    .map(({ place, nights: [minNights] }) => ({
      place,
      nights: Math.max(minNights, MIN_STOP_NIGHTS),
    }));
  if (stops.length < MIN_STOP_COUNT) return undefined;

  const isOneRegion = stops.every(({ place }) => place.regionName === bestPlace.regionName);
  return { name: (isOneRegion && bestPlace.regionName) || bestPlace.countryName, stops };
}
