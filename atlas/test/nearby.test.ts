import { describe, expect, it } from 'vitest';

import { readAtlasFile } from '../src/atlasFiles';
import { isAcrossOpenSea } from '../src/places/land';
import { withinDayTrip } from '../src/places/nearby';
import { atlas, atlasDir, namesOf, place } from './support/testAtlas';

const land = readAtlasFile(atlasDir, 'land');

describe('townsNear', () => {
  it('lists separate towns, largest first, and no suburbs or districts', () => {
    const names = namesOf(atlas.townsNear(place('Lyon'), 60));
    expect(names.slice(0, 2)).toEqual(['Lyon', 'Saint-Étienne']);
    expect(names).toContain('Vienne');
    expect(names.filter((name) => /Villeurbanne|Vénissieux|^Lyon \d/.test(name))).toEqual([]);
  });

  it('keeps a well-known town at the edge of a city', () => {
    expect(namesOf(atlas.townsNear(place('Paris'), 22))).toEqual(['Paris', 'Versailles']);
  });

  it.each([
    ['Dover, Kent', 'GB'],
    ['Seoul', 'KR'],
  ])('crosses neither the sea nor a closed border from %s', (text, country) => {
    const countries = atlas.townsNear(place(text), 80).map((town) => town.country);
    expect([...new Set(countries)]).toEqual([country]);
  });

  it('finds none in mid-ocean', () => {
    expect(atlas.townsNear({ lat: 30, lng: -40 }, 100)).toEqual([]);
  });
});

describe('guidesNear', () => {
  it('lists the other guides within a day trip, nearest first', () => {
    expect(namesOf(atlas.guidesNear(place('Sintra')))).toEqual(['Lisbon', 'Silver Coast']);
    expect(namesOf(atlas.guidesNear(place('Óbidos')))).toEqual(['Silver Coast', 'Lisbon']);
    expect(atlas.guidesNear(place('Paris'))).toEqual([]);
  });

  it.each([
    ['Helsinki', 'Tallinn'],
    ['Amritsar', 'Lahore'],
  ])('makes no day trip from %s to %s', (from, to) => {
    expect(withinDayTrip(land, place(from), [place(to)])).toEqual([]);
  });
});

it.each([
  ['Ibiza', 'Palma', true],
  ['Buenos Aires', 'Colonia del Sacramento', true],
  ['Copenhagen', 'Malmö', false],
  ['Nice', 'Genoa', false],
  ['Rovaniemi', 'Kiruna', false],
  ['Lyon', 'Lyon', false],
])('open sea between %s and %s: %s', (from, to, expected) => {
  expect(isAcrossOpenSea(land, place(from), place(to))).toBe(expected);
});
