import type { RequestOf } from '@daymark/core/api/endpoint';
import type { ApiClient, endpoints } from '@daymark/core/api/endpoints';
import type { BookedStay } from '@daymark/core/hotels/checkout';
import {
  countGuests,
  splitParty,
  stayQuerySchema,
  toStayCriteria,
} from '@daymark/core/hotels/criteria';
import { getRefund, type Quote } from '@daymark/core/hotels/rates';
import type { StaySelection } from '@daymark/core/hotels/rooms';

import { TEST_CARDS } from '../src/payments/testCards';
import { placeWithId } from './fakePlaces';
import { submittedCards } from './payments';
import { sampleHotel, samplePrice, sampleQuote, sampleRoomOffer, toEuros } from './sampleHotels';
import { found, refusal, type World } from './world';

type CheckoutRequest = RequestOf<typeof endpoints.authoriseCheckout>['body'];

const SOLD_OUT_OFFER = { ...sampleRoomOffer, availableCount: 0, rates: [] };

/** One hotel at fixed prices. Only the `authorised` test card and the `challenged` one are not declined. */
export function createFakeHotels(world: World): Partial<ApiClient> {
  const requestsById = new Map<string, CheckoutRequest>();

  function createQuote({ checkIn, rooms }: StaySelection): Quote {
    if (world.isHotelSoldOut) throw refusal('sold_out', 'That room is no longer available');
    return {
      ...sampleQuote,
      total: world.hotelTotal,
      refundWindows: [{ until: `${checkIn}T00:00:00Z`, refund: toEuros('600.00') }],
      rooms: rooms.map((room) => ({
        roomId: room.roomId,
        name: sampleRoomOffer.name,
        beds: found(sampleRoomOffer.bedOptions.find(({ id }) => id === room.bedId)).label,
        guests: countGuests(room),
        hasBreakfast: false,
      })),
    };
  }

  function saveStay(stay: BookedStay): BookedStay {
    world.bookedStays.set(stay.id, stay);
    for (const trip of world.trips.values()) {
      const otherStays = trip.stays.filter(({ id }) => id !== stay.id);
      const stays = stay.tripId === trip.id ? [...otherStays, stay] : otherStays;
      world.trips.set(trip.id, { ...trip, stays, revision: trip.revision + 1 });
    }
    return stay;
  }

  const getStay = (id: string): BookedStay => found(world.bookedStays.get(id));

  return {
    searchHotels: async ({ query }) => ({
      place: placeWithId(query.dest),
      hotels: [
        {
          ...sampleHotel,
          price: samplePrice,
          hasFreeCancellation: false,
          hasBreakfast: false,
          centreKm: 0.4,
          planDistance: query.tripId ? { meanMinutes: 11, walkableCount: 3, sightCount: 4 } : null,
        },
      ],
    }),
    getHotel: async () => sampleHotel,
    listHotelRooms: async ({ query }) => ({
      rooms: splitParty(toStayCriteria(stayQuerySchema.parse(query))).map((occupancy) => ({
        occupancy,
        offers: [world.isHotelSoldOut ? SOLD_OUT_OFFER : sampleRoomOffer],
      })),
    }),
    quoteStay: async ({ body }) => ({
      quote: createQuote(body),
      quoteDigest: world.hotelTotal.amount,
    }),

    async authoriseCheckout({ body }) {
      if (body.quoteDigest !== world.hotelTotal.amount)
        throw refusal('price_changed', 'The price has changed');
      requestsById.set(body.checkoutId, body);
      return {
        session: {
          confirmUrl: 'https://payments.test',
          publishableKey: 'pk_test',
          clientSecret: body.checkoutId,
        },
      };
    },
    async reserveCheckout({ body: { checkoutId } }) {
      const request = found(requestsById.get(checkoutId));
      const cardNumber = submittedCards.get(checkoutId);
      if (!cardNumber) return { status: 'needs_card' };
      if (cardNumber === TEST_CARDS.challenged)
        return { status: 'needs_challenge', challengeUrl: 'https://bank.test' };
      if (cardNumber !== TEST_CARDS.authorised) return { status: 'failed', failure: 'declined' };
      const stay = createStay(request, createQuote(request.selection));
      return world.isReservationPending
        ? {
            status: 'processing',
            stay: saveStay({
              ...stay,
              status: 'pending',
              tripId: null,
              providerReservationId: null,
            }),
          }
        : { status: 'confirmed', stay: saveStay(stay) };
    },
    voidCheckout: async () => ({ status: 'failed', failure: 'abandoned' }),

    listBookedStays: async () => ({ stays: [...world.bookedStays.values()] }),
    linkStay: async ({ params, body }) => saveStay({ ...getStay(params.id), ...body }),
    previewCancellation: async ({ params }) => ({
      refund: getRefund(getStay(params.id).quote, new Date()),
    }),
    cancelStay: async ({ params, body }) =>
      saveStay({
        ...getStay(params.id),
        tripId: null,
        status: 'cancelled',
        refund: { amount: body.expectedRefund, status: 'paid' },
      }),
  };
}

function createStay(
  { checkoutId, selection, guest, tripId }: CheckoutRequest,
  quote: Quote,
): BookedStay {
  return {
    id: checkoutId,
    tripId: tripId ?? null,
    status: 'confirmed',
    hotelId: sampleHotel.id,
    hotelName: sampleHotel.name,
    lat: sampleHotel.lat,
    lng: sampleHotel.lng,
    checkIn: selection.checkIn,
    checkOut: selection.checkOut,
    rooms: quote.rooms,
    totalPrice: quote.total.amount,
    currency: quote.total.currency,
    providerReservationId: 'RSV-55120',
    paymentId: 'pay_sample',
    hotel: sampleHotel,
    guest,
    quote,
    failure: null,
    refund: null,
  };
}
