import type { GuideProfile } from '@daymark/atlas/search/guideIndex';

import { COUNTRIES, NATIONALITIES } from '../understanding/entities/countries';
import { MONTHS } from '../understanding/entities/dates';
import { phrases } from '../understanding/text/phrases';
import { spellOut, tokenise } from '../understanding/text/tokens';
import type { Area, Budget, Season, Weather } from './mood';
import { type Operator, OPERATORS } from './operators';
import {
  BEYOND_DIRECTIONS,
  BORDER_PHRASES,
  BUDGET_PHRASES,
  COUNTRY_NICKNAMES,
  type Direction,
  FLIGHT_LIMITS,
  HOLIDAY_MONTHS,
  HOME_COUNTRY_HINTS,
  PART_DIRECTIONS,
  PLACE_NICKNAMES,
  RAIN_PHRASES,
  RELATIVE_MONTHS,
  SEASON_PHRASES,
  WEATHER_COMPLAINTS,
  WEATHER_PHRASES,
} from './phraseTables';
import { THEMES } from './themes/themes';
import { WORLD_REGIONS } from './worldRegions';

const GENERIC_PROVINCE_NAME = /^(north|south|east|west|cent|capital|the )/i;
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

export type Meaning =
  | { type: 'theme'; themeId: string; role: 'terms' | 'cues' | 'antonyms' | 'aversions' }
  | { type: 'area'; area: Area; isAdjective?: boolean }
  | { type: 'weather'; weather: Weather }
  | { type: 'direction'; direction: Direction; isBeyond: boolean }
  | { type: 'rain' }
  | { type: 'budget'; budget: Budget }
  | { type: 'month'; month: number }
  | { type: 'relative-month'; offset: number }
  | { type: 'season'; season: Season }
  | { type: 'flight-limit'; maxHours: number }
  | { type: 'border'; isCrossed: boolean }
  | { type: 'home-country'; country: string }
  | { type: 'operator'; operator: Operator };

/** The meanings of each phrase. A key is its tokens, joined by spaces. */
export type Lexicon = Map<string, Meaning[]>;

type Entry = [phrase: string, meaning: Meaning];

export function buildLexicon(profiles: GuideProfile[]): Lexicon {
  const lexicon: Lexicon = new Map();
  for (const [phrase, meaning] of [...listThemeEntries(), ...listTableEntries()]) {
    const key = toKey(phrase);
    lexicon.set(key, [...(lexicon.get(key) ?? []), meaning]);
  }
  // A name stands for one area only: the first that has it.
  for (const [phrase, meaning] of listAreaEntries(profiles)) {
    const key = toKey(phrase);
    if (!lexicon.has(key)) lexicon.set(key, [meaning]);
  }
  for (const [nickname, name] of PLACE_NICKNAMES) {
    const meanings = lexicon.get(name);
    if (meanings) lexicon.set(nickname, meanings);
  }
  return lexicon;
}

function toKey(phrase: string): string {
  // Most phrases are plain words, and skipping the tokeniser for them shortens start-up.
  if (/^[a-z ]+$/.test(phrase)) return phrase.split(' ').flatMap(spellOut).join(' ');
  return tokenise(phrase)
    .map(({ word }) => word)
    .join(' ');
}

function listThemeEntries(): Entry[] {
  return [...THEMES].flatMap(([themeId, theme]) =>
    (['terms', 'cues', 'antonyms', 'aversions'] as const).flatMap((role) =>
      phrases(theme[role] ?? '').map((phrase): Entry => [phrase, { type: 'theme', themeId, role }]),
    ),
  );
}

function listTableEntries(): Entry[] {
  return [
    ...mapTable(OPERATORS, (operator) => ({ type: 'operator', operator })),
    ...mapTable(PART_DIRECTIONS, (direction) => ({
      type: 'direction',
      direction,
      isBeyond: false,
    })),
    ...mapTable(BEYOND_DIRECTIONS, (direction) => ({
      type: 'direction',
      direction,
      isBeyond: true,
    })),
    ...mapTable(WEATHER_PHRASES, (weather) => ({ type: 'weather', weather })),
    ...mapTable(WEATHER_COMPLAINTS, (weather) => ({ type: 'weather', weather })),
    ...mapTable(BUDGET_PHRASES, (budget) => ({ type: 'budget', budget })),
    ...mapTable(SEASON_PHRASES, (season) => ({ type: 'season', season })),
    ...mapTable(MONTHS, (month) => ({ type: 'month', month })),
    ...mapTable(HOLIDAY_MONTHS, (month) => ({ type: 'month', month: Number(month) })),
    ...mapTable(RELATIVE_MONTHS, (offset) => ({ type: 'relative-month', offset: Number(offset) })),
    ...mapTable(FLIGHT_LIMITS, (hours) => ({ type: 'flight-limit', maxHours: Number(hours) })),
    ...mapTable(BORDER_PHRASES, (side) => ({ type: 'border', isCrossed: side === 'abroad' })),
    ...mapTable(HOME_COUNTRY_HINTS, (country) => ({ type: 'home-country', country })),
    ...phrases(RAIN_PHRASES).map((phrase): Entry => [phrase, { type: 'rain' }]),
  ];
}

function mapTable<Value>(table: Map<string, Value>, toMeaning: (value: Value) => Meaning): Entry[] {
  return [...table].map(([phrase, value]) => [phrase, toMeaning(value)]);
}

/** In order of precedence. */
function listAreaEntries(profiles: GuideProfile[]): Entry[] {
  return [
    ...WORLD_REGIONS.flatMap((region) =>
      toAreaEntries(phrases(region.phrases), { ...region, kind: 'region' }),
    ),
    ...profiles.flatMap((profile) =>
      toAreaEntries([profile.place.name], toDestinationArea(profile)),
    ),
    ...profiles.flatMap(listProvinceEntries),
    ...mapTable(COUNTRIES, (code) => ({ type: 'area', area: toCountryArea(code) })),
    ...mapTable(COUNTRY_NICKNAMES, (code) => ({ type: 'area', area: toCountryArea(code) })),
    ...toAreaEntries(['us', 'the us', 'stateside'], toCountryArea('US')),
    ...mapTable(NATIONALITIES, (code) => ({
      type: 'area',
      area: toCountryArea(code),
      isAdjective: true,
    })),
    ...profiles.flatMap((profile) => toAreaEntries(profile.aliases, toDestinationArea(profile))),
  ];
}

function listProvinceEntries({ place: { regionName, countryName } }: GuideProfile): Entry[] {
  if (!regionName || GENERIC_PROVINCE_NAME.test(regionName)) return [];
  // Scotland is a province that COUNTRIES maps to its own country. Georgia is another country.
  const namesakeCode = COUNTRIES.get(toKey(regionName));
  const isCountryName = namesakeCode && COUNTRY_NAMES.of(namesakeCode) === regionName;
  if (isCountryName || toKey(regionName) === toKey(countryName)) return [];
  return toAreaEntries([regionName], {
    name: regionName,
    kind: 'region',
    contains: ({ place }) => place.regionName === regionName,
  });
}

function toAreaEntries(names: string[], area: Area): Entry[] {
  return names.map((name) => [name, { type: 'area', area }]);
}

function toDestinationArea({ place: { id, name } }: GuideProfile): Area {
  return { name, kind: 'destination', contains: ({ place }) => place.id === id };
}

export function toCountryArea(code: string): Area {
  const name = COUNTRY_NAMES.of(code) ?? code;
  return { name, kind: 'country', contains: ({ place }) => place.country === code };
}
