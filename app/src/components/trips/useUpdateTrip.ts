import type { TripDetail, TripUpdate } from '@daymark/core/trips/trip';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { tripLibraryAtom } from '@/atoms/trips';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { showErrorToast, showUndoToast } from '@/services/toasts';
import { tripsWords } from '@/words/trips';

/** Renames, archives or restores a trip. A failure is shown in a toast. */
export function useUpdateTrip(tripId: string): UseMutationResult<TripDetail, Error, TripUpdate> {
  const api = useApi();
  const library = useAtomValue(tripLibraryAtom);
  const mutation = useMutation({
    mutationFn: (body: TripUpdate) => api.updateTrip({ params: { id: tripId }, body }),
    onSuccess: (trip, { isArchived }) => {
      library?.acceptDetail(trip);
      if (isArchived) showUndoToast(tripsWords.archivedToast(trip.title), restoreTrip);
    },
    onError: (error) => showErrorToast(describeError(error)),
  });

  function restoreTrip(): void {
    mutation.mutate({ isArchived: false });
  }

  return mutation;
}
