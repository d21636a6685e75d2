import { createHash } from 'node:crypto';

import { Random } from '@daymark/planner/solver/random';

export function createRandom(seed: string): Random {
  return new Random(createHash('sha256').update(seed).digest().readInt32BE());
}

/** Returns `items[index]`, wrapping around. `items` must not be empty. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}
