import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { ROOT } from '../../scripts/paths';

const SERVER_WORKSPACES = ['core', 'atlas', 'planner', 'assistant', 'server'];

function listLibraries(directory: string) {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, directory, 'package.json'), 'utf8'));
  return Object.entries(dependencies)
    .filter(([name]) => !name.startsWith('@daymark/'))
    .map(([name, version]) => `${name}@${version}`);
}

// The packed server bundles its workspaces, so only the root's dependencies are installed with it.
it('the root package declares the same libraries as the workspaces that it bundles', () => {
  expect(new Set(listLibraries('.'))).toEqual(new Set(SERVER_WORKSPACES.flatMap(listLibraries)));
});
