import type { ApiClient } from '@daymark/core/api/endpoints';
import type { Place } from '@daymark/core/places/place';
import type { Sight } from '@daymark/core/places/venue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

/** What can be picked at a stop, best first. A place with no guide borrows from those a day trip away. */
export function useSightsInReach(place: Place): UseQueryResult<Sight[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['sights-in-reach', place.id],
    queryFn: () => (place.guide ? fetchOwn(api, place) : fetchNearby(api, place)),
    staleTime: Infinity,
  });
}

async function fetchOwn(api: ApiClient, { id }: Place): Promise<Sight[]> {
  return (await api.listSights({ params: { id }, query: {} })).sights;
}

async function fetchNearby(api: ApiClient, { id }: Place): Promise<Sight[]> {
  const { nearbyGuides } = await api.getPlace({ params: { id } });
  const lists = await Promise.all(
    nearbyGuides.map(async (town) =>
      (await fetchOwn(api, town)).map((sight) => ({ ...sight, areaName: town.name })),
    ),
  );
  return lists.flat().sort((one, other) => other.fame - one.fame);
}
