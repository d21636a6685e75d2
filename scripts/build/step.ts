import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import lockfile from 'proper-lockfile';
import { glob } from 'tinyglobby';

import { DIST, ROOT } from '../paths';
import { withImports } from './bundling';

const WORK_DIR = join(DIST, '.work');
const NEVER_INPUTS = ['**/node_modules', '*/{test,dist,android,ios,coverage}', '**/*.tsbuildinfo'];
const LOCK_RETRY = { forever: true, factor: 1, minTimeout: 250 };

export type Step = {
  /** Its folder under dist/. */
  name: string;
  label: string;
  /** Its inputs: source files, which count with all that they import, and other files and folders. */
  code: string[];
  files: string[];
  /** Files that it writes outside its folder. */
  alsoWrites?: string[];
  build(outDir: string): Promise<void>;
};

/** Builds a step's folder unless its inputs are unchanged. Builds that run at once take turns. */
export async function runStep(step: Step): Promise<void> {
  const outDir = join(DIST, step.name);
  const stampFile = join(WORK_DIR, `${step.name}.stamp`);
  const unlock = await takeTurn(step);
  try {
    const stamp = await hashInputs(step);
    const isBuilt = [outDir, stampFile, ...(step.alsoWrites ?? [])].every(existsSync);
    if (isBuilt && (await readFile(stampFile, 'utf8')) === stamp) {
      console.log(`✓ ${step.label}: up to date`);
      return;
    }

    console.log(`… ${step.label}: building`);
    const began = performance.now();
    await rm(stampFile, { force: true });
    await buildAside(step, outDir);
    await writeFile(stampFile, stamp);
    console.log(`✓ ${step.label}: built in ${((performance.now() - began) / 1000).toFixed(1)} s`);
  } finally {
    await unlock();
  }
}

async function takeTurn({ name, label }: Step): Promise<() => Promise<void>> {
  await mkdir(WORK_DIR, { recursive: true });
  const path = join(WORK_DIR, name);
  if (await lockfile.check(path, { realpath: false })) {
    console.log(`… ${label}: waiting for another build`);
  }
  return lockfile.lock(path, { realpath: false, retries: LOCK_RETRY });
}

/** A running server never sees a half-written folder, and a failed build leaves the last good one. */
async function buildAside(step: Step, outDir: string): Promise<void> {
  const scratch = join(WORK_DIR, step.name);
  // A tool left running by a build that was stopped may still be writing to its own draft.
  const draft = join(scratch, `new-${process.pid}`);
  await rm(scratch, { recursive: true, force: true });
  await mkdir(draft, { recursive: true });
  await step.build(draft);
  if (existsSync(outDir)) await rename(outDir, join(scratch, 'old'));
  await rename(draft, outDir);
  await rm(scratch, { recursive: true });
}

async function hashInputs({ code, files }: Step): Promise<string> {
  const paths = [
    'package-lock.json',
    ...(await withImports(code)),
    ...(await glob(files, { cwd: ROOT, ignore: NEVER_INPUTS })),
  ];
  // The atlas is stored in V8's own format, which an older Node cannot read.
  const hash = createHash('sha256').update(process.version);
  for (const path of paths.sort()) {
    hash.update(`${path}\0`).update(await readFile(join(ROOT, path)));
  }
  return hash.digest('hex');
}
