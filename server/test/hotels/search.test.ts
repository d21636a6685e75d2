import { randomUUID } from 'node:crypto';

import { findHotels } from '@daymark/assistant/tools/hotels/findHotels';
import type { HotelCall } from '@daymark/assistant/tools/hotels/hotelCall';
import type { Tier } from '@daymark/core/accounts/user';
import { getHotelPhotoPath } from '@daymark/core/hotels/hotel';
import { filterHotels, sortHotels } from '@daymark/core/hotels/refine';
import { toMinorUnits } from '@daymark/core/money/money';
import { createItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';
import { describe, expect, it } from 'vitest';

import { createHotelService } from '../../src/features/hotels/service';
import { MAX_HOTELS_PER_RATE_REQUEST } from '../../src/features/hotels/supplierProtocol';
import { createLog } from '../../src/log';
import { atlas } from '../support/testServer';
import { STAY_QUERY, useHotelServer } from './support';

/** More than one of the sandbox's pages. */
const HOTEL_COUNT = 260;

const { server, hotelParts, hotelSandbox, paymentSandbox, faults, createRequest } =
  await useHotelServer(HOTEL_COUNT);
const member = await server.login('premium');
const trip = await member.build();
const query = { ...STAY_QUERY, dest: 'lisbon' };
const { hotels } = await member.searchHotels({ query: { ...query, tripId: trip.id } });

describe('GET /hotels', () => {
  it("joins the supplier's pages", () => {
    expect(new Set(hotels.map(({ id }) => id)).size).toBe(HOTEL_COUNT);
  });

  it("lists hotels in the guide's neighbourhoods", () => {
    const areaNames = atlas.findGuide('lisbon')!.areas.map(({ name }) => name);
    expect(new Set(hotels.map(({ areaName }) => areaName))).toEqual(new Set(areaNames));
  });

  it('finds a place with no guide by name, in its own currency', async () => {
    const reply = await member.searchHotels({ query: { ...query, dest: 'Sundsvall' } });
    expect(reply.hotels[0]?.price.total.currency).toBe('SEK');
  });

  it('prices a guest above a member, and a member above Premium', async () => {
    const getTotal = async (tier: Tier) => {
      const reply = await (await server.login(tier)).searchHotels({ query });
      return toMinorUnits(reply.hotels[0]!.price.total);
    };
    const memberTotal = await getTotal('free');
    expect(await getTotal('guest')).toBeGreaterThan(memberTotal);
    expect(await getTotal('premium')).toBeLessThan(memberTotal);
  });

  it("measures each hotel's distance from the sights in the trip's plan", async () => {
    const { id, days } = await member.build();
    const { lat, lng } = hotels.find(({ areaName }) => areaName === 'Belém')!;
    const item = createItem({
      id: randomUUID(),
      dayId: days[0]!.id,
      kind: 'sight',
      title: 'Tower',
      startTime: '17:00',
      origin: 'traveller',
      lat,
      lng,
    });
    await member.editPlan({
      params: { id },
      body: { key: randomUUID(), ageMs: 0, edits: [{ op: 'add', item }] },
    });

    const reply = await member.searchHotels({ query: { ...query, tripId: id } });
    const sortedHotels = sortHotels(reply.hotels, 'distance');
    expect(sortedHotels[0]).toMatchObject({
      lat,
      lng,
      planDistance: { meanMinutes: 0, walkableCount: 1, sightCount: 1 },
    });
    expect(sortedHotels.at(-1)?.planDistance?.walkableCount).toBe(0);
  });

  it("does not find another user's trip", async () => {
    const otherMember = await server.login('free');
    await expect(
      otherMember.searchHotels({ query: { ...query, tripId: trip.id } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('omits a hotel that has sold out since the previous search', async () => {
    const romeQuery = { ...query, dest: 'rome' };
    const [soldOutHotel, ...expectedHotels] = (await member.searchHotels({ query: romeQuery }))
      .hotels;
    hotelSandbox.supplier.sellOut(soldOutHotel!.id);
    expect((await member.searchHotels({ query: romeQuery })).hotels).toEqual(expectedHotels);
  });

  it('lists the hotels of a later batch if the first batch has no rates', async () => {
    const madridQuery = { ...query, dest: 'madrid' };
    const { hotels: allHotels } = await member.searchHotels({ query: madridQuery });
    for (const { id } of allHotels.slice(0, MAX_HOTELS_PER_RATE_REQUEST))
      hotelSandbox.supplier.sellOut(id);
    expect((await member.searchHotels({ query: madridQuery })).hotels).toEqual(
      allHotels.slice(MAX_HOTELS_PER_RATE_REQUEST),
    );
  });

  it('lists nothing if no room fits the party', async () => {
    expect(
      (await member.searchHotels({ query: { ...query, adults: 7, rooms: 1 } })).hotels,
    ).toEqual([]);
  });

  it('is unavailable while the supplier fails', async () => {
    faults.set('POST /v1/rates', 'error');
    await expect(member.searchHotels({ query })).rejects.toMatchObject({ status: 503 });
  });
});

describe('refining results', () => {
  it('sorts by price', () => {
    const prices = sortHotels(hotels, 'price').map(({ price }) => toMinorUnits(price.nightly));
    expect(prices).toEqual(prices.toSorted((left, right) => left - right));
  });

  it('combines filters', () => {
    const expected = hotels.filter(
      (hotel) => hotel.hasFreeCancellation && hotel.amenities.includes('pool'),
    );
    expect(expected).not.toEqual([]);
    expect(filterHotels(hotels, { hasFreeCancellation: true, amenities: ['pool'] })).toEqual(
      expected,
    );
  });
});

describe('a hotel', () => {
  it('is not found by an unknown id', async () => {
    await expect(member.getHotel({ params: { id: 'lisbon~999' } })).rejects.toMatchObject({
      status: 404,
    });
  });

  it("has rates only for the types that fit each room's guests", async () => {
    const { rooms } = await member.listHotelRooms({
      params: { id: 'lisbon~0' },
      query: { ...STAY_QUERY, adults: 3, ages: '4,9', rooms: 2 },
    });
    expect(rooms.map(({ offers }) => offers.find(({ rates }) => rates.length > 0)?.id)).toEqual([
      'superior',
      'classic',
    ]);
  });

  it('has a quote whose breakdown adds up', async () => {
    const { subtotal, discount, taxes, total } = (await createRequest(member)).quote;
    expect(toMinorUnits(subtotal) - toMinorUnits(discount) + toMinorUnits(taxes)).toBe(
      toMinorUnits(total),
    );
  });

  it('serves photos without a session, with scripts disabled', async () => {
    const { headers } = await server.app.http.inject(getHotelPhotoPath(hotels[0]!.photoId!));
    expect(headers).toMatchObject({
      'content-type': 'image/svg+xml',
      'content-security-policy': "default-src 'none'; sandbox",
    });
  });
});

describe('the content security policy', () => {
  it('lets the web app connect to Hyperswitch', async () => {
    const { headers } = await server.app.http.inject('/health');
    expect(headers['content-security-policy']).toContain(paymentSandbox.settings.HYPERSWITCH_URL);
  });
});

describe("the Assistant's findHotels", () => {
  function runTool(
    call: Omit<HotelCall, 'tool'>,
    {
      tripDetail = trip,
      now = '2031-01-01',
      hasSupplier = true,
    }: { tripDetail?: TripDetail; now?: string; hasSupplier?: boolean } = {},
  ) {
    const traveller = {
      tier: 'free',
      homeTimeZone: 'UTC',
      passport: null,
      clock: '24h',
      units: 'metric',
    } as const;
    const { searchHotels } = createHotelService(
      hasSupplier ? hotelParts.supplier : undefined,
      createLog('silent'),
    );
    return findHotels(
      { atlas, trip: tripDetail, traveller, now: new Date(now) },
      { tool: 'findHotels', ...call },
      searchHotels,
    );
  }

  it("prices the trip's dates and party", async () => {
    expect((await runTool({})).hotels?.[0]?.query).toMatchObject({ ...STAY_QUERY, adults: 2 });
  });

  it('starts from today during the trip', async () => {
    expect((await runTool({}, { now: '2031-05-07T12:00:00Z' })).hotels?.[0]?.query.in).toBe(
      '2031-05-07',
    );
  });

  it('searches the nights that have no stay', async () => {
    const { id } = await member.build();
    await member.addStay({
      body: { tripId: id, hotelName: 'Casa', checkIn: STAY_QUERY.in, checkOut: '2031-05-08' },
    });
    const reply = await runTool({}, { tripDetail: await member.read({ id }) });
    expect(reply.hotels?.[0]?.query).toMatchObject({ in: '2031-05-08', out: STAY_QUERY.out });
  });

  it('searches the nights of a later stop', async () => {
    const placeId = atlas.searchPlaces('Porto')[0]!.id;
    const tripDetail = await member.build({ laterStops: [{ placeId, nights: 1 }] });
    // The scripted planner puts every day at the first stop.
    tripDetail.days.at(-1)!.placeId = placeId;
    const reply = await runTool({ near: { is: 'place', placeId } }, { tripDetail });
    expect(reply.hotels?.[0]).toMatchObject({
      placeId,
      query: { in: '2031-05-08', out: STAY_QUERY.out },
    });
  });

  it('keeps to a price limit', async () => {
    const reply = await runTool({ maxNightlyPrice: 90 });
    expect(
      Math.max(...reply.hotels!.map(({ price }) => Number(price.nightly.amount))),
    ).toBeLessThanOrEqual(90);
  });

  it('keeps to an area', async () => {
    const { id, name } = atlas.findGuide('lisbon')!.areas.find((area) => area.name === 'Belém')!;
    const reply = await runTool({ near: { is: 'area', areaId: id }, sort: 'distance' });
    expect(reply.hotels?.[0]?.areaName).toBe(name);
  });

  it('offers the cheapest hotels if none is within the limit', async () => {
    const reply = await runTool({ maxNightlyPrice: 5 });
    expect(reply.text).toContain('I found nothing');
    expect(reply.hotels?.[0]?.id).toBe(sortHotels(hotels, 'price')[0]?.id);
  });

  it('says that search is unavailable without a supplier', async () => {
    expect((await runTool({}, { hasSupplier: false })).text).toContain('unavailable');
  });
});
