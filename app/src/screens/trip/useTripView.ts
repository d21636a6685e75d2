import type { Place } from '@daymark/core/places/place';
import type { Stage, TripDetail } from '@daymark/core/trips/trip';
import { useAtom } from 'jotai';
import { useEffect } from 'react';

import { requestedTripAtom } from '@/atoms/builder';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTrip } from '@/hooks/useTrip';
import { useScreenTitle } from '@/navigation/useScreenTitle';
import { haptics } from '@/services/haptics';

/** A plan can be ready within a blink, so its finished checklist stays long enough to be read. */
const READY_PAUSE_MS = 900;

export type TripView =
  | { kind: 'ready' | 'failed'; trip: TripDetail }
  | { kind: 'building'; place: Place | undefined; title: string; stage: Stage | 'done' }
  | { kind: 'unloadable'; error: unknown; onRetry: () => void }
  | { kind: 'loading' | 'missing' | 'offline' };

export function useTripView(tripId: string): TripView {
  const { trip, isMissing, error, refresh } = useTrip(tripId);
  const isOnline = useIsOnline();
  const [requested, setRequested] = useAtom(requestedTripAtom);
  const awaitedPlace = requested?.id === tripId ? requested.place : undefined;
  const isJustBuilt =
    awaitedPlace !== undefined && trip?.status === 'ready' && !trip.generationFailed;
  useScreenTitle(trip?.title);

  useEffect(() => {
    if (!isJustBuilt) return undefined;
    haptics.succeed();
    const timer = setTimeout(() => setRequested(null), READY_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isJustBuilt, setRequested]);

  if (isMissing) return { kind: 'missing' };
  if (trip && (trip.status === 'generating' || isJustBuilt)) {
    return {
      kind: 'building',
      place: trip.places[0],
      title: trip.title,
      stage: isJustBuilt ? 'done' : (trip.stage ?? 'queued'),
    };
  }
  if (trip) return { kind: trip.status === 'failed' ? 'failed' : 'ready', trip };
  if (!isOnline) return { kind: 'offline' };
  if (error) return { kind: 'unloadable', error, onRetry: refresh };
  return awaitedPlace
    ? { kind: 'building', place: awaitedPlace, title: awaitedPlace.name, stage: 'queued' }
    : { kind: 'loading' };
}
