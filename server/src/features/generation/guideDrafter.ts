import type { Atlas } from '@daymark/atlas/atlas';
import type { Place } from '@daymark/core/places/place';

/** The runner has this many extra slots, so that jobs waiting for the model never delay other jobs. */
export const MAX_DRAFTING_JOBS = 2;

export type DraftGuide = (place: Place) => Promise<void>;
export type GuideDrafter = (places: Place[]) => Promise<void>;

/** Drafts a guide for each place that has none. Beyond MAX_DRAFTING_JOBS it does nothing, and the trip gets an outline. */
export function createGuideDrafter(
  atlas: Pick<Atlas, 'findGuide'>,
  draftGuide: DraftGuide,
): GuideDrafter {
  let activeJobCount = 0;
  return async (places) => {
    const unguidedPlaces = new Map(
      places.filter(({ id }) => !atlas.findGuide(id)).map((place) => [place.id, place]),
    );
    if (unguidedPlaces.size === 0 || activeJobCount >= MAX_DRAFTING_JOBS) return;
    activeJobCount += 1;
    try {
      await Promise.all([...unguidedPlaces.values()].map((place) => draftGuide(place)));
    } finally {
      activeJobCount -= 1;
    }
  };
}
