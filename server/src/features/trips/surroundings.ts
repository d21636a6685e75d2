import type { Atlas } from '@daymark/atlas/atlas';
import { type Guide, venuesOf } from '@daymark/atlas/guides/guide';
import { TAXI_TRANSPORT } from '@daymark/core/geo/travel';
import type { Venue } from '@daymark/core/places/venue';
import { everyItem, type Plan } from '@daymark/core/plan/day';
import { venueIdOf } from '@daymark/core/plan/item';
import type { TripStop } from '@daymark/core/trips/trip';

import type { StoredStop } from './tables';

export type Guides = Pick<Atlas, 'findGuide'>;

const venueIndexes = new WeakMap<Guide, Map<string, Venue>>();

export function withTransport(guides: Guides, stops: StoredStop[]): TripStop[] {
  return stops.map((stop) => ({
    ...stop,
    transport: guides.findGuide(stop.place.id)?.transport ?? TAXI_TRANSPORT,
  }));
}

export function listVenueIds(plan: Plan): string[] {
  return [...new Set(everyItem(plan).map(venueIdOf))].filter((id) => id !== null);
}

/** Looked up at each read, so that hours corrected in a guide reach the trips already made. */
export function findVenues(guides: Guides, venueIds: string[]): Venue[] {
  const venues: Venue[] = [];
  let venueIndex: Map<string, Venue> | undefined;
  for (const id of venueIds) {
    // Consecutive ids are nearly always in the same guide.
    if (!venueIndex?.has(id)) venueIndex = findVenueIndex(guides, id);
    const venue = venueIndex?.get(id);
    if (venue) venues.push(venue);
  }
  return venues;
}

export function getVenuesById(guides: Guides, venueIds: string[]): Record<string, Venue> {
  return Object.fromEntries(findVenues(guides, venueIds).map((venue) => [venue.id, venue]));
}

export function getPlanVenues(guides: Guides, plan: Plan): Record<string, Venue> {
  return getVenuesById(guides, listVenueIds(plan));
}

function findVenueIndex(guides: Guides, venueId: string): Map<string, Venue> | undefined {
  const [guideId = ''] = venueId.split(':', 1);
  const guide = guides.findGuide(guideId);
  if (!guide) return undefined;
  let venueIndex = venueIndexes.get(guide);
  if (!venueIndex) {
    venueIndex = new Map(venuesOf(guide).map((venue) => [venue.id, venue]));
    venueIndexes.set(guide, venueIndex);
  }
  return venueIndex;
}
