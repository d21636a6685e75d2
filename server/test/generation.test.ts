import { randomUUID } from 'node:crypto';

import { endpoints } from '@daymark/core/api/endpoints';
import { everyDay } from '@daymark/core/plan/day';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { MAX_TRIES } from '../src/features/generation/runJob';
import { generationJobs } from '../src/features/generation/tables';
import { LISBON_TRIP, type Traveller, waitUntil } from './support/client';
import { useTestServer } from './support/testServer';

const server = await useTestServer();
const { planner } = server;

const untilRouting = (user: Traveller, generation: { id: string }) =>
  waitUntil(async () => {
    const trip = await user.read(generation);
    expect(trip.stage).toBe('routing');
    return trip;
  });

test('a trip shows its stage, then its plan, with a rising revision', async () => {
  const guest = await server.login('guest');
  const release = planner.hold();
  const working = await untilRouting(guest, await guest.start());
  expect(working).toMatchObject({ status: 'generating', days: [], revision: 2 });

  release();
  const trip = await guest.settle(working);
  expect(trip).toMatchObject({ status: 'ready', stage: null, title: 'Lisbon' });
  expect(trip.revision).toBeGreaterThan(working.revision);
  expect(trip.days.map(({ date }) => date)).toEqual(['2031-05-06', '2031-05-07', '2031-05-08']);
  expect(trip.departure?.date).toBe('2031-05-09');
});

test('POST /trips generates too', async () => {
  const guest = await server.login('guest');
  await guest.call({ ...endpoints.generateTrip, path: '/trips' }, { body: LISBON_TRIP });
  const { trips } = await guest.listTrips({});
  expect((await guest.settle(trips[0]!)).days).toHaveLength(3);
  expect(await guest.plansUsed()).toBe(1);
});

test('one request key makes one trip, even with no plans left', async () => {
  const [guest, other] = [await server.login('guest'), await server.login('guest')];
  const requestKey = randomUUID();
  const trips = await Promise.all([1, 2, 3, 4].map(() => guest.build({ requestKey })));
  expect(new Set(trips.map(({ id }) => id)).size).toBe(1);
  expect(await guest.start({ requestKey })).toEqual({ id: trips[0]!.id, status: 'ready' });
  expect((await other.build({ requestKey })).id).not.toBe(trips[0]!.id);
});

test('a failure costs nothing and can be retried', async () => {
  const guest = await server.login('guest');
  planner.fails = true;
  const failed = await guest.build();
  expect(failed).toMatchObject({ status: 'failed', stage: null, generationFailed: true });
  expect(await guest.plansUsed()).toBe(0);

  planner.fails = false;
  const retried = await guest.settle(await guest.regenerate(failed));
  expect(retried).toMatchObject({ status: 'ready', generationFailed: false });
  expect(planner.tasks.at(-1)?.previous).toBeUndefined();
  expect(await guest.plansUsed()).toBe(1);
});

test('a trip that is deleted in mid-generation stays deleted and stays spent', async () => {
  const user = await server.login('free');
  const release = planner.hold();
  await user.deleteTrip({ params: await untilRouting(user, await user.start()) });
  release();
  await server.restart();
  expect(await user.listTrips({})).toEqual({ trips: [] });
  expect(await user.plansUsed()).toBe(1);
});

describe('regenerating', () => {
  test('costs one plan however often it is tapped, and keeps the ids of the days', async () => {
    const user = await server.login('free');
    const trip = await user.build();
    const release = planner.hold();
    const key = randomUUID();
    await user.regenerate(trip, key);
    await Promise.all([user.regenerate(trip), user.regenerate(trip, key)]);
    expect(await user.read(trip)).toMatchObject({ status: 'generating', days: trip.days });

    release();
    const renewed = await user.settle(trip);
    expect(await user.regenerate(trip, key)).toEqual({ id: trip.id, status: 'ready' });
    expect(await user.plansUsed()).toBe(2);
    expect(planner.tasks.at(-1)?.previous).toEqual({ days: trip.days, departure: trip.departure });
    expect(renewed.days).not.toEqual(trip.days);
    expect(everyDay(renewed).map(({ id, items }) => [id, items[0]?.dayId])).toEqual(
      everyDay(trip).map(({ id }) => [id, id]),
    );
  });

  test('leaves the old plan if it fails', async () => {
    const user = await server.login('free');
    const trip = await user.build();
    planner.fails = true;
    const after = await user.settle(await user.regenerate(trip));
    expect(after).toMatchObject({ status: 'ready', generationFailed: true, days: trip.days });
    expect(await user.plansUsed()).toBe(1);
  });

  test('changes nothing when no plan is left', async () => {
    const guest = await server.login('guest');
    const trip = await guest.build();
    await expect(guest.regenerate(trip)).rejects.toMatchObject({ code: 'sign_in_required' });
    expect(await guest.read(trip)).toEqual(trip);
  });

  test("refuses the key of another trip's request", async () => {
    const user = await server.login('free');
    const requestKey = randomUUID();
    await user.build({ requestKey });
    const attempt = user.regenerate(await user.build(), requestKey);
    await expect(attempt).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('a job whose server has died', () => {
  /** Leaves a job as a server that claimed it and then died would. The first holder is still stuck in it. */
  async function abandon(user: Traveller, tries: number) {
    const release = planner.hold();
    const trip = await untilRouting(user, await user.start());
    planner.gate = Promise.resolve();
    await server.db
      .update(generationJobs)
      .set({ tries, leasedUntil: sql`now()` })
      .where(eq(generationJobs.tripId, trip.id));
    const ended = await user.settle(trip);
    release();
    await server.restart();
    return ended;
  }

  test('is taken up again, and its first holder can no longer write', async () => {
    const user = await server.login('free');
    const trip = await abandon(user, MAX_TRIES - 1);
    expect(trip.status).toBe('ready');
    expect(await user.read(trip)).toEqual(trip);
    expect(await user.plansUsed()).toBe(1);
  });

  test('fails after its last try, and gives the plan back', async () => {
    const user = await server.login('free');
    const trip = await abandon(user, MAX_TRIES);
    expect(await user.read(trip)).toMatchObject({ status: 'failed', days: [] });
    expect(await user.plansUsed()).toBe(0);
  });
});
