import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { TestProject } from 'vitest/node';

import { openEmbedded } from '../../src/db/embedded';
import { createLog } from '../../src/log';
import { DATABASE_FILES, ROOT } from './paths';

declare module 'vitest' {
  export interface ProvidedContext {
    scratchDir: string;
  }
}

/** PGlite's first start takes seconds, so it is done once, and each test file copies the folder. */
export default async function setup(project: TestProject) {
  execFileSync('npm', ['run', '--silent', 'build', '--', 'atlas', 'server'], {
    cwd: ROOT,
    stdio: 'inherit',
  });
  const scratchDir = await mkdtemp(join(tmpdir(), 'daymark-test-'));
  await (
    await openEmbedded(join(scratchDir, 'template'), DATABASE_FILES, createLog('silent'))
  ).close();
  project.provide('scratchDir', scratchDir);
  return () => rm(scratchDir, { recursive: true, force: true });
}
