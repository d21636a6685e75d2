import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { planQuotas } from '../src/features/quota/tables';
import { waitUntil } from './support/client';
import { useTestServer } from './support/testServer';

const server = await useTestServer();

test.each([
  ['guest', 1, 'sign_in_required'],
  ['free', 3, 'quota_exceeded'],
  ['premium', 10, 'quota_exceeded'],
] as const)('%s: 25 requests at once make %i', async (tier, limit, code) => {
  const user = await server.login(tier);
  const results = await Promise.allSettled(Array.from({ length: 25 }, () => user.start()));
  const refusals = results.flatMap((result) =>
    result.status === 'rejected' ? result.reason.code : [],
  );
  expect(refusals).toEqual(Array(25 - limit).fill(code));
  const { trips } = await user.listTrips({});
  expect(await Promise.all(trips.map(user.settle))).toHaveLength(limit);
  expect(await user.getQuota({})).toMatchObject({ used: limit, limit, bonus: 0 });
});

test('the quota names its user', async () => {
  const member = await server.login('free');
  expect(await member.getQuota({})).toMatchObject({ userId: member.user.id });
});

test('the month turns at midnight in the home zone', async () => {
  vi.setSystemTime('2030-01-31T14:50:00Z');
  const user = await server.login('free', { homeTimeZone: 'Asia/Tokyo' });
  await Promise.all([user.build(), user.build(), user.build()]);
  expect(await user.getQuota({})).toMatchObject({ monthKey: '2030-01', resetsOn: '2030-02-01' });
  await expect(user.start()).rejects.toThrow('They come back on 1 February');

  vi.setSystemTime('2030-01-31T15:00:00Z');
  expect(await user.getQuota({})).toMatchObject({ monthKey: '2030-02', used: 0 });
  expect((await user.build()).status).toBe('ready');
});

test("a guest's plan never comes back", async () => {
  const guest = await server.login('guest');
  await guest.deleteTrip({ params: await guest.build() });
  vi.setSystemTime('2040-01-01');
  const later = await server.refresh(guest);
  expect(await later.getQuota({})).toMatchObject({ monthKey: '2040-01', used: 1, resetsOn: null });
  await expect(later.start()).rejects.toMatchObject({ code: 'sign_in_required' });
});

test('a bonus raises the allowance', async () => {
  const user = await server.login('free');
  await Promise.all([user.build(), user.build(), user.build()]);
  await server.db.update(planQuotas).set({ bonus: 2 }).where(eq(planQuotas.userId, user.user.id));
  await Promise.all([user.build(), user.build()]);
  expect(await user.getQuota({})).toMatchObject({ used: 5, limit: 3, bonus: 2 });
  await expect(user.start()).rejects.toMatchObject({ code: 'quota_exceeded' });
});

test('a failure after the month has turned frees the month that paid', async () => {
  vi.setSystemTime('2030-03-31T23:59:59Z');
  const user = await server.login('free');
  const release = server.planner.hold();
  server.planner.fails = true;
  const generation = await user.start();
  await waitUntil(() => expect(server.planner.tasks).toHaveLength(1));
  vi.setSystemTime('2030-04-01T00:00:01Z');
  release();
  await user.settle(generation);
  const rows = await server.db.select().from(planQuotas).where(eq(planQuotas.userId, user.user.id));
  expect(rows).toMatchObject([{ period: '2030-03', used: 0 }]);
});
