import type { BookedStay } from '@daymark/core/hotels/checkout';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { tripLibraryAtom } from '@/atoms/trips';
import { userAtom } from '@/atoms/user';
import { QUOTA_KEY } from '@/hooks/useQuota';
import { useApi } from '@/providers/ServicesProvider';
import { bookedStaysFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';

const QUERY_KEY = 'booked-stays';
const STORE_KEY = 'all';
const POLL_INTERVAL_MS = 5000;

/** The user's booked stays. The last reply is kept on the device, so that they open offline. */
export function useBookedStays(): UseQueryResult<BookedStay[]> {
  const api = useApi();
  const user = useAtomValue(userAtom);
  return useQuery({
    queryKey: [QUERY_KEY, user?.id],
    queryFn: async ({ signal }) => {
      if (!user || user.tier === 'guest') return [];
      const { stays } = await api.listBookedStays({});
      // Signing out aborts the query and erases the store.
      if (!signal.aborted) openStore(bookedStaysFormat, user.id).write(STORE_KEY, stays);
      return stays;
    },
    initialData: () => (user ? openStore(bookedStaysFormat, user.id).read(STORE_KEY) : undefined),
    refetchInterval: ({ state }) => (state.data?.some(isInProgress) ? POLL_INTERVAL_MS : false),
    subscribed: useIsFocused(),
  });
}

/** Returns a function that caches a new or changed stay, and refreshes the trips and quota that depend on it. */
export function useCacheStay(): (stay: BookedStay) => void {
  const queryClient = useQueryClient();
  const userId = useAtomValue(userAtom)?.id;
  const library = useAtomValue(tripLibraryAtom);
  return useCallback(
    (stay) => {
      const queryKey = [QUERY_KEY, userId];
      queryClient.setQueryData<BookedStay[]>(queryKey, (stays = []) => [
        ...stays.filter(({ id }) => id !== stay.id),
        stay,
      ]);
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
      // If this fails, each trip is refreshed when it is next opened.
      library?.refreshAll().catch(() => undefined);
    },
    [queryClient, userId, library],
  );
}

export function isUpcomingStay({ status, checkOut }: BookedStay, today: string): boolean {
  return (status === 'confirmed' || status === 'pending') && checkOut >= today;
}

function isInProgress({ status, refund }: BookedStay): boolean {
  return status === 'pending' || refund?.status === 'requested';
}
