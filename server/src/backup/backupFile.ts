import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as connectStreams } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import split from 'split2';
import { z } from 'zod';

import { PRIVATE_FILE_MODE } from '../fileModes';
import { StartupError } from '../startupError';

/** A backup is gzipped JSON Lines: one header, rows in foreign-key order, files, and one footer. */
const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('header'), schemaVersion: z.int().min(1) }),
  /** Each row is a PostgreSQL composite literal, which round-trips every column type exactly. */
  z.object({ type: z.literal('rows'), table: z.string(), rows: z.array(z.string()) }),
  z.object({ type: z.literal('file'), key: z.uuid(), base64: z.string() }),
  z.object({ type: z.literal('footer'), rowCount: z.int(), fileCount: z.int() }),
]);

export type BackupRecord = z.infer<typeof recordSchema>;
export type BackupTotals = { rowCount: number; fileCount: number };

/** `path` appears only once it is complete. */
export async function writeBackupFile(
  path: string,
  records: AsyncIterable<BackupRecord>,
): Promise<void> {
  const partialPath = `${path}.partial`;
  try {
    await pipeline(
      serializeRecords(records),
      createGzip(),
      createWriteStream(partialPath, { mode: PRIVATE_FILE_MODE, flush: true }),
    );
    await rename(partialPath, path);
  } finally {
    await rm(partialPath, { force: true });
  }
}

async function* serializeRecords(records: AsyncIterable<BackupRecord>): AsyncGenerator<string> {
  for await (const record of records) yield `${JSON.stringify(record)}\n`;
}

export async function* readBackupFile(path: string): AsyncGenerator<BackupRecord> {
  // A failure destroys the last stream, so the loop throws it and the callback has nothing to do.
  const lines = connectStreams(createReadStream(path), createGunzip(), split(), () => undefined);
  for await (const line of lines) yield recordSchema.parse(JSON.parse(line));
}

/** Reads the whole file, so that a truncated or corrupt one is rejected before anything is written. */
export async function verifyBackupFile(
  path: string,
): Promise<BackupTotals & { schemaVersion: number }> {
  let firstRecord: BackupRecord | undefined;
  let lastRecord: BackupRecord | undefined;
  try {
    for await (const record of readBackupFile(path)) {
      firstRecord ??= record;
      lastRecord = record;
    }
  } catch (error) {
    const cause =
      error instanceof Error && 'code' in error ? error.message : 'It has a malformed record';
    throw new StartupError(`${path} cannot be read as a Daymark backup. ${cause}.`);
  }
  if (firstRecord?.type !== 'header' || lastRecord?.type !== 'footer') {
    throw new StartupError(`${path} is not a complete Daymark backup.`);
  }
  return {
    schemaVersion: firstRecord.schemaVersion,
    rowCount: lastRecord.rowCount,
    fileCount: lastRecord.fileCount,
  };
}
