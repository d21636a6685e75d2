import { randomUUID } from 'node:crypto';

import type { StaySelection } from '@daymark/core/hotels/rooms';
import { addDays } from '@daymark/core/time/dates';
import { startHotelSandbox } from '@daymark/dev/hotels/sandbox';
import type { NetworkFault } from '@daymark/dev/hotels/sandboxServer';
import { submitTestCard } from '@daymark/dev/payments/cardholder';
import { startPaymentSandbox } from '@daymark/dev/payments/sandbox';
import { TEST_CARDS } from '@daymark/dev/payments/testCards';
import type { FastifyRequest } from 'fastify';
import { afterAll, afterEach, assert } from 'vitest';

import { CHECKOUT_TIMING } from '../../src/features/checkout/timing';
import { createHotelParts } from '../../src/features/hotels/parts';
import type { Mail } from '../../src/mailer';
import { readSettings } from '../../src/settings';
import { LISBON_TRIP, type Traveller } from '../support/client';
import { accountsWith, atlas, useTestServer } from '../support/testServer';

export const STAY_QUERY = { in: LISBON_TRIP.startDate, out: LISBON_TRIP.endDate };

type CheckoutOptions = {
  placeId?: string;
  checkIn?: string;
  tripId?: string;
  lastName?: string;
  cardNumber?: string;
};

/** The test server, connected to both sandboxes. */
export async function useHotelServer(hotelCount?: number) {
  /** Keyed by method and route, such as "PUT /v1/reservations/:id". */
  const faults = new Map<string, NetworkFault>();
  const pickFault = ({ method, routeOptions }: FastifyRequest) =>
    faults.get(`${method} ${routeOptions.url}`);
  const hotelSandbox = await startHotelSandbox({ atlas, hotelCount, pickFault });
  const paymentSandbox = await startPaymentSandbox({ pickFault });
  const mails: Mail[] = [];
  const hotelParts = {
    ...createHotelParts(readSettings({ ...hotelSandbox.settings, ...paymentSandbox.settings })),
    timing: {
      ...CHECKOUT_TIMING,
      reservationResendMs: 50,
      retryDelayMs: 50,
      maxRetryDelayMs: 50,
      pollIntervalMs: 250,
    },
  };
  const server = await useTestServer({
    hotelParts,
    paymentUrl: paymentSandbox.settings.HYPERSWITCH_URL,
    accounts: { ...accountsWith(), mailer: { send: async (mail) => void mails.push(mail) } },
  });
  afterEach(() => faults.clear());
  afterAll(() => Promise.all([hotelSandbox.close(), paymentSandbox.close()]));

  let nextHotelIndex = 0;

  /** Each request is for a different hotel, so that tests share no inventory. */
  async function createRequest(
    traveller: Traveller,
    {
      placeId = 'lisbon',
      checkIn = STAY_QUERY.in,
      tripId,
      lastName = 'Lovelace',
    }: CheckoutOptions = {},
  ) {
    const selection: StaySelection = {
      hotelId: `${placeId}~${nextHotelIndex++}`,
      checkIn,
      checkOut: addDays(checkIn, 3),
      rooms: [{ adults: 2, childAges: [], roomId: 'classic', rateId: 'breakfast', bedId: 'twin' }],
    };
    const { quote, quoteDigest } = await traveller.quoteStay({ body: selection });
    const guest = {
      firstName: 'Ada',
      lastName,
      email: `${randomUUID()}@example.com`,
      phone: '+442079460958',
    };
    return {
      quote,
      body: {
        checkoutId: randomUUID(),
        selection,
        quoteDigest,
        guest,
        tripId,
        returnUrl: 'daymark://app/payment-return',
      },
    };
  }

  /** Runs a checkout up to and including the card. */
  async function submitPayment(traveller: Traveller, options: CheckoutOptions = {}) {
    const { quote, body } = await createRequest(traveller, options);
    const { session } = await traveller.authoriseCheckout({ body });
    await submitTestCard(session!, options.cardNumber ?? TEST_CARDS.authorised);
    const getPayment = () =>
      paymentSandbox.payments
        .list()
        .find(({ clientSecret }) => clientSecret === session!.clientSecret)!;
    return {
      quote,
      body,
      getPayment,
      getReservation: () => hotelSandbox.reservations.get(getPayment().reference),
      getMails: () => mails.filter(({ to }) => to === body.guest.email),
      reserveRooms: () => traveller.reserveCheckout({ body }),
    };
  }

  async function bookStay(traveller: Traveller, options?: CheckoutOptions) {
    const checkout = await submitPayment(traveller, options);
    const reply = await checkout.reserveRooms();
    assert(reply.status === 'confirmed');
    return { ...checkout, stay: reply.stay, params: { id: reply.stay.id } };
  }

  return {
    server,
    hotelParts,
    hotelSandbox,
    paymentSandbox,
    faults,
    createRequest,
    submitPayment,
    bookStay,
  };
}
