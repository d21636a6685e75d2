import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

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
      if (filePath) writeAtomically(filePath, JSON.stringify([...entries]));
      return entry;
    },
  };
}

function writeAtomically(filePath: string, contents: string): void {
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, contents);
  renameSync(`${filePath}.tmp`, filePath);
}
