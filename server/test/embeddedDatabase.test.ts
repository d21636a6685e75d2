import fs from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';

import { openEmbedded } from '../src/db/embedded';
import { users } from '../src/features/users/tables';
import { createLog } from '../src/log';
import { MIGRATIONS } from './support/paths';
import { createEmbeddedStorage } from './support/storage';

const log = createLog('silent');
const storage = await createEmbeddedStorage();
const folder = join(storage.env.DATA_DIR, 'database');
const { db, close } = await storage.connect(log);
afterAll(() => close());

/** The files and folders, by inode, that some work syncs to disk. */
async function syncedBy(work: () => PromiseLike<unknown>) {
  const inodes: number[] = [];
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((file) => {
    inodes.push(fs.fstatSync(file).ino);
  });
  await work();
  spy.mockRestore();
  return inodes;
}

// Syncing leans on PGlite's internals, so these two must pass before its version changes.
test('a commit syncs the write-ahead log', async () => {
  const synced = await syncedBy(() =>
    db.insert(users).values({ isGuest: true, homeTimeZone: 'UTC' }),
  );
  const wal = join(folder, 'pg_wal');
  const segments = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);
  expect(segments).toContain(synced.at(-1));
});

test('a checkpoint syncs files and folders', async () => {
  const synced = await syncedBy(() => db.execute(sql`checkpoint`));
  for (const name of ['global/pg_control', 'pg_xact']) {
    expect(synced).toContain(fs.statSync(join(folder, name)).ino);
  }
});

test('a folder that is in use is refused', async () => {
  await expect(storage.connect(log)).rejects.toThrow('Another Daymark is using');
});

test('a folder that cannot be made names its setting', async () => {
  const underAFile = join(folder, 'PG_VERSION', 'data');
  await expect(openEmbedded(underAFile, MIGRATIONS, log)).rejects.toThrow('DATA_DIR');
});
