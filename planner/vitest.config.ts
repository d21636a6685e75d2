import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'planner', globalSetup: './test/support/globalSetup.ts', testTimeout: 60_000 },
});
