import { randomUUID } from 'node:crypto';

import { endpoints } from '@daymark/core/api/endpoints';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { tokenPairs } from '../src/features/sessions/tables';
import { ACCESS_TOKEN_LIFE_MS } from '../src/features/sessions/tokens';
import { users } from '../src/features/users/tables';
import { createClient, signedIn } from './support/client';
import { useTestServer } from './support/testServer';

const server = await useTestServer();
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

test('a guest gets a session in their own zone', async () => {
  const session = await server.stranger.startGuestSession({ body: { homeTimeZone: 'Asia/Tokyo' } });
  expect(session.user).toMatchObject({ tier: 'guest', email: null, homeTimeZone: 'Asia/Tokyo' });
  expect(await signedIn(server.send, session).getUser({})).toEqual(session.user);
});

test.each(Object.values(endpoints).filter(({ access }) => access !== 'public'))(
  '$method $path needs a session',
  async (endpoint) => {
    const { refreshToken } = await server.login('guest');
    for (const token of [undefined, 'made-up', refreshToken]) {
      const call = createClient(server.send, token).call(endpoint, {
        params: { id: randomUUID() },
      });
      await expect(call).rejects.toMatchObject(UNAUTHORIZED);
    }
  },
);

test('an access token expires, and a refresh years later still works', async () => {
  const guest = await server.login('guest');
  vi.setSystemTime(Date.now() + ACCESS_TOKEN_LIFE_MS + 1);
  await expect(guest.getUser({})).rejects.toMatchObject(UNAUTHORIZED);
  vi.setSystemTime('2040-01-01');
  expect(await (await server.refresh(guest)).getUser({})).toEqual(guest.user);
});

test('a refresh whose reply is lost can be repeated, however often and however late', async () => {
  const guest = await server.login('guest');
  const rowsBefore = await server.db.$count(tokenPairs);
  for (let day = 1; day <= 40; day += 1) {
    await server.refresh(guest);
    vi.setSystemTime(Date.now() + 86_400_000);
  }
  const renewed = await server.refresh(guest);
  expect(await renewed.getUser({})).toEqual(guest.user);
  expect((await server.refresh(renewed)).user).toEqual(guest.user);
  expect((await server.db.$count(tokenPairs)) - rowsBefore).toBeLessThan(25);
});

test('simultaneous refreshes all give working tokens', async () => {
  const guest = await server.login('guest');
  const tabs = await Promise.all([1, 2, 3, 4, 5].map(() => server.refresh(guest)));
  for (const tab of tabs) expect(await (await server.refresh(tab)).getUser({})).toEqual(guest.user);
});

test('a refresh token ends once the next one has been used', async () => {
  const first = await server.login('guest');
  const third = await server.refresh(await server.refresh(first));
  await expect(server.refresh(first)).rejects.toMatchObject(UNAUTHORIZED);
  expect(await third.getUser({})).toEqual(first.user);
});

test('tokens are not stored as they are', async () => {
  const { accessToken, refreshToken } = await server.login('guest');
  const stored = JSON.stringify(await server.db.select().from(tokenPairs));
  expect(stored).not.toContain(accessToken);
  expect(stored).not.toContain(refreshToken);
});

test('the tier follows the database within one session', async () => {
  const member = await server.login('free');
  const premiumUntil = new Date(Date.now() + 600_000);
  await server.db.update(users).set({ premiumUntil }).where(eq(users.id, member.user.id));
  expect((await member.getUser({})).tier).toBe('premium');
  vi.setSystemTime(premiumUntil);
  expect((await member.getUser({})).tier).toBe('free');
});
