import { hotelSummarySchema } from '@daymark/core/hotels/hotel';
import { MS_PER_HOUR } from '@daymark/core/time/units';
import { createCatalogue } from '@daymark/dev/hotels/catalogue';
import { type HotelSandboxOptions, startHotelSandbox } from '@daymark/dev/hotels/sandbox';
import { createSandboxServer, listenOnLoopback } from '@daymark/dev/hotels/sandboxServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createHotelParts } from '../../src/features/hotels/parts';
import {
  createSupplierClient,
  MAX_SEARCH_PAGES,
  MAX_SEARCH_RESULTS,
  SUPPLIER_TIMEOUTS,
} from '../../src/features/hotels/supplierClient';
import { buildSupplierOpenApi } from '../../src/features/hotels/supplierOpenApi';
import type { SearchRequest } from '../../src/features/hotels/supplierProtocol';
import { readSettings } from '../../src/settings';
import { atlas } from '../support/testServer';

const PLACE = atlas.findPlace('lisbon')!;
const VALID_HOTEL = hotelSummarySchema.parse(
  createCatalogue(atlas, 1).findHotel('lisbon~0')!.content,
);
const MALFORMED_HOTEL = { id: 'malformed' };

const createHotel = (id: string) => ({ ...VALID_HOTEL, id });
const createHotels = (count: number) =>
  Array.from({ length: count }, (_, index) => createHotel(String(index)));

/** Searches a supplier that serves `pages` in order. A page that is null responds with 400. */
async function searchPages(pages: (object[] | null)[]) {
  const server = createSandboxServer({});
  onTestFinished(() => server.close());
  server.post<{ Body: SearchRequest }>('/v1/search', async ({ body }, reply) => {
    const pageIndex = Number(body.cursor ?? 0);
    const hotels = pages[pageIndex];
    const nextCursor = pageIndex + 1 < pages.length ? String(pageIndex + 1) : null;
    return reply.code(hotels ? 200 : 400).send({ hotels, nextCursor });
  });
  return createSupplierClient(await listenOnLoopback(server), 'key').searchHotels(PLACE);
}

/** A client whose supplier answers successive searches with `lists`, and then with 400. */
async function createClientWithLists(lists: object[][]) {
  const server = createSandboxServer({});
  onTestFinished(() => server.close());
  server.post('/v1/search', async (_request, reply) => {
    const hotels = lists.shift();
    return reply.code(hotels ? 200 : 400).send({ hotels, nextCursor: null });
  });
  return createSupplierClient(await listenOnLoopback(server), 'key');
}

function expireCachedLists() {
  const readClock = performance.now.bind(performance);
  const clockSpy = vi
    .spyOn(performance, 'now')
    .mockImplementation(() => readClock() + 2 * MS_PER_HOUR);
  onTestFinished(() => clockSpy.mockRestore());
}

async function createClient(
  options: Omit<HotelSandboxOptions, 'atlas'>,
  timeouts = SUPPLIER_TIMEOUTS,
) {
  const { settings, close } = await startHotelSandbox({ atlas, ...options });
  onTestFinished(close);
  return createSupplierClient(settings.HOTEL_SUPPLIER_URL, settings.HOTEL_SUPPLIER_KEY, timeouts);
}

describe('the supplier client', () => {
  it('follows pages up to the result limit', async () => {
    const client = await createClient({ hotelCount: MAX_SEARCH_RESULTS + 20 });
    expect(await client.searchHotels(PLACE)).toHaveLength(MAX_SEARCH_RESULTS);
  });

  it.each(['error', 'lost-reply'] as const)('retries a read after the fault %s', async (fault) => {
    const client = await createClient({
      hotelCount: 3,
      pickFault: vi.fn().mockReturnValueOnce(fault),
    });
    expect(await client.searchHotels(PLACE)).toHaveLength(3);
  });

  it('does not retry a write', async () => {
    const pickFault = vi.fn().mockReturnValue('error');
    const client = await createClient({ pickFault });
    await expect(client.cancelReservation('reference')).rejects.toThrow('503');
    expect(pickFault).toHaveBeenCalledOnce();
  });

  it('times out on a stalled request', async () => {
    const client = await createClient({ pickFault: () => 'stall' }, { readMs: 50, writeMs: 50 });
    await expect(client.searchHotels(PLACE)).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe("a place's hotel list", () => {
  it('drops a malformed hotel', async () => {
    expect(await searchPages([[MALFORMED_HOTEL, createHotel('a')]])).toEqual([createHotel('a')]);
  });

  it('is rejected if every hotel of a page is malformed', async () => {
    await expect(searchPages([[MALFORMED_HOTEL]])).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('has a repeated hotel once', async () => {
    expect(await searchPages([[createHotel('a')], [createHotel('a')]])).toHaveLength(1);
  });

  it('continues after an empty page', async () => {
    expect(await searchPages([[], [createHotel('a')]])).toEqual([createHotel('a')]);
  });

  it.each([
    ['malformed', MALFORMED_HOTEL],
    ['repeated', createHotel('0')],
  ])('does not count a %s hotel towards the result limit', async (_kind, droppedHotel) => {
    const firstPage = [...createHotels(MAX_SEARCH_RESULTS - 1), droppedHotel];
    const hotels = await searchPages([firstPage, [createHotel('last'), createHotel('excess')]]);
    expect(hotels.at(-1)?.id).toBe('last');
  });

  it('stops at the page limit', async () => {
    const pages = createHotels(MAX_SEARCH_PAGES + 1).map((hotel) => [hotel]);
    expect(await searchPages(pages)).toHaveLength(MAX_SEARCH_PAGES);
  });

  it('is rejected if a later page fails', async () => {
    await expect(searchPages([[createHotel('a')], null])).rejects.toThrow('status 400');
  });

  it('is requested once for repeated searches', async () => {
    const pickFault = vi.fn();
    const client = await createClient({ pickFault });
    await client.searchHotels(PLACE);
    await client.searchHotels(PLACE);
    expect(pickFault).toHaveBeenCalledOnce();
  });

  it('is requested again after an empty reply', async () => {
    const client = await createClientWithLists([[], createHotels(1)]);
    expect(await client.searchHotels(PLACE)).toEqual([]);
    expect(await client.searchHotels(PLACE)).toHaveLength(1);
  });

  it('is refreshed in the background once it has expired', async () => {
    const client = await createClientWithLists([createHotels(1), createHotels(2)]);
    await client.searchHotels(PLACE);
    expireCachedLists();
    expect(await client.searchHotels(PLACE)).toHaveLength(1);
    await expect.poll(() => client.searchHotels(PLACE)).toHaveLength(2);
  });

  it('is evicted if its background refresh fails', async () => {
    const client = await createClientWithLists([createHotels(1)]);
    await client.searchHotels(PLACE);
    expireCachedLists();
    await vi.waitFor(() => expect(client.searchHotels(PLACE)).rejects.toThrow('status 400'));
  });

  it('is requested again after a failure', async () => {
    const pickFault = vi.fn().mockReturnValue('error');
    const client = await createClient({ hotelCount: 3, pickFault });
    await expect(client.searchHotels(PLACE)).rejects.toThrow();
    pickFault.mockReset();
    expect(await client.searchHotels(PLACE)).toHaveLength(3);
  });
});

describe('the supplier protocol', () => {
  it('describes both operations of a shared path in OpenAPI', () => {
    expect(buildSupplierOpenApi()).toMatchObject({
      paths: {
        '/v1/reservations/{id}': {
          get: { operationId: 'getReservation' },
          put: {
            requestBody: {
              content: { 'application/json': { schema: { required: ['quoteToken', 'guest'] } } },
            },
          },
        },
      },
    });
  });
});

describe('hotel settings', () => {
  it.each([
    [{ HOTEL_SUPPLIER_URL: 'https://supplier.test' }, 'HOTEL_SUPPLIER_KEY must be given'],
    [{ HYPERSWITCH_URL: 'http://payments.test' }, 'HYPERSWITCH_URL must begin with https://'],
    [{ HYPERSWITCH_PUBLISHABLE_KEY: 'snd_secret' }, 'must begin with pk_'],
  ])('rejects %o', (env, message) => {
    expect(() => createHotelParts(readSettings(env))).toThrow(message);
  });
});
