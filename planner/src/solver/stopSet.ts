import { NONE } from './model';

const WORD_SHIFT = 5;
const LAST_BIT = 31;
/** More levels make `ThresholdSets` sharper, and slower to build. */
const LEVELS = 64;

/** A set of stops, one bit for each rank. */
export class StopSet {
  readonly words: Int32Array;

  constructor(stopCount: number) {
    this.words = new Int32Array(wordsFor(stopCount));
  }

  add(rank: number): void {
    this.words[rank >> WORD_SHIFT]! |= bitOf(rank);
  }

  delete(rank: number): void {
    this.words[rank >> WORD_SHIFT]! &= ~bitOf(rank);
  }

  copy(other: StopSet): void {
    const { words } = this;
    for (let word = 0; word < words.length; word++) words[word] = other.words[word]!;
  }

  /** Removes and returns the lowest rank, or gives `NONE` when the set is empty. */
  takeFirst(): number {
    const { words } = this;
    for (let word = 0; word < words.length; word++) {
      const bits = words[word]!;
      if (bits === 0) continue;
      const rest = bits & (bits - 1);
      words[word] = rest;
      return (word << WORD_SHIFT) + LAST_BIT - Math.clz32(bits ^ rest);
    }
    return NONE;
  }
}

/** Given a number for each stop, holds the set of stops at or under each of a ladder of levels. */
export class ThresholdSets {
  private readonly words: Int32Array;
  // Starting these as numbers lets V8 keep them unboxed.
  private readonly wordCount: number = 0;
  private readonly lowest: number = 0;
  private readonly levelsPerUnit: number = 0;

  constructor(keys: readonly number[]) {
    const wordCount = wordsFor(keys.length);
    const words = new Int32Array(LEVELS * wordCount);
    this.words = words;
    this.wordCount = wordCount;
    this.lowest = Math.min(...keys);
    this.levelsPerUnit = LEVELS / (Math.max(...keys) - this.lowest + 1);
    keys.forEach((key, rank) => {
      words[this.offsetOf(key) + (rank >> WORD_SHIFT)]! |= bitOf(rank);
    });
    for (let at = wordCount; at < words.length; at++) words[at]! |= words[at - wordCount]!;
  }

  /** Drops the stops whose number is over the limit, but for a few that are only just over. */
  keepUpTo(limit: number, { words }: StopSet): void {
    const offset = this.offsetOf(limit);
    for (let word = 0; word < words.length; word++) words[word]! &= this.words[offset + word]!;
  }

  private offsetOf(key: number): number {
    const level = (key - this.lowest) * this.levelsPerUnit;
    if (level <= 0) return 0;
    return (level < LEVELS ? level | 0 : LEVELS - 1) * this.wordCount;
  }
}

function wordsFor(stopCount: number): number {
  return (stopCount + LAST_BIT) >> WORD_SHIFT;
}

function bitOf(rank: number): number {
  return 1 << (rank & LAST_BIT);
}
