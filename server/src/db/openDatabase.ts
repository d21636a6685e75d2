import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Connection } from './database';
import { openEmbedded } from './embedded';
import { assertSchemaIsSupported, readSchemaVersion } from './migrations';
import { openPostgres } from './postgres';

/** Connects and applies pending migrations. Rejects a database that a newer release has migrated. */
export async function openDatabase(
  settings: Settings,
  migrationsDirectory: string,
  log: Log,
): Promise<Connection> {
  const connection = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, migrationsDirectory, log)
    : await openEmbedded(settings.DATA_DIR, migrationsDirectory, log);
  try {
    assertSchemaIsSupported(await readSchemaVersion(connection.db), migrationsDirectory);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
