import { transportBookingSchema } from '@daymark/core/bookings/transport';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { phone } from './phone';

export const SIGNATURES = {
  jpeg: '\xff\xd8\xff\xe0',
  png: '\x89PNG\r\n\x1a\n',
  pdf: '%PDF-1.7',
  heic: '\0\0\0\x18ftypheic',
};

export function createBytes(format: keyof typeof SIGNATURES, byteLength = 100) {
  const bytes = new Uint8Array(byteLength);
  bytes.set([...SIGNATURES[format]].map((character) => character.charCodeAt(0)));
  return bytes;
}

/** Writes a file to the cache directory, as the system pickers do. */
export function createPickedFile(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return { name, uri: file.uri };
}

export function listStoredFiles() {
  const directory = new Directory(Paths.document, 'attachments');
  return directory.exists ? directory.list() : [];
}

/** jest-expo backs expo-file-system with that library's in-memory mock, which outlives a test. */
export function deleteStoredFiles() {
  listStoredFiles().forEach((file) => file.delete());
}

/** Adds a flight to the server's copy of a trip, and returns its id. */
export function seedBooking({ id: tripId }: TripDetail, id = randomUUID()) {
  const trip = phone.api.world.trips.get(tripId)!;
  const booking = transportBookingSchema.parse({
    id,
    tripId,
    type: 'flight',
    fromName: 'Lisbon',
    toName: 'London',
    departAt: `${trip.endDate}T18:00:00Z`,
    departTz: 'Europe/Lisbon',
    arriveAt: `${trip.endDate}T20:40:00Z`,
    arriveTz: 'Europe/London',
    source: 'typed',
  });
  phone.api.world.trips.set(tripId, { ...trip, revision: trip.revision + 1, bookings: [booking] });
  return id;
}

/** Uploads a ticket as another device would, and returns its id. */
export async function seedAttachment(bookingId: string, format: 'png' | 'pdf' = 'png') {
  const query = { id: randomUUID(), bookingId, name: `ticket.${format}` };
  await phone.api
    .connect(phone.api.world.accessToken)
    .addAttachment({ query, body: createBytes(format) });
  return query.id;
}
