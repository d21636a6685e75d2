import type { ReplyOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

/** A place with its neighbourhoods or, if it has no guide, the guides within reach. */
export function usePlace(id: string): UseQueryResult<ReplyOf<typeof endpoints.getPlace>> {
  const api = useApi();
  return useQuery({
    queryKey: ['place', id],
    queryFn: () => api.getPlace({ params: { id } }),
    staleTime: Infinity,
  });
}
