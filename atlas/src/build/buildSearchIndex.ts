import { groupBy } from '@daymark/core/groupBy';

import { packStrings } from '../places/packedStrings';
import { canBeMisspelt, type KeyList } from '../search/keyList';
import { type SearchIndex, STEPS_A_POINT } from '../search/searchIndex';
import { letterSetOf } from '../search/typoCost';
import type { Area } from './areas';
import type { Entry } from './entry';
import { fileAreaNames, filePlaceNames } from './filings';
import { type Airport, placesByCode } from './readAirports';

/** Below this, the slightest slip leaves a name almost no score. */
const LEAST_SCORE_FOR_TYPOS = 4;

export function buildSearchIndex(
  entries: Entry[],
  areas: Area[],
  airports: Airport[],
): SearchIndex {
  const rows = new Map(entries.map((entry, row) => [entry, row]));
  const rowOf = (entry: Entry): number => rows.get(entry) ?? 0;
  const filings = filePlaceNames(entries, airports)
    .concat(areas.flatMap(fileAreaNames))
    .sort(byKey);
  const qualifiers = areas
    .flatMap(({ id, mainKeys, otherKeys, codeKeys }) =>
      [...new Set([...mainKeys, ...otherKeys, ...codeKeys])].map((key) => ({
        key,
        id,
        isMain: mainKeys.includes(key),
      })),
    )
    .sort(byKey);

  return {
    names: toKeyList(filings, ({ part }) => part >= LEAST_SCORE_FOR_TYPOS),
    rows: new Uint32Array(filings.map(({ entry }) => rowOf(entry))),
    isAreaName: new Uint8Array(filings.map(({ isAreaName }) => (isAreaName ? 1 : 0))),
    wholeScores: new Uint16Array(filings.map(({ whole }) => whole * STEPS_A_POINT)),
    partScores: new Uint16Array(filings.map(({ part }) => part * STEPS_A_POINT)),
    qualifiers: toKeyList(qualifiers, ({ isMain }) => isMain),
    qualifierIds: qualifiers.map(({ id }) => id),
    codes: new Map(
      [...placesByCode(airports, entries)].map(([code, entry]) => [
        code,
        { row: rowOf(entry), score: entry.prominence },
      ]),
    ),
  };
}

function toKeyList<Item extends { key: string }>(
  sorted: Item[],
  forgivesTypos: (item: Item) => boolean,
): KeyList {
  const keys = sorted.map(({ key }) => key);
  const spellable = sorted.flatMap((item, position) =>
    forgivesTypos(item) && canBeMisspelt(item.key) ? { key: item.key, position } : [],
  );
  const spellings: KeyList['spellings'] = new Map();
  for (const [length, group] of groupBy(spellable, ({ key }) => key.length)) {
    spellings.set(length, {
      positions: new Uint32Array(group.map(({ position }) => position)),
      letterSets: new Uint32Array(group.map(({ key }) => letterSetOf(key))),
    });
  }
  return { keys: packStrings(keys), spellings };
}

/** By code unit, as the search compares them. */
function byKey({ key: one }: { key: string }, { key: other }: { key: string }): number {
  return one < other ? -1 : Number(one > other);
}
