import { atom } from 'jotai';

import { type TripsSnapshot, visibleTrips } from '@/services/trips/snapshot';
import type { TripLibrary } from '@/services/trips/tripLibrary';

export const NO_TRIPS: TripsSnapshot = { list: {}, details: {}, pending: [], tickets: [] };

/** The current user's trips. Another user gets another library. */
export const tripLibraryAtom = atom<TripLibrary | null>(null);

export const tripsSnapshotAtom = atom(NO_TRIPS);

export const tripListAtom = atom((get) => visibleTrips(get(tripsSnapshotAtom)));

export const isBuildingAtom = atom((get) =>
  get(tripListAtom).some(({ status }) => status === 'generating'),
);
