import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PRIVATE_DIRECTORY_MODE } from '../../fileModes';
import type { BlobStore } from './blobStore';

export function createDiskStore(directory: string): BlobStore {
  return {
    async put(key, bytes) {
      await mkdir(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
      await writeFile(join(directory, key), bytes, { flush: true });
    },
    get: (key) => readFile(join(directory, key)),
    delete: (key) => rm(join(directory, key), { force: true }),
  };
}
