import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import { ROOT } from '../paths';
import { BUNDLING } from './bundling';
import type { Step } from './step';

const MIGRATIONS = 'server/migrations';
const POSTERS = 'app/assets/posters';

const entryPoints = {
  daymark: './server/src/cli/main.ts',
  worker: './server/src/features/generation/worker.ts',
  pgliteWorker: './server/src/db/pgliteWorker.ts',
  createCluster: './server/src/db/createCluster.ts',
};

export const serverStep: Step = {
  name: 'server',
  label: 'Server',
  code: ['./scripts/build/serverStep.ts', ...Object.values(entryPoints)],
  files: [MIGRATIONS, POSTERS],
  async build(outDir) {
    await build({ ...BUNDLING, entryPoints, outdir: outDir });
    await cp(join(ROOT, MIGRATIONS), join(outDir, 'migrations'), { recursive: true });
    await cp(join(ROOT, POSTERS), join(outDir, 'posters'), { recursive: true });
  },
};

const DEV_ENTRY_POINT = './dev/src/main.ts';

/** What `npm start` runs. A bundle starts sooner and runs faster than the source does under tsx. */
export const devServerStep: Step = {
  name: 'server-dev',
  label: 'Server with the sandboxes',
  code: ['./scripts/build/serverStep.ts', DEV_ENTRY_POINT],
  files: [],
  async build(outDir) {
    await build({ ...BUNDLING, entryPoints: [DEV_ENTRY_POINT], outdir: outDir });
  },
};
