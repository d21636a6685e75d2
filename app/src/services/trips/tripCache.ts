import { type Trip, type TripDetail, tripSchema } from '@daymark/core/trips/trip';

import { tripFormat, tripListFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';
import { forgetTripExtras } from '@/storage/tripExtras';

export type CachedTrips = {
  list: Record<string, Trip>;
  /** The server's copies of the trips that have been opened or fetched since the app started. */
  details: Record<string, TripDetail>;
};

export type TripCache = {
  contents: () => CachedTrips;
  /** Reads a trip from the device. Plans are large, so none is read before it is needed. */
  open: (tripId: string) => void;
  acceptDetail: (trip: TripDetail) => void;
  acceptList: (trips: Trip[]) => void;
  forget: (tripId: string) => void;
};

/** The newest copies that the server has sent. An older copy never replaces a newer one. */
export function createTripCache(userId: string, onChange: () => void): TripCache {
  const listStore = openStore(tripListFormat, userId);
  const detailStore = openStore(tripFormat, userId);
  const list = new Map(listStore.readAll().map((trip) => [trip.id, trip]));
  const details = new Map<string, TripDetail>();
  const forgotten = new Set<string>();

  function putInList(trip: Trip, cachedOffline: boolean): void {
    const summary = tripSchema.parse({ ...trip, cachedOffline });
    list.set(trip.id, summary);
    listStore.write(trip.id, summary);
  }

  return {
    contents: () => ({ list: Object.fromEntries(list), details: Object.fromEntries(details) }),
    open: (tripId) => {
      const summary = list.get(tripId);
      if (!summary || details.has(tripId)) return;
      const stored = detailStore.read(tripId);
      if (stored) details.set(tripId, stored);
      else putInList(summary, false);
      onChange();
    },
    acceptDetail: (trip) => {
      if (
        forgotten.has(trip.id) ||
        isNewer(details.get(trip.id) ?? detailStore.read(trip.id), trip)
      )
        return;
      details.set(trip.id, trip);
      const isSaved = detailStore.write(trip.id, trip);
      if (!isNewer(list.get(trip.id), trip)) putInList(trip, isSaved && trip.days.length > 0);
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
