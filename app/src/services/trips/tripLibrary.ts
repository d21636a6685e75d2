import type { ApiClient } from '@daymark/core/api/endpoints';
import { groupTrips } from '@daymark/core/trips/timeline';
import type { Trip, TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { isRefusal, problemOf } from '@/services/api/problem';
import type { Ticket } from '@/services/attachments/ticket';
import { createTicketLibrary, type TicketLibrary } from '@/services/attachments/ticketLibrary';
import { editQueueFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';

import type { QueuedChange } from './changes';
import { createEditQueue, type EditQueue } from './editQueue';
import { type TripsSnapshot, withPendingEdits } from './snapshot';
import { createTripCache, type TripCache } from './tripCache';

type LibraryOptions = {
  userId: string;
  api: ApiClient;
  onChange: (snapshot: TripsSnapshot) => void;
  onRefused: (error: unknown) => void;
  onUploadRefused: (ticket: Ticket, reason: string) => void;
};

export type TripLibrary = Pick<TripCache, 'open' | 'acceptDetail'> & {
  queue: EditQueue;
  tickets: TicketLibrary;
  /** The device's copy of a trip, with pending edits applied. */
  readTrip: (tripId: string) => TripDetail | undefined;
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
  onUploadRefused,
}: LibraryOptions): TripLibrary {
  let isOpen = true;
  const tickets = createTicketLibrary({
    userId,
    api,
    findTripId,
    onChange: publish,
    onTrip: (trip) => cache.acceptDetail(trip),
    onUploadRefused,
  });
  const cache = createTripCache({ userId, tickets, onChange: publish });
  const queueStore = openStore(editQueueFormat, userId);
  const queue = createEditQueue({
    store: {
      ...queueStore,
      write: (key, entry) =>
        cache.writeWithEviction(entry.change.tripId, () => queueStore.write(key, entry)),
    },
    send,
    now: () => Date.now(),
    newKey: randomUUID,
    onChange: publish,
    onRefused,
  });

  function publish(): void {
    if (isOpen)
      onChange({ ...cache.contents(), pending: queue.pending(), tickets: tickets.list() });
  }

  function findTripId(bookingId: string): string | undefined {
    return Object.values(cache.contents().details).find(({ bookings, stays }) =>
      [...bookings, ...stays].some(({ id }) => id === bookingId),
    )?.id;
  }

  function readTrip(tripId: string): TripDetail | undefined {
    const serverCopy = cache.readDetail(tripId);
    return serverCopy && withPendingEdits(serverCopy, queue.pending());
  }

  async function send({ key, change }: QueuedChange, ageMs: number): Promise<void> {
    const params = { id: change.tripId };
    if (change.kind === 'edit') {
      const trip = await api.editPlan({ params, body: { key, ageMs, edits: change.edits } });
      // A response that arrives after sign-out must not put the trip back on the device.
      if (isOpen) cache.acceptDetail(trip);
      return;
    }
    await api.deleteTrip({ params }).catch(ignoreMissing);
    cache.forget(change.tripId);
  }

  async function refreshTrip(id: string): Promise<TripDetail> {
    try {
      const trip = await api.getTrip({ params: { id } });
      if (isOpen) cache.acceptDetail(trip);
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
    await downloadUpcomingTrips();
    return trips;
  }

  /** Soonest first. A trip that the server cannot serve does not block the others. */
  async function downloadUpcomingTrips(): Promise<void> {
    const { upcoming } = groupTrips(Object.values(cache.contents().list), new Date());
    const errors: unknown[] = [];
    for (const { id, status, cachedOffline } of upcoming) {
      if (!isOpen || status !== 'ready' || cachedOffline) continue;
      try {
        await refreshTrip(id).catch(ignoreMissing);
      } catch (error) {
        const { kind } = problemOf(error);
        if (kind !== 'unavailable' && kind !== 'bad-reply') throw error;
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  publish();
  void queue.drain();
  return {
    open: cache.open,
    acceptDetail: cache.acceptDetail,
    queue,
    tickets,
    readTrip,
    refreshTrip,
    refreshAll,
    close: () => {
      isOpen = false;
      queue.stop();
      tickets.close();
    },
  };
}

function ignoreMissing(error: unknown): void {
  if (!isRefusal(error, 'not_found')) throw error;
}
