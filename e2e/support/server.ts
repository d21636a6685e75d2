import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = new URL('../..', import.meta.url);

export type Server = Awaited<ReturnType<typeof startServer>>;

/** What `npm start` serves, on a free port and an empty data folder. */
export async function startServer() {
  const dataDir = await mkdtemp(join(tmpdir(), 'daymark-'));
  let running = await launch('0', dataDir);
  const { url } = running;
  return {
    url,
    async restart() {
      await running.stop();
      running = await launch(new URL(url).port, dataDir);
    },
    async stop() {
      await running.stop();
      await rm(dataDir, { recursive: true });
    },
  };
}

async function launch(port: string, dataDir: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/src/main.ts'], {
    cwd: ROOT,
    env: { ...process.env, PORT: port, DATA_DIR: dataDir, DATABASE_URL: undefined },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /ready at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(`The server stopped before it was ready.\n${output}`)));
  });
  return {
    url,
    async stop() {
      child.kill();
      await ended;
    },
  };
}
