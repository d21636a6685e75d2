import type { Token } from '../text/tokens';
import type { Entity } from './entity';

/** Reads an entity that starts at the cursor, and leaves the cursor after it. */
export type Finder = (cursor: Cursor) => Entity | undefined;

const firstWordCache = new WeakMap<object, Set<string>>();

/** The first word of each key of `table`, so that most lookups fail without building a phrase. */
function getFirstWords(table: ReadonlyMap<string, unknown>): Set<string> {
  const cached = firstWordCache.get(table);
  if (cached) return cached;
  const firstWords = new Set([...table.keys()].map((key) => key.split(' ')[0] ?? ''));
  firstWordCache.set(table, firstWords);
  return firstWords;
}

/** A position in a message, from which the small grammars of days, times and names read. */
export class Cursor {
  constructor(
    readonly tokens: readonly Token[],
    public at: number,
  ) {}

  /** The word so many places on or back, or an empty string past either end. */
  peek(offset = 0): string {
    return this.tokens[this.at + offset]?.word ?? '';
  }

  /** The first of the phrases that comes next. */
  sees(phrases: readonly string[]): string | undefined {
    const next = this.peek();
    return phrases.find(
      (phrase) =>
        phrase === next ||
        (phrase.charAt(next.length) === ' ' &&
          phrase.startsWith(next) &&
          phrase.split(' ').every((word, offset) => this.peek(offset) === word)),
    );
  }

  take(phrases: readonly string[]): string | undefined {
    const phrase = this.sees(phrases);
    if (phrase) this.at += phrase.split(' ').length;
    return phrase;
  }

  /** Takes the longest of a table's phrases that comes next. */
  lookUp<Value>(table: ReadonlyMap<string, Value>, mostWords = 1): Value | undefined {
    let phrase = this.peek();
    if (mostWords > 1 && !getFirstWords(table).has(phrase)) return undefined;
    let found: { value?: Value; length: number } = { length: 0 };
    for (let length = 1; length <= mostWords; phrase += ` ${this.peek(length++)}`) {
      if (table.has(phrase)) found = { value: table.get(phrase), length };
    }
    this.at += found.length;
    return found.value;
  }

  /** Takes the next word if it has this shape, and gives the pattern's groups. */
  match(pattern: RegExp): string[] | undefined {
    const groups = pattern.exec(this.peek())?.slice(1);
    if (groups) this.at += 1;
    return groups;
  }

  /** Reads something optional: when it is not there, the cursor stays where it was. */
  attempt<Value>(read: (cursor: Cursor) => Value | undefined): Value | undefined {
    const start = this.at;
    const value = read(this);
    if (value === undefined) this.at = start;
    return value;
  }

  /** Whether something comes next, without taking it. */
  foresees(read: (cursor: Cursor) => unknown): boolean {
    return Boolean(read(new Cursor(this.tokens, this.at)));
  }

  ahead(length: number): string[] {
    return this.tokens.slice(this.at, this.at + length).map(({ word }) => word);
  }
}
