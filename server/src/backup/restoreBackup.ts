import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import type { Connection, Transaction } from '../db/database';
import { assertSchemaIsSupported, copyMigrationsUpTo, NewerSchemaError } from '../db/migrations';
import { disableIdleTimeout } from '../db/postgres';
import type { BlobStore } from '../features/attachments/blobStore';
import { StartupError } from '../startupError';
import { type BackupTotals, readBackupFile, verifyBackupFile } from './backupFile';
import { listTablesInDependencyOrder } from './listTables';

const DATABASE_IN_USE_MESSAGE =
  'The target database is already in use. Set DATA_DIR or DATABASE_URL to a new, empty one. Nothing was restored.';

export type RestoreTarget = {
  migrationsDirectory: string;
  /** Opens the target database and applies the migrations in the given directory. */
  connect(migrationsDirectory: string): Promise<Connection>;
  blobs: BlobStore;
};

/**
 * Loads a backup into an empty database, in one transaction. The database is migrated only as far as
 * the backup's schema version; the next server start applies the remaining migrations.
 */
export async function restoreBackup(path: string, target: RestoreTarget): Promise<BackupTotals> {
  const { schemaVersion, ...totals } = await verifyBackupFile(path);
  assertSchemaIsSupported(schemaVersion, target.migrationsDirectory);

  const { db, close } = await connectAtVersion(schemaVersion, target);
  try {
    await db.transaction(async (tx) => {
      await disableIdleTimeout(tx);
      await assertDatabaseIsEmpty(tx);
      for await (const record of readBackupFile(path)) {
        if (record.type === 'rows') await insertRows(tx, record.table, record.rows);
        if (record.type === 'file')
          await target.blobs.put(record.key, Buffer.from(record.base64, 'base64'));
      }
    });
    await db.execute(sql`analyze`);
  } finally {
    await close();
  }
  return totals;
}

async function connectAtVersion(
  schemaVersion: number,
  { migrationsDirectory, connect }: RestoreTarget,
): Promise<Connection> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'daymark-migrations-'));
  try {
    await copyMigrationsUpTo(schemaVersion, migrationsDirectory, temporaryDirectory);
    return await connect(temporaryDirectory);
  } catch (error) {
    throw error instanceof NewerSchemaError ? new StartupError(DATABASE_IN_USE_MESSAGE) : error;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

async function assertDatabaseIsEmpty(tx: Transaction): Promise<void> {
  for (const table of await listTablesInDependencyOrder(tx)) {
    const rowCount = await tx.$count(sql`${sql.identifier(table)}`);
    if (rowCount > 0) throw new StartupError(DATABASE_IN_USE_MESSAGE);
  }
}

async function insertRows(tx: Transaction, table: string, literals: string[]): Promise<void> {
  // The schema prefix also makes the name resolve to the table's row type, never to a built-in type.
  const tableName = sql`public.${sql.identifier(table)}`;
  await tx.execute(
    sql`insert into ${tableName} select * from unnest(array(
          select literal::${tableName} from json_array_elements_text(${JSON.stringify(literals)}::text::json) literal))`,
  );
}
