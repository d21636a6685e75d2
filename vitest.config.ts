import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const MAX_WORKER_COUNT = 4;
const TIMEOUT_MS = 120_000;

function defineWorkspace(
  name: string,
  options: TestProjectInlineConfiguration['test'] = {},
): TestProjectInlineConfiguration {
  return {
    // server/test/offlineSync.test.ts runs the app's edit queue against the server.
    resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
    // Without isolation, modules are imported once per worker instead of once per test file.
    test: {
      name,
      root: name,
      isolate: false,
      testTimeout: TIMEOUT_MS,
      hookTimeout: TIMEOUT_MS,
      ...options,
    },
  };
}

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      defineWorkspace('core'),
      defineWorkspace('atlas', {
        unstubEnvs: true,
        globalSetup: './test/support/buildTestAtlas.ts',
      }),
      defineWorkspace('planner', { globalSetup: './test/support/globalSetup.ts' }),
      defineWorkspace('assistant'),
      defineWorkspace('server', { globalSetup: './test/support/globalSetup.ts' }),
      defineWorkspace('dev'),
    ],
  },
});
