import { atom, type WritableAtom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { openStore, type StoreFormat } from '@/storage/store';

const KEY = 'value';

/** One value that belongs to the device rather than a user. On a full device it lasts until the app closes. */
export function deviceAtom<Value>(
  format: StoreFormat<Value>,
  fallback: Value,
): WritableAtom<Value, [Value], void> {
  const store = openStore(format, 'device');
  const valueAtom = atomWithLazy(() => store.read(KEY) ?? fallback);
  return atom(
    (get) => get(valueAtom),
    (_get, set, value) => {
      store.write(KEY, value);
      set(valueAtom, value);
    },
  );
}
