import type { SightCategory, Venue } from '@daymark/core/places/venue';
import { everyItem } from '@daymark/core/plan/day';
import { venueOf } from '@daymark/core/plan/surroundings';

import { type Needs, pack, type Suggestion } from './needs';

const SPLURGE = 4;
const LEAST_SWIMMING_HIGH_C = 22;

export function packForPlan({ trip, stops }: Needs): Record<'clothes' | 'gear', Suggestion[]> {
  const items = everyItem(trip);
  const venues = items.flatMap((item) => venueOf(item, trip) ?? []);
  const first = (...categories: SightCategory[]): Venue | undefined =>
    venues.find((venue) => venue.kind === 'sight' && categories.includes(venue.category));
  const isSwimmingWeather = stops.some(
    ({ climate }) => climate && climate.highC >= LEAST_SWIMMING_HIGH_C,
  );
  const beach = isSwimmingWeather && first('beach');
  const hike = first('hike');
  const sacred = first('mosque', 'church', 'synagogue');
  const shoeless = first('temple', 'mosque');
  const smart = venues.find(({ kind, price }) => kind === 'eatery' && price === SPLURGE);
  const outing = items.find(({ role }) => role === 'outing');

  return {
    clothes: [
      hike && pack('trail-shoes', 'Shoes with good grip', `For ${hike.name}`),
      beach && pack('swimwear', 'Swimwear and a towel', `For ${beach.name}`),
      sacred && pack('cover-up', 'Something to cover shoulders and knees', `For ${sacred.name}`),
      shoeless &&
        pack('slip-ons', 'Socks fit to be seen', 'Shoes come off inside many places of worship'),
      smart && pack('smart-outfit', 'A smart outfit', `For ${smart.name}`),
    ],
    gear: [outing && pack('daypack', 'A daypack', `For the day trip to ${outing.placeName}`)],
  };
}
