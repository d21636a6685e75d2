import type { Atlas } from '@daymark/atlas/atlas';
import { type Guide, venuesOf } from '@daymark/atlas/guides/guide';
import { TAXI_TRANSPORT } from '@daymark/core/geo/travel';
import { groupBy } from '@daymark/core/groupBy';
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
  return [...groupBy(venueIds, getGuideId)].flatMap(([guideId, ids]) => {
    const guide = guides.findGuide(guideId);
    const venueIndex = guide && getVenueIndex(guide);
    return ids.map((id) => venueIndex?.get(id)).filter((venue) => venue !== undefined);
  });
}

export function getVenuesById(guides: Guides, venueIds: string[]): Record<string, Venue> {
  return Object.fromEntries(findVenues(guides, venueIds).map((venue) => [venue.id, venue]));
}

export function getPlanVenues(guides: Guides, plan: Plan): Record<string, Venue> {
  return getVenuesById(guides, listVenueIds(plan));
}

function getGuideId(venueId: string): string {
  return venueId.substring(0, venueId.indexOf(':'));
}

function getVenueIndex(guide: Guide): Map<string, Venue> {
  let venueIndex = venueIndexes.get(guide);
  if (!venueIndex) {
    venueIndex = new Map(venuesOf(guide).map((venue) => [venue.id, venue]));
    venueIndexes.set(guide, venueIndex);
  }
  return venueIndex;
}
