import { groupBy } from '@daymark/core/groupBy';
import { continents, getCountryData, type TCountryCode } from 'countries-list';
import { z } from 'zod';

import { keysOfName } from '../search/nameKeys';
import { PROMINENCE } from '../search/searchIndex';
import { MOST_RESULTS } from '../search/searchPlaces';
import { type Entry, sharesKey } from './entry';
import { nameListSchema, readDataFile } from './readDataFile';
import { readCounties, type Region } from './regions';

const LANGUAGES =
  'ar cs da de el es fi fr he hi id it ja ko nl no pl pt ru sv th tr uk vi zh zh-Hant';
/** Above any town of the same name, such as Holland in Michigan. */
const COUNTRY_SCORE = 10;
/** The countries whose states and provinces are known the world over. */
const KNOWN_REGIONS = { countries: ['AU', 'CA', 'GB', 'US'], score: 8 };
/** Any other region's name counts for this much less than its largest town's. */
const REGION_PENALTY = 1.5;

/** A continent, country or region. Its name offers its best places, and tells namesakes apart. */
export type Area = {
  id: string;
  mainKeys: string[];
  otherKeys: string[];
  /** These only qualify: "DE" alone is more likely the start of Delhi. */
  codeKeys: string[];
  score: number;
  best: Entry[];
};

export function listAreas(entries: Entry[], regions: Region[]): Area[] {
  const countries = listCountries(entries);
  return [
    ...listContinents(countries),
    ...countries,
    ...listRegions(
      regions,
      groupBy(entries, ({ locale }) => locale.regionId),
    ),
    ...listRegions(
      readCounties(),
      groupBy(entries, ({ locale }) => locale.countyId ?? ''),
    ),
  ];
}

function listContinents(countries: Area[]): Area[] {
  const byContinent = groupBy(countries, ({ id }) => getCountryData(id as TCountryCode).continent);
  return [...byContinent].map(([code, members]) => ({
    id: continents[code],
    mainKeys: keysOfName(continents[code]),
    otherKeys: [],
    codeKeys: [],
    score: KNOWN_REGIONS.score,
    best: members
      .flatMap(({ best }) => best.slice(0, 1))
      .sort((one, other) => other.prominence - one.prominence)
      .slice(0, MOST_RESULTS),
  }));
}

function listCountries(entries: Entry[]): Area[] {
  const written = readDataFile('countries.yaml', z.record(z.string(), nameListSchema));
  const namersOf = (languages: string): Intl.DisplayNames[] =>
    languages.split(' ').map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  const [english, foreign] = [namersOf('en'), namersOf(LANGUAGES)];

  return [...groupBy(entries, ({ locale }) => locale.country)].map(([id, places]) => {
    const { name, native, alias = [], iso3 } = getCountryData(id as TCountryCode);
    const namesBy = (namers: Intl.DisplayNames[]): string[] =>
      namers.map((namer) => namer.of(id) ?? name);
    return {
      id,
      mainKeys: [name, ...namesBy(english), ...(written[id] ?? [])].flatMap(keysOfName),
      otherKeys: [native, ...alias, ...namesBy(foreign)].flatMap(keysOfName),
      codeKeys: [id, iso3].flatMap(keysOfName),
      score: COUNTRY_SCORE,
      best: bestOf(places),
    };
  });
}

function listRegions(regions: Region[], byRegion: Map<string, Entry[]>): Area[] {
  return regions.map(({ id, country, name, otherNames, code = '' }) => {
    const places = byRegion.get(id) ?? [];
    const mainKeys = [name, ...otherNames].flatMap(keysOfName);
    const largest = places.reduce((most, { isTown, size }) => Math.max(most, isTown ? size : 0), 0);
    const score = KNOWN_REGIONS.countries.includes(country)
      ? KNOWN_REGIONS.score
      : Math.max(0, Math.min(largest - REGION_PENALTY, KNOWN_REGIONS.score));
    // Someone who types Leiria means the town, and not the best beach in its district.
    // A region that is a landmark too, such as Tuscany, does offer its best places.
    const namesakes = places.filter(
      (place) => place.prominence >= PROMINENCE.town && sharesKey(mainKeys, place.mainKeys),
    );
    const isLandmark = namesakes.some(({ landmarkId, guide }) => landmarkId && !guide);
    return {
      id,
      mainKeys,
      otherKeys: [],
      codeKeys: /^[A-Z]{2,}$/.test(code) ? keysOfName(code) : [],
      score: isLandmark ? KNOWN_REGIONS.score : score,
      best: isLandmark || namesakes.length === 0 ? bestOf(places) : [],
    };
  });
}

/** Guides first, and then towns and landmarks by turns: the well-known as listed, and others by size. */
function bestOf(entries: Entry[]): Entry[] {
  const rankOf = ({ listing }: Entry): number => listing ?? Number.MAX_SAFE_INTEGER;
  const ranked = entries
    .filter(({ isTown, listing, guide }) => isTown || listing !== undefined || guide)
    .sort((one, other) => rankOf(one) - rankOf(other) || other.prominence - one.prominence);
  const towns = ranked.filter(({ landmarkId }) => !landmarkId).slice(0, MOST_RESULTS);
  const landmarks = ranked.filter(({ landmarkId }) => landmarkId);
  const best = new Set([
    ...ranked.filter(({ guide }) => guide?.guide === 'full'),
    ...ranked.filter(({ guide }) => guide),
    ...towns.flatMap((town, rank) => [town, ...landmarks.slice(rank, rank + 1)]),
    ...landmarks,
    // A small island nation may have only villages.
    ...entries.slice(0, MOST_RESULTS),
  ]);
  return [...best].slice(0, MOST_RESULTS);
}
