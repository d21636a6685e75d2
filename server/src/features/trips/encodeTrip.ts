import type { Venue } from '@daymark/core/places/venue';

import { findVenues, type Guides } from './surroundings';
import type { StoredTrip } from './tripQuery';
import { toTripOutline } from './views';

const encodedVenues = new WeakMap<Venue, Buffer>();

/**
 * The JSON of `toTripDetail(guides, stored)`, for the most frequent request. It joins the stored
 * documents and the cached venues, since parsing and serialising them takes most of a read's time.
 */
export function encodeTrip(guides: Guides, stored: StoredTrip): Buffer {
  const { daysJson, departureJson, infoJson, venueIds } = stored;
  const documents = [
    `,"days":${daysJson ?? '[]'}`,
    departureJson ? `,"departure":${departureJson}` : '',
    infoJson ? `,"info":${infoJson}` : '',
  ];
  const [firstVenue = Buffer.alloc(0), ...otherVenues] = findVenues(guides, venueIds ?? []).map(
    encodeVenueMember,
  );
  return Buffer.concat([
    Buffer.from(JSON.stringify(toTripOutline(guides, stored)).slice(0, -1)),
    Buffer.from(`${documents.join('')},"venues":{`),
    firstVenue.subarray(','.length),
    ...otherVenues,
    Buffer.from('}}'),
  ]);
}

/** Includes a leading comma. */
function encodeVenueMember(venue: Venue): Buffer {
  let member = encodedVenues.get(venue);
  if (!member) {
    member = Buffer.from(`,${JSON.stringify(venue.id)}:${JSON.stringify(venue)}`);
    encodedVenues.set(venue, member);
  }
  return member;
}
