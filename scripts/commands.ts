import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { APP, ROOT } from './paths';

/** The tool has already said what went wrong. */
export class ToolError extends Error {}

/** Runs an installed tool with its output shown. `env` adds to this process's settings. */
export async function runTool(
  name: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(process.execPath, [join(ROOT, 'node_modules/.bin', name), ...args], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new ToolError(`${name} ${args[0]} ended with ${signal ?? `code ${code}`}`);
}

export function runExpo(args: string[], options: SpawnOptions): Promise<void> {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  return runTool('expo', args, { ...options, cwd: APP, env });
}
