import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import { DataFileError } from '../dataFileError';
import type { Guide } from '../guides/guide';
import { keysOfName } from '../search/nameKeys';
import { PROMINENCE } from '../search/searchIndex';
import { type Entry, mostProminent, sharesKey } from './entry';
import { type Grid, nearestIn } from './grid';

const TWIN_KM = { town: 30, landmark: 300 };
const GUIDE_POINTS = { full: 2, short: 1.5 };

/**
 * Has a guide take over the entries that are the same place, or gives it one of its own.
 * Returns the guide with its region filled in.
 */
export function placeGuide(written: Guide, entries: Entry[], grid: Grid): Guide {
  const twins = findTwins(written, grid);
  const entry = mostProminent(twins) ?? newEntry(written, grid);
  if (twins.length === 0) entries.push(entry);

  const place = { ...written.place, regionName: entry.locale.regionName };
  for (const twin of [entry, ...twins]) twin.guide = place;
  entry.name = place.name;
  entry.mainKeys.push(...keysOfName(place.name));
  const reservedKeys = listDistantPlaceKeys(place, grid);
  for (const key of written.aliases.flatMap(keysOfName)) {
    const keys = reservedKeys.includes(key) ? entry.otherKeys : entry.mainKeys;
    keys.push(key);
  }
  entry.prominence =
    Math.max(entry.prominence, PROMINENCE.famous) + GUIDE_POINTS[place.guide ?? 'short'];
  return { ...written, place };
}

/** The names of well-known places some way off. Cusco's alias "Machu Picchu" must not outrank the site. */
function listDistantPlaceKeys(place: Place, grid: Grid): string[] {
  return grid(place, TWIN_KM.landmark)
    .filter(({ listing, guide }) => listing !== undefined && guide !== place)
    .filter((entry) => distanceKm(entry, place) > TWIN_KM.town)
    .flatMap(({ mainKeys }) => mainKeys);
}

function findTwins({ place, aliases }: Guide, grid: Grid): Entry[] {
  const candidates = grid(place, TWIN_KM.landmark).filter(
    (entry) =>
      entry.locale.country === place.country &&
      !entry.guide &&
      (entry.landmarkId || distanceKm(entry, place) <= TWIN_KM.town),
  );
  const nameKeys = keysOfName(place.name);
  const namesakes = candidates.filter(({ mainKeys }) => sharesKey(mainKeys, nameKeys));
  if (namesakes.length > 0) return namesakes;

  const aliasKeys = aliases.flatMap(keysOfName);
  const twin = mostProminent(
    candidates.filter(
      ({ mainKeys, otherKeys }) => sharesKey(mainKeys, aliasKeys) || sharesKey(otherKeys, nameKeys),
    ),
  );
  return twin ? [twin] : [];
}

function newEntry({ place }: Guide, grid: Grid): Entry {
  const neighbour = nearestIn(grid, place, place.country);
  if (!neighbour) throw new DataFileError([`${place.id}.yaml: at: it is not in ${place.country}`]);
  return {
    name: place.name,
    mainKeys: [],
    otherKeys: [],
    lat: place.lat,
    lng: place.lng,
    locale: neighbour.locale,
    population: 0,
    isTown: false,
    size: PROMINENCE.famous,
    prominence: PROMINENCE.famous,
  };
}
