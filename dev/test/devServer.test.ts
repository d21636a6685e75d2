import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { signedIn } from '../../server/test/support/client';
import { spawnServer } from '../../server/test/support/serverProcess';
import { DEV_SERVER_PATH } from '../src/serverProcess';

test('from an empty folder, the dev server gives test logins, on loopback only', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'daymark-dev-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const env = { DATA_DIR: join(dataDir, 'new'), DATABASE_URL: '', HOST: '::1' };
  const { address, send } = spawnServer([DEV_SERVER_PATH], env);
  expect(new URL(await address()).hostname).toBe('127.0.0.1');

  const headers = { 'content-type': 'application/json' };
  const login = (tier: string) =>
    send({ method: 'POST', url: '/dev/login', headers, body: JSON.stringify({ tier }) });
  for (const [tier, limit] of Object.entries({ free: 3, premium: 10 })) {
    const member = signedIn(send, JSON.parse((await login(tier)).body));
    expect(member.user.tier).toBe(tier);
    expect(await member.getQuota({})).toMatchObject({ used: 0, limit });
  }
  expect((await login('admin')).statusCode).toBe(400);
}, 90_000);
