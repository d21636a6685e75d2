import { findItem } from '@daymark/core/plan/day';
import { tripRequestSchema } from '@daymark/core/trips/request';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/services/api/problem';
import { type TripsSnapshot, withPendingEdits } from '@/services/trips/snapshot';
import { createTripLibrary } from '@/services/trips/tripLibrary';

import { placeWithId } from '../../../dev/app/fakePlaces';
import { queuedTrip, withSamplePlan } from '../../../dev/app/sampleTrip';
import { phone } from '../phone';

function startLibrary() {
  const { world } = phone.api;
  const request = tripRequestSchema.parse({
    placeId: 'lisbon',
    month: '2027-06',
    nights: 2,
    adults: 2,
  });
  const trip = withSamplePlan(queuedTrip(request, placeWithId('lisbon'), world.user.id));
  const snapshots: TripsSnapshot[] = [];
  const api = phone.api.connect(world.accessToken);
  const library = createTripLibrary({
    userId: world.user.id,
    api,
    onChange: (snapshot) => snapshots.push(snapshot),
    onRefused: () => undefined,
    onUploadRefused: () => undefined,
  });
  return { api, world, trip, library, snapshots };
}

describe('The trip library', () => {
  it('F11: never shows an earlier note again, whatever copies arrive', async () => {
    const { world, trip, library, snapshots } = startLibrary();
    world.trips.set(trip.id, trip);
    await library.refreshAll();
    const itemId = trip.days[0]!.items[0]!.id;
    const saveNote = (notes: string) =>
      library.queue.add({
        kind: 'edit',
        tripId: trip.id,
        edits: [{ op: 'update', itemId, changes: { notes } }],
        venues: [],
      });

    phone.api.delayMs = 100;
    saveNote('north gate');
    snapshots.length = 0;
    saveNote('north gate, bring ID');
    for (let reply = 0; reply < 2; reply += 1) {
      await jest.advanceTimersByTimeAsync(100);
      library.acceptDetail(trip);
    }

    const shown = snapshots.map(
      ({ details, pending }) =>
        findItem(withPendingEdits(details[trip.id]!, pending), itemId)!.notes,
    );
    expect(new Set(shown)).toEqual(new Set(['north gate, bring ID']));
    expect(findItem(world.trips.get(trip.id)!, itemId)!.notes).toBe('north gate, bring ID');
    expect(library.queue.pending()).toEqual([]);
  });

  it('keeps a trip that was built while an older list was on its way', async () => {
    const { trip, library, snapshots } = startLibrary();
    const listing = library.refreshAll();
    library.acceptDetail(trip);
    await listing;
    expect(Object.keys(snapshots.at(-1)!.list)).toEqual([trip.id]);
  });

  it('calls a trip saved only when its newest copy is on the device', async () => {
    const { world, trip, library, snapshots } = startLibrary();
    world.trips.set(trip.id, trip);
    await library.refreshAll();
    expect(snapshots.at(-1)!.list[trip.id]!.cachedOffline).toBe(true);

    world.trips.set(trip.id, { ...trip, revision: 9 });
    phone.isDiskFull = true;
    await library.refreshAll();
    expect(snapshots.at(-1)!.list[trip.id]!.cachedOffline).toBe(false);
    expect(snapshots.at(-1)!.details[trip.id]!.revision).toBe(9);
  });

  it('downloads the other trips when the server fails on one', async () => {
    const { api, world, trip, library, snapshots } = startLibrary();
    const otherId = randomUUID();
    world.trips.set(trip.id, trip).set(otherId, { ...trip, id: otherId });
    jest.spyOn(api, 'getTrip').mockRejectedValueOnce(new ApiError({ kind: 'unavailable' }));
    await expect(library.refreshAll()).rejects.toThrow('unavailable');
    expect(snapshots.at(-1)!.list[otherId]!.cachedOffline).toBe(true);
  });
});
