import { randomUUID } from 'expo-crypto';

import { eraseTrips } from '@/services/trips/ownership';
import { type TripsSnapshot, visibleTrips } from '@/services/trips/snapshot';
import { createTripLibrary } from '@/services/trips/tripLibrary';

import { seedTrip } from '../driver';
import { phone } from '../phone';
import {
  createBytes,
  deleteStoredFiles,
  listStoredFiles,
  seedAttachment,
  seedBooking,
} from '../ticketFixtures';

const PHOTO = { name: 'ticket.png', mime: 'image/png', bytes: createBytes('png') } as const;
const MAX_BACKOFF_MS = 30_000;
const UNDO_TIMEOUT_MS = 8000;

const flushTransfers = () => jest.advanceTimersByTimeAsync(0);

async function openLibrary() {
  const { world } = phone.api;
  let snapshot: TripsSnapshot;
  const onUploadRefused = jest.fn();
  const library = createTripLibrary({
    userId: world.user.id,
    api: phone.api.connect(world.accessToken),
    onChange: (latest) => (snapshot = latest),
    onRefused: jest.fn(),
    onUploadRefused,
  });
  await library.refreshAll();
  await flushTransfers();
  return { ...library, onUploadRefused, hasBadge: () => visibleTrips(snapshot)[0]!.cachedOffline };
}

const listUploadedNames = () =>
  [...phone.api.world.trips.values()].flatMap(({ attachments }) =>
    attachments.map(({ name }) => name),
  );

describe('Ticket synchronisation', () => {
  beforeEach(deleteStoredFiles);

  it('uploads a ticket once its booking has been saved', async () => {
    const trip = seedTrip();
    const library = await openLibrary();
    const bookingId = randomUUID();
    await library.tickets.add(bookingId, PHOTO);
    await flushTransfers();
    expect(phone.api.calls).not.toContain('addAttachment');

    seedBooking(trip, bookingId);
    await library.refreshAll();
    await flushTransfers();
    expect(listUploadedNames()).toEqual(['ticket.png']);
  });

  it('deletes a ticket whose booking was never saved after 7 days', async () => {
    const library = await openLibrary();
    await library.tickets.add(randomUUID(), PHOTO);
    library.close();
    jest.setSystemTime(Date.now() + 8 * 86_400_000);
    await openLibrary();
    expect(listStoredFiles()).toEqual([]);
  });

  it.each(['timeout', 'lost-reply'] as const)('retries an upload after a %s', async (failure) => {
    const bookingId = seedBooking(seedTrip());
    const library = await openLibrary();
    phone.api.failures.addAttachment = failure;
    await library.tickets.add(bookingId, PHOTO);
    await flushTransfers();

    phone.api.failures = {};
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    expect(listUploadedNames()).toEqual(['ticket.png']);
    expect(library.tickets.list()).toMatchObject([{ isUploaded: true, isOnDevice: true }]);
  });

  it('resumes an upload after a restart', async () => {
    const bookingId = seedBooking(seedTrip());
    const library = await openLibrary();
    phone.api.failures.addAttachment = 'timeout';
    await library.tickets.add(bookingId, PHOTO);
    await flushTransfers();
    library.close();

    phone.api.failures = {};
    await openLibrary();
    expect(listUploadedNames()).toEqual(['ticket.png']);
  });

  it('keeps the file and reports the reason when the server refuses an upload', async () => {
    const bookingId = seedBooking(seedTrip());
    const library = await openLibrary();
    phone.api.failures.addAttachment = 'too_large';
    await library.tickets.add(bookingId, PHOTO);
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    expect(library.onUploadRefused).toHaveBeenCalledTimes(1);
    expect(listStoredFiles()).toHaveLength(1);
  });

  it('keeps an uploaded ticket when an older copy of the trip arrives', async () => {
    const trip = seedTrip();
    const bookingId = seedBooking(trip);
    const library = await openLibrary();
    const staleCopy = library.readTrip(trip.id)!;
    await library.tickets.add(bookingId, PHOTO);
    await flushTransfers();
    library.acceptDetail(staleCopy);
    expect(listStoredFiles()).toHaveLength(1);
  });

  it('rejects a ticket on a full device and leaves no file', async () => {
    const library = await openLibrary();
    phone.isDiskFull = true;
    await expect(library.tickets.add(randomUUID(), PHOTO)).rejects.toThrow('Free some space');
    expect(listStoredFiles()).toEqual([]);
  });

  it('F10: sets the cached badge only once every attachment is on the device', async () => {
    await seedAttachment(seedBooking(seedTrip()));
    phone.api.failures.downloadAttachment = 'timeout';
    const library = await openLibrary();
    expect(library.hasBadge()).toBe(false);

    phone.api.failures = {};
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    expect(library.hasBadge()).toBe(true);
  });

  it('deletes a removed ticket on the device and the server after the undo timeout', async () => {
    const ticketId = await seedAttachment(seedBooking(seedTrip()));
    const library = await openLibrary();
    library.tickets.remove(ticketId, UNDO_TIMEOUT_MS);
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);
    expect([listStoredFiles(), listUploadedNames()]).toEqual([[], []]);
  });

  it('restores a removed ticket on undo', async () => {
    const ticketId = await seedAttachment(seedBooking(seedTrip()));
    const library = await openLibrary();
    library.tickets.remove(ticketId, UNDO_TIMEOUT_MS);
    library.tickets.undoRemove(ticketId);
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);
    expect(library.tickets.list()).toMatchObject([{ isRemoved: false, isOnDevice: true }]);
  });

  it('deletes the files of a trip that was deleted on another device', async () => {
    await seedAttachment(seedBooking(seedTrip()));
    const library = await openLibrary();
    expect(listStoredFiles()).toHaveLength(1);
    phone.api.world.trips.clear();
    await library.refreshAll();
    expect(listStoredFiles()).toEqual([]);
  });

  it('deletes the files on sign-out', async () => {
    await seedAttachment(seedBooking(seedTrip()));
    (await openLibrary()).close();
    expect(listStoredFiles()).toHaveLength(1);
    eraseTrips(phone.api.world.user.id);
    expect(listStoredFiles()).toEqual([]);
  });
});
