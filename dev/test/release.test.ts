import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { glob } from 'tinyglobby';
import { expect, test } from 'vitest';

import { withImports } from '../../scripts/build/bundling';
import { serverStep } from '../../scripts/build/serverStep';
import { DIST } from '../../scripts/paths';
import { SANDBOX_SELLER } from '../src/sandboxPurchase';

const { PHONE_EXPORT_DIRECTORY } = process.env;
const DEV_MARKERS = [SANDBOX_SELLER, 'The stand-in', '/dev/login', '/dev/inbox', '/dev/store'];

async function findDevMarkers(directory: string) {
  const files = await glob('**/*.{js,hbc}', { cwd: directory, absolute: true });
  expect(files, `${directory} has not been built`).not.toEqual([]);
  const bundles = await Promise.all(files.map((file) => readFile(file)));
  return DEV_MARKERS.filter((marker) => bundles.some((bundle) => bundle.includes(marker)));
}

test('daymark serve holds nothing from dev/', async () => {
  const sources = await withImports(serverStep.code);
  expect(sources).toContain('server/src/serve.ts');
  expect(sources.filter((path) => /^dev\/|\/test\//.test(path))).toEqual([]);
  expect(await findDevMarkers(join(DIST, 'server'))).toEqual([]);
}, 30_000);

test('the sandbox store is in the web app of npm start, and not in the release', async () => {
  expect(await findDevMarkers(join(DIST, 'web-dev'))).toEqual([SANDBOX_SELLER]);
  expect(await findDevMarkers(join(DIST, 'web'))).toEqual([]);
});

// The export takes minutes, so CI runs this file again after its export step.
test.runIf(PHONE_EXPORT_DIRECTORY)('the phone bundles hold nothing from dev/', async () => {
  expect(await findDevMarkers(PHONE_EXPORT_DIRECTORY!)).toEqual([]);
});
