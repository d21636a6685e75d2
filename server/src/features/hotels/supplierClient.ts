import { type Hotel, type HotelSummary, hotelSummarySchema } from '@daymark/core/hotels/hotel';
import type { RoomOffer } from '@daymark/core/hotels/rooms';
import { MS_PER_HOUR } from '@daymark/core/time/units';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import {
  type AvailabilityRequest,
  type HotelRate,
  hotelRateSchema,
  type QuoteReply,
  type QuoteRequest,
  type RateRequest,
  type Reservation,
  type ReservationRequest,
  type SupplierOperation,
  supplierOperations as operations,
  type SupplierPlace,
} from './supplierProtocol';
import { createUpstream, ignoreNotFound, parseJsonBody, type UpstreamResponse } from './upstream';

export const MAX_SEARCH_RESULTS = 500;
export const MAX_SEARCH_PAGES = 20;
const MAX_CACHED_PLACES = 100;

/** One read ends before the app's own 15 s timeout. Suppliers ask for up to 90 s for a booking. */
export const SUPPLIER_TIMEOUTS = { readMs: 10_000, writeMs: 90_000 };

const searchPageSchema = operations.searchHotels.reply.extend({
  hotels: createLenientArraySchema(hotelSummarySchema),
});
const rateReplySchema = z.object({ rates: createLenientArraySchema(hotelRateSchema) });

export type Photo = { contentType: string; bytes: Buffer };

/** Every method rejects on a timeout, an error status or a reply that violates the protocol. */
export type SupplierClient = {
  /** The list is cached. Rates never are. */
  searchHotels(place: SupplierPlace): Promise<HotelSummary[]>;
  listRates(request: RateRequest): Promise<HotelRate[]>;
  findHotel(hotelId: string): Promise<Hotel | undefined>;
  findPhoto(photoId: string): Promise<Photo | undefined>;
  findRooms(hotelId: string, request: AvailabilityRequest): Promise<RoomOffer[][] | undefined>;
  createQuote(request: QuoteRequest): Promise<QuoteReply>;
  createReservation(reference: string, request: ReservationRequest): Promise<Reservation>;
  findReservation(reference: string): Promise<Reservation | undefined>;
  cancelReservation(reference: string): Promise<Reservation>;
};

type CallOptions = { id?: string; body?: unknown; isWrite?: boolean; timeoutMs?: number };

export function createSupplierClient(
  baseUrl: string,
  apiKey: string,
  timeouts = SUPPLIER_TIMEOUTS,
): SupplierClient {
  const sendUpstream = createUpstream(baseUrl, { authorization: `Bearer ${apiKey}` });

  function sendRequest(
    { method, path }: SupplierOperation,
    { id = '', body, isWrite, timeoutMs }: CallOptions,
  ): Promise<UpstreamResponse> {
    return sendUpstream({
      method,
      path: path.replace(':id', encodeURIComponent(id)),
      body,
      timeoutMs: timeoutMs ?? (isWrite ? timeouts.writeMs : timeouts.readMs),
      isReadOnly: !isWrite,
    });
  }

  async function fetchJson<Reply>(
    operation: Omit<SupplierOperation, 'reply'> & { reply: z.ZodType<Reply> },
    options: CallOptions,
  ): Promise<Reply> {
    const response = await sendRequest(operation, options);
    return operation.reply.parse(parseJsonBody(response));
  }

  async function fetchHotelList(place: SupplierPlace): Promise<HotelSummary[]> {
    const deadlineMs = Date.now() + timeouts.readMs;
    const hotelsById = new Map<string, HotelSummary>();
    let cursor: string | undefined;

    for (let pageIndex = 0; pageIndex < MAX_SEARCH_PAGES; pageIndex += 1) {
      const { hotels, nextCursor } = await fetchJson(
        { ...operations.searchHotels, reply: searchPageSchema },
        {
          body: { place, pageSize: MAX_SEARCH_RESULTS, cursor },
          timeoutMs: Math.max(0, deadlineMs - Date.now()),
        },
      );
      for (const hotel of hotels) hotelsById.set(hotel.id, hotel);
      if (!nextCursor || hotelsById.size >= MAX_SEARCH_RESULTS) break;
      cursor = nextCursor;
    }
    return [...hotelsById.values()].slice(0, MAX_SEARCH_RESULTS);
  }

  const hotelLists = new LRUCache<string, HotelSummary[], SupplierPlace>({
    max: MAX_CACHED_PLACES,
    ttl: MS_PER_HOUR,
    // An expired list is returned while it is refreshed in the background.
    allowStale: true,
    // Otherwise a search fails if its entry is evicted while it is being fetched.
    ignoreFetchAbort: true,
    async fetchMethod(_placeId, _staleList, { context: place }) {
      const hotels = await fetchHotelList(place);
      // An empty list can be a transient supplier fault. Returning undefined leaves it uncached.
      return hotels.length > 0 ? hotels : undefined;
    },
  });

  return {
    searchHotels: async (place) => (await hotelLists.fetch(place.id, { context: place })) ?? [],
    listRates: (body) =>
      fetchJson({ ...operations.listRates, reply: rateReplySchema }, { body }).then(
        (reply) => reply.rates,
      ),
    findHotel: (id) => fetchJson(operations.getHotel, { id }).catch(ignoreNotFound),
    findPhoto: (id) => sendRequest(operations.getPhoto, { id }).then(requireImage, ignoreNotFound),
    findRooms: (id, body) =>
      fetchJson(operations.listRooms, { id, body }).then(
        (reply) => reply.offersByRoom,
        ignoreNotFound,
      ),
    createQuote: (body) => fetchJson(operations.createQuote, { body }),
    createReservation: (id, body) =>
      fetchJson(operations.createReservation, { id, body, isWrite: true }),
    findReservation: (id) => fetchJson(operations.getReservation, { id }).catch(ignoreNotFound),
    cancelReservation: (id) => fetchJson(operations.cancelReservation, { id, isWrite: true }),
  };
}

/** The schema drops malformed entries. It throws the first validation error if all are malformed. */
function createLenientArraySchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  const compiledSchema = z.compile(entrySchema, { strict: true });
  return z.array(z.unknown()).transform((entries) => {
    const results = entries.map((entry) => compiledSchema.safeParse(entry));
    const validEntries = results.filter((result) => result.success).map(({ data }) => data);
    if (validEntries.length === 0 && results[0]) throw results[0].error;
    return validEntries;
  });
}

function requireImage({ contentType, bytes }: UpstreamResponse): Photo {
  if (!contentType.startsWith('image/')) {
    throw new Error(`Expected an image, but the content type is "${contentType}"`);
  }
  return { contentType, bytes };
}
