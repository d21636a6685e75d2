import { join } from 'node:path';

import { everyItem } from '@daymark/core/plan/day';
import { venueIdOf } from '@daymark/core/plan/item';
import { expect, onTestFinished, test } from 'vitest';

import { createClient, signedIn, TRAIN } from './support/client';
import { DIST } from './support/paths';
import { spawnServer } from './support/serverProcess';
import { createStorage } from './support/storage';

const daymark = (command: string, env: NodeJS.ProcessEnv = {}) =>
  spawnServer([join(DIST, 'server/daymark.js'), command], env);

async function emptyDatabase() {
  const { env, drop } = await createStorage();
  onTestFinished(drop);
  return env;
}

const startGuest = ({ send }: ReturnType<typeof daymark>) =>
  createClient(send).startGuestSession({ body: {} });

test("serve builds a guest's real trip in any zone, has no test login, and stops cleanly", async () => {
  const server = daymark('serve', { ...(await emptyDatabase()), TZ: 'Pacific/Kiritimati' });
  const trip = await signedIn(server.send, await startGuest(server)).build({ bookings: [TRAIN] });
  expect(trip).toMatchObject({ status: 'ready', startDate: '2031-05-06', bookings: [TRAIN] });
  const venueIds = new Set(everyItem(trip).flatMap((item) => venueIdOf(item) ?? []));
  expect(venueIds.size).toBeGreaterThan(6);
  expect(new Set(Object.keys(trip.venues))).toEqual(venueIds);

  const login = await server.send({ method: 'POST', url: '/dev/login', headers: {} });
  expect(login.statusCode).toBe(404);
  expect((await server.stop('SIGTERM')).code).toBe(0);
});

test('after kill -9, no acknowledged write is lost and every trip gets finished', async () => {
  const env = await emptyDatabase();
  let server = daymark('serve', env);
  const sessions = await Promise.all([1, 2, 3, 4].map(() => startGuest(server)));
  const [editor, ...others] = sessions.map((each) =>
    signedIn((request) => server.send(request), each),
  );
  const trip = await editor!.build();
  const item = await editor!.reviseItem({
    params: trip.days[0]!.items[0]!,
    body: { notes: 'Cash' },
  });
  const started = await Promise.all(others.map((guest) => guest.start({ endDate: '2031-05-20' })));
  await server.stop('SIGKILL');

  server = daymark('serve', env);
  expect((await editor!.read(trip)).days[0]!.items[0]).toEqual(item);
  for (const [index, guest] of others.entries()) {
    expect((await guest.settle(started[index]!)).days).toHaveLength(14);
    expect(await guest.plansUsed()).toBe(1);
  }
});

test('a port that is taken is explained', async () => {
  const { port } = new URL(await daymark('serve', await emptyDatabase()).address());
  const second = daymark('serve', { ...(await emptyDatabase()), PORT: port });
  expect(await second.ended).toEqual({ code: 1, output: expect.stringContaining('check PORT') });
});

test('a bad setting stops the start, by name and with no stack', async () => {
  expect(await daymark('serve', { PORT: 'eighty' }).ended).toEqual({
    code: 1,
    output: 'The setting PORT must be a whole number from 0 to 65535.\n',
  });
});

test.each([
  ['--help', 0],
  ['dance', 2],
])('%s shows the usage', async (command, code) => {
  expect(await daymark(command).ended).toEqual({ code, output: expect.stringContaining('Usage:') });
});
