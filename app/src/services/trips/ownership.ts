import { getFileName } from '@/services/attachments/ticket';
import { crashReports } from '@/services/crashReports/crashReports';
import { openFileStore } from '@/services/files/fileStore';
import {
  bookedStaysFormat,
  editQueueFormat,
  ticketFormat,
  tripFormat,
  tripListFormat,
} from '@/storage/formats';
import { openStore, type StoreFormat } from '@/storage/store';
import { forgetTripExtras } from '@/storage/tripExtras';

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
  move(ticketFormat, ({ id }) => id);
  move(tripFormat, ({ id }) => id);
  move(tripListFormat, ({ id }) => id);
}

/** Removes a user's trips from this device, with all that is kept beside them. */
export function eraseTrips(userId: string): void {
  const files = openFileStore();
  for (const ticket of openStore(ticketFormat, userId).readAll()) {
    files.remove(getFileName(ticket)).catch(crashReports.record);
  }
  for (const tripId of openStore(tripListFormat, userId).listKeys()) forgetTripExtras(tripId);
  for (const format of [
    ticketFormat,
    bookedStaysFormat,
    editQueueFormat,
    tripFormat,
    tripListFormat,
  ]) {
    const store = openStore<unknown>(format, userId);
    for (const key of store.listKeys()) store.remove(key);
  }
}
