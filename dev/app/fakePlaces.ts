import type { ApiClient } from '@daymark/core/api/endpoints';
import { type Place, placeSchema } from '@daymark/core/places/place';
import type { RouteArea } from '@daymark/core/places/route';

import { matchesSearch } from '@/lib/search';

import { coimbra, lisbonSights, sampleDestinations, samplePlaces } from './sampleGuide';
import { found } from './world';

const allDestinations = [...sampleDestinations, coimbra];

export const fakePlaces: Partial<ApiClient> = {
  searchPlaces: async ({ query }) => ({
    places: samplePlaces.filter(({ name }) => matchesSearch(query.q, [name])),
    area: findRouteArea(query.q),
  }),
  getPlace: async ({ params }) => ({ ...placeWithId(params.id), areas: [], nearbyGuides: [] }),
  listSights: async ({ params }) => ({
    sights: params.id === 'lisbon' ? lisbonSights : [],
  }),
  listDayTripSights: async () => ({ sights: [] }),
  listDestinations: async () => ({ destinations: samplePlaces.filter(({ guide }) => guide) }),
  getDestination: async ({ params }) => found(allDestinations.find(({ id }) => id === params.id)),
  suggestDestinations: async ({ body }) => ({
    suggestions: allDestinations.map((destination) => ({
      ...placeSchema.parse(destination),
      reason: destination.expect,
    })),
    criteria: [body.text],
    caveat: null,
  }),
};

function findRouteArea(name: string): RouteArea | undefined {
  const stops = allDestinations
    .filter(({ countryName }) => countryName === name)
    .map((destination) => ({
      place: placeSchema.parse(destination),
      nights: destination.nights[0],
    }));
  return stops.length > 1 ? { name, stops } : undefined;
}

export function placeWithId(placeId: string): Place {
  return found(samplePlaces.find(({ id }) => id === placeId));
}
