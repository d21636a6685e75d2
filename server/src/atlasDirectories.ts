import { join, resolve } from 'node:path';

import type { Settings } from './settings';

export type AtlasDirectories = {
  /** The atlas that ships with the release. */
  atlasDirectory: string;
  /** The operator's imports and the model's drafts. */
  additionsDirectory: string;
};

export function getAtlasDirectories(
  distDirectory: string,
  { DATA_DIR }: Settings,
): AtlasDirectories {
  return {
    atlasDirectory: join(distDirectory, 'atlas'),
    additionsDirectory: resolve(DATA_DIR, 'atlas'),
  };
}
