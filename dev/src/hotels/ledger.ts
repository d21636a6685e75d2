import { existsSync, readFileSync } from 'node:fs';

import { writeFileAtomically } from '@daymark/atlas/writeFileAtomically';

export type Ledger<Entry> = {
  get(id: string): Entry | undefined;
  set(id: string, entry: Entry): Entry;
  /** Oldest first. */
  list(): Entry[];
};

/** A sandbox's own records. With `filePath`, they survive a restart. */
export function openLedger<Entry>(filePath?: string): Ledger<Entry> {
  const entries = new Map<string, Entry>(
    filePath && existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : [],
  );
  return {
    get: (id) => entries.get(id),
    list: () => [...entries.values()],
    set(id, entry) {
      entries.set(id, entry);
      if (filePath) writeFileAtomically(filePath, JSON.stringify([...entries]));
      return entry;
    },
  };
}
