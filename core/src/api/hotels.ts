import { z } from 'zod';

import {
  bookedStaySchema,
  checkoutStatusSchema,
  guestSchema,
  paymentSessionSchema,
} from '../hotels/checkout';
import { occupancySchema, stayQuerySchema } from '../hotels/criteria';
import { hotelResultSchema, hotelSchema, supplierIdSchema } from '../hotels/hotel';
import { quoteSchema } from '../hotels/rates';
import { roomOfferSchema, staySelectionSchema } from '../hotels/rooms';
import { moneySchema } from '../money/money';
import { placeSchema } from '../places/place';
import { typedText } from '../text';
import { type Endpoints, idParamsSchema } from './endpoint';

const hotelParamsSchema = z.object({ id: supplierIdSchema });
const checkoutKeySchema = z.object({ checkoutId: z.uuid().toLowerCase() });

export const hotelEndpoints = {
  searchHotels: {
    summary:
      "Hotels with prices at a place, given by id or name, and their distance from a trip's plan",
    method: 'GET',
    path: '/hotels',
    access: 'guest',
    rate: 'costly',
    query: stayQuerySchema.safeExtend({
      dest: typedText(200).min(1, 'Choose a destination'),
      tripId: z.uuid().optional(),
    }),
    reply: z.object({ place: placeSchema, hotels: z.array(hotelResultSchema) }),
  },
  getHotel: {
    summary: "A hotel's description, photos and reviews",
    method: 'GET',
    path: '/hotels/:id',
    access: 'guest',
    rate: 'costly',
    params: hotelParamsSchema,
    reply: hotelSchema,
  },
  listHotelRooms: {
    summary: 'The types of room, beds and rates on offer for each requested room',
    method: 'GET',
    path: '/hotels/:id/rooms',
    access: 'guest',
    rate: 'costly',
    params: hotelParamsSchema,
    query: stayQuerySchema,
    reply: z.object({
      rooms: z.array(z.object({ occupancy: occupancySchema, offers: z.array(roomOfferSchema) })),
    }),
  },
  quoteStay: {
    summary: 'The current price and cancellation terms of chosen rooms',
    method: 'POST',
    path: '/checkout/quote',
    access: 'guest',
    rate: 'costly',
    body: staySelectionSchema,
    reply: z.object({ quote: quoteSchema, quoteDigest: z.string() }),
  },
  authoriseCheckout: {
    summary:
      'Re-check the quote and create its payment. Idempotent on checkoutId, which the client generates',
    method: 'POST',
    path: '/checkout/authorise',
    access: 'member',
    rate: 'checkout',
    body: checkoutKeySchema.extend({
      selection: staySelectionSchema,
      /** Of the quote that the traveller accepted. If it is out of date, the reply is `price_changed`. */
      quoteDigest: z.string().max(100),
      guest: guestSchema,
      tripId: z.uuid().optional(),
      returnUrl: z.string().max(500),
    }),
    /** `session` is null if this checkout no longer takes a card. */
    reply: z.object({ session: paymentSessionSchema.nullable() }),
  },
  reserveCheckout: {
    summary:
      'Reserve the rooms and capture the payment once it is authorised. Repeat while it is processing',
    method: 'POST',
    path: '/checkout/reserve',
    access: 'member',
    rate: 'costly',
    body: checkoutKeySchema,
    reply: checkoutStatusSchema,
  },
  voidCheckout: {
    summary: 'Abandon a checkout and release its hold, unless the reservation has started',
    method: 'POST',
    path: '/checkout/void',
    access: 'member',
    rate: 'costly',
    body: checkoutKeySchema,
    reply: checkoutStatusSchema,
  },
  listBookedStays: {
    summary: 'The stays that the caller booked through Daymark, by check-in date',
    method: 'GET',
    path: '/stays',
    access: 'guest',
    reply: z.object({ stays: z.array(bookedStaySchema) }),
  },
  linkStay: {
    summary: 'Link a booked stay to a trip, or to none',
    method: 'POST',
    path: '/stays/:id/link',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    body: z.object({ tripId: z.uuid().toLowerCase().nullable() }),
    reply: bookedStaySchema,
  },
  previewCancellation: {
    summary: 'The refund for cancelling a booked stay now',
    method: 'GET',
    path: '/stays/:id/cancellation',
    access: 'member',
    params: idParamsSchema,
    reply: z.object({ refund: moneySchema }),
  },
  cancelStay: {
    summary: 'Cancel a booked stay, if the refund is still the one that was shown',
    method: 'POST',
    path: '/stays/:id/cancellation',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    body: z.object({ expectedRefund: moneySchema }),
    reply: bookedStaySchema,
  },
} as const satisfies Endpoints;
