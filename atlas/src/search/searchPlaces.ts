import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import { placeAt, type PlaceTable } from '../places/placeTable';
import { type Leniency, matchName, UNFINISHED_PENALTY } from './matchName';
import { matchQualified } from './matchQualified';
import { wordsOf } from './nameKeys';
import { type Match, PROMINENCE, type Searchable, type SearchIndex } from './searchIndex';
import { EVERYDAY_NAMES, isFiller, STOP_WORDS } from './vocabulary';

export const MOST_RESULTS = 8;
const MOST_CHARACTERS_READ = 200;
const MOST_WORDS_READ = 16;
/** So that "Miami Beach" is not read as Miami and a spare word. */
const PENALTY_A_WORD_IGNORED = 3;
const SAME_PLACE_KM = 40;
const SHORTEST_MENTION = 3;

type Range = [start: number, end: number];

/** The places that someone may mean by what they typed, the likeliest first. */
export function searchPlaces(atlas: Searchable, text: string): Place[] {
  return search(atlas, text, isFiller, PROMINENCE.notable);
}

/** The towns in which a stop may be. A stop's name is sure to hold a town's, however small. */
export function searchTownOfStop(atlas: Searchable, text: string): Place[] {
  return search(atlas, text, (word) => isFiller(word) || STOP_WORDS.has(word), 0);
}

function search(
  atlas: Searchable,
  wholeText: string,
  isSpare: (word: string) => boolean,
  leastMentionScore: number,
): Place[] {
  const text = wholeText.trim().slice(0, MOST_CHARACTERS_READ);
  const words = wordsOf(text).slice(0, MOST_WORDS_READ);
  if (words.every(isSpare)) {
    // "To" may yet become Tokyo, but "somewhere" is no hamlet's name.
    const matches = matchName(atlas.index, words, 'begun');
    return bestPlaces(atlas.table, atLeast(PROMINENCE.notable, matches));
  }

  const core: Range = [
    words.findIndex((word) => !isSpare(word)),
    words.findLastIndex((word) => !isSpare(word)) + 1,
  ];
  const codes = matchCode(atlas.index, words, core, text);
  let matches = [...codes, ...matchAround(atlas, words, core, 'begun')];
  if (atLeast(PROMINENCE.notable, matches).length === 0)
    matches = [...codes, ...matchAround(atlas, words, core, 'misspelt')];
  if (matches.length === 0 && text.includes(','))
    matches = matchName(
      atlas.index,
      withoutSpare(text.slice(0, text.indexOf(',')), isSpare),
      'whole',
    );
  if (matches.length === 0) matches = matchMentions(atlas.index, words, isSpare, leastMentionScore);
  return bestPlaces(atlas.table, matches);
}

/** Tries the core of the text with each amount of the spare words around it, which may be part of a name. */
function matchAround(atlas: Searchable, words: string[], core: Range, leniency: Leniency): Match[] {
  return rangesOf(words)
    .filter(([start, end]) => start <= core[0] && end >= core[1])
    .flatMap((range) => {
      const phrase = words.slice(...range);
      const spareWordsUsed = phrase.length - (core[1] - core[0]);
      const how = spareWordsUsed === 0 || phrase.length === words.length ? leniency : 'whole';
      const whole = spareWordsUsed > 0 ? matchName(atlas.index, phrase, 'whole') : [];
      const qualified = spareWordsUsed > 0 ? matchQualified(atlas, phrase, 'whole') : [];
      return [
        ...raisedBy(spareWordsUsed * PENALTY_A_WORD_IGNORED, whole),
        ...raisedBy(range[1] === words.length ? PROMINENCE.notable : 0, qualified),
        ...matchName(atlas.index, phrase, how),
        ...matchQualified(atlas, phrase, how),
      ];
    });
}

/** An airport code is surely one in capitals, and otherwise competes with names that begin so. */
function matchCode(index: SearchIndex, words: string[], core: Range, text: string): Match[] {
  const code = words
    .slice(...core)
    .join(' ')
    .toUpperCase();
  const served = index.codes.get(code);
  if (!served) return [];
  const score = text.includes(code)
    ? Math.max(served.score, PROMINENCE.famous)
    : served.score - UNFINISHED_PENALTY;
  return [{ row: served.row, score }];
}

/** The last resort: a name anywhere among words that mean nothing here, as in "Lyon Part-Dieu". */
function matchMentions(
  index: SearchIndex,
  words: string[],
  isSpare: (word: string) => boolean,
  leastScore: number,
): Match[] {
  return rangesOf(words).flatMap(([start, end]) => {
    const phrase = words.slice(start, end);
    const isJustWords = phrase.every((word) => isSpare(word) || EVERYDAY_NAMES.has(word));
    if (isJustWords || phrase.join('').length < SHORTEST_MENTION) return [];
    const matches = atLeast(leastScore, matchName(index, phrase, 'whole'));
    const comesFirst = words.slice(0, start).every(isSpare);
    return raisedBy(phrase.length + (comesFirst ? PENALTY_A_WORD_IGNORED : 0), matches);
  });
}

function bestPlaces(table: PlaceTable, matches: Match[]): Place[] {
  const places: Place[] = [];
  for (const { row } of matches.sort((one, other) => other.score - one.score)) {
    const place = placeAt(table, row);
    const isListed = places.some(
      (listed) =>
        listed.name === place.name &&
        distanceKm(listed, place) < SAME_PLACE_KM &&
        listed.country === place.country &&
        listed.regionName === place.regionName,
    );
    if (!isListed) places.push(place);
    if (places.length === MOST_RESULTS) break;
  }
  return places;
}

function withoutSpare(text: string, isSpare: (word: string) => boolean): string[] {
  return wordsOf(text).filter((word) => !isSpare(word));
}

function rangesOf(words: string[]): Range[] {
  return words.flatMap((_, start) =>
    words.slice(start).map((_, extra): Range => [start, start + extra + 1]),
  );
}

function atLeast(leastScore: number, matches: Match[]): Match[] {
  return matches.filter(({ score }) => score >= leastScore);
}

function raisedBy(points: number, matches: Match[]): Match[] {
  return matches.map(({ row, score }) => ({ row, score: score + points }));
}
