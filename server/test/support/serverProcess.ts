import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitForServerUrl } from '@daymark/dev/serverProcess';
import { onTestFinished } from 'vitest';

import type { Send } from './client';
import { ROOT } from './paths';

/** Runs Node with some arguments, on a free port, for no longer than the present test. */
export function spawnServer(args: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', PLANNER_THREADS: '1', ...env },
  });
  let output = '';
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  // Only `serve` prints a URL, so an early exit is an error only for a test that needs one.
  const serverUrl = waitForServerUrl(child).catch(() => undefined);
  const address = async () => (await serverUrl) ?? Promise.reject(new Error(output));

  const send: Send = async ({ url, ...request }) => {
    const reply = await fetch((await address()) + url, request);
    return { statusCode: reply.status, body: await reply.text() };
  };
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { address, send, stop, ended };
}
