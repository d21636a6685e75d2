import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import { placeAt, type PlaceTable } from '../places/placeTable';
import { matchText } from './matchText';
import { type Match, PROMINENCE, type Searchable } from './searchIndex';
import { isFiller, STOP_WORDS } from './vocabulary';

export const MOST_RESULTS = 8;
const SAME_PLACE_KM = 40;

/** `isNotable` tells whether the first is well enough known to be what was meant. */
export type TownsOfStop = { towns: Place[]; isNotable: boolean };

/** The places that someone may mean by what they typed, the likeliest first. */
export function searchPlaces(atlas: Searchable, text: string): Place[] {
  const reading = { isSpare: isFiller, leastMentionScore: PROMINENCE.notable };
  return bestPlaces(atlas.table, matchText(atlas, text, reading));
}

/** The towns in which a stop may be. A stop's name is likely to hold a town's, however small. */
export function searchTownOfStop(atlas: Searchable, text: string): TownsOfStop {
  const isSpare = (word: string): boolean => isFiller(word) || STOP_WORDS.has(word);
  const matches = matchText(atlas, text, { isSpare, leastMentionScore: 0 });
  const isNotable = matches.some(({ score }) => score >= PROMINENCE.notable);
  return { towns: bestPlaces(atlas.table, matches), isNotable };
}

function bestPlaces(table: PlaceTable, matches: Match[]): Place[] {
  const places: Place[] = [];
  for (const { row } of matches.sort((one, other) => other.score - one.score)) {
    const place = placeAt(table, row);
    if (!places.some((listed) => looksTheSame(listed, place))) places.push(place);
    if (places.length === MOST_RESULTS) break;
  }
  return places;
}

/** True of one place matched twice, and of an island and its chief town of the same name. */
function looksTheSame(one: Place, other: Place): boolean {
  return (
    one.name === other.name &&
    one.regionName === other.regionName &&
    one.country === other.country &&
    distanceKm(one, other) < SAME_PLACE_KM
  );
}
