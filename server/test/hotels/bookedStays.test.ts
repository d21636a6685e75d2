import { randomUUID } from 'node:crypto';

import { BINARY_MIME } from '@daymark/core/api/binary';
import { toMinorUnits } from '@daymark/core/money/money';
import { everyItem } from '@daymark/core/plan/day';
import { addDays } from '@daymark/core/time/dates';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { checkouts } from '../../src/features/checkout/tables';
import { CHECKOUT_TIMING } from '../../src/features/checkout/timing';
import { stays } from '../../src/features/stays/tables';
import { type Traveller, waitUntil } from '../support/client';
import { useHotelServer } from './support';

const { server, hotelParts, submitPayment, bookStay } = await useHotelServer();

let member: Traveller;
beforeEach(async () => {
  member = await server.login('free');
});

async function bookAnchoredStay() {
  const trip = await member.build();
  const booking = await bookStay(member, { tripId: trip.id });
  const params = { id: trip.id };
  const { leftOut } = await member.previewTripChange({ params, body: {} });
  await member.changeTrip({
    params,
    body: { answers: leftOut.map(({ item }) => ({ itemId: item.id, takesOffer: false })) },
  });
  return { ...booking, trip };
}

async function isInPlan(trip: { id: string }, stayId: string) {
  return everyItem(await member.read(trip)).some(({ servesId }) => servesId === stayId);
}

/** Books a stay, then sets the clock to noon on the day that is `dayOffset` days from its check-in. */
async function bookAndSetTime(dayOffset: number) {
  const checkIn = addDays(new Date().toISOString().slice(0, 10), 7);
  const booking = await bookStay(member, { checkIn });
  vi.setSystemTime(`${addDays(checkIn, dayOffset)}T12:00:00Z`);
  member = await server.refresh(member);
  return booking;
}

describe('linking', () => {
  it('leaves the plan unchanged until re-anchoring is accepted', async () => {
    const trip = await member.build();
    await bookStay(member, { tripId: trip.id });
    expect((await member.read(trip)).days).toEqual(trip.days);
  });

  it('re-anchors the plan with an empty trip change', async () => {
    const { trip, stay } = await bookAnchoredStay();
    expect(await isInPlan(trip, stay.id)).toBe(true);
  });

  it('moves a stay to another trip', async () => {
    const { trip, params } = await bookAnchoredStay();
    const otherTrip = await member.build();
    await member.linkStay({ params, body: { tripId: otherTrip.id } });
    expect((await member.read(otherTrip)).stays).toMatchObject([params]);
    expect(await isInPlan(trip, params.id)).toBe(false);
  });

  it("rejects another user's trip", async () => {
    const { params } = await bookStay(member);
    const otherTrip = await (await server.login('free')).build();
    await expect(member.linkStay({ params, body: { tripId: otherTrip.id } })).rejects.toMatchObject(
      { status: 404 },
    );
  });

  it('keeps a stay when its trip is deleted', async () => {
    const { trip } = await bookAnchoredStay();
    await member.deleteTrip({ params: { id: trip.id } });
    expect((await member.listBookedStays({})).stays).toMatchObject([
      { status: 'confirmed', tripId: null },
    ]);
  });
});

describe('attachments', () => {
  async function bookStayWithAttachment() {
    const trip = await member.build();
    const booking = await bookStay(member, { tripId: trip.id });
    const { statusCode } = await server.app.http.inject({
      method: 'POST',
      url: '/attachments',
      query: { id: randomUUID(), bookingId: booking.stay.id, name: 'voucher.pdf' },
      headers: { authorization: `Bearer ${member.accessToken}`, 'content-type': BINARY_MIME },
      body: Buffer.from('%PDF-1.7\n%%EOF\n'),
    });
    expect(statusCode).toBe(200);
    return { ...booking, trip };
  }

  it('move with a stay to another trip', async () => {
    const { trip, params } = await bookStayWithAttachment();
    const otherTrip = await member.build();
    await member.linkStay({ params, body: { tripId: otherTrip.id } });
    expect((await member.read(otherTrip)).attachments).toMatchObject([{ name: 'voucher.pdf' }]);
    expect((await member.read(trip)).attachments).toEqual([]);
  });

  it('are deleted when the stay is cancelled', async () => {
    const { trip, params, quote } = await bookStayWithAttachment();
    await member.cancelStay({ params, body: { expectedRefund: quote.total } });
    expect((await member.read(trip)).attachments).toEqual([]);
  });
});

describe('the Sandbox label', () => {
  it("follows every mention of the hotel in the owner's trip", async () => {
    const { trip, stay } = await bookAnchoredStay();
    const json = JSON.stringify(await member.read(trip));
    const fragments = json.split(`${stay.hotel.name} (Sandbox)`);
    expect(fragments.length).toBeGreaterThan(2);
    expect(fragments.join()).not.toContain(stay.hotel.name);
  });

  it('is on the shared page of the trip', async () => {
    const { trip, stay } = await bookAnchoredStay();
    const { token } = await member.createShareLink({
      body: { targetType: 'trip', targetId: trip.id },
    });
    const { body } = await server.app.http.inject({
      url: `/shared/${token}`,
      headers: { accept: 'text/html' },
    });
    expect(body).toContain(`${stay.hotel.name} (Sandbox)`);
  });
});

describe('cancelling', () => {
  it('cancels the room and refunds once for a double tap', async () => {
    const { params, quote, getPayment, getReservation } = await bookStay(member);
    const request = { params, body: { expectedRefund: quote.total } };
    await Promise.all([member.cancelStay(request), member.cancelStay(request)]);
    expect(getReservation()?.status).toBe('cancelled');
    expect(getPayment().refunds).toMatchObject([{ amount: toMinorUnits(quote.total) }]);
  });

  it('removes the bonus', async () => {
    const { params, quote } = await bookStay(member);
    await member.cancelStay({ params, body: { expectedRefund: quote.total } });
    expect((await member.getQuota({})).bonus).toBe(0);
  });

  it('removes the stay from the plan', async () => {
    const { trip, params, quote } = await bookAnchoredStay();
    await member.cancelStay({ params, body: { expectedRefund: quote.total } });
    expect(await isInPlan(trip, params.id)).toBe(false);
  });

  it('previews a partial refund after the free period', async () => {
    const { params, quote } = await bookAndSetTime(-2);
    const { refund } = await member.previewCancellation({ params });
    expect(toMinorUnits(refund)).toBe(Math.round(toMinorUnits(quote.total) / 2));
  });

  it('asks again if the refund has fallen since it was shown', async () => {
    const { params, quote } = await bookAndSetTime(-2);
    await expect(
      member.cancelStay({ params, body: { expectedRefund: quote.total } }),
    ).rejects.toMatchObject({ code: 'price_changed' });
  });

  it('refunds nothing after the last window', async () => {
    const { params, getPayment } = await bookAndSetTime(0);
    const stay = await member.cancelStay({
      params,
      body: { expectedRefund: { amount: '0', currency: 'EUR' } },
    });
    expect(stay.status).toBe('cancelled');
    expect(getPayment().refunds).toEqual([]);
  });

  it('is rejected after the check-in date', async () => {
    const { params } = await bookAndSetTime(1);
    await expect(member.previewCancellation({ params })).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  it('keeps the stay if the hotel rejects the cancellation', async () => {
    const { params, quote } = await bookStay(member);
    vi.spyOn(hotelParts.supplier!, 'cancelReservation').mockResolvedValueOnce({
      status: 'confirmed',
      reservationId: 'RSV-1',
    });
    await expect(
      member.cancelStay({ params, body: { expectedRefund: quote.total } }),
    ).rejects.toThrow('still booked');
    expect((await member.listBookedStays({})).stays).toMatchObject([
      { status: 'confirmed', refund: null },
    ]);
  });

  it('reports a refund that the bank rejects', async () => {
    const { params, quote } = await bookStay(member);
    vi.spyOn(hotelParts.payments!, 'createRefund').mockResolvedValueOnce('failed');
    const stay = await member.cancelStay({ params, body: { expectedRefund: quote.total } });
    expect(stay.refund?.status).toBe('failed');
  });

  it("does not find another user's stay", async () => {
    const { params, quote } = await bookStay(member);
    const otherMember = await server.login('free');
    await expect(
      otherMember.cancelStay({ params, body: { expectedRefund: quote.total } }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('account data', () => {
  it('exports a stay that has no trip', async () => {
    const { stay } = await bookStay(member);
    expect((await member.exportAccount({})).bookedStays).toEqual([stay]);
  });

  it('deletes the stay and the guest details with the account', async () => {
    const { stay } = await bookStay(member);
    await member.deleteAccount({});
    expect(await server.db.$count(stays, eq(stays.id, stay.id))).toBe(0);
    expect(await server.db.$count(checkouts, eq(checkouts.stayId, stay.id))).toBe(0);
  });

  it('releases the hold of a deleted account before purging its checkout', async () => {
    const { body, getPayment } = await submitPayment(member);
    await member.deleteAccount({});
    vi.setSystemTime(Date.now() + CHECKOUT_TIMING.paymentTimeoutMs);
    await waitUntil(async () =>
      expect(await server.db.$count(checkouts, eq(checkouts.id, body.checkoutId))).toBe(0),
    );
    expect(getPayment().status).toBe('cancelled');
  });
});
