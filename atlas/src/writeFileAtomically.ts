import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, type WriteFileOptions, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** Creates or replaces `path`, and any missing parent directory. A reader never sees a partial file. */
export function writeFileAtomically(
  path: string,
  contents: string | Buffer,
  options?: WriteFileOptions,
): void {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporaryPath, contents, options);
  renameSync(temporaryPath, path);
}
