import type { Place } from '@daymark/core/places/place';

import { findPosterFile } from '@/lib/posterFiles';

const TROPICS_LATITUDE = 23.5;
const FAR_NORTH_LATITUDE = 57;

export type PosterPlace = Pick<Place, 'id' | 'lat' | 'guide'>;

export function posterFor(place: PosterPlace | undefined): number | undefined {
  if (!place) return findPosterFile('generic-town');
  return findPosterFile(place.id) ?? findPosterFile(`generic-${landscapeOf(place)}`);
}

function landscapeOf({ lat, guide }: PosterPlace): string {
  if (Math.abs(lat) < TROPICS_LATITUDE) return 'tropics';
  if (Math.abs(lat) > FAR_NORTH_LATITUDE) return 'north';
  return guide ? 'city' : 'town';
}
