import type { ApiClient } from '@daymark/core/api/endpoints';
import type { Place } from '@daymark/core/places/place';

import { matchesSearch } from '@/lib/search';

import { sampleDestinations, samplePlaces } from './sampleGuide';
import { found } from './world';

export const fakePlaces: Partial<ApiClient> = {
  searchPlaces: async ({ query }) => ({
    places: samplePlaces.filter(({ name }) => matchesSearch(query.q, [name])),
  }),
  getPlace: async ({ params }) => ({ ...placeWithId(params.id), areas: [], nearbyGuides: [] }),
  listSights: async ({ params }) => ({
    sights: sampleDestinations.find(({ id }) => id === params.id)?.topSights ?? [],
  }),
  listDayTripSights: async () => ({ sights: [] }),
  listDestinations: async () => ({ destinations: samplePlaces.filter(({ guide }) => guide) }),
};

export function placeWithId(placeId: string): Place {
  return found(samplePlaces.find(({ id }) => id === placeId));
}
