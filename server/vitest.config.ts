import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: './test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
