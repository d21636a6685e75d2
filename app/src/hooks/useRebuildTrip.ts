import type { Trip } from '@daymark/core/trips/trip';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';

import { requestedTripAtom } from '@/atoms/builder';
import { tripLibraryAtom } from '@/atoms/trips';
import { useApi } from '@/providers/ServicesProvider';

import { usePlanGates } from './usePlanGates';
import { QUOTA_KEY } from './useQuota';
import { useTripInStep } from './useTripInStep';

type Rebuild = { rebuild: () => void; isRebuilding: boolean; error: unknown };

export function useRebuildTrip({ id, places: [place] }: Trip, onStarted?: () => void): Rebuild {
  const api = useApi();
  const queryClient = useQueryClient();
  const { sendEdits } = useTripInStep(id);
  const { openGateForError } = usePlanGates();
  const library = useAtomValue(tripLibraryAtom);
  const setRequestedTrip = useSetAtom(requestedTripAtom);
  // Kept until the server is known to have it, so that trying again after a lost reply spends one plan.
  const [requestKey, setRequestKey] = useState(randomUUID);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async () => {
      // Queued edits refer to items that the new plan replaces, so they are sent first.
      await sendEdits();
      await api.regenerateTrip({ params: { id }, body: { requestKey } });
      await library?.refreshTrip(id);
    },
    onSuccess: () => {
      setRequestKey(randomUUID());
      setRequestedTrip(place ? { id, place } : null);
      void queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
      onStarted?.();
    },
  });

  async function handleError(failure: Error): Promise<void> {
    if (await openGateForError(failure)) reset();
  }

  return {
    rebuild: () => mutate(undefined, { onError: (failure) => void handleError(failure) }),
    isRebuilding: isPending,
    error,
  };
}
