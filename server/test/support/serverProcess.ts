import { spawn } from 'node:child_process';
import { once } from 'node:events';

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
  const announced = new Promise<string>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const url = /ready at (\S+)\n/.exec(output)?.[1];
        if (url) resolve(url);
      });
    }
  });
  const address = () =>
    Promise.race([announced, ended.then(() => Promise.reject(new Error(output)))]);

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
