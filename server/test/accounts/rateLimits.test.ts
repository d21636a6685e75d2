import { expect, onTestFinished, test, vi } from 'vitest';

import { RATES } from '../../src/features/rateLimits/limiter';
import { POSTGRES_URL } from '../support/storage';
import { accountsWith, useTestServer } from '../support/testServer';

const PROXY = '192.0.2.1';
const accounts = { ...accountsWith({ RATE_LIMIT_SCALE: '1' }), mailer: { send: async () => {} } };
const server = await useTestServer({ accounts, proxies: [PROXY] });
const { most, inMs } = RATES['new-guest'];

const startGuest = (remoteAddress: string, forwardedFor = '', { http } = server.app) =>
  http.inject({
    method: 'POST',
    url: '/auth/guest',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });

async function countAccepted(request: (index: number) => ReturnType<typeof startGuest>) {
  const replies = await Promise.all(Array.from({ length: most + 5 }, (_, index) => request(index)));
  return replies.filter(({ statusCode }) => statusCode === 200).length;
}

test('a network makes only so many guests, whatever it claims and across a restart', async () => {
  expect(await countAccepted((index) => startGuest('203.0.113.1', `198.51.100.${index}`))).toBe(
    most,
  );
  await server.restart();
  const refusal = await startGuest('203.0.113.1');
  expect(refusal.json().error).toEqual({
    code: 'rate_limited',
    message: expect.stringMatching(/in \d+ minutes/),
  });
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(3000);

  vi.setSystemTime(Date.now() + inMs);
  expect((await startGuest('203.0.113.1')).statusCode).toBe(200);
});

test('behind a proxy, each client is counted by the address that the proxy saw', async () => {
  expect(
    await countAccepted((index) => startGuest(PROXY, `198.51.100.${index}, 203.0.113.2`)),
  ).toBe(most);
  expect((await startGuest(PROXY, '203.0.113.3')).statusCode).toBe(200);
});

test('an IPv6 network counts as one', async () => {
  expect(await countAccepted((index) => startGuest(`2001:db8::${index + 1}`))).toBe(most);
});

test.runIf(POSTGRES_URL)('two servers share the count', async () => {
  const twin = await server.openTwin();
  onTestFinished(twin.close);
  expect(
    await countAccepted((index) =>
      startGuest('203.0.113.4', '', index % 2 ? twin.app : server.app),
    ),
  ).toBe(most);
});

test('an address gets five e-mails at a time and fifteen a day', async () => {
  const sent = [];
  for (let round = 0; round < 4; round += 1) {
    const tries = Array.from({ length: 7 }, () =>
      server.stranger.sendSignInEmail({ body: { email: 'Ana@example.com' } }),
    );
    sent.push(
      (await Promise.allSettled(tries)).filter(({ status }) => status === 'fulfilled').length,
    );
    vi.setSystemTime(Date.now() + RATES['mail-burst'].inMs);
  }
  expect(sent).toEqual([5, 5, 5, 0]);
});

test('a costly route is counted for each user', async () => {
  const member = await server.login('free');
  for (let count = 0; count < RATES.export.most; count += 1) await member.exportAccount({});
  await expect(member.exportAccount({})).rejects.toMatchObject({ status: 429 });
  expect((await (await server.login('free')).exportAccount({})).trips).toEqual([]);
});
