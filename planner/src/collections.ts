export function sumOf<Thing>(things: readonly Thing[], amount: (thing: Thing) => number): number {
  return things.reduce((sum, thing) => sum + amount(thing), 0);
}

/** The first of those that score highest. */
export function bestOf<Thing>(
  things: readonly Thing[],
  score: (thing: Thing) => number,
): Thing | undefined {
  let best: Thing | undefined;
  let highest = -Infinity;
  for (const thing of things) {
    const value = score(thing);
    if (value > highest) [best, highest] = [thing, value];
  }
  return best;
}

/** Goes round the list again when it runs out. */
export function inTurn<Thing>(things: readonly Thing[], turn: number): Thing | undefined {
  return things[turn % things.length];
}
