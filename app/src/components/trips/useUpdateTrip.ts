import type { TripDetail, TripUpdate } from '@daymark/core/trips/trip';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { tripLibraryAtom } from '@/atoms/trips';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { showErrorToast } from '@/services/toasts';

/** Renames, archives or restores a trip. A failure is shown in a toast. */
export function useUpdateTrip(tripId: string): UseMutationResult<TripDetail, Error, TripUpdate> {
  const api = useApi();
  const library = useAtomValue(tripLibraryAtom);
  return useMutation({
    mutationFn: (body: TripUpdate) => api.updateTrip({ params: { id: tripId }, body }),
    onSuccess: (trip) => library?.acceptDetail(trip),
    onError: (error) => showErrorToast(describeError(error)),
  });
}
