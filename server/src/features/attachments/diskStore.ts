import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BlobStore } from './blobStore';

const OWNER_ONLY = 0o700;

export function createDiskStore(directory: string): BlobStore {
  return {
    async put(key, bytes) {
      await mkdir(directory, { recursive: true, mode: OWNER_ONLY });
      await writeFile(join(directory, key), bytes, { flush: true });
    },
    get: (key) => readFile(join(directory, key)),
    delete: (key) => rm(join(directory, key), { force: true }),
  };
}
