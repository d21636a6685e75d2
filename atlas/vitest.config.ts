import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'atlas', globalSetup: './test/support/buildTestAtlas.ts', testTimeout: 30_000 },
});
