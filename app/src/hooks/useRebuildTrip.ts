import type { Trip } from '@daymark/core/trips/trip';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';

import { requestedTripAtom } from '@/atoms/builder';
import { tripLibraryAtom } from '@/atoms/trips';
import { useApi } from '@/providers/ServicesProvider';

type Rebuild = { rebuild: () => void; isRebuilding: boolean; error: unknown };

export function useRebuildTrip({ id, places: [place] }: Trip): Rebuild {
  const api = useApi();
  const library = useAtomValue(tripLibraryAtom);
  const setRequestedTrip = useSetAtom(requestedTripAtom);
  // Kept until the server is known to have it, so that trying again after a lost reply spends one plan.
  const [requestKey, setRequestKey] = useState(randomUUID);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await api.regenerateTrip({ params: { id }, body: { requestKey } });
      await library?.refreshTrip(id);
    },
    onSuccess: () => {
      setRequestKey(randomUUID());
      setRequestedTrip(place ? { id, place } : null);
    },
  });

  return { rebuild: () => mutate(), isRebuilding: isPending, error };
}
