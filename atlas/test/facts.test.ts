import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { countrySchema, entryFor } from '@daymark/core/places/country';
import { describe, expect, it } from 'vitest';

import { readCountries } from '../src/facts/readCountries';
import { scratchFolder } from './support/scratchFolder';

const COUNTRIES_DIRECTORY = fileURLToPath(new URL('../countries', import.meta.url));
const SAMPLE_FILES = [
  'passports.yaml',
  'electricity.yaml',
  'entry/japan.yaml',
  'entry/schengen.yaml',
  'facts/FR.yaml',
  'languages/french.yaml',
];

const countries = readCountries();
const country = (code: string) => countries.find((each) => each.code === code)!;

describe('country facts', () => {
  it('fit the schema that the phone reads, and give plugs wherever people live', () => {
    expect(countries.map((each) => countrySchema.parse(each))).toEqual(countries);
    expect(countries.filter(({ electricity }) => !electricity).map(({ code }) => code)).toEqual([
      'AQ',
      'BV',
      'GS',
      'HM',
      'IO',
      'TF',
    ]);
  });

  it.each([
    ['US', 'JP', 'visa-free', 90],
    ['IN', 'FR', 'visa', null],
    ['GB', 'SI', 'visa-free', 90],
    ['DE', 'IT', 'visa-free', null],
    ['FR', 'GB', 'eta', 180],
    ['IE', 'GB', 'visa-free', null],
    ['RO', 'US', 'visa', null],
    ['US', 'US', 'visa-free', null],
    ['ZZ', 'FR', 'unknown', null],
    ['US', 'AQ', 'unknown', null],
  ])('let a passport from %s into %s as %s', (passport, code, entry, days) => {
    expect(entryFor(country(code).entryPolicy, passport)).toMatchObject({ entry, days });
  });

  it.each([
    [
      'entry/japan.yaml',
      'passports: TH',
      'passports: TH US',
      /japan\.yaml:\d+: rules: US is listed twice/,
    ],
    [
      'entry/japan.yaml',
      'passports: TH',
      'passports: UK',
      /UK is neither a country code nor a passport group/,
    ],
    ['entry/japan.yaml', 'in: JP', 'in: JP FR', /FR is in two policies/],
    [
      'facts/FR.yaml',
      'language: french',
      'language: gaulish',
      /FR\.yaml: there is no languages\/gaulish\.yaml/,
    ],
    ['facts/FR.yaml', 'police: "17"', 'police: 17', /FR\.yaml:\d+: emergency\.police/],
    ['facts/FR.yaml', 'smoking:', 'smokeing:', /smokeing/],
    ['languages/french.yaml', '  yes: [Oui, wee]\n', '', /phrases\.yes/],
    ['electricity.yaml', 'in: JP', 'in: JP FR', /FR is listed twice/],
  ])('name a fault in %s', (file, right, wrong, fault) => {
    const folder = scratchFolder();
    for (const path of SAMPLE_FILES) cpSync(join(COUNTRIES_DIRECTORY, path), join(folder, path));
    writeFileSync(
      join(folder, file),
      readFileSync(join(folder, file), 'utf8').replace(right, wrong),
    );
    expect(() => readCountries(folder)).toThrow(fault);
  });
});
