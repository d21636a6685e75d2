import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { readBackupFile } from '../src/backup/backupFile';
import { createBackup } from '../src/backup/createBackup';
import { runBackup, runRestore } from '../src/cli/backup';
import { createCommandContext } from '../src/cli/commandContext';
import { getLatestSchemaVersion, readSchemaVersion } from '../src/db/migrations';
import { createDiskStore } from '../src/features/attachments/diskStore';
import { attachments } from '../src/features/attachments/tables';
import { TRAIN } from './support/client';
import { DIST, MIGRATIONS } from './support/paths';
import { createEmbeddedStorage, createStorage, scratchFolder } from './support/storage';
import { useTestServer } from './support/testServer';

const TICKET_BYTES = Buffer.from('%PDF-1.7 ticket');

const sourceBlobs = createDiskStore(await scratchFolder());
const server = await useTestServer({ blobs: sourceBlobs });
const backupPath = await createFilePath();
let blobKey: string;

async function createFilePath() {
  return join(await scratchFolder(), 'backup.jsonl.gz');
}

async function createEmptyTarget(create: typeof createStorage = createStorage) {
  const { env, drop } = await create();
  onTestFinished(drop);
  return createCommandContext(DIST, { DATA_DIR: await scratchFolder(), ...env });
}

async function readRecords(path: string) {
  const records = [];
  for await (const record of readBackupFile(path)) {
    records.push(record.type === 'rows' ? { ...record, rows: record.rows.toSorted() } : record);
  }
  return records;
}

async function writeEmptyBackup(schemaVersion: number) {
  const path = await createFilePath();
  const records = [
    { type: 'header', schemaVersion },
    { type: 'footer', rowCount: 0, fileCount: 0 },
  ];
  await writeFile(path, gzipSync(records.map((record) => JSON.stringify(record)).join('\n')));
  return path;
}

beforeAll(async () => {
  const member = await server.login('free');
  const trip = await member.build({ bookings: [TRAIN] });
  await member.reviseItem({
    params: trip.days[0]!.items[0]!,
    body: { notes: '"京都", (a\\b)\n\'x\' 🚆' },
  });
  const [attachment] = await server.db
    .insert(attachments)
    .values({
      id: crypto.randomUUID(),
      tripId: trip.id,
      bookingId: trip.bookings[0]!.id,
      kind: 'ticket',
      name: 'билет.pdf',
      mime: 'application/pdf',
      byteLength: TICKET_BYTES.length,
    })
    .returning();
  blobKey = attachment!.blobKey;
  await sourceBlobs.put(blobKey, TICKET_BYTES);
  await createBackup(backupPath, server.db, sourceBlobs);
});

describe('backup', () => {
  it('does not overwrite an existing file', async () => {
    await expect(createBackup(backupPath, server.db, sourceBlobs)).rejects.toThrow(
      'already exists',
    );
  });

  it('disables the idle timeout, since it runs no query while it copies files', async () => {
    const path = await createFilePath();
    const settings = await server.db.transaction(async (tx) => {
      await tx.execute(sql`set local idle_in_transaction_session_timeout = '1h'`);
      await createBackup(path, tx, sourceBlobs);
      return tx.execute(sql`show idle_in_transaction_session_timeout`);
    });
    expect(settings.rows).toEqual([{ idle_in_transaction_session_timeout: '0' }]);
  });
});

describe('restore', () => {
  it('reproduces every row in an embedded database', async () => {
    const target = await createEmptyTarget(createEmbeddedStorage);
    const secondBackupPath = await createFilePath();
    await runRestore(backupPath, target);
    await runBackup(secondBackupPath, target);
    expect(await readRecords(secondBackupPath)).toEqual(await readRecords(backupPath));
  });

  it('copies the attachment files', async () => {
    const target = await createEmptyTarget();
    await runRestore(backupPath, target);
    expect(await target.blobs.get(blobKey)).toEqual(TICKET_BYTES);
  });

  it('rejects a database that already has rows', async () => {
    const target = await createEmptyTarget();
    await runRestore(backupPath, target);
    await expect(runRestore(backupPath, target)).rejects.toThrow('already in use');
  });

  it('rejects a truncated file', async () => {
    const truncatedPath = await createFilePath();
    await writeFile(truncatedPath, (await readFile(backupPath)).subarray(0, -20));
    await expect(runRestore(truncatedPath, await createEmptyTarget())).rejects.toThrow(
      'cannot be read as a Daymark backup',
    );
  });

  it('names a file that does not exist', async () => {
    await expect(runRestore('missing.gz', await createEmptyTarget())).rejects.toThrow(
      /missing\.gz.*no such file/,
    );
  });

  it('rejects a backup with a newer schema version', async () => {
    const path = await writeEmptyBackup(getLatestSchemaVersion(MIGRATIONS) + 1);
    await expect(runRestore(path, await createEmptyTarget())).rejects.toThrow('Upgrade Daymark');
  });

  it('leaves a backup of the first schema version ready to be migrated', async () => {
    const target = createCommandContext(DIST, { DATA_DIR: await scratchFolder() });
    await runRestore(await writeEmptyBackup(1), target);
    const { db, close } = await target.connect();
    expect(await readSchemaVersion(db).finally(close)).toBe(getLatestSchemaVersion(MIGRATIONS));
  });
});

describe('opening a database', () => {
  it('fails if a newer release has migrated it', async () => {
    const target = await createEmptyTarget();
    const { db, close } = await target.connect();
    await db.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9e12)`,
    );
    await close();
    await expect(target.connect()).rejects.toThrow('Upgrade Daymark');
  });
});
