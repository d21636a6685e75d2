import { type PackedStrings, stringAt } from '../places/packedStrings';
import { typoCost } from './typoCost';

/** The longer a name, the more of it may be mistyped: [letters typed, greatest cost]. */
const TYPO_LIMITS = [
  [11, 2.15],
  [8, 1.75],
  [6, 1.35],
  [5, 1],
  [4, 0.75],
] as const;
const MOST_LETTERS_CHANGED = 2;
const MOST_LETTERS_DIFFERENT = 3;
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
  const found: Misspelling[] = [];

  for (let length = typed.length - changes; length <= typed.length + changes; length++) {
    const { positions, letterSets } = spellings.get(length) ?? {};
    letterSets?.forEach((letters, candidate) => {
      // Comparing the sets of letters rules out nearly every key at almost no cost.
      if (countBits(letters ^ typedLetters) > Math.min(2 * changes, MOST_LETTERS_DIFFERENT)) return;
      const position = positions?.[candidate] ?? 0;
      const key = stringAt(keys, position);
      if (key[0] !== typed[0] && key.at(-1) !== typed.at(-1)) return;
      const cost = typoCost(typed, key, limit);
      if (cost <= limit) found.push({ position, cost });
    });
  }
  return found;
}

export function canBeMisspelt(key: string): boolean {
  return LATIN_KEY.test(key);
}

/** One bit for each letter from a to z that the key has. */
export function letterSetOf(key: string): number {
  let letters = 0;
  for (const letter of key) letters |= 1 << (letter.charCodeAt(0) - 'a'.charCodeAt(0));
  return letters;
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

function positionsBetween(keys: PackedStrings, from: string, before: string): number[] {
  const first = firstNotBefore(keys, from);
  return Array.from({ length: firstNotBefore(keys, before) - first }, (_, step) => first + step);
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
