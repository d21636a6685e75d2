import { distanceKm } from '@daymark/core/geo/point';

import { localeAt, pointAt } from '../places/placeTable';
import { findBegun, findMisspelt, findWhole } from './keyList';
import { type Leniency, matchName } from './matchName';
import { isNameLength, keysOf } from './nameKeys';
import { type Match, PROMINENCE, type Searchable } from './searchIndex';

/** What is qualified is more often a town than a region, as "Georgia USA" is. */
const PENALTY = { place: 0.5, area: 2.5 };
/** How far "Ubud" may be from the middle of "Bali". */
const NEIGHBOURHOOD_KM = 150;

type RowTest = (row: number) => boolean;

/** Reads the words as a name and where it is: "Paris Texas", "Portland OR USA", "Italy Florence". */
export function matchQualified(atlas: Searchable, words: string[], leniency: Leniency): Match[] {
  const matchWithin = (name: string[], isThere: RowTest | undefined, how: Leniency): Match[] =>
    isThere ? matchName(atlas.index, name, how).filter(({ row }) => isThere(row)) : [];

  return splitsOf(words)
    .flatMap(([head, tail]) => {
      const whereabouts = readWhereabouts(atlas, tail, leniency);
      // A short first word, as in "La Paz" or "Al Ain", is neither a state nor half a name.
      if (!isNameLength(head)) return matchWithin(head, whereabouts, 'whole');
      const areaFirst = matchWithin(tail, readArea(atlas, head, 'whole'), 'whole');
      return [
        ...matchWithin(head, whereabouts, leniency),
        ...areaFirst.filter(({ isAreaName }) => !isAreaName),
      ];
    })
    .map(({ row, score, isAreaName }) => ({
      row,
      score: score - PENALTY[isAreaName ? 'area' : 'place'],
    }));
}

function readWhereabouts(
  atlas: Searchable,
  words: string[],
  leniency: Leniency,
): RowTest | undefined {
  const pairs = splitsOf(words).map(([head, tail]): RowTest | undefined => {
    const isInRegion = anyOf([readArea(atlas, head, 'whole'), readNeighbour(atlas, head)]);
    const isInCountry = isInRegion && readArea(atlas, tail, leniency);
    return isInCountry && ((row) => isInRegion(row) && isInCountry(row));
  });
  return anyOf([readArea(atlas, words, leniency), readNeighbour(atlas, words), ...pairs]);
}

/** A country or region, by name or by code. */
function readArea(
  { index, table }: Searchable,
  words: string[],
  leniency: Leniency,
): RowTest | undefined {
  const keys = keysOf(words);
  let positions = keys.flatMap((key) => findWhole(index.qualifiers, key));
  if (positions.length === 0 && leniency !== 'whole')
    positions = keys.flatMap((key) => findBegun(index.qualifiers, key));
  if (positions.length === 0 && leniency === 'misspelt') {
    const misspellings = keys.flatMap((key) => findMisspelt(index.qualifiers, key));
    positions = misspellings.map(({ position }) => position);
  }
  if (positions.length === 0) return undefined;

  const ids = new Set(positions.map((position) => index.qualifierIds[position]));
  return (row) => {
    const { country, regionId, countyId } = localeAt(table, row);
    return ids.has(country) || ids.has(regionId) || ids.has(countyId);
  };
}

/** A famous place close by, such as the island or the city. */
function readNeighbour({ index, table }: Searchable, words: string[]): RowTest | undefined {
  if (!isNameLength(words)) return undefined;
  const points = matchName(index, words, 'whole')
    .filter(({ score, isAreaName }) => score >= PROMINENCE.famous && !isAreaName)
    .map(({ row }) => pointAt(table, row));
  if (points.length === 0) return undefined;
  return (row) =>
    points.some((point) => distanceKm(point, pointAt(table, row)) <= NEIGHBOURHOOD_KM);
}

function anyOf(readings: (RowTest | undefined)[]): RowTest | undefined {
  const tests = readings.filter((test) => test !== undefined);
  return tests.length === 0 ? undefined : (row) => tests.some((test) => test(row));
}

function splitsOf(words: string[]): [head: string[], tail: string[]][] {
  return words.slice(1).map((_, last) => [words.slice(0, last + 1), words.slice(last + 1)]);
}
