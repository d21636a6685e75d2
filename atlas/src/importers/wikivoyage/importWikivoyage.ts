import { appendFile, mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { distanceKm, nearestTo } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import { saveImportedGuides } from '../../additions/saveImportedGuides';
import type { Atlas } from '../../atlas';
import { DataFileError } from '../../dataFileError';
import type { Guide } from '../../guides/guide';
import { assembleGuide } from './assembleGuide';
import { hasListings, type Listing, parseListings } from './parseArticle';
import { readDumpPages } from './readDumpPages';

const MAX_PLACE_DISTANCE_KM = 15;

export type ImportOptions = {
  /** The shipped atlas. Places that have a guide in it are skipped. */
  atlas: Atlas;
  additionsDirectory: string;
  onProgress(fraction: number): void;
  onWarning(message: string): void;
};

export type ImportCounts = {
  pages: number;
  pagesWithoutListings: number;
  pagesWithShippedGuide: number;
  unmatchedPages: number;
  guides: number;
};

/**
 * A city's district pages can be anywhere in a dump, so listings are first spooled to one temporary
 * file per place. Guides are written only after the whole dump has been read without an error.
 */
export async function importWikivoyage(
  path: string,
  options: ImportOptions,
): Promise<ImportCounts> {
  const spoolDirectory = await mkdtemp(join(tmpdir(), 'daymark-wikivoyage-'));
  try {
    const pageCounts = await spoolListings(path, spoolDirectory, options);
    if (pageCounts.pages === 0) throw new DataFileError([`${path} contains no articles`]);
    const guides = assembleGuides(spoolDirectory, options.atlas);
    return { ...pageCounts, guides: await saveImportedGuides(options.additionsDirectory, guides) };
  } finally {
    await rm(spoolDirectory, { recursive: true });
  }
}

async function spoolListings(
  path: string,
  spoolDirectory: string,
  { atlas, onProgress, onWarning }: ImportOptions,
): Promise<Omit<ImportCounts, 'guides'>> {
  const { size } = await stat(path);
  const counts = { pages: 0, pagesWithoutListings: 0, pagesWithShippedGuide: 0, unmatchedPages: 0 };
  for await (const page of readDumpPages(path, (byteCount) => onProgress(byteCount / size))) {
    counts.pages += 1;
    const listings = hasListings(page) ? parseListings(page, onWarning) : [];
    if (listings.length === 0) {
      counts.pagesWithoutListings += 1;
      continue;
    }

    const place = findPlaceOfPage(atlas, page.title, listings);
    if (!place) counts.unmatchedPages += 1;
    else if (place.guide) counts.pagesWithShippedGuide += 1;
    else await appendFile(join(spoolDirectory, place.id), `${JSON.stringify(listings)}\n`);
  }
  return counts;
}

/** "Tokyo/Roppongi" resolves to Tokyo, and "Rhodes (city)" to the Rhodes that most listings are near. */
function findPlaceOfPage(atlas: Atlas, title: string, listings: Listing[]): Place | undefined {
  return atlas.searchPlaces(title.replace(/\s*[/(].*/, '')).find((place) => {
    const nearbyListings = listings.filter(
      (listing) => distanceKm(listing, place) <= MAX_PLACE_DISTANCE_KM,
    );
    return nearbyListings.length >= listings.length / 2;
  });
}

async function* assembleGuides(spoolDirectory: string, atlas: Atlas): AsyncGenerator<Guide> {
  for (const placeId of await readdir(spoolDirectory)) {
    const place = atlas.findPlace(placeId);
    const nearestGuide = place && atlas.findGuide(nearestTo(place, atlas.destinations)?.id ?? '');
    if (!place || !nearestGuide) continue;

    const lines = (await readFile(join(spoolDirectory, placeId), 'utf8')).trimEnd().split('\n');
    const guide = assembleGuide(
      place,
      nearestGuide.region,
      lines.flatMap((line): Listing[] => JSON.parse(line)),
    );
    if (guide) yield guide;
  }
}
