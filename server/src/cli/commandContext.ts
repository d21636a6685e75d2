import { type AtlasDirectories, getAtlasDirectories } from '../atlasDirectories';
import type { Connection } from '../db/database';
import { getDatabaseFiles, openDatabase } from '../db/openDatabase';
import type { BlobStore } from '../features/attachments/blobStore';
import { createBlobStore } from '../features/attachments/settings';
import { createLog } from '../log';
import { readSettings } from '../settings';

export type CommandContext = AtlasDirectories & {
  migrationsDirectory: string;
  connect(migrationsDirectory?: string): Promise<Connection>;
  blobs: BlobStore;
};

/** Gives a maintenance command the same storage that `daymark serve` would use with `env`. */
export function createCommandContext(
  distDirectory: string,
  env: NodeJS.ProcessEnv,
): CommandContext {
  const settings = readSettings(env);
  const files = getDatabaseFiles(distDirectory);
  return {
    ...getAtlasDirectories(distDirectory, settings),
    migrationsDirectory: files.migrationsDirectory,
    connect: (migrationsDirectory = files.migrationsDirectory) =>
      openDatabase(settings, { ...files, migrationsDirectory }, createLog('error')),
    blobs: createBlobStore(settings),
  };
}
