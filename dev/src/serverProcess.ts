import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT_URL = new URL('../..', import.meta.url);
export const DEV_SERVER_PATH = 'dist/server-dev/main.js';

export type ServerProcess = {
  url: string;
  getPid(): number | undefined;
  /** The time from spawning the current process until it was ready. */
  getStartupMs(): number;
  /** Sends `signal`, then starts a new process with the same port and data directory. */
  restart(signal?: NodeJS.Signals): Promise<void>;
  /** Stops the process and deletes its data directory. */
  stop(): Promise<void>;
};

type Child = {
  url: string;
  pid?: number;
  startupMs: number;
  kill(signal?: NodeJS.Signals): Promise<void>;
};

/** Runs the server of `npm start` on a free port and an empty data directory, for tests and benchmarks. */
export async function startServerProcess(
  env: NodeJS.ProcessEnv = {},
  nodeArguments = [DEV_SERVER_PATH],
): Promise<ServerProcess> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'daymark-'));
  const childEnv = { ...process.env, DATA_DIR: dataDirectory, ...env };
  let child = await spawnServer(nodeArguments, { ...childEnv, PORT: '0' });
  const { url } = child;
  return {
    url,
    getPid: () => child.pid,
    getStartupMs: () => child.startupMs,
    async restart(signal) {
      await child.kill(signal);
      child = await spawnServer(nodeArguments, { ...childEnv, PORT: new URL(url).port });
    },
    async stop() {
      await child.kill();
      await rm(dataDirectory, { recursive: true });
    },
  };
}

async function spawnServer(nodeArguments: string[], env: NodeJS.ProcessEnv): Promise<Child> {
  const startTime = performance.now();
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_URL,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  return {
    url: await waitForServerUrl(child),
    pid: child.pid,
    startupMs: performance.now() - startTime,
    async kill(signal) {
      child.kill(signal);
      await closed;
    },
  };
}

/** Resolves to the URL that the server prints when it is ready. Rejects if `child` exits first. */
export function waitForServerUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout?.on('data', function handleOutput(chunk: Buffer) {
      output += chunk;
      const url = /ready at (\S+)\n/.exec(output)?.[1];
      if (!url) return;
      child.stdout?.off('data', handleOutput);
      resolve(url);
    });
    child.on('close', () => reject(new Error(`The server exited before it was ready.\n${output}`)));
  });
}
