import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getFallbackPosterName, type PosterPlace } from '@daymark/core/places/posterNames';

/** Resolves to the SVG poster that the app shows for `place`. */
export type ReadPoster = (place: PosterPlace | undefined) => Promise<Buffer>;

export function createPosterReader(posterDirectory: string): ReadPoster {
  const fileNames = new Set(readdirSync(posterDirectory));
  return (place) => {
    const name =
      place && fileNames.has(`${place.id}.svg`) ? place.id : getFallbackPosterName(place);
    return readFile(join(posterDirectory, `${name}.svg`));
  };
}

export function toSvgDataUrl(svg: Buffer): string {
  return `data:image/svg+xml;base64,${svg.toString('base64')}`;
}
