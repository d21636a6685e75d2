import { existsSync } from 'node:fs';

import { not, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { readSchemaVersion } from '../db/migrations';
import { disableIdleTimeout } from '../db/postgres';
import type { BlobStore } from '../features/attachments/blobStore';
import { attachments, isOrphan } from '../features/attachments/tables';
import { StartupError } from '../startupError';
import {
  type BackupRecord,
  type BackupTotals,
  verifyBackupFile,
  writeBackupFile,
} from './backupFile';
import { listTablesInDependencyOrder } from './listTables';

const ROWS_PER_RECORD = 200;

/** Streams one consistent snapshot of the database, and the attachment files that it references, to `path`. */
export async function createBackup(
  path: string,
  db: Database,
  blobs: BlobStore,
): Promise<BackupTotals> {
  if (existsSync(path)) throw new StartupError(`${path} already exists. Choose another file name.`);
  await db.transaction(
    async (tx) => {
      await disableIdleTimeout(tx);
      await writeBackupFile(path, generateRecords(tx, blobs));
    },
    {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    },
  );
  return verifyBackupFile(path);
}

async function* generateRecords(tx: Transaction, blobs: BlobStore): AsyncGenerator<BackupRecord> {
  yield { type: 'header', schemaVersion: await readSchemaVersion(tx) };

  let rowCount = 0;
  for (const table of await listTablesInDependencyOrder(tx)) {
    for await (const rows of readRowBatches(tx, table)) {
      rowCount += rows.length;
      yield { type: 'rows', table, rows };
    }
  }

  const files = await tx
    .select({ key: attachments.blobKey })
    .from(attachments)
    .where(not(isOrphan));
  for (const { key } of files) {
    yield { type: 'file', key, base64: Buffer.from(await blobs.get(key)).toString('base64') };
  }
  yield { type: 'footer', rowCount, fileCount: files.length };
}

async function* readRowBatches(tx: Transaction, table: string): AsyncGenerator<string[]> {
  await tx.execute(
    sql`declare backup_cursor cursor for select table_row::text as literal from ${sql.identifier(table)} table_row`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ literal: string }>(
      sql.raw(`fetch ${ROWS_PER_RECORD} from backup_cursor`),
    );
    if (rows.length === 0) break;
    yield rows.map(({ literal }) => literal);
  }
  await tx.execute(sql`close backup_cursor`);
}
