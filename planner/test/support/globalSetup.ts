import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildAtlas } from '@daymark/atlas/build/buildAtlas';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  export interface ProvidedContext {
    atlasDir: string;
  }
}

/** The real guides are compiled once, for all the test files. */
export default async function setup(project: TestProject) {
  const outDir = await mkdtemp(join(tmpdir(), 'daymark-planner-'));
  await buildAtlas({ outDir, destinationsFile: join(outDir, 'destinations.json') });
  project.provide('atlasDir', outDir);
  return () => rm(outDir, { recursive: true, force: true });
}
