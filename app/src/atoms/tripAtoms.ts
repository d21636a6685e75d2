import type { WritableAtom } from 'jotai';

import type { StoreFormat } from '@/storage/store';

import { deviceAtom } from './deviceAtom';

type ValueAtom<Value> = WritableAtom<Value, [Value], void>;

/** A stored value for each trip. It belongs to the trip, so it stays when a guest signs in. */
export function tripAtoms<Value>(
  format: StoreFormat<Value>,
  fallback: Value,
  toStored?: (value: Value) => Value,
): (tripId: string) => ValueAtom<Value> {
  const atoms = new Map<string, ValueAtom<Value>>();
  return (tripId) => {
    const found = atoms.get(tripId) ?? deviceAtom(format, fallback, { key: tripId, toStored });
    atoms.set(tripId, found);
    return found;
  };
}
