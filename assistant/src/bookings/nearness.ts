import { bestOf } from '@daymark/planner/collections';

/** The index of the first thing at or after a position. The things are in the text's order. */
export function indexFrom(things: { at: number }[], at: number): number {
  let [low, high] = [0, things.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((things[middle]?.at ?? Infinity) < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The things strictly between two positions. */
export function between<Thing extends { at: number }>(
  things: Thing[],
  from: number,
  to: number,
): Thing[] {
  return things.slice(indexFrom(things, from + 1), indexFrom(things, to));
}

/** Up to so many things on each side of a position. */
export function around<Thing extends { at: number }>(
  things: Thing[],
  at: number,
  count: number,
): Thing[] {
  const index = indexFrom(things, at);
  return things.slice(Math.max(0, index - count), index + count);
}

/** The first of the things that cost least. */
export function cheapest<Thing>(
  things: readonly Thing[],
  costOf: (thing: Thing) => number,
): Thing | undefined {
  return bestOf(things, (thing) => -costOf(thing));
}
