import { LRUCache } from 'lru-cache';

import type { Atlas } from './atlas';
import { type AtlasFiles, readAtlasFile } from './atlasFiles';
import { createHolidayCalendar } from './countries/holidays';
import { mealTimesIn } from './countries/mealTimes';
import type { Guide } from './guides/guide';
import { lazy } from './lazy';
import { townsNear, withinDayTrip } from './places/nearby';
import { findRow, placeAt } from './places/placeTable';
import { listSearchResults, searchPlaces, searchTownOfStop } from './search/searchPlaces';
import { indexTerminals } from './travel/terminalIndex';
import { airportsNear, findAirport, searchTerminals } from './travel/terminals';

const GUIDES_KEPT_IN_MEMORY = 128;

/** Opens what `buildAtlas` wrote. Only the list of destinations is read now, and the rest on first use. */
export function openAtlas(dir: string): Atlas {
  const onFirstUse = <Name extends keyof AtlasFiles>(name: Name): (() => AtlasFiles[Name]) =>
    lazy(() => readAtlasFile(dir, name));
  const places = onFirstUse('places');
  const search = onFirstUse('search');
  const terminals = lazy(() => indexTerminals(readAtlasFile(dir, 'terminals')));
  const airlines = onFirstUse('airlines');
  const countries = onFirstUse('countries');
  const land = onFirstUse('land');
  const holidays = lazy(() => createHolidayCalendar(readAtlasFile(dir, 'holidayRegions')));

  const destinations = readAtlasFile(dir, 'destinations');
  const destinationsById = new Map(destinations.map((place) => [place.id, place]));
  const guides = new LRUCache<string, Guide>({
    max: GUIDES_KEPT_IN_MEMORY,
    memoMethod: (id) => readAtlasFile(dir, `guides/${id}`),
  });

  const findPlace: Atlas['findPlace'] = (placeId) => {
    if (destinationsById.has(placeId)) return destinationsById.get(placeId);
    const row = findRow(places(), placeId);
    return row === undefined ? undefined : placeAt(places(), row);
  };

  return {
    destinations,
    listImportedPlaces: () => [],
    findPlace,
    findGuide(placeId) {
      const place = findPlace(placeId);
      return place?.guide ? guides.memo(place.id) : undefined;
    },
    guidesNear: (place) => withinDayTrip(land(), place, destinations),
    searchPlaces: (text) => searchPlaces({ index: search(), table: places() }, text),
    listSearchResults: (text) => listSearchResults({ index: search(), table: places() }, text),
    getGuideIndex: onFirstUse('guideIndex'),
    townsNear: (point, km) => townsNear(places(), land(), point, km),
    searchTerminals(text, type) {
      const towns = searchTownOfStop({ index: search(), table: places() }, text);
      return searchTerminals(terminals(), towns, text, type);
    },
    findAirport: (code) => findAirport(terminals(), code),
    airportsNear: (point, km) => airportsNear(terminals(), point, km),
    findAirlineName: (code) => airlines().get(code.trim().toUpperCase()),
    findCountry: (code) => countries().get(code),
    listCountries: () => [...countries().values()],
    mealTimesIn,
    holidayOn: (place, date) => holidays()(place, date),
  };
}
