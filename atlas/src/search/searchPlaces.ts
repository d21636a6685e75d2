import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import { placeAt, type PlaceTable } from '../places/placeTable';
import { matchText } from './matchText';
import { wordsOf } from './nameKeys';
import { type Match, PROMINENCE, type Searchable } from './searchIndex';
import { isFiller, STOP_WORDS } from './vocabulary';

export const MOST_RESULTS = 8;
const SAME_PLACE_KM = 40;

/** `isNotable` tells whether the first is well enough known to be what was meant. */
export type TownsOfStop = { towns: Place[]; isNotable: boolean };

/** `isAreaMatch` is true if the text names the place's country or region, and not the place. */
export type SearchResult = { place: Place; isAreaMatch: boolean; score: number };

/** The places that someone may mean by what they typed, the likeliest first. */
export function searchPlaces(atlas: Searchable, text: string): Place[] {
  return listSearchResults(atlas, text).map(({ place }) => place);
}

export function listSearchResults(atlas: Searchable, text: string): SearchResult[] {
  const reading = { isSpare: isFiller, leastMentionScore: PROMINENCE.notable };
  const results = selectResults(atlas.table, matchText(atlas, text, reading));
  const hasNotableResult = results.some(({ score }) => score >= PROMINENCE.notable);
  if (!hasNotableResult) return results;
  return results.filter(
    (result) => !isObscureAlias(result, text) && !isNumberedDistrict(result, text),
  );
}

/** The towns in which a stop may be. A stop's name is likely to hold a town's, however small. */
export function searchTownOfStop(atlas: Searchable, text: string): TownsOfStop {
  const isSpare = (word: string): boolean => isFiller(word) || STOP_WORDS.has(word);
  const matches = matchText(atlas, text, { isSpare, leastMentionScore: 0 });
  const isNotable = matches.some(({ score }) => score >= PROMINENCE.notable);
  return { towns: selectResults(atlas.table, matches).map(({ place }) => place), isNotable };
}

function selectResults(table: PlaceTable, matches: Match[]): SearchResult[] {
  const results: SearchResult[] = [];
  matches.sort((left, right) => right.score - left.score);
  for (const { row, score, isAreaName = false } of matches) {
    const place = placeAt(table, row);
    if (!results.some((result) => looksTheSame(result.place, place)))
      results.push({ place, isAreaMatch: isAreaName, score });
    if (results.length === MOST_RESULTS) break;
  }
  return results;
}

/** True of a minor place that matched by a name that the list does not show, as Tamási does "pari". */
function isObscureAlias({ place, score }: SearchResult, text: string): boolean {
  if (score >= PROMINENCE.town) return false;
  const name = wordsOf(place.name).join('');
  return !wordsOf(text).some((word) => name.includes(word));
}

/** True of "Lyon 03", unless the text has a number too. */
function isNumberedDistrict({ place }: SearchResult, text: string): boolean {
  return / \d/.test(place.name) && !/\d/.test(text);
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
