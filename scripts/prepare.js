// @ts-check
// npm runs `prepare`, but not `prepack`, when it installs Daymark from a git URL. It also runs it after
// every install inside a checkout, where `npm start` and `npm test` build only what they need.
import { spawnSync } from 'node:child_process';
import { basename, relative } from 'node:path';

const rootDirectory = process.cwd();
const invocationDirectory = process.env.INIT_CWD ?? rootDirectory;
const isInstalledAsDependency = relative(rootDirectory, invocationDirectory).startsWith('..');
const isGlobalInstallFromGit =
  process.env.npm_config_global === 'true' && basename(rootDirectory).startsWith('git-clone');

if (isGlobalInstallFromGit) {
  // npm would link the global package to its temporary clone, and then delete the clone.
  console.error(
    'npm cannot build a git URL during a global install. Run `npm pack URL`, then `npm install --global` on the file that it writes.',
  );
  process.exitCode = 1;
} else if (isInstalledAsDependency) {
  const { status } = spawnSync('npm', ['run', 'build'], { stdio: 'inherit' });
  process.exitCode = status ?? 1;
}
