import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  export interface ProvidedContext {
    atlasDir: string;
  }
}

const ROOT_URL = new URL('../../..', import.meta.url);

export default function setup(project: TestProject) {
  execFileSync('npm', ['run', '--silent', 'build', '--', 'atlas'], {
    cwd: ROOT_URL,
    stdio: 'inherit',
  });
  project.provide('atlasDir', fileURLToPath(new URL('dist/atlas', ROOT_URL)));
}
