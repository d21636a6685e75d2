import { type HotelSandboxOptions, startHotelSandbox } from '@daymark/dev/hotels/sandbox';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createHotelParts } from '../../src/features/hotels/parts';
import {
  createSupplierClient,
  MAX_SEARCH_RESULTS,
  SUPPLIER_TIMEOUTS,
} from '../../src/features/hotels/supplierClient';
import { buildSupplierOpenApi } from '../../src/features/hotels/supplierOpenApi';
import type { SearchRequest } from '../../src/features/hotels/supplierProtocol';
import { readSettings } from '../../src/settings';
import { atlas } from '../support/testServer';

const SEARCH: Omit<SearchRequest, 'pageSize'> = {
  place: atlas.findPlace('lisbon')!,
  checkIn: '2031-05-06',
  checkOut: '2031-05-09',
  rooms: [{ adults: 2, childAges: [] }],
  customer: { rateTier: 'standard', country: null },
};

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
    expect(await client.searchHotels(SEARCH)).toHaveLength(MAX_SEARCH_RESULTS);
  });

  it.each(['error', 'lost-reply'] as const)('retries a read after the fault %s', async (fault) => {
    const client = await createClient({
      hotelCount: 3,
      pickFault: vi.fn().mockReturnValueOnce(fault),
    });
    expect(await client.searchHotels(SEARCH)).toHaveLength(3);
  });

  it('does not retry a write', async () => {
    const pickFault = vi.fn().mockReturnValue('error');
    const client = await createClient({ pickFault });
    await expect(client.cancelReservation('reference')).rejects.toThrow('503');
    expect(pickFault).toHaveBeenCalledOnce();
  });

  it('times out on a stalled request', async () => {
    const client = await createClient({ pickFault: () => 'stall' }, { readMs: 50, writeMs: 50 });
    await expect(client.searchHotels(SEARCH)).rejects.toMatchObject({ name: 'TimeoutError' });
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
