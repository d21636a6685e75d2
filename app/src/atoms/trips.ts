import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { type TripsSnapshot, visibleTrips } from '@/services/trips/snapshot';
import type { TripLibrary } from '@/services/trips/tripLibrary';

export const NO_TRIPS: TripsSnapshot = { list: {}, details: {}, pending: [], tickets: [] };

/** The current user's trips. Another user gets another library. */
export const tripLibraryAtom = atom<TripLibrary | null>(null);

export const tripsSnapshotAtom = atom(NO_TRIPS);

/** Keeps its identity while no summary changes, so that opening a trip does not re-render the list. */
export const tripListAtom = selectAtom(
  tripsSnapshotAtom,
  visibleTrips,
  (previous, next) =>
    previous.length === next.length && previous.every((trip, index) => trip === next[index]),
);

export const isBuildingAtom = atom((get) =>
  get(tripListAtom).some(({ status }) => status === 'generating'),
);
