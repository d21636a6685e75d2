import { pointSchema } from '@daymark/core/geo/point';
import { guestSchema } from '@daymark/core/hotels/checkout';
import { MAX_ROOMS, occupancySchema } from '@daymark/core/hotels/criteria';
import {
  hotelSchema,
  hotelSummarySchema,
  lowestRateSchema,
  supplierIdSchema,
} from '@daymark/core/hotels/hotel';
import { quoteSchema, rateTierSchema } from '@daymark/core/hotels/rates';
import { roomOfferSchema, staySelectionSchema } from '@daymark/core/hotels/rooms';
import { z } from 'zod';

export type SupplierOperation = {
  description: string;
  method: 'GET' | 'POST' | 'PUT';
  /** It has at most one parameter, `:id`, which matches `supplierIdSchema`. */
  path: string;
  body?: z.ZodType;
  /** Omitted where the response is an image. */
  reply?: z.ZodType;
};

/** Expedia Rapid allows 250. With smaller batches, less work remains after the last reply. */
export const MAX_HOTELS_PER_RATE_REQUEST = 100;

const customerSchema = z.object({
  rateTier: rateTierSchema,
  country: z
    .string()
    .nullable()
    .describe("The ISO 3166-1 alpha-2 code of the guest's passport, if known"),
});

const availabilityRequestSchema = z.object({
  checkIn: z.iso.date(),
  checkOut: z.iso.date(),
  rooms: z.array(occupancySchema).min(1).max(MAX_ROOMS),
  customer: customerSchema,
});

const supplierPlaceSchema = pointSchema.extend({
  id: z.string().describe("Daymark's stable id, for mapping to the supplier's own region"),
  name: z.string(),
  country: z.string(),
});

const searchRequestSchema = z.object({
  place: supplierPlaceSchema,
  pageSize: z.int().min(1).describe('The most hotels to return. A supplier may use smaller pages'),
  cursor: z.string().optional(),
});

const rateRequestSchema = availabilityRequestSchema.extend({
  place: supplierPlaceSchema,
  hotelIds: z.array(supplierIdSchema).min(1).max(MAX_HOTELS_PER_RATE_REQUEST),
});

export const hotelRateSchema = lowestRateSchema.extend({ hotelId: supplierIdSchema });

const quoteRequestSchema = z.object({ selection: staySelectionSchema, customer: customerSchema });

const quoteReplySchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('available'),
    quote: quoteSchema,
    quoteToken: z.string().describe('Opaque. It should stay valid for 15 minutes'),
  }),
  z.object({ status: z.literal('sold_out') }),
]);

const reservationRequestSchema = z.object({ quoteToken: z.string(), guest: guestSchema });

const reservationSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('confirmed'),
    reservationId: z.string().min(1).describe('Shown to the guest'),
  }),
  z.object({ status: z.enum(['pending', 'refused', 'cancelled']) }),
]);

/** The HTTP protocol that a hotel supplier, or a gateway to one, implements. */
export const supplierOperations = {
  searchHotels: {
    description:
      'Lists the hotels at a place, most relevant first. Daymark caches the list, and refreshes it after an hour. Read-only, so it is retried.',
    method: 'POST',
    path: '/v1/search',
    body: searchRequestSchema,
    reply: z.object({ hotels: z.array(hotelSummarySchema), nextCursor: z.string().nullable() }),
  },
  listRates: {
    description:
      'Returns the lowest rate of each hotel that can take all the rooms, in one currency for the whole place. Other ids, known or not, are omitted. Read-only, so it is retried.',
    method: 'POST',
    path: '/v1/rates',
    body: rateRequestSchema,
    reply: z.object({ rates: z.array(hotelRateSchema) }),
  },
  getHotel: {
    description: "Returns a hotel's content.",
    method: 'GET',
    path: '/v1/hotels/:id',
    reply: hotelSchema,
  },
  getPhoto: {
    description: 'Returns an image of at most 5 MB. The content of an id must not change.',
    method: 'GET',
    path: '/v1/photos/:id',
  },
  listRooms: {
    description:
      'Returns one list of offers for each requested room, in request order, each lowest price first. Read-only, so it is retried.',
    method: 'POST',
    path: '/v1/hotels/:id/availability',
    body: availabilityRequestSchema,
    reply: z.object({ offersByRoom: z.array(z.array(roomOfferSchema)) }),
  },
  createQuote: {
    description:
      'Re-checks chosen rooms and returns their current price for this customer. It reserves nothing, so it is retried.',
    method: 'POST',
    path: '/v1/quotes',
    body: quoteRequestSchema,
    reply: quoteReplySchema,
  },
  createReservation: {
    description:
      "Books all of a quote's rooms at the quoted price, or refuses. `id` is Daymark's reference, of 26 characters. A repeat must not book again: it returns the reference's current status.",
    method: 'PUT',
    path: '/v1/reservations/:id',
    body: reservationRequestSchema,
    reply: reservationSchema,
  },
  getReservation: {
    description: 'Looks up a reference. 404 means that the supplier never received it.',
    method: 'GET',
    path: '/v1/reservations/:id',
    reply: reservationSchema,
  },
  cancelReservation: {
    description:
      'Cancels all the rooms of a reference. Idempotent. The status `confirmed` means that the hotel rejected the cancellation.',
    method: 'POST',
    path: '/v1/reservations/:id/cancellation',
    reply: reservationSchema,
  },
} as const satisfies Record<string, SupplierOperation>;

export type Customer = z.infer<typeof customerSchema>;
export type AvailabilityRequest = z.infer<typeof availabilityRequestSchema>;
export type SearchRequest = z.infer<typeof searchRequestSchema>;
export type SupplierPlace = z.infer<typeof supplierPlaceSchema>;
export type RateRequest = z.infer<typeof rateRequestSchema>;
export type HotelRate = z.infer<typeof hotelRateSchema>;
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;
export type QuoteReply = z.infer<typeof quoteReplySchema>;
export type ReservationRequest = z.infer<typeof reservationRequestSchema>;
export type Reservation = z.infer<typeof reservationSchema>;
