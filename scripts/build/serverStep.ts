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
};

export const serverStep: Step = {
  name: 'server',
  label: 'Server',
  code: ['./scripts/build/serverStep.ts', ...Object.values(entryPoints)],
  files: [MIGRATIONS, POSTERS],
  async build(outDir) {
    // Without splitting, the libraries behind a dynamic import would be loaded at start-up.
    await build({ ...BUNDLING, entryPoints, splitting: true, outdir: outDir });
    await cp(join(ROOT, MIGRATIONS), join(outDir, 'migrations'), { recursive: true });
    await cp(join(ROOT, POSTERS), join(outDir, 'posters'), { recursive: true });
  },
};
