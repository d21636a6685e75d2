import type { Place } from './place';

const TROPICS_LATITUDE = 23.5;
const FAR_NORTH_LATITUDE = 57;

export type PosterPlace = Pick<Place, 'id' | 'lat' | 'guide'>;

/** The poster for a place that has none named after its id. */
export function getFallbackPosterName(place: PosterPlace | undefined): string {
  if (!place) return 'generic-town';
  if (Math.abs(place.lat) < TROPICS_LATITUDE) return 'generic-tropics';
  if (Math.abs(place.lat) > FAR_NORTH_LATITUDE) return 'generic-north';
  return place.guide ? 'generic-city' : 'generic-town';
}
