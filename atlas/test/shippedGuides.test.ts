import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { distanceKm } from '@daymark/core/geo/point';
import { venueSchema } from '@daymark/core/places/venue';
import { describe, expect, it } from 'vitest';

import { readAtlasFile } from '../src/atlasFiles';
import { readAssociations } from '../src/build/indexAssociations';
import { venuesOf } from '../src/guides/guide';
import { lintGuide } from '../src/guides/lintGuide';
import { lintGuideSet } from '../src/guides/lintGuideSet';
import { shippedGuideFiles } from '../src/guides/shippedGuideFiles';
import { openAtlas } from '../src/openAtlas';
import { pointAt } from '../src/places/placeTable';

const MAX_TAKEOVER_KM = 80;

// The output of `npm run build`, so that no test parses every guide again.
const atlasDirectory = fileURLToPath(new URL('../../dist/atlas', import.meta.url));
const atlas = openAtlas(atlasDirectory);
const guides = atlas.destinations.map(({ id }) => atlas.findGuide(id)!);

describe('the shipped guides', () => {
  it('are all in the built atlas', () => {
    const expectedIds = shippedGuideFiles().map((path) => basename(path, '.yaml'));
    expect(guides.map(({ place }) => place.id)).toEqual(expectedIds);
  });

  it('include every id that has associations', () => {
    expect([...readAssociations().keys()].filter((id) => !atlas.findPlace(id))).toEqual([]);
  });

  it('have no duplicate venues, stray coordinates or impossible hours', () => {
    expect(guides.flatMap((guide) => lintGuide(guide))).toEqual([]);
  });

  it('do not duplicate each other or share filler sentences', () => {
    expect(lintGuideSet(guides)).toEqual([]);
  });

  it('have venues that match the API schema', () => {
    expect(venueSchema.array().safeParse(guides.flatMap(venuesOf)).error).toBeUndefined();
  });

  it('are each the first result for their name and country', () => {
    const misses = atlas.destinations.filter(
      ({ id, name, countryName }) => atlas.searchPlaces(`${name}, ${countryName}`)[0]?.id !== id,
    );
    expect(misses).toEqual([]);
  });

  it('take over only towns and landmarks that are near them', () => {
    const table = readAtlasFile(atlasDirectory, 'places');
    const distant = [...table.guides].filter(
      ([row, place]) => distanceKm(pointAt(table, row), place) > MAX_TAKEOVER_KM,
    );
    expect(distant).toEqual([]);
  });
});
