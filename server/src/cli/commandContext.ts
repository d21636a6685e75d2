import { type AtlasDirectories, getAtlasDirectories } from '../atlasDirectories';
import type { Connection } from '../db/database';
import { getMigrationsDirectory } from '../db/migrations';
import { openDatabase } from '../db/openDatabase';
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
  const migrationsDirectory = getMigrationsDirectory(distDirectory);
  return {
    ...getAtlasDirectories(distDirectory, settings),
    migrationsDirectory,
    connect: (directory = migrationsDirectory) =>
      openDatabase(settings, directory, createLog('error')),
    blobs: createBlobStore(settings),
  };
}
