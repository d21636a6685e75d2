import type { ApiClient } from '@daymark/core/api/endpoints';
import { groupTrips } from '@daymark/core/trips/timeline';
import type { Trip, TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { isRefusal } from '@/services/api/problem';
import { editQueueFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';

import type { QueuedChange } from './changes';
import { createEditQueue, type EditQueue } from './editQueue';
import type { TripsSnapshot } from './snapshot';
import { createTripCache, type TripCache } from './tripCache';

type LibraryOptions = {
  userId: string;
  api: ApiClient;
  onChange: (snapshot: TripsSnapshot) => void;
  onRefused: (error: unknown) => void;
};

export type TripLibrary = Pick<TripCache, 'open' | 'acceptDetail'> & {
  queue: EditQueue;
  refreshTrip: (tripId: string) => Promise<TripDetail>;
  /** Fetches the list, and then every upcoming trip that is not yet on the device. */
  refreshAll: () => Promise<Trip[]>;
  close: () => void;
};

/** One user's trips on this device, kept in step with the server. */
export function createTripLibrary({
  userId,
  api,
  onChange,
  onRefused,
}: LibraryOptions): TripLibrary {
  let isOpen = true;
  const cache = createTripCache(userId, publish);
  const queue = createEditQueue({
    store: openStore(editQueueFormat, userId),
    send,
    now: () => Date.now(),
    newKey: randomUUID,
    onChange: publish,
    onRefused,
  });

  function publish(): void {
    if (isOpen) onChange({ ...cache.contents(), pending: queue.pending() });
  }

  async function send({ key, change }: QueuedChange, ageMs: number): Promise<void> {
    const params = { id: change.tripId };
    if (change.kind === 'edit') {
      cache.acceptDetail(await api.editPlan({ params, body: { key, ageMs, edits: change.edits } }));
      return;
    }
    await api.deleteTrip({ params }).catch(ignoreMissing);
    cache.forget(change.tripId);
  }

  async function refreshTrip(id: string): Promise<TripDetail> {
    try {
      const trip = await api.getTrip({ params: { id } });
      cache.acceptDetail(trip);
      return trip;
    } catch (error) {
      // Once another user has taken over, "not found" only means "not theirs".
      if (isOpen && isRefusal(error, 'not_found')) cache.forget(id);
      throw error;
    }
  }

  async function refreshAll(): Promise<Trip[]> {
    // A trip that is built while the list is on its way is not in it, and must stay.
    const gone = new Set(Object.keys(cache.contents().list));
    const { trips } = await api.listTrips({});
    if (!isOpen) return [];
    trips.forEach(({ id }) => gone.delete(id));
    gone.forEach((id) => cache.forget(id));
    cache.acceptList(trips);
    for (const trip of groupTrips(Object.values(cache.contents().list), new Date()).upcoming) {
      if (trip.status === 'ready' && !trip.cachedOffline)
        await refreshTrip(trip.id).catch(ignoreMissing);
    }
    return trips;
  }

  publish();
  void queue.drain();
  return {
    open: cache.open,
    acceptDetail: cache.acceptDetail,
    queue,
    refreshTrip,
    refreshAll,
    close: () => {
      isOpen = false;
      queue.stop();
    },
  };
}

function ignoreMissing(error: unknown): void {
  if (!isRefusal(error, 'not_found')) throw error;
}
