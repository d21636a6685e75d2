import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Guide } from '../guides/guide';
import { getGuidePath, readAdditionFile, writeAdditionFile } from './additionFiles';

/** Stages all of `guides` before it replaces any stored guide. Returns their count. */
export async function saveImportedGuides(
  additionsDirectory: string,
  guides: AsyncIterable<Guide>,
): Promise<number> {
  await mkdir(additionsDirectory, { recursive: true });
  // `rename` requires both paths to be on the same file system.
  const stagingDirectory = await mkdtemp(join(additionsDirectory, 'staging-'));
  try {
    const stagedFiles: { stagedPath: string; targetPath: string }[] = [];
    for await (const guide of guides) {
      const stagedPath = getGuidePath(stagingDirectory, 'imported', guide.place.id);
      const targetPath = getGuidePath(additionsDirectory, 'imported', guide.place.id);
      // Throws if a newer release wrote `targetPath`.
      readAdditionFile(targetPath);
      writeAdditionFile(stagedPath, guide);
      stagedFiles.push({ stagedPath, targetPath });
    }
    for (const { stagedPath, targetPath } of stagedFiles) {
      await mkdir(dirname(targetPath), { recursive: true });
      await rename(stagedPath, targetPath);
    }
    return stagedFiles.length;
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
