import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { openDurablePglite } from '../src/db/durablePglite';
import { openEmbedded } from '../src/db/embedded';
import { users } from '../src/features/users/tables';
import { createLog } from '../src/log';
import { DATABASE_FILES } from './support/paths';
import { createEmbeddedStorage, scratchFolder } from './support/storage';

const log = createLog('silent');

// Syncing depends on PGlite's internals, so these must pass before its version changes.
describe('durability', async () => {
  const directory = join((await createEmbeddedStorage()).env.DATA_DIR, 'database');
  const pglite = await openDurablePglite(directory);
  afterAll(() => pglite.close());

  async function listSyncedInodes(statement: string) {
    const inodes: number[] = [];
    const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
      inodes.push(fs.fstatSync(descriptor).ino);
    });
    await pglite.exec(statement);
    spy.mockRestore();
    return inodes;
  }

  test('a commit syncs the write-ahead log', async () => {
    const inodes = await listSyncedInodes(
      "insert into users (is_guest, home_time_zone) values (true, 'UTC')",
    );
    const wal = join(directory, 'pg_wal');
    const segments = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);
    expect(segments).toContain(inodes.at(-1));
  });

  test('a checkpoint syncs files and directories', async () => {
    const inodes = await listSyncedInodes('checkpoint');
    for (const name of ['global/pg_control', 'pg_xact']) {
      expect(inodes).toContain(fs.statSync(join(directory, name)).ino);
    }
  });
});

describe('the connection', async () => {
  const storage = await createEmbeddedStorage();
  const { db, close } = await storage.connect(log);
  afterAll(() => close());

  test('a prepared statement works after it has failed', async () => {
    const query = db
      .select({ quotient: sql`6 / ${sql.placeholder('divisor')}` })
      .from(sql`(values (1)) as one`)
      .prepare('divide');
    await expect(query.execute({ divisor: 0 })).rejects.toThrow();
    expect(await query.execute({ divisor: 2 })).toEqual([{ quotient: 3 }]);
  });

  test.each([
    ['parsing', sql`select ${1} from missing_table`],
    ['binding', sql`select ${'text'}::integer`],
    ['execution', sql`insert into users (is_guest) values (${null})`],
  ])('an error in %s rolls its transaction back', async (_stage, statement) => {
    const transaction = db.transaction(async (tx) => {
      await tx.insert(users).values({ isGuest: true, homeTimeZone: 'UTC' });
      await tx.execute(statement);
    });
    await expect(transaction).rejects.toThrow();
    expect(await db.$count(users)).toBe(0);
  });

  test('concurrent queries get their own results, though some fail', async () => {
    const results = await Promise.allSettled(
      [1, 0, 2, 0, 0, 3].map((divisor) => db.execute(sql`select 6 / ${divisor} as quotient`)),
    );
    expect(
      results.map((result) => result.status === 'fulfilled' && result.value.rows[0]!.quotient),
    ).toEqual([6, false, 3, false, false, 2]);
  });

  test('a value of several megabytes arrives whole', async () => {
    const text = 'é'.repeat(2_000_000);
    const { rows } = await db.execute(sql`select ${text}::text as text`);
    expect(rows[0]!.text === text).toBe(true);
  });

  test('a directory that is in use is refused', async () => {
    await expect(storage.connect(log)).rejects.toThrow('Another Daymark is using');
  });

  test('a directory that cannot be created names its setting', async () => {
    const pathUnderFile = join(storage.env.DATA_DIR, 'database', 'PG_VERSION', 'data');
    await expect(openEmbedded(pathUnderFile, DATABASE_FILES, log)).rejects.toThrow('DATA_DIR');
  });
});

describe('after a checkpoint that cannot write to the disk', async () => {
  const storage = await createEmbeddedStorage();
  const { db, close } = await storage.connect(log);
  let uncaughtError: Error;

  beforeAll(async () => {
    await db.insert(users).values({ isGuest: true, homeTimeZone: 'UTC' });
    const blockedPath = join(storage.env.DATA_DIR, 'database/pg_logical/replorigin_checkpoint.tmp');
    fs.mkdirSync(blockedPath);
    const uncaughtException = once(process, 'uncaughtException');
    await expect(db.execute('checkpoint')).rejects.toThrow();
    [uncaughtError] = await uncaughtException;
    fs.rmdirSync(blockedPath);
  });

  test('an uncaught exception names the cause', () => {
    expect(uncaughtError.message).toContain('replorigin_checkpoint.tmp');
  });

  test('a query fails instead of hanging', async () => {
    await expect(db.$count(users)).rejects.toThrow();
  });

  test('the next start recovers the committed rows', async () => {
    await close();
    const reopened = await storage.connect(log);
    expect(await reopened.db.$count(users)).toBe(1);
    await reopened.close();
  });
});

test('SIGINT during the first start leaves no temporary directory', async () => {
  const dataDirectory = await scratchFolder();
  const listTemporaryDirectories = () =>
    fs.readdirSync(dataDirectory).filter((name) => name !== 'database');
  const child = spawn(process.execPath, [
    DATABASE_FILES.createClusterFile,
    join(dataDirectory, 'database'),
  ]);
  await vi.waitUntil(() => listTemporaryDirectories().length > 0, { timeout: 20_000 });
  child.kill('SIGINT');
  await once(child, 'exit');
  expect(listTemporaryDirectories()).toEqual([]);
});
