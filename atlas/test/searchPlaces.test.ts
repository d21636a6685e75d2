import { readFileSync } from 'node:fs';

import { distanceKm } from '@daymark/core/geo/point';
import { placeSchema } from '@daymark/core/places/place';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findRouteArea } from '../src/search/routeArea';
import { typoCost } from '../src/search/typoCost';
import { atlas, namesOf, place } from './support/testAtlas';

const cases = readFileSync(new URL('support/typedDestinations.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => line.split('|'));

describe('a destination as people type it', () => {
  it.each(cases.filter((cells) => cells.length > 1))('finds %j', (text, country, lat, lng, km) => {
    const found = place(text);
    expect(found).toMatchObject({ country });
    expect(distanceKm(found, { lat: Number(lat), lng: Number(lng) })).toBeLessThan(Number(km));
  });

  it.each(cases.filter((cells) => cells.length === 1))('finds nothing for %j', (text) => {
    expect(atlas.searchPlaces(text)).toEqual([]);
  });

  it.each([
    ['Miami Beach', 'Miami Beach', 'US'],
    ['Hoi An in May', 'Hoi An', 'VN'],
    ['Dublin in May', 'Dublin', 'IE'],
    ['london on', 'London', 'CA'],
    ['paris, tex', 'Paris', 'US'],
    ['Faro Portugal', 'Faro', 'PT'],
    ['Italy Florence', 'Florence', 'IT'],
    ['Ubud Bali', 'Ubud', 'ID'],
    ['Kiowa CO', 'Kiowa', 'US'],
    ['Leiria', 'Leiria', 'PT'],
    ['ven', 'Venice', 'IT'],
    ['southern italy', 'Rome', 'IT'],
    ['South Island', 'South Island', 'NZ'],
    ['Gatwick', 'London', 'GB'],
    ['goa', 'Goa', 'IN'],
    ['eze', 'Èze', 'FR'],
    ['إسطنبول', 'Istanbul', 'TR'],
    ['Köln', 'Cologne', 'DE'],
    ['Bhopāl', 'Bhopal', 'IN'],
  ])('reads %j as %s, %s', (text, name, country) => {
    expect(place(text)).toMatchObject({ name, country });
  });

  it.each(['', '   ', 'somewhere nice', 'where should we go', 'x'.repeat(100_000)])(
    'takes no place from text that names none (%#)',
    (text) => expect(atlas.searchPlaces(text)).toEqual([]),
  );

  it('leaves out a minor place that matches only by a name that is not shown', () => {
    expect(namesOf(atlas.searchPlaces('pari'))).not.toContain('Tamási');
  });

  it('answers any text with a few distinct places that can be found again', () => {
    const word = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z]{1,6}$/));
    const property = fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const places = atlas.searchPlaces(words.join(' '));
      expect(places.length).toBeLessThanOrEqual(8);
      expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
      for (const found of places)
        expect(atlas.findPlace(found.id)).toEqual(placeSchema.parse(found));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('a country', () => {
  it('offers full guides, then short ones, then its best-known places', () => {
    const best = namesOf(atlas.searchPlaces('Portugal'));
    expect(best.slice(0, 4)).toEqual(['Lisbon', 'Silver Coast', 'Algarve', 'Porto']);
  });

  it('is found even when it has only villages', () => {
    expect(place('Pitcairn Islands').country).toBe('PN');
  });

  it('leaves room for a namesake', () => {
    const countries = atlas.searchPlaces('Georgia').map(({ country }) => country);
    expect([...new Set(countries)]).toEqual(['GE', 'US']);
  });
});

describe('a region that is also a landmark', () => {
  it.each([
    ['Tuscany', 'Florence'],
    ['Sicily', 'Palermo'],
    ['Hawaii', 'Honolulu'],
  ])('%s comes first, and offers %s', (regionName, expectedName) => {
    const [firstName, ...otherNames] = namesOf(atlas.searchPlaces(regionName));
    expect(firstName).toBe(regionName);
    expect(otherNames).toContain(expectedName);
  });
});

describe('findRouteArea', () => {
  it.each(['Portugal', 'portugul', 'two weeks in Portugal'])('lists the guides for %j', (text) => {
    expect(findRouteArea(atlas, atlas.listSearchResults(text))).toMatchObject({
      name: 'Portugal',
      stops: [{ place: { id: 'lisbon' } }, { place: { id: 'silver-coast' } }],
    });
  });

  it.each([
    ['a town', 'Lisbon'],
    ['a country with one guide', 'France'],
    ['no match', 'qqqqqqqq'],
  ])('finds no area for %s', (_, text) => {
    expect(findRouteArea(atlas, atlas.listSearchResults(text))).toBeUndefined();
  });
});

describe('typoCost', () => {
  it.each([
    ['lisbon', 0],
    ['lissbon', 0.4],
    ['lisbin', 0.6],
    ['libson', 0.6],
    ['lisbn', 0.7],
    ['lispon', 1],
    ['london', Infinity],
  ])('from %s to lisbon is %d', (typed, cost) => {
    expect(typoCost(typed, 'lisbon', 1.5)).toBe(cost);
  });
});
