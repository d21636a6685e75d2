import { editQueueFormat, tripFormat, tripListFormat } from '@/storage/formats';
import { openStore, type StoreFormat } from '@/storage/store';

import { createTripCache } from './tripCache';

/** Gives a guest's trips and unsent edits on this device to their account. Safe to repeat. */
export function handOverTrips(guestId: string, accountId: string): void {
  function move<Value>(format: StoreFormat<Value>, keyOf: (value: Value) => string): void {
    const from = openStore(format, guestId);
    const to = openStore(format, accountId);
    for (const value of from.readAll()) {
      if (to.write(keyOf(value), value)) from.remove(keyOf(value));
    }
  }
  // First what the server cannot send again, in case the device is nearly full.
  move(editQueueFormat, ({ key }) => key);
  move(tripFormat, ({ id }) => id);
  move(tripListFormat, ({ id }) => id);
}

/** Removes a user's trips from this device, with all that is kept beside them. */
export function eraseTrips(userId: string): void {
  const cache = createTripCache(userId, () => undefined);
  Object.keys(cache.contents().list).forEach((id) => cache.forget(id));
  const queue = openStore(editQueueFormat, userId);
  queue.readAll().forEach(({ key }) => queue.remove(key));
}
