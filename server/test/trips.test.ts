import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { bookings } from '../src/features/bookings/tables';
import { plans } from '../src/features/plans/tables';
import { createTripService } from '../src/features/trips/service';
import { TRAIN, type Traveller } from './support/client';
import { atlas, useTestServer } from './support/testServer';

const server = await useTestServer();

async function statusesOfEveryCall(user: Traveller, id: string, itemId: string) {
  const results = await Promise.allSettled([
    user.read({ id }),
    user.regenerate({ id }),
    user.editPlan({
      params: { id },
      body: { key: randomUUID(), edits: [{ op: 'remove', itemId }] },
    }),
    user.reviseItem({ params: { id: itemId }, body: { notes: 'Mine now' } }),
    user.deleteItem({ params: { id: itemId } }),
    user.deleteTrip({ params: { id } }),
  ]);
  return new Set(
    results.map((result) => (result.status === 'rejected' ? result.reason.status : 200)),
  );
}

test("another's trip is not found, and stays as it was", async () => {
  const [owner, other] = [await server.login('free'), await server.login('premium')];
  const trip = await owner.build();
  const itemId = trip.days[0]!.items[0]!.id;
  expect(await statusesOfEveryCall(other, trip.id, itemId)).toEqual(new Set([404]));
  expect(await other.listTrips({})).toEqual({ trips: [] });
  expect(await owner.read(trip)).toEqual(trip);
});

test.each([randomUUID(), 'not-an-id', '\0', 'x'.repeat(300)])('id %# is not found', async (id) => {
  expect(await statusesOfEveryCall(await server.login('free'), id, id)).toEqual(new Set([404]));
});

test('simultaneous reads give each caller only their own trip', async () => {
  const users = [await server.login('free'), await server.login('free')];
  const trips = await Promise.all(users.map((user) => user.build()));
  const results = await Promise.allSettled(
    users.flatMap((user) => trips.map(({ id }) => user.read({ id: id.toUpperCase() }))),
  );
  expect(results.map((result) => result.status === 'fulfilled' && result.value.id)).toEqual([
    trips[0]!.id,
    false,
    false,
    trips[1]!.id,
  ]);
});

test('trips are listed by date', async () => {
  const user = await server.login('free');
  const later = await user.build();
  const sooner = await user.build({ startDate: '2031-01-01', endDate: '2031-01-01' });
  expect([sooner.days.length, sooner.departure]).toEqual([1, undefined]);
  expect((await user.listTrips({})).trips.map(({ id }) => id)).toEqual([sooner.id, later.id]);
});

test.each([
  ['several nights and a booking', { bookings: [TRAIN] }],
  ['one day', { startDate: '2031-01-01', endDate: '2031-01-01' }],
])('readJson equals read for a trip of %s', async (_label, request) => {
  const trip = await (await server.login('free')).build(request);
  const trips = createTripService(server.db, atlas);
  expect(JSON.parse(String(await trips.readJson(trip)))).toEqual(await trips.read(trip));
});

test('deleting a trip removes its plan and bookings', async () => {
  const user = await server.login('free');
  const trip = await user.build({ bookings: [TRAIN] });
  await user.deleteTrip({ params: trip });
  await expect(user.read(trip)).rejects.toMatchObject({ code: 'not_found' });
  for (const table of [plans, bookings]) {
    expect(await server.db.$count(table, eq(table.tripId, trip.id))).toBe(0);
  }
});

test('a session, its trip, its edits and its quota survive a restart', async () => {
  const guest = await server.login('guest');
  const built = await guest.build({ bookings: [TRAIN] });
  await guest.reviseItem({ params: built.days[0]!.items[0]!, body: { notes: '京都 "№2" \\ 🎫' } });
  const trip = await guest.read(built);
  await server.restart();
  expect(await guest.read(trip)).toEqual(trip);
  expect(trip.days[0]!.items[0]!.notes).toBe('京都 "№2" \\ 🎫');
  expect(await guest.plansUsed()).toBe(1);
});
