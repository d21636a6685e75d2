import { type PackedStrings, stringAt } from '../places/packedStrings';
import { letterSetOf, typoCost } from './typoCost';

/** The longer a name, the more of it may be mistyped: [letters typed, greatest cost]. */
const TYPO_LIMITS = [
  [11, 2.15],
  [8, 1.75],
  [6, 1.35],
  [5, 1],
  [4, 0.75],
] as const;
const MOST_LETTERS_CHANGED = 2;
const LATIN_KEY = /^[a-z]+$/;

/** Sorted keys, which may repeat. A match is a position in this list. */
export type KeyList = {
  keys: PackedStrings;
  /** The keys that are worth finding when mistyped, by their length. */
  spellings: Map<number, { positions: Uint32Array; letterSets: Uint32Array }>;
};

export type Misspelling = { position: number; cost: number };

export function findWhole({ keys }: KeyList, key: string): number[] {
  return positionsBetween(keys, key, `${key}\0`);
}

/** The keys that begin so, and go on. */
export function findBegun({ keys }: KeyList, start: string): number[] {
  return positionsBetween(keys, `${start}\0`, `${start}\uffff`);
}

export function findMisspelt({ keys, spellings }: KeyList, typed: string): Misspelling[] {
  const limit = TYPO_LIMITS.find(([letters]) => typed.length >= letters)?.[1];
  if (limit === undefined || !canBeMisspelt(typed)) return [];
  const typedLetters = letterSetOf(typed);
  const changes = limit > 1 ? MOST_LETTERS_CHANGED : 1;
  const mostLettersDifferent = changes + 1;
  const found: Misspelling[] = [];

  for (let length = typed.length - changes; length <= typed.length + changes; length++) {
    const group = spellings.get(length);
    for (let member = 0; group && member < group.positions.length; member++) {
      // Comparing the sets of letters rules out nearly every key at almost no cost.
      const differentLetters = (group.letterSets[member] ?? 0) ^ typedLetters;
      if (hasMoreBitsThan(mostLettersDifferent, differentLetters)) continue;
      const position = group.positions[member] ?? 0;
      const key = stringAt(keys, position);
      if (key[0] !== typed[0] && key.at(-1) !== typed.at(-1)) continue;
      const cost = typoCost(typed, key, limit);
      if (cost <= limit) found.push({ position, cost });
    }
  }
  return found;
}

export function canBeMisspelt(key: string): boolean {
  return LATIN_KEY.test(key);
}

function hasMoreBitsThan(count: number, bits: number): boolean {
  let rest = bits;
  for (let cleared = 0; cleared < count; cleared++) rest &= rest - 1;
  return rest !== 0;
}

function positionsBetween(keys: PackedStrings, from: string, before: string): number[] {
  const end = firstNotBefore(keys, before);
  const positions: number[] = [];
  for (let position = firstNotBefore(keys, from); position < end; position++)
    positions.push(position);
  return positions;
}

function firstNotBefore(keys: PackedStrings, key: string): number {
  let [low, high] = [0, keys.ends.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (stringAt(keys, middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
