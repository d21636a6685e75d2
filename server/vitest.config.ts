import { fileURLToPath } from 'node:url';

import { defineProject } from 'vitest/config';

export default defineProject({
  // offlineSync.test.ts runs the app's edit queue against the server.
  resolve: { alias: { '@': fileURLToPath(new URL('../app/src', import.meta.url)) } },
  test: {
    name: 'server',
    globalSetup: './test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
