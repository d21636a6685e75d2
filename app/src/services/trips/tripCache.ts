import { type Trip, type TripDetail, tripSchema } from '@daymark/core/trips/trip';

import type { TicketLibrary } from '@/services/attachments/ticketLibrary';
import { tripFormat, tripListFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';
import { forgetTripExtras } from '@/storage/tripExtras';

import { listEvictionCandidates } from './eviction';

export type CachedTrips = {
  list: Record<string, Trip>;
  /** The server's copies of the trips that have been opened or fetched since the app started. */
  details: Record<string, TripDetail>;
};

export type TripCache = {
  contents: () => CachedTrips;
  /** Reads a trip from the device. Plans are large, so none is read before it is needed. */
  open: (tripId: string) => void;
  /** Like `open`, but returns the trip and does not notify subscribers. */
  readDetail: (tripId: string) => TripDetail | undefined;
  /** Retries `write` on a full device, evicting the plans that are needed less than `tripId`'s. */
  writeWithEviction: (tripId: string, write: () => boolean) => boolean;
  acceptDetail: (trip: TripDetail) => void;
  acceptList: (trips: Trip[]) => void;
  forget: (tripId: string) => void;
};

type TripCacheOptions = {
  userId: string;
  tickets: Pick<TicketLibrary, 'acceptTrip' | 'eraseTrip'>;
  onChange: () => void;
};

/** The newest copies that the server has sent. An older copy never replaces a newer one. */
export function createTripCache({ userId, tickets, onChange }: TripCacheOptions): TripCache {
  const listStore = openStore(tripListFormat, userId);
  const detailStore = openStore(tripFormat, userId);
  const list = new Map(listStore.readAll().map((trip) => [trip.id, trip]));
  const details = new Map<string, TripDetail>();
  const forgotten = new Set<string>();

  function putInList(trip: Trip, cachedOffline: boolean): void {
    const summary = tripSchema.parse({ ...trip, cachedOffline });
    const isPersisted = listStore.write(trip.id, summary);
    list.set(trip.id, { ...summary, cachedOffline: cachedOffline && isPersisted });
  }

  function readDetail(tripId: string): TripDetail | undefined {
    const trip = details.get(tripId) ?? detailStore.read(tripId);
    if (trip) details.set(tripId, trip);
    return trip;
  }

  function writeWithEviction(tripId: string, write: () => boolean): boolean {
    if (write()) return true;
    const storedIds = new Set(detailStore.listKeys());
    const candidates = listEvictionCandidates([...list.values()], tripId, new Date());
    for (const trip of candidates.filter(({ id }) => storedIds.has(id))) {
      detailStore.remove(trip.id);
      putInList(trip, false);
      if (write()) return true;
    }
    return false;
  }

  return {
    contents: () => ({ list: Object.fromEntries(list), details: Object.fromEntries(details) }),
    readDetail,
    writeWithEviction,
    open: (tripId) => {
      const summary = list.get(tripId);
      if (!summary) return;
      if (!readDetail(tripId)) putInList(summary, false);
      onChange();
    },
    acceptDetail: (trip) => {
      if (forgotten.has(trip.id) || isNewer(readDetail(trip.id), trip)) return;
      const isNewest = !isNewer(list.get(trip.id), trip);
      details.set(trip.id, trip);
      // Eviction ranks the trip by its entry in the list.
      if (isNewest) putInList(trip, false);
      const isSaved = writeWithEviction(
        trip.id,
        () => tickets.acceptTrip(trip) && detailStore.write(trip.id, trip),
      );
      if (isNewest && isSaved && trip.days.length > 0) putInList(trip, true);
      onChange();
    },
    acceptList: (trips) => {
      for (const trip of trips) {
        const known = list.get(trip.id);
        if (!forgotten.has(trip.id) && (!known || isNewer(trip, known))) putInList(trip, false);
      }
      onChange();
    },
    forget: (tripId) => {
      forgotten.add(tripId);
      if (!list.delete(tripId)) return;
      details.delete(tripId);
      tickets.eraseTrip(tripId);
      forgetTripExtras(tripId);
      detailStore.remove(tripId);
      listStore.remove(tripId);
      onChange();
    },
  };
}

function isNewer(one: Trip | undefined, other: Trip): boolean {
  return one !== undefined && one.revision > other.revision;
}
