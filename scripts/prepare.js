// @ts-check
// npm runs `prepare`, but not `prepack`, when it installs Daymark from a git URL. It also runs it after
// every install inside a checkout, where `npm start` and `npm test` build only what they need.
import { spawnSync } from 'node:child_process';
import { relative } from 'node:path';

const rootDirectory = process.cwd();
const invocationDirectory = process.env.INIT_CWD ?? rootDirectory;
const isInstalledAsDependency = relative(rootDirectory, invocationDirectory).startsWith('..');

if (isInstalledAsDependency) {
  const { status } = spawnSync('npm', ['run', 'build'], { stdio: 'inherit' });
  process.exitCode = status ?? 1;
}
