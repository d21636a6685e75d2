import { atom, type WritableAtom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { openStore, type StoreFormat } from '@/storage/store';

type Options<Value> = {
  key?: string;
  /** The part of a large value that is worth keeping. */
  toStored?: (value: Value) => Value;
};

/** One value that belongs to the device rather than a user. On a full device it lasts until the app closes. */
export function deviceAtom<Value>(
  format: StoreFormat<Value>,
  fallback: Value,
  { key = 'value', toStored = (value) => value }: Options<Value> = {},
): WritableAtom<Value, [Value], void> {
  const store = openStore(format, 'device');
  const valueAtom = atomWithLazy(() => store.read(key) ?? fallback);
  return atom(
    (get) => get(valueAtom),
    (_get, set, value) => {
      store.write(key, toStored(value));
      set(valueAtom, value);
    },
  );
}
