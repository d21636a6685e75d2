import { randomUUID } from 'node:crypto';

import { toMinorUnits } from '@daymark/core/money/money';
import { answerChallenge } from '@daymark/dev/payments/cardholder';
import { TEST_CARDS } from '@daymark/dev/payments/testCards';
import { assert, beforeEach, describe, expect, it, vi } from 'vitest';

import { CHECKOUT_TIMING } from '../../src/features/checkout/timing';
import { type Traveller, waitUntil } from '../support/client';
import { atlas } from '../support/testServer';
import { useHotelServer } from './support';

const { server, hotelSandbox, paymentSandbox, faults, createRequest, submitPayment, bookStay } =
  await useHotelServer();

let member: Traveller;
beforeEach(async () => {
  member = await server.login('free');
});

describe('a confirmed checkout', () => {
  it('captures the quoted total for a confirmed reservation', async () => {
    const { quote, getPayment, getReservation } = await bookStay(member);
    expect(getPayment()).toMatchObject({
      status: 'succeeded',
      currency: 'EUR',
      amount: toMinorUnits(quote.total),
    });
    expect(getReservation()?.status).toBe('confirmed');
  });

  it('links the stay, with its chosen beds, to the trip', async () => {
    const trip = await member.build();
    await bookStay(member, { tripId: trip.id });
    expect((await member.read(trip)).stays).toMatchObject([
      { status: 'confirmed', rooms: [{ beds: '2 single beds', guests: 2 }] },
    ]);
  });

  it('adds the bonus once, however often it is repeated', async () => {
    const { reserveRooms } = await submitPayment(member);
    await Promise.all([reserveRooms(), reserveRooms()]);
    await reserveRooms();
    expect((await member.getQuota({})).bonus).toBe(2);
  });

  it('e-mails the confirmation number', async () => {
    const { stay, getMails } = await bookStay(member);
    await waitUntil(() => expect(getMails()).toHaveLength(1));
    expect(getMails()[0]?.text).toContain(stay.providerReservationId);
  });

  it("escapes the guest's name in the e-mail", async () => {
    const { getMails } = await bookStay(member, { lastName: '<img src=x>' });
    await waitUntil(() => expect(getMails()[0]?.html).toContain('&#60;img'));
  });

  it('survives the deletion of its trip during payment', async () => {
    const trip = await member.build();
    const { reserveRooms } = await submitPayment(member, { tripId: trip.id });
    await member.deleteTrip({ params: { id: trip.id } });
    expect(await reserveRooms()).toMatchObject({ status: 'confirmed', stay: { tripId: null } });
  });

  it.each([
    { placeName: 'Kyoto', currency: 'JPY', factor: 1 },
    { placeName: 'Seoul', currency: 'KRW', factor: 1 },
    { placeName: 'Kuwait City', currency: 'KWD', factor: 1000 },
  ])(
    'F15: authorises $currency in ISO 4217 minor units',
    async ({ placeName, currency, factor }) => {
      const { quote, getPayment } = await bookStay(member, {
        placeId: atlas.searchPlaces(placeName)[0]!.id,
      });
      expect(getPayment()).toMatchObject({
        currency,
        amount: Math.round(Number(quote.total.amount) * factor),
      });
    },
  );

  it("sends ISK with Hyperswitch's two decimals", async () => {
    const { quote, getPayment } = await bookStay(member, {
      placeId: atlas.searchPlaces('Reykjavik')[0]!.id,
    });
    expect(getPayment()).toMatchObject({
      currency: 'ISK',
      amount: Number(quote.total.amount) * 100,
    });
  });
});

describe('authorising', () => {
  it('needs an account', async () => {
    const guest = await server.login('guest');
    await expect(guest.authoriseCheckout(await createRequest(guest))).rejects.toMatchObject({
      code: 'sign_in_required',
    });
  });

  it('creates one payment for a double tap', async () => {
    const request = await createRequest(member);
    const [first, second] = await Promise.all([
      member.authoriseCheckout(request),
      member.authoriseCheckout(request),
    ]);
    expect(second.session?.clientSecret).toBe(first.session!.clientSecret);
  });

  it('rejects a quote whose price has changed', async () => {
    const request = await createRequest(member);
    hotelSandbox.supplier.raisePrice(request.body.selection.hotelId);
    await expect(member.authoriseCheckout(request)).rejects.toMatchObject({
      code: 'price_changed',
    });
  });

  it('rejects a Premium quote from a free member', async () => {
    const request = await createRequest(await server.login('premium'));
    await expect(member.authoriseCheckout(request)).rejects.toMatchObject({
      code: 'price_changed',
    });
  });

  it('rejects a room that has sold out', async () => {
    const request = await createRequest(member);
    hotelSandbox.supplier.sellOut(request.body.selection.hotelId);
    await expect(member.authoriseCheckout(request)).rejects.toMatchObject({ code: 'sold_out' });
  });

  it('rejects a check-in date that has passed', async () => {
    const { body } = await createRequest(member);
    const selection = { ...body.selection, checkIn: '2020-05-06', checkOut: '2020-05-09' };
    await expect(member.authoriseCheckout({ body: { ...body, selection } })).rejects.toThrow(
      'has passed',
    );
  });

  it('rejects a return URL outside the app', async () => {
    const { body } = await createRequest(member);
    await expect(
      member.authoriseCheckout({
        body: { ...body, returnUrl: 'https://other.test/app/payment-return' },
      }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('rejects a checkout id that was used for another stay', async () => {
    const { checkoutId } = (await submitPayment(member)).body;
    const { body } = await createRequest(member);
    await expect(member.authoriseCheckout({ body: { ...body, checkoutId } })).rejects.toMatchObject(
      { code: 'conflict' },
    );
  });

  it('returns the pending stay while the supplier has not answered', async () => {
    faults.set('PUT /v1/reservations/:id', 'error');
    const { reserveRooms } = await submitPayment(member);
    expect(await reserveRooms()).toMatchObject({
      status: 'processing',
      stay: { status: 'pending' },
    });
  });

  it('rejects a second checkout while the same stay is being reserved', async () => {
    faults.set('PUT /v1/reservations/:id', 'error');
    const { body, reserveRooms } = await submitPayment(member);
    await reserveRooms();
    await expect(
      member.authoriseCheckout({ body: { ...body, checkoutId: randomUUID() } }),
    ).rejects.toThrow('still being confirmed');
  });
});

describe('a failed checkout', () => {
  it('voids the payment and fails the stay if the hotel refuses', async () => {
    const { reserveRooms, getPayment } = await submitPayment(member, { lastName: 'Refused' });
    expect(await reserveRooms()).toEqual({ status: 'failed', failure: 'refused' });
    expect(getPayment().status).toBe('cancelled');
    expect((await member.listBookedStays({})).stays).toMatchObject([{ status: 'failed' }]);
  });

  it('creates no stay for a declined card', async () => {
    const { reserveRooms } = await submitPayment(member, { cardNumber: TEST_CARDS.declined });
    expect(await reserveRooms()).toEqual({ status: 'failed', failure: 'declined' });
    expect((await member.listBookedStays({})).stays).toEqual([]);
  });

  it('releases the room if the capture fails', async () => {
    const { reserveRooms, getReservation } = await submitPayment(member, {
      cardNumber: TEST_CARDS.uncapturable,
    });
    expect(await reserveRooms()).toEqual({ status: 'failed', failure: 'capture_failed' });
    expect(getReservation()?.status).toBe('cancelled');
  });

  it('voids a payment that was authorised for another amount', async () => {
    const { reserveRooms, getPayment, getReservation } = await submitPayment(member);
    paymentSandbox.payments.set(getPayment().id, { ...getPayment(), amount: 100 });
    await reserveRooms();
    expect(getPayment().status).toBe('cancelled');
    expect(getReservation()).toBeUndefined();
  });

  it('refunds a payment that was captured before any reservation', async () => {
    const { reserveRooms, getPayment } = await submitPayment(member);
    paymentSandbox.payments.set(getPayment().id, { ...getPayment(), status: 'succeeded' });
    await reserveRooms();
    expect(getPayment().refunds).toMatchObject([{ amount: getPayment().amount }]);
  });

  it('releases the hold if the supplier has accepted no request by the deadline', async () => {
    faults.set('PUT /v1/reservations/:id', 'error');
    const { reserveRooms, getPayment } = await submitPayment(member);
    await reserveRooms();
    vi.setSystemTime(Date.now() + CHECKOUT_TIMING.reservationDeadlineMs);
    await waitUntil(() => expect(getPayment().status).toBe('cancelled'));
  });

  it('releases an abandoned hold after the payment timeout', async () => {
    const { getPayment } = await submitPayment(member);
    vi.setSystemTime(Date.now() + CHECKOUT_TIMING.paymentTimeoutMs);
    await waitUntil(() => expect(getPayment().status).toBe('cancelled'));
  });
});

describe('voiding', () => {
  it('releases the hold', async () => {
    const { body, getPayment } = await submitPayment(member);
    await member.voidCheckout({ body });
    expect(getPayment().status).toBe('cancelled');
  });

  it('leaves a confirmed stay unchanged', async () => {
    const { body } = await bookStay(member);
    expect(await member.voidCheckout({ body })).toMatchObject({ status: 'confirmed' });
  });
});

describe('3-D Secure', () => {
  it.each([
    ['approve', 'confirmed'],
    ['reject', 'failed'],
  ] as const)('after "%s" the checkout is %s', async (decision, status) => {
    const { reserveRooms } = await submitPayment(member, { cardNumber: TEST_CARDS.challenged });
    const reply = await reserveRooms();
    assert(reply.status === 'needs_challenge');
    await answerChallenge(reply.challengeUrl, decision);
    expect(await reserveRooms()).toMatchObject({ status });
  });
});

describe('recovery', () => {
  it.each([
    ['PUT /v1/reservations/:id', 'lost-reply'],
    ['PUT /v1/reservations/:id', 'error'],
    ['POST /payments/:id/capture', 'lost-reply'],
    ['POST /payments/:id/capture', 'error'],
  ] as const)('confirms without the app after %s has the fault %s', async (route, fault) => {
    const { reserveRooms } = await submitPayment(member);
    faults.set(route, fault);
    await reserveRooms();
    faults.clear();
    await waitUntil(async () =>
      expect((await member.listBookedStays({})).stays).toMatchObject([{ status: 'confirmed' }]),
    );
  });
});

describe("another user's checkout", () => {
  it.each(['authoriseCheckout', 'reserveCheckout', 'voidCheckout'] as const)(
    'is not found by %s',
    async (name) => {
      const { body } = await submitPayment(member);
      const otherMember = await server.login('free');
      await expect(otherMember[name]({ body })).rejects.toMatchObject({ status: 404 });
    },
  );
});
