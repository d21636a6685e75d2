import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { StartupError } from '../startupError';
import type { Database } from './database';

/** The schema version of a database is the number of migrations that were applied to it. */
export async function readSchemaVersion(db: Pick<Database, '$count'>): Promise<number> {
  return db.$count(sql`drizzle.__drizzle_migrations`);
}

export function getLatestSchemaVersion(migrationsDirectory: string): number {
  return readMigrationFiles({ migrationsFolder: migrationsDirectory }).length;
}

export class NewerSchemaError extends StartupError {
  constructor(schemaVersion: number, latestVersion: number) {
    super(
      `The data has schema version ${schemaVersion}, and this release supports up to ${latestVersion}. Upgrade Daymark. Nothing was changed.`,
    );
  }
}

export function assertSchemaIsSupported(schemaVersion: number, migrationsDirectory: string): void {
  const latestVersion = getLatestSchemaVersion(migrationsDirectory);
  if (schemaVersion > latestVersion) throw new NewerSchemaError(schemaVersion, latestVersion);
}

/** Drizzle's migrator has no target version, so this writes a copy whose journal ends at `schemaVersion`. */
export async function copyMigrationsUpTo(
  schemaVersion: number,
  migrationsDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await cp(migrationsDirectory, outputDirectory, { recursive: true });
  const journalPath = join(outputDirectory, 'meta', '_journal.json');
  const journal: { entries: unknown[] } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, schemaVersion) }),
  );
}
