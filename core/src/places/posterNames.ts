import type { Place } from './place';
import { type PosterScene, SCENES_BY_COUNTRY, SCENES_BY_GUIDE_ID } from './posterScenes';

const TROPICS_LATITUDE = 23.5;
const FAR_NORTH_LATITUDE = 57;

export type PosterPlace = Pick<Place, 'id' | 'country' | 'lat' | 'guide'>;

/** The poster for a place that has none named after its id. */
export function getFallbackPosterName(place: PosterPlace | undefined): string {
  if (!place) return 'generic-town';
  const scene =
    SCENES_BY_GUIDE_ID.get(place.id) ??
    SCENES_BY_COUNTRY.get(place.country) ??
    getSceneByLatitude(place);
  return `generic-${scene}`;
}

function getSceneByLatitude({ lat, guide }: PosterPlace): PosterScene {
  if (Math.abs(lat) < TROPICS_LATITUDE) return 'tropics';
  if (Math.abs(lat) > FAR_NORTH_LATITUDE) return 'north';
  return guide ? 'city' : 'town';
}
