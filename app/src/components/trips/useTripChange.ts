import type { ChangePreview, LeftOutAnswer, TripChange } from '@daymark/core/bookings/tripChange';
import type { TripDetail } from '@daymark/core/trips/trip';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { tripLibraryAtom } from '@/atoms/trips';
import { useTripInStep } from '@/hooks/useTripInStep';
import { useApi } from '@/providers/ServicesProvider';
import { isRefusal } from '@/services/api/problem';
import { haptics } from '@/services/haptics';

type TripChangeState = {
  preview: ChangePreview | undefined;
  previewError: unknown;
  saveError: unknown;
  isSaving: boolean;
  reloadPreview: () => void;
  saveChange: (answers: LeftOutAnswer[]) => void;
};

/** Previews `change` on the server, after any queued edits have reached it, and saves it on request. */
export function useTripChange(
  tripId: string,
  change: TripChange,
  onSaved: (trip: TripDetail) => void,
): TripChangeState {
  const api = useApi();
  const library = useAtomValue(tripLibraryAtom);
  const { sendEdits } = useTripInStep(tripId);
  const params = { id: tripId };

  const previewQuery = useQuery({
    queryKey: ['trip-change', tripId, change],
    queryFn: async () => {
      await sendEdits();
      return api.previewTripChange({ params, body: change });
    },
    gcTime: 0,
    staleTime: Infinity,
  });

  const saveMutation = useMutation({
    mutationFn: (answers: LeftOutAnswer[]) =>
      api.changeTrip({ params, body: { ...change, answers } }),
    onSuccess: (trip) => {
      library?.acceptDetail(trip);
      haptics.succeed();
    },
    onError: (error) => {
      if (isRefusal(error, 'plan_changed')) void previewQuery.refetch();
    },
  });

  return {
    preview: previewQuery.data,
    previewError: previewQuery.error,
    saveError: saveMutation.error,
    isSaving: saveMutation.isPending,
    reloadPreview: () => void previewQuery.refetch(),
    saveChange: (answers) => {
      if (!saveMutation.isPending)
        saveMutation.mutate(answers, { onSuccess: (trip) => onSaved(trip) });
    },
  };
}
