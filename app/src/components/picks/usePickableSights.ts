import type { ApiClient } from '@daymark/core/api/endpoints';
import type { Place } from '@daymark/core/places/place';
import type { Sight } from '@daymark/core/places/venue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

export type PickableSight = Sight & { isDayTrip: boolean };

/** A place's own sights, best first, and then those of its day trips. */
export function usePickableSights({ id }: Place): UseQueryResult<PickableSight[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['pickable-sights', id],
    queryFn: () => fetchPickableSights(api, id),
    staleTime: Infinity,
  });
}

async function fetchPickableSights(api: ApiClient, id: string): Promise<PickableSight[]> {
  const [local, dayTrips] = await Promise.all([
    api.listSights({ params: { id }, query: {} }),
    api.listDayTripSights({ params: { id } }),
  ]);
  return [
    ...local.sights.map((sight) => ({ ...sight, isDayTrip: false })),
    ...dayTrips.sights.map((sight) => ({ ...sight, isDayTrip: true })),
  ];
}
