import { packStrings } from '../places/packedStrings';
import { canBeMisspelt, type KeyList, letterSetOf } from '../search/keyList';
import { wordsOf } from '../search/nameKeys';
import { PROMINENCE, type SearchIndex, STEPS_A_POINT } from '../search/searchIndex';
import { EVERYDAY_NAMES, isFiller } from '../search/vocabulary';
import type { Area } from './areas';
import type { Entry } from './entry';
import { groupBy } from './groupBy';

/** The shares of a place's size that a less sure name earns, typed in full and in part. */
const OTHER_NAME = { whole: 0.85, part: 0.75 };
const NAME_ENDING = { whole: 0.65, part: 0.6 };
const SHORTEST_ENDING = 4;
/** Below this, the slightest slip leaves a name no score at all. */
const LEAST_SCORE_FOR_TYPOS = 4;
/** Keeps an area's best places in their order. */
const RANK_STEP = 0.01;

type Filing = { key: string; row: number; whole: number; part: number };

/** `served` is the place that each airport code stands for. */
export function buildSearchIndex(
  entries: Entry[],
  areas: Area[],
  served: Map<string, Entry>,
): SearchIndex {
  const rows = new Map(entries.map((entry, row) => [entry, row]));
  const rowOf = (entry: Entry): number => rows.get(entry) ?? 0;
  const filings = entries
    .flatMap(fileEntry)
    .concat(areas.flatMap((area) => fileArea(area, rowOf)))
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
    rows: new Uint32Array(filings.map(({ row }) => row)),
    wholeScores: new Uint16Array(filings.map(({ whole }) => whole * STEPS_A_POINT)),
    partScores: new Uint16Array(filings.map(({ part }) => part * STEPS_A_POINT)),
    qualifiers: toKeyList(qualifiers, ({ isMain }) => isMain),
    qualifierIds: qualifiers.map(({ id }) => id),
    codes: new Map(
      [...served].map(([code, entry]) => [code, { row: rowOf(entry), score: entry.prominence }]),
    ),
  };
}

function fileEntry({ name, mainKeys, otherKeys, size, prominence }: Entry, row: number): Filing[] {
  const filings = new Map<string, Filing>();
  const file = (keys: string[], whole: number, part: number): void => {
    for (const key of keys) if (!filings.has(key)) filings.set(key, { key, row, whole, part });
  };
  // Fame lifts a small town's other names too, but no great city's forgotten ones.
  const standing = Math.max(size, Math.min(prominence, PROMINENCE.famous));
  file(mainKeys, prominence, prominence);
  file(otherKeys, standing * OTHER_NAME.whole, standing * OTHER_NAME.part);
  if (prominence >= PROMINENCE.notable)
    file(endingsOf(name), standing * NAME_ENDING.whole, standing * NAME_ENDING.part);
  return [...filings.values()];
}

function fileArea(
  { mainKeys, otherKeys, score, best }: Area,
  rowOf: (entry: Entry) => number,
): Filing[] {
  return [...new Set([...mainKeys, ...otherKeys])].flatMap((key) => {
    const shares = mainKeys.includes(key) ? { whole: 1, part: 0.9 } : OTHER_NAME;
    return best.map((entry, rank) => ({
      key,
      row: rowOf(entry),
      whole: score * shares.whole - rank * RANK_STEP,
      // While a name is only begun, one area must not fill the list.
      part: Math.max(0, score * shares.part - rank / 2),
    }));
  });
}

/** "Krumlov" finds Český Krumlov, but "City" does not find Mexico City. */
function endingsOf(name: string): string[] {
  const words = wordsOf(name);
  return words
    .map((_, start) => words.slice(start))
    .filter((ending) => !ending.every((word) => isFiller(word) || EVERYDAY_NAMES.has(word)))
    .map((ending) => ending.join(''))
    .filter((key) => key.length >= SHORTEST_ENDING);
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
