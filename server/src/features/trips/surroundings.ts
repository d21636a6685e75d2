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

/** Looked up at each reading, so that hours corrected in a guide reach the trips already made. */
export function venuesIn(guides: Guides, plan: Plan): Record<string, Venue> {
  const venues: Record<string, Venue> = {};
  for (const id of everyItem(plan).map(venueIdOf)) {
    const venue = id && findVenue(guides, id);
    if (venue) venues[id] = venue;
  }
  return venues;
}

function findVenue(guides: Guides, venueId: string): Venue | undefined {
  const [guideId = ''] = venueId.split(':', 1);
  const guide = guides.findGuide(guideId);
  if (!guide) return undefined;
  let index = venueIndexes.get(guide);
  if (!index) {
    index = new Map(venuesOf(guide).map((venue) => [venue.id, venue]));
    venueIndexes.set(guide, index);
  }
  return index.get(venueId);
}
