import { getFallbackPosterName, type PosterPlace } from '@daymark/core/places/posterNames';

import { findPosterFile } from '@/lib/posterFiles';

export function posterFor(place: PosterPlace | undefined): number | undefined {
  return (place && findPosterFile(place.id)) ?? findPosterFile(getFallbackPosterName(place));
}
