import { createMMKV, type MMKV } from 'react-native-mmkv';
import { z } from 'zod';

import { parseJson } from '@/lib/parseJson';

const envelopeSchema = z.object({ version: z.int().min(1), value: z.unknown() });

const instancesById = new Map<string, MMKV>();

export type StoreFormat<Value> = {
  name: string;
  schema: z.ZodType<Value>;
  /** Pure steps from each older format to the next. The format's version is one more than their number. */
  migrations?: ((older: unknown) => unknown)[];
};

export type Store<Value> = {
  /** Undefined for a record that is absent, damaged or in a newer format. */
  read: (key: string) => Value | undefined;
  readAll: () => Value[];
  listKeys: () => string[];
  /** False when the device is full, or when the record is in a newer format, which is never overwritten. */
  write: (key: string, value: Value) => boolean;
  remove: (key: string) => void;
};

/** Each record is checked on its own, so that a damaged one costs no other. */
export function openStore<Value>(
  { name, schema, migrations = [] }: StoreFormat<Value>,
  owner: string,
): Store<Value> {
  const disk = getInstance(`${owner}.${name}`);
  const version = migrations.length + 1;

  const readEnvelope = (key: string): z.infer<typeof envelopeSchema> | undefined =>
    parseJson(disk.getString(key), envelopeSchema);

  const read = (key: string): Value | undefined => {
    const stored = readEnvelope(key);
    if (!stored || stored.version > version) return undefined;
    const value = migrations
      .slice(stored.version - 1)
      .reduce((older, migrate) => migrate(older), stored.value);
    return schema.safeParse(value).data;
  };

  return {
    read,
    readAll: () =>
      disk
        .getAllKeys()
        .map(read)
        .filter((value) => value !== undefined),
    listKeys: () => disk.getAllKeys(),
    write: (key, value) => {
      if ((readEnvelope(key)?.version ?? version) > version) return false;
      try {
        disk.set(key, JSON.stringify({ version, value }));
        return true;
      } catch {
        return false;
      }
    },
    remove: (key) => void disk.remove(key),
  };
}

/** Instances are reused because each `createMMKV` call adds two AppState listeners. */
function getInstance(id: string): MMKV {
  const instance = instancesById.get(id) ?? createMMKV({ id });
  instancesById.set(id, instance);
  return instance;
}
