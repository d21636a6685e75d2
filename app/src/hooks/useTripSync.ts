import type { Trip } from '@daymark/core/trips/trip';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { isBuildingAtom, tripLibraryAtom } from '@/atoms/trips';
import { userAtom } from '@/atoms/user';

const POLL_MS = 1500;

export const TRIPS_KEY = ['trips'];

/** Keeps the list of trips current, and the upcoming ones on the device. */
export function useTripSync(): UseQueryResult<Trip[]> {
  const user = useAtomValue(userAtom);
  const library = useAtomValue(tripLibraryAtom);
  const isBuilding = useAtomValue(isBuildingAtom);
  return useQuery({
    queryKey: [...TRIPS_KEY, user?.id],
    queryFn: library ? library.refreshAll : skipToken,
    refetchInterval: isBuilding && POLL_MS,
  });
}
