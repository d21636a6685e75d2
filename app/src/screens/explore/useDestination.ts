import type { Destination } from '@daymark/core/places/destination';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findDestination } from '@/lib/destinations';
import { useApi } from '@/providers/ServicesProvider';

/** A full guide's summary comes from the bundle, and a short guide's from the server. */
export function useDestination(id: string): UseQueryResult<Destination> {
  const api = useApi();
  return useQuery({
    queryKey: ['destination', id],
    queryFn: () => api.getDestination({ params: { id } }),
    initialData: findDestination(id),
    staleTime: Infinity,
  });
}
