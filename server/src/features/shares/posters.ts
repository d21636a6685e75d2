import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getFallbackPosterName, type PosterPlace } from '@daymark/core/places/posterNames';

/** Resolves to the SVG poster that the app shows for `place`. */
export type ReadPoster = (place: PosterPlace | undefined) => Promise<Buffer>;

export function createPosterReader(posterDirectory: string): ReadPoster {
  const fileNames = new Set(readdirSync(posterDirectory));
  const cache = new Map<string, Buffer>();
  return async (place) => {
    const name =
      place && fileNames.has(`${place.id}.svg`) ? place.id : getFallbackPosterName(place);
    const poster = cache.get(name) ?? (await readFile(join(posterDirectory, `${name}.svg`)));
    cache.set(name, poster);
    return poster;
  };
}

export function toSvgDataUrl(svg: Buffer): string {
  return `data:image/svg+xml;base64,${svg.toString('base64')}`;
}
