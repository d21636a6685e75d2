// Runs the API and Expo's development server side by side. Both reload on save.
import { runExpo, runTool } from './commands';

/** The server reads these from dist/, so the watcher would not find them by following imports. */
const ALSO_WATCHED = ['atlas', 'core/src', 'planner/src', 'server/src', 'server/migrations'];

const { PORT = '3000', APP_PORT = '8081' } = process.env;
const METRO_URL = `http://localhost:${APP_PORT}`;
const {
  EXPO_PUBLIC_API_URL = `http://127.0.0.1:${PORT}`,
  DAYMARK_STAND_INS = 'billing',
  CORS_ORIGINS = `${METRO_URL},http://127.0.0.1:${APP_PORT}`,
} = process.env;

const stopper = new AbortController();
const { signal } = stopper;
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stopper.abort());

const includes = ALSO_WATCHED.flatMap((folder) => ['--include', `${folder}/**/*`]);
const api = runTool(
  'tsx',
  [
    'watch',
    '--clear-screen=false',
    ...includes,
    '--import=./scripts/buildApi.ts',
    'dev/src/main.ts',
  ],
  { signal, env: { PORT, CORS_ORIGINS, METRO_URL } },
);
const app = runExpo(['start', '--port', APP_PORT], {
  signal,
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL, DAYMARK_STAND_INS },
});
console.log(`The app will be at ${METRO_URL}`);

try {
  await Promise.race([api, app]);
} catch (error) {
  if (!signal.aborted) throw error;
} finally {
  stopper.abort();
}
