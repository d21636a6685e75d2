import { hash } from 'node:crypto';

import { Random } from '@daymark/planner/solver/random';

export function createRandom(seed: string): Random {
  // A search takes thousands of seeds, and the objects of `createHash` are slow to garbage-collect.
  return new Random(Number.parseInt(hash('sha256', seed).slice(0, 8), 16));
}

/** Returns `items[index]`, wrapping around. `items` must not be empty. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}
