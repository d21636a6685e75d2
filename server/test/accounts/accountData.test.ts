import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { eq, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { grantPremium } from '../../src/features/billing/grant';
import { trips } from '../../src/features/trips/tables';
import { users } from '../../src/features/users/tables';
import { createLog } from '../../src/log';
import { TRAIN, type Traveller, waitUntil } from '../support/client';
import { DIST } from '../support/paths';
import { spawnServer } from '../support/serverProcess';
import { createStorage } from '../support/storage';
import { useTestServer } from '../support/testServer';

const server = await useTestServer();
const STAY = { hotelName: 'Casa do Rio', checkIn: '2031-05-06', checkOut: '2031-05-09' };

const migrateGuest = (member: Traveller, guestRefreshToken: string) =>
  member.migrateGuest({ body: { guestRefreshToken } });

async function migrateNewGuestTrip(member: Traveller) {
  const guest = await server.login('guest');
  await guest.build();
  await migrateGuest(member, guest.refreshToken);
}

describe('guest migration', () => {
  test('moves the trip with all its parts, once, and ends the guest', async () => {
    const [guest, member] = [
      await server.login('guest', { passport: 'PT' }),
      await server.login('free'),
    ];
    const requestKey = randomUUID();
    const { id, days, bookings, stays } = await guest.build({
      bookings: [TRAIN],
      stays: [STAY],
      requestKey,
    });
    const replies = await Promise.all(
      [1, 2, 3].map(() => migrateGuest(member, guest.refreshToken)),
    );
    expect(replies.flatMap(({ tripIds }) => tripIds)).toEqual([id]);
    expect(await member.read({ id })).toMatchObject({
      ownerId: member.user.id,
      days,
      bookings,
      stays,
    });
    expect((await member.start({ requestKey })).id).toBe(id);
    expect((await member.getUser({})).passport).toBe('PT');
    await expect(guest.getUser({})).rejects.toMatchObject({ status: 401 });
  });

  test("needs a member's session and a guest's refresh token", async () => {
    const [guest, other, member] = [
      await server.login('guest'),
      await server.login('free'),
      await server.login('free'),
    ];
    await Promise.all([guest.build(), other.build()]);
    await expect(
      migrateGuest(await server.login('guest'), guest.refreshToken),
    ).rejects.toMatchObject({ code: 'sign_in_required' });
    for (const token of [guest.user.id, other.refreshToken, member.refreshToken]) {
      expect(await migrateGuest(member, token)).toEqual({ tripIds: [] });
    }
    for (const owner of [guest, other]) expect((await owner.listTrips({})).trips).toHaveLength(1);
  });

  test('the first guest trip is free, and later ones count', async () => {
    const member = await server.login('free');
    for (const used of [0, 1, 2]) {
      await migrateNewGuestTrip(member);
      expect(await member.plansUsed()).toBe(used);
    }
  });

  test.each([
    [false, 'ready', 1],
    [true, 'failed', 0],
  ])(
    'a trip that is still being built (fails: %s) ends %s and costs %i',
    async (fails, status, used) => {
      const [guest, member] = [await server.login('guest'), await server.login('free')];
      await migrateNewGuestTrip(member);
      const release = server.planner.hold();
      server.planner.fails = fails;
      const generation = await guest.start();
      await waitUntil(() => expect(server.planner.tasks).toHaveLength(2));
      await migrateGuest(member, guest.refreshToken);
      release();
      expect((await member.settle(generation)).status).toBe(status);
      expect(await member.plansUsed()).toBe(used);
    },
  );
});

test('migration, export and deletion cover every table that references users', async () => {
  const owners = await server.db
    .select({ name: sql<string>`conrelid::regclass::text` })
    .from(sql`pg_constraint`)
    .where(sql`confrelid = 'users'::regclass`);
  expect(owners.map(({ name }) => name).sort()).toEqual([
    'checkouts',
    'generation_jobs',
    'identities',
    'plan_quotas',
    'sessions',
    'share_links',
    'subscriptions',
    'trips',
  ]);
});

describe('the profile', () => {
  test('takes a passport as people type it, and nothing else about the user', async () => {
    const member = await server.login('free');
    const body = { passport: ' pt ', tier: 'premium', premiumUntil: '2099-01-01' };
    expect(await member.changeProfile({ body })).toEqual({ ...member.user, passport: 'PT' });
    expect((await member.changeProfile({ body: {} })).passport).toBe('PT');
    await expect(member.changeProfile({ body: { passport: 'ZZ' } })).rejects.toThrow('No country');
    expect(await member.changeProfile({ body: { passport: null } })).toEqual(member.user);
  });

  test.each([
    ['America/Los_Angeles', 'Asia/Tokyo'],
    ['Asia/Tokyo', 'America/Los_Angeles'],
  ])('moving from %s to %s as the month turns gives no plan back', async (from, homeTimeZone) => {
    vi.setSystemTime('2024-01-31T20:00:00Z');
    const member = await server.login('free', { homeTimeZone: from });
    await member.build();
    await expect(member.changeProfile({ body: { homeTimeZone } })).rejects.toThrow(
      'different month',
    );
    expect(await member.plansUsed()).toBe(1);

    vi.setSystemTime('2024-02-01T20:00:00Z');
    const later = await server.refresh(member);
    const used = await later.plansUsed();
    expect(await later.changeProfile({ body: { homeTimeZone } })).toMatchObject({ homeTimeZone });
    expect(await later.plansUsed()).toBe(used);
  });
});

test("an export holds the member's own trips whole, and nobody else's", async () => {
  const [member, other] = [await server.login('free'), await server.login('free')];
  const [trip] = await Promise.all([member.build({ bookings: [TRAIN] }), other.build()]);
  expect(await member.exportAccount({})).toMatchObject({
    user: member.user,
    quota: { used: 1 },
    trips: [trip],
  });
});

test('an export lists share links without their tokens', async () => {
  const member = await server.login('free');
  const trip = await member.build();
  const { token, url, ...expected } = await member.createShareLink({
    body: { targetType: 'trip', targetId: trip.id },
  });
  expect((await member.exportAccount({})).shareLinks).toEqual([expected]);
});

test('deletion takes the trips and every session, and leaves others alone', async () => {
  const [member, other] = [await server.login('free'), await server.login('free')];
  const tablet = await server.secondPhoneOf(member);
  const [own, foreign] = await Promise.all([member.build({ bookings: [TRAIN] }), other.build()]);
  await member.deleteAccount({});
  await expect(server.refresh(tablet)).rejects.toMatchObject({ status: 401 });
  expect(await server.db.$count(trips, eq(trips.id, own.id))).toBe(0);
  expect(await other.read(foreign)).toEqual(foreign);
});

describe('a grant', () => {
  test("runs to the end of a date in the member's zone, and a past date takes it back", async () => {
    const email = 'granted@example.com';
    const member = await server.login('free', { email, homeTimeZone: 'Asia/Tokyo' });
    expect(await grantPremium(server.db, email, '2098-12-31')).toMatchObject({ tier: 'premium' });
    expect((await member.getSubscription({})).subscription?.endsAt).toBe(
      '2098-12-31T15:00:00.000Z',
    );
    expect(await grantPremium(server.db, email, '2020-01-01')).toMatchObject({ tier: 'free' });
  });

  test('is given by the command, which explains a wrong address or date', async () => {
    const storage = await createStorage();
    onTestFinished(storage.drop);
    const { db, close } = await storage.connect(createLog('silent'));
    await db
      .insert(users)
      .values({ isGuest: false, email: 'ana@example.com', homeTimeZone: 'UTC' });
    await close();
    const runGrant = (...args: string[]) =>
      spawnServer([join(DIST, 'server/daymark.js'), 'grant', ...args], storage.env).ended;

    expect(await runGrant('Ana@Example.com', '2098-12-31')).toEqual({
      code: 0,
      output: expect.stringContaining('now premium'),
    });
    expect(await runGrant('bo@example.com', '2098-12-31')).toEqual({
      code: 1,
      output: expect.stringContaining('No account'),
    });
    expect(await runGrant('ana@example.com', 'soon')).toEqual({
      code: 1,
      output: expect.stringContaining('and a date'),
    });
  });
});
