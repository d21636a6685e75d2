import { randomUUID } from 'node:crypto';

import { TAXI_TRANSPORT } from '@daymark/core/geo/travel';
import { expect, test, vi } from 'vitest';

import { TRAIN, type TripFields } from './support/client';
import { atlas, useTestServer } from './support/testServer';

const server = await useTestServer();
const lisbon = atlas.findGuide('lisbon')!;
const STAY = { hotelName: 'Casa Azul', checkIn: '2031-05-06', checkOut: '2031-05-09' };
const OWN_SIGHT = { id: randomUUID(), name: "Ana's studio", minutes: 60, placeId: 'lisbon' };
const NO_DATES = { startDate: undefined, endDate: undefined };

test.each<[string, object, string]>([
  ['endDate', { endDate: '2031-05-05' }, 'The trip must end on or after its first day'],
  ['startDate', { startDate: '2031-02-30' }, 'Use a real date such as 2027-05-10'],
  ['adults', { adults: 13 }, 'Choose 1 to 12 adults'],
  ['pace', { pace: 'frantic' }, 'The pace must be one of: relaxed, balanced, full'],
  ['lessWalking', { lessWalking: 'yes' }, 'The less walking must be true or false'],
  ['childAges.0', { children: 1, childAges: [40] }, 'The child ages must be at most 17'],
  ['placeId', { placeId: 'atlantis' }, 'That place was not found'],
  ['laterStops.0.placeId', { laterStops: [{ placeId: 'atlantis', nights: 1 }] }, 'not found'],
  ['month', { ...NO_DATES, month: '2020-01', nights: 3 }, 'Choose a later one'],
  ['pickedSights.0', { pickedSights: ['lisbon:nothing'] }, "not in this trip's guides"],
  ['pickedSights.0', { pickedSights: [lisbon.eateries[0]!.id] }, "not in this trip's guides"],
  ['pickedSights.0', { pickedSights: [atlas.findGuide('tokyo')!.sights[0]!.id] }, 'not in this'],
  ['ownSights.0.placeId', { ownSights: [{ ...OWN_SIGHT, placeId: 'tokyo' }] }, "the trip's stops"],
  ['ownSights.1.id', { ownSights: [OWN_SIGHT, OWN_SIGHT] }, 'twice'],
  ['stays.0.hotelName', { stays: [{ ...STAY, hotelName: 'a\0b' }] }, 'unreadable'],
  ['bookings.0.departTz', { bookings: [{ ...TRAIN, departTz: 'Mars/Base' }] }, 'Use a time zone'],
  ['bookings.0.arriveAt', { bookings: [{ ...TRAIN, departAt: '0000-01-01T00:00:00Z' }] }, 'a year'],
])('a bad %s is named and costs nothing: %j', async (field, fields, message) => {
  const user = await server.login('premium');
  await expect(user.start(fields)).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
    fields: { [field]: expect.stringContaining(message) },
  });
  expect(await user.plansUsed()).toBe(0);
  expect(await user.listTrips({})).toEqual({ trips: [] });
});

test.each<TripFields>([
  { endDate: '2031-05-08', bookings: [TRAIN] },
  { stays: [{ ...STAY, checkIn: '2031-05-10', checkOut: '2031-05-12' }] },
])('what is wholly outside the dates is refused: %j', async (fields) => {
  const guest = await server.login('guest');
  await expect(guest.start(fields)).rejects.toMatchObject({ code: 'outside_trip' });
  expect(await guest.plansUsed()).toBe(0);
});

test.each<TripFields>([{ pickedSights: [lisbon.sights[0]!.id] }, { ownSights: [OWN_SIGHT] }])(
  'picks need Premium: %j',
  async (picks) => {
    for (const tier of ['guest', 'free'] as const) {
      const user = await server.login(tier);
      await expect(user.start(picks)).rejects.toMatchObject({ code: 'premium_required' });
    }
    expect(await (await server.login('premium')).build(picks)).toMatchObject(picks);
  },
);

test('bookings, stays and preferences are stored and given to the planner', async () => {
  const overnight = {
    ...TRAIN,
    type: 'flight',
    departAt: '2031-05-06T01:30:00Z',
    departTz: 'America/New_York',
    arriveAt: '2031-05-06T08:25:00Z',
  } as const;
  const guest = await server.login('guest');
  const trip = await guest.build({
    bookings: [TRAIN, overnight],
    stays: [{ ...STAY, lat: 38.71, lng: -9.14 }],
    pace: 'relaxed',
  });
  expect(trip.bookings).toMatchObject([
    { departAt: '2031-05-05T21:30:00-04:00', arriveAt: '2031-05-06T09:25:00+01:00' },
    { ...TRAIN, source: 'typed' },
  ]);
  expect(trip.stays).toMatchObject([{ ...STAY, lat: 38.71, status: 'confirmed', hotelId: null }]);
  expect(server.planner.tasks[0]?.brief).toMatchObject({
    bookings: trip.bookings,
    stays: trip.stays,
    preferences: { pace: 'relaxed' },
  });
});

test('the first stop gets the nights that the others leave, and each its own transport', async () => {
  const [oulu] = atlas.searchPlaces('Oulu');
  const guest = await server.login('guest');
  const trip = await guest.build({ laterStops: [{ placeId: oulu!.id, nights: 1 }] });
  expect(trip).toMatchObject({ title: 'Lisbon and Oulu', destinationId: 'lisbon' });
  expect(trip.stops).toEqual([
    { place: atlas.findPlace('lisbon'), nights: 2, transport: lisbon.transport },
    { place: oulu, nights: 1, transport: TAXI_TRANSPORT },
  ]);
});

test('a place with no guide may pick from, and carries the venues of, one nearby', async () => {
  const sight = lisbon.sights[0]!;
  const user = await server.login('premium');
  const trip = await user.build({
    placeId: atlas.searchPlaces('Torres Vedras')[0]!.id,
    pickedSights: [sight.id, sight.id],
  });
  expect(trip).toMatchObject({ destinationId: null, pickedSights: [sight.id] });
  expect(trip.venues[sight.id]).toEqual(sight);
});

test('picked dates are inside the month and not in the past', async () => {
  vi.setSystemTime('2031-05-20T12:00:00Z');
  const guest = await server.login('guest');
  const trip = await guest.build({ ...NO_DATES, month: '2031-05', nights: 4 });
  expect(trip.startDate >= '2031-05-20' && trip.endDate <= '2031-05-31').toBe(true);
  expect(trip.days).toHaveLength(4);
  expect(trip.datesReason).toBeTruthy();
});

const FLEXIBLE = { placeId: 'lisbon', month: '2031-05', nights: 3 };

test('suggested dates are those that the built trip gets', async () => {
  const guest = await server.login('guest');
  const { reason, ...dates } = await guest.suggestDates({ body: FLEXIBLE });
  const trip = await guest.build({ ...NO_DATES, ...FLEXIBLE });
  expect(trip).toMatchObject({ ...dates, datesReason: reason });
});

test.each([
  ['month', { month: '2020-01' }],
  ['laterStops', { laterStops: [{ placeId: 'tokyo', nights: 3 }] }],
])('a date suggestion names an invalid %s', async (field, fields) => {
  const guest = await server.login('guest');
  await expect(guest.suggestDates({ body: { ...FLEXIBLE, ...fields } })).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});
