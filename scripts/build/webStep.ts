import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { glob } from 'tinyglobby';

import { runExpo } from '../commands';
import { buildServiceWorker } from './serviceWorker';
import type { Step } from './step';

const COMPRESSIBLE = '**/*.{html,js,css,json,svg,ttf,otf,ico}';

/** The two highest levels take many times as long, and `npm start` waits for this. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export const webStep: Step = {
  name: 'web',
  label: 'Web app',
  code: ['./scripts/build/webStep.ts'],
  files: ['app', 'core/src'],
  build: (outDir) => exportWebApp(outDir, undefined),
};

/** What `npm start` serves. A release is never made from it. */
export const devWebStep: Step = {
  name: 'web-dev',
  label: 'Web app with the sandbox store',
  code: webStep.code,
  files: [...webStep.files, 'dev/app', 'dev/src/sandboxPurchase.ts'],
  build: (outDir) => exportWebApp(outDir, 'billing'),
};

async function exportWebApp(outDir: string, standIns: string | undefined): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outDir], {
    // This export talks to the server that serves it, whatever the shell has set.
    env: { CI: '1', EXPO_PUBLIC_API_URL: undefined, DAYMARK_STAND_INS: standIns },
  });
  await buildServiceWorker(outDir);
  const files = await glob(COMPRESSIBLE, { cwd: outDir, absolute: true, dot: true });
  await Promise.all(files.map(precompress));
}

async function precompress(file: string): Promise<void> {
  const contents = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(contents, BROTLI));
  await writeFile(
    `${file}.gz`,
    await promisify(gzip)(contents, { level: constants.Z_BEST_COMPRESSION }),
  );
}
