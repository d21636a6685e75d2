import type { Venue } from '@daymark/core/places/venue';
import type { TripDetail } from '@daymark/core/trips/trip';

const COMMA = Buffer.from(',');
const END = Buffer.from('}}');

const encodedVenues = new WeakMap<Venue, Buffer>();

/** Venues are nearly half of a trip's JSON and the same for everyone, so each is encoded once. */
export function encodeTrip({ venues, ...trip }: TripDetail): Buffer {
  const start = Buffer.from(JSON.stringify({ ...trip, venues: {} })).subarray(0, -END.length);
  const entries = Object.values(venues).flatMap((venue) => [COMMA, encodeEntry(venue)]);
  return Buffer.concat([start, ...entries.slice(1), END]);
}

function encodeEntry(venue: Venue): Buffer {
  let entry = encodedVenues.get(venue);
  if (!entry) {
    entry = Buffer.from(`${JSON.stringify(venue.id)}:${JSON.stringify(venue)}`);
    encodedVenues.set(venue, entry);
  }
  return entry;
}
