import { terminalSchema } from '@daymark/core/places/terminal';
import { timeZoneSchema } from '@daymark/core/time/zones';
import { describe, expect, it } from 'vitest';

import { readAtlasFile } from '../src/atlasFiles';
import { atlas, atlasDir, place } from './support/testAtlas';

describe('searchTerminals', () => {
  it.each([
    ['Lyon Part-Dieu', 'train', { kind: 'town', name: 'Lyon', timeZone: 'Europe/Paris' }],
    ['Lyon', 'train', { townName: 'Lyon' }],
    ['Gare de Lyon', 'train', { kind: 'station', townName: 'Paris' }],
    ['paris', 'train', { kind: 'station', townName: 'Paris' }],
    ['santa apolonia', 'train', { kind: 'station', townName: 'Lisbon' }],
    ['München Hbf', 'train', { townName: 'Munich' }],
    ['Nice Ville', 'train', { townName: 'Nice' }],
    ['Firenze Santa Maria Novella', 'train', { townName: 'Florence' }],
    ['Lisbon', 'bus', { kind: 'coach', townName: 'Lisbon' }],
    ['Piraeus', 'ferry', { townName: 'Piraeus' }],
    ['paris', 'flight', { code: 'CDG' }],
    ['ory', 'flight', { code: 'ORY' }],
    ['Gatwick', 'flight', { code: 'LGW', townName: 'London' }],
    ['Heathrow T5', 'flight', { code: 'LHR' }],
    ['London (STN)', 'flight', { code: 'STN' }],
    ['barcelonna', 'flight', { code: 'BCN' }],
    ['Kyoto', 'flight', { kind: 'airport', townName: 'Osaka' }],
    ['GOA', 'flight', { townName: 'Genoa' }],
    ['Goa', 'flight', { countryName: 'India' }],
  ] as const)('takes %j by %s for %j', (text, type, expected) => {
    expect(atlas.searchTerminals(text, type)[0]).toMatchObject(expected);
  });

  it.each(['', 'xqzv', 'airport'])('finds nothing for %j', (text) => {
    expect(atlas.searchTerminals(text, 'flight')).toEqual([]);
  });
});

describe('airports', () => {
  it('are found by code, however it is typed', () => {
    expect(atlas.findAirport(' nrt ')).toMatchObject({ townName: 'Tokyo', timeZone: 'Asia/Tokyo' });
    expect(atlas.findAirport('ZZZ')).toBeUndefined();
  });

  it.each([
    ['Paris', ['CDG', 'ORY']],
    ['Istanbul', ['IST', 'SAW']],
    ['Bangkok', ['BKK', 'DMK']],
    ['Chicago', ['ORD', 'MDW']],
    ['Berlin', ['BER']],
  ])('near %s are %j, with no heliport or closed airport', (text, codes) => {
    expect(atlas.airportsNear(place(text), 50).map(({ code }) => code)).toEqual(codes);
  });

  it('all have a position, a valid zone and a code of their own', () => {
    const terminals = readAtlasFile(atlasDir, 'terminals').map(({ terminal }) =>
      terminalSchema.parse(terminal),
    );
    const zones = [...new Set(terminals.map(({ timeZone }) => timeZone))];
    const codes = terminals.flatMap(({ code }) => code ?? []).sort();
    expect(zones.filter((zone) => !timeZoneSchema.safeParse(zone).success)).toEqual([]);
    expect(codes.filter((code, position) => code === codes[position - 1])).toEqual([]);
  });
});

it.each([
  ['BA', 'British Airways'],
  ['u2', 'easyJet'],
  ['6E', 'IndiGo'],
  ['NK', 'Spirit Airlines'],
  ['', undefined],
])('the airline %j is %s', (code, name) => {
  expect(atlas.findAirlineName(code)).toBe(name);
});
