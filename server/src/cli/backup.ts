import { createBackup } from '../backup/createBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { users } from '../features/users/tables';
import { StartupError } from '../startupError';
import type { CommandContext } from './commandContext';

export async function runBackup(path: string, { connect, blobs }: CommandContext): Promise<string> {
  const { db, close } = await connect();
  try {
    if ((await db.$count(users)) === 0) {
      throw new StartupError(
        'The database has no users, so no backup was written. Check DATA_DIR and DATABASE_URL.',
      );
    }
    const { rowCount, fileCount } = await createBackup(path, db, blobs);
    return `Wrote ${path} (rows: ${rowCount}, ticket files: ${fileCount}).`;
  } finally {
    await close();
  }
}

export async function runRestore(path: string, context: CommandContext): Promise<string> {
  const { rowCount, fileCount } = await restoreBackup(path, context);
  return `Restored ${path} (rows: ${rowCount}, ticket files: ${fileCount}).`;
}
