import { fileURLToPath } from 'node:url';

import { serve } from '@daymark/server/serve';

import { loginRoutes } from './loginRoutes';

await serve({
  distDir: fileURLToPath(new URL('../../dist', import.meta.url)),
  // Anyone who can reach the test login can have Premium, so no setting opens it to the network.
  env: { LOG_LEVEL: 'warn', ...process.env, HOST: '127.0.0.1' },
  extend: loginRoutes,
});
