import { idParamsSchema } from '@daymark/core/api/endpoint';
import type { TripDetail } from '@daymark/core/trips/trip';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useLayoutEffect, useMemo } from 'react';

import { tripLibraryAtom, tripsSnapshotAtom } from '@/atoms/trips';
import { isRefusal } from '@/services/api/problem';
import { isBeingDeleted, withPendingEdits } from '@/services/trips/snapshot';

const POLL_MS = 400;

type TripState = {
  trip: TripDetail | undefined;
  /** It was deleted, or was never this user's. */
  isMissing: boolean;
  error: unknown;
  refresh: () => void;
};

/** A trip as it is on the device, refreshed behind the scenes and polled while it is being built. */
export function useTrip(tripId: string): TripState {
  const library = useAtomValue(tripLibraryAtom);
  const { details, pending } = useAtomValue(tripsSnapshotAtom);
  const isId = idParamsSchema.safeParse({ id: tripId }).success;
  const serverCopy = isId ? details[tripId] : undefined;
  const trip = useMemo(
    () => serverCopy && withPendingEdits(serverCopy, pending),
    [serverCopy, pending],
  );

  const { error, refetch } = useQuery({
    queryKey: ['trip', tripId],
    queryFn: library && isId ? () => library.refreshTrip(tripId) : skipToken,
    refetchInterval: trip?.status === 'generating' && POLL_MS,
    gcTime: 0,
  });

  useLayoutEffect(() => library?.open(tripId), [library, tripId]);

  const isMissing =
    !library || !isId || isBeingDeleted(tripId, pending) || isRefusal(error, 'not_found');
  return { trip, isMissing, error, refresh: () => void refetch() };
}
