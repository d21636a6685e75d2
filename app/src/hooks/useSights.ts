import type { Sight } from '@daymark/core/places/venue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

/** A place's sights from its guide, best first. */
export function useSights(placeId: string): UseQueryResult<Sight[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['sights', placeId],
    queryFn: async () => (await api.listSights({ params: { id: placeId }, query: {} })).sights,
    staleTime: Infinity,
  });
}
