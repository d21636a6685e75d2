import { getCountryData, type TCountryCode } from 'countries-list';
import { z } from 'zod';

import { keysOfName } from '../search/nameKeys';
import { PROMINENCE } from '../search/searchIndex';
import { MOST_RESULTS } from '../search/searchPlaces';
import { type Entry, sharesKey } from './entry';
import { groupBy } from './groupBy';
import { nameListSchema, readDataFile } from './readDataFile';
import type { Region } from './regions';

const LANGUAGES =
  'ar cs da de el es fi fr he hi id it ja ko nl no pl pt ru sv th tr uk vi zh zh-Hant';
/** Above any town of the same name, such as Holland in Michigan. */
const COUNTRY_SCORE = 10;
/** A region's name counts for a little less than the name of its largest town. */
const REGION_PENALTY = 0.5;

/** A country or a region: something that qualifies a name, and whose own name offers its best places. */
export type Area = {
  id: string;
  mainKeys: string[];
  otherKeys: string[];
  /** These only qualify: "DE" alone is more likely the start of Delhi. */
  codeKeys: string[];
  score: number;
  best: Entry[];
};

export function listCountries(entries: Entry[]): Area[] {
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
      mainKeys: [name, ...namesBy(english), ...alias, ...(written[id] ?? [])].flatMap(keysOfName),
      otherKeys: [native, ...namesBy(foreign)].flatMap(keysOfName),
      codeKeys: [id, iso3].flatMap(keysOfName),
      score: COUNTRY_SCORE,
      best: bestOf(places),
    };
  });
}

export function listRegions(entries: Entry[], regions: Region[]): Area[] {
  const byRegion = groupBy(entries, ({ locale }) => locale.regionId);
  return regions.map(({ id, name, otherNames, code = '' }) => {
    const places = byRegion.get(id) ?? [];
    const mainKeys = [name, ...otherNames].flatMap(keysOfName);
    // Someone who types Leiria means the town, and not the best beach in its district.
    const isNamedAfterPlace = places.some(
      (place) => place.prominence >= PROMINENCE.notable - 1 && sharesKey(mainKeys, place.mainKeys),
    );
    const largest = places.reduce((size, place) => Math.max(size, place.size), 0);
    return {
      id,
      mainKeys,
      otherKeys: [],
      codeKeys: /^[A-Z]{2,}$/.test(code) ? keysOfName(code) : [],
      score: Math.min(largest, PROMINENCE.famous) - REGION_PENALTY,
      best: isNamedAfterPlace ? [] : bestOf(places),
    };
  });
}

/** Guides, then the well-known towns and landmarks by turns in their written order, then the largest towns. */
function bestOf(entries: Entry[]): Entry[] {
  const unlisted = Number.MAX_SAFE_INTEGER;
  return entries
    .filter(({ isTown, listing, guide }) => isTown || listing !== undefined || guide)
    .sort(
      (one, other) =>
        depthOf(other) - depthOf(one) ||
        (one.listing ?? unlisted) - (other.listing ?? unlisted) ||
        Number(other.isTown) - Number(one.isTown) ||
        other.prominence - one.prominence,
    )
    .slice(0, MOST_RESULTS);
}

function depthOf({ guide }: Entry): number {
  return [undefined, 'short', 'full'].indexOf(guide?.guide ?? undefined);
}
