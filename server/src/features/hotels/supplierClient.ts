import { setImmediate } from 'node:timers/promises';

import { type Hotel, type HotelOffer, hotelOfferSchema } from '@daymark/core/hotels/hotel';
import type { RoomOffer } from '@daymark/core/hotels/rooms';
import { z } from 'zod';

import {
  type AvailabilityRequest,
  type QuoteReply,
  type QuoteRequest,
  type Reservation,
  type ReservationRequest,
  type SearchRequest,
  type SupplierOperation,
  supplierOperations as operations,
} from './supplierProtocol';
import { createUpstream, ignoreNotFound, type UpstreamResponse } from './upstream';

export const MAX_SEARCH_RESULTS = 500;
const MAX_SEARCH_PAGES = 20;

/** Reads end before the app's own 15 s timeout. Suppliers ask for up to 90 s for a booking. */
export const SUPPLIER_TIMEOUTS = { readMs: 10_000, writeMs: 90_000 };

/** Hotels are validated one at a time, so that one malformed entry does not fail the search. */
const searchPageSchema = operations.searchHotels.reply.extend({ hotels: z.array(z.unknown()) });
const compiledOfferSchema = z.compile(hotelOfferSchema, { strict: true });

type SearchPage = z.infer<typeof searchPageSchema>;

export type Photo = { contentType: string; bytes: Buffer };

/** Receives each page's new offers while the supplier works on the next page. */
export type PageListener = (offers: HotelOffer[]) => Promise<void>;

/** Every method rejects on a timeout, an error status or a reply that violates the protocol. */
export type SupplierClient = {
  searchHotels(
    request: Omit<SearchRequest, 'pageSize' | 'cursor'>,
    onPage?: PageListener,
  ): Promise<HotelOffer[]>;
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
    return operation.reply.parse(await response.body.json());
  }

  return {
    async searchHotels(request, onPage) {
      const deadlineMs = Date.now() + timeouts.readMs;
      const offersById = new Map<string, HotelOffer>();

      const fetchPage = (cursor?: string): Promise<SearchPage> =>
        fetchJson(
          { ...operations.searchHotels, reply: searchPageSchema },
          {
            body: { ...request, pageSize: MAX_SEARCH_RESULTS, cursor },
            timeoutMs: Math.max(0, deadlineMs - Date.now()),
          },
        );

      async function addOffers({ hotels }: SearchPage): Promise<void> {
        // This lets the request for the next page be sent first.
        await setImmediate();
        const previousCount = offersById.size;
        for (const offer of parseOffers(hotels)) {
          if (offersById.size < MAX_SEARCH_RESULTS && !offersById.has(offer.id))
            offersById.set(offer.id, offer);
        }
        await onPage?.([...offersById.values()].slice(previousCount));
      }

      let page: SearchPage | undefined = await fetchPage();
      for (let pageCount = 1; page; pageCount += 1) {
        const isAtLimit: boolean =
          pageCount === MAX_SEARCH_PAGES ||
          offersById.size + page.hotels.length >= MAX_SEARCH_RESULTS;
        const nextPage: Promise<SearchPage> | undefined =
          page.nextCursor && !isAtLimit ? fetchPage(page.nextCursor) : undefined;
        [page] = await Promise.all([nextPage, addOffers(page)]);
      }
      return [...offersById.values()];
    },
    findHotel: (id) => fetchJson(operations.getHotel, { id }).catch(ignoreNotFound),
    findPhoto: (id) => sendRequest(operations.getPhoto, { id }).then(readPhoto, ignoreNotFound),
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

/** Drops malformed entries. Throws the first validation error if all are malformed. */
function parseOffers(entries: unknown[]): HotelOffer[] {
  const results = entries.map((entry) => compiledOfferSchema.safeParse(entry));
  const offers = results.flatMap(({ data }) => data ?? []);
  if (offers.length === 0 && results[0]) throw results[0].error;
  return offers;
}

async function readPhoto({ headers, body }: UpstreamResponse): Promise<Photo> {
  const bytes = Buffer.from(await body.arrayBuffer());
  const contentType = String(headers['content-type']);
  if (!contentType.startsWith('image/')) {
    throw new Error(`Expected an image, but the content type is "${contentType}"`);
  }
  return { contentType, bytes };
}
