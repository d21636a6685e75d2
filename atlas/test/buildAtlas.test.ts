import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { destinationSchema } from '@daymark/core/places/destination';
import { placeIdSchema } from '@daymark/core/places/place';
import { timeZoneSchema } from '@daymark/core/time/zones';
import { describe, expect, it } from 'vitest';

import { atlasFilePath, readAtlasFile } from '../src/atlasFiles';
import { buildAtlas } from '../src/build/buildAtlas';
import { openAtlas } from '../src/openAtlas';
import { sampleGuide, writeGuide } from './support/sampleGuide';
import { scratchFolder } from './support/scratchFolder';
import { atlas, atlasDir, namesOf, place } from './support/testAtlas';

const GEONAMES_LISBON = 'geo-2267057';

describe('a place with a guide', () => {
  it.each([
    [GEONAMES_LISBON, 'lisbon'],
    ['area-id-bali', 'bali'],
  ])('answers to %s, the id that it had before', (oldId, id) => {
    expect(atlas.findPlace(oldId)?.id).toBe(id);
    expect(atlas.findGuide(oldId)?.place.id).toBe(id);
  });

  it('is listed once, with its region', () => {
    const found = atlas
      .searchPlaces('Paris')
      .filter(({ name, country }) => name === 'Paris' && country === 'FR');
    expect(found).toMatchObject([{ id: 'paris', regionName: 'Île-de-France', guide: 'full' }]);
    expect(atlas.findGuide('paris')?.place).toEqual(found[0]);
  });

  it('comes before a larger namesake', () => {
    const [first, second] = atlas.searchPlaces('Valladolid');
    expect([first?.id, second?.country]).toEqual(['valladolid', 'ES']);
  });

  it('is found by its other names even if the atlas had no such place', () => {
    expect(place('costa de prata')).toMatchObject({ id: 'silver-coast', regionName: 'Leiria' });
  });
});

describe('a built atlas', () => {
  it('holds all of GeoNames, with valid zones and ids', () => {
    const { geonameIds, locales, landmarkIds } = readAtlasFile(atlasDir, 'places');
    const zones = [...new Set(locales.map(({ timeZone }) => timeZone))];
    expect(geonameIds.filter(Boolean).length).toBeGreaterThan(199_000);
    expect(zones.filter((zone) => !timeZoneSchema.safeParse(zone).success)).toEqual([]);
    expect([...landmarkIds.values()].filter((id) => !placeIdSchema.safeParse(id).success)).toEqual(
      [],
    );
  });

  it.each(['geo-0', 'geo-1', 'geo-02267057', 'nowhere', '../places', 'constructor', ''])(
    'has no place or guide with the id %j',
    (id) => expect([atlas.findPlace(id), atlas.findGuide(id)]).toEqual([undefined, undefined]),
  );

  it('has no guide for a plain town', () => {
    expect(atlas.findGuide(place('Lyon').id)).toBeUndefined();
  });

  it('opens without reading anything but its destinations', () => {
    const folder = scratchFolder();
    copyFileSync(atlasFilePath(atlasDir, 'destinations'), atlasFilePath(folder, 'destinations'));
    expect(openAtlas(folder).destinations).toHaveLength(5);
  });

  it('gives the app a summary of each full guide, the most popular first', () => {
    const written = JSON.parse(readFileSync(join(atlasDir, 'destinations.json'), 'utf8'));
    const summaries = destinationSchema.strict().array().parse(written);
    expect(namesOf(summaries)).toEqual(['Paris', 'Lisbon']);
  });

  it('is not written at all if a guide is faulty', async () => {
    const outDir = scratchFolder();
    const guideFiles = [writeGuide(scratchFolder(), 'porto', sampleGuide({ timeZone: 'Porto' }))];
    const building = buildAtlas({ outDir, destinationsFile: join(outDir, 'd.json'), guideFiles });
    await expect(building).rejects.toThrow(/^porto\.yaml:5: timeZone/);
    expect(readdirSync(outDir)).toEqual([]);
  });
});
