import { createHash } from 'node:crypto';

import type { User } from '@daymark/core/accounts/user';
import type { ParsedRequestOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import {
  bookedHotelSchema,
  type CheckoutStatus,
  type PaymentSession,
} from '@daymark/core/hotels/checkout';
import type { Quote } from '@daymark/core/hotels/rates';
import type { StaySelection } from '@daymark/core/hotels/rooms';
import { wallClockAt } from '@daymark/core/time/zones';

import { ApiError, fieldError, notFound } from '../../http/apiError';
import type { HotelService } from '../hotels/service';
import { findBookedStay } from './bookedStays';
import type { CheckoutRunner, RunnerDependencies } from './runner';
import { findPayment } from './steps';
import {
  type Checkout,
  findCheckout,
  getPaymentId,
  insertCheckout,
  listPendingCheckouts,
} from './store';
import { applyTransition } from './transitions';

type AuthoriseRequest = ParsedRequestOf<typeof endpoints.authoriseCheckout>['body'];

export type CheckoutService = {
  quoteStay(user: User, selection: StaySelection): Promise<{ quote: Quote; quoteDigest: string }>;
  authoriseCheckout(user: User, request: AuthoriseRequest): Promise<PaymentSession | null>;
  reserveCheckout(user: User, checkoutId: string): Promise<CheckoutStatus>;
  voidCheckout(user: User, checkoutId: string): Promise<CheckoutStatus>;
};

type Dependencies = RunnerDependencies & { hotels: HotelService; runner: CheckoutRunner };

export function createCheckoutService(dependencies: Dependencies): CheckoutService {
  const { db, hotels, payments, runner, timing, log } = dependencies;

  async function requireCheckout(user: User, checkoutId: string): Promise<Checkout> {
    const checkout = await findCheckout(db, checkoutId);
    if (checkout?.ownerId !== user.id) throw notFound('checkout');
    return checkout;
  }

  function throwPaymentsUnavailable(err: unknown): never {
    log.warn({ err }, 'A Hyperswitch request failed');
    throw new ApiError('unavailable', 'Payments are unavailable. Try again in a moment');
  }

  async function advanceAndGetStatus(user: User, checkoutId: string): Promise<CheckoutStatus> {
    await runner.advanceCheckout(checkoutId);
    const { failure, stayId } = await requireCheckout(user, checkoutId);
    if (failure) return { status: 'failed', failure };
    const stay = await findBookedStay(db, { id: stayId, ownerId: user.id });
    if (stay?.status === 'cancelled')
      throw new ApiError('conflict', 'This stay has been cancelled');
    return stay?.status === 'confirmed'
      ? { status: 'confirmed', stay }
      : { status: 'processing', stay };
  }

  return {
    async quoteStay(user, selection) {
      const { quote } = await hotels.createQuote(user, selection);
      return { quote, quoteDigest: digestQuote(selection, quote) };
    },

    async authoriseCheckout(user, request) {
      if (!(await findCheckout(db, request.checkoutId)))
        await createCheckout(dependencies, user, request);
      const checkout = await requireCheckout(user, request.checkoutId);
      if (
        digestQuote({ ...checkout, hotelId: checkout.hotel.id }, checkout.quote) !==
        request.quoteDigest
      ) {
        throw new ApiError('conflict', 'This checkout was started for another stay');
      }
      if (checkout.state !== 'awaiting_payment') return null;

      const session = await payments
        .createPayment({
          paymentId: getPaymentId(checkout),
          reference: checkout.reference,
          total: checkout.quote.total,
          description: checkout.hotel.name,
          returnUrl: request.returnUrl,
          sessionSeconds: Math.ceil(timing.paymentTimeoutMs / 1000),
        })
        .catch(throwPaymentsUnavailable);
      // A concurrent void can finish before the payment exists. Its secret must then not be issued.
      const { state } = await requireCheckout(user, checkout.id);
      return state === 'awaiting_payment' ? session : null;
    },

    async reserveCheckout(user, checkoutId) {
      const checkout = await requireCheckout(user, checkoutId);
      if (checkout.state !== 'awaiting_payment') return advanceAndGetStatus(user, checkoutId);

      const payment = await findPayment(checkout, payments).catch(throwPaymentsUnavailable);
      if (!payment || payment.state === 'needs_card') return { status: 'needs_card' };
      if (payment.state === 'processing') return { status: 'processing' };
      if (payment.state === 'needs_challenge' && payment.challengeUrl) {
        return { status: 'needs_challenge', challengeUrl: payment.challengeUrl };
      }
      await applyTransition(
        dependencies,
        checkout,
        payment.state === 'authorised'
          ? { state: 'reserving' }
          : { state: 'voiding', failure: 'declined' },
      );
      return advanceAndGetStatus(user, checkoutId);
    },

    async voidCheckout(user, checkoutId) {
      const checkout = await requireCheckout(user, checkoutId);
      if (checkout.state === 'awaiting_payment') {
        await applyTransition(dependencies, checkout, { state: 'voiding', failure: 'abandoned' });
      }
      return advanceAndGetStatus(user, checkoutId);
    },
  };
}

async function createCheckout(
  { db, hotels, trips, timing }: Dependencies,
  user: User,
  { checkoutId, selection, quoteDigest, guest, tripId }: AuthoriseRequest,
): Promise<void> {
  const { hotelId, checkIn, checkOut } = selection;
  if (tripId) await trips.read({ id: tripId, ownerId: user.id });
  const pendingCheckouts = await listPendingCheckouts(db, user.id);
  if (
    pendingCheckouts.some(
      (other) => other.id !== checkoutId && other.hotel.id === hotelId && other.checkIn === checkIn,
    )
  ) {
    throw new ApiError(
      'conflict',
      'Your earlier booking at this hotel is still being confirmed. Check Your stays first',
    );
  }

  const [hotel, { quote, quoteToken }] = await Promise.all([
    hotels.readHotel(hotelId),
    hotels.createQuote(user, selection),
  ]);
  const createdAt = new Date();
  if (checkIn < wallClockAt(createdAt, hotel.timeZone).date) {
    throw fieldError('selection.checkIn', 'That check-in date has passed. Choose new dates');
  }
  if (digestQuote(selection, quote) !== quoteDigest) {
    throw new ApiError(
      'price_changed',
      'The price or terms have changed. Check them and pay again',
    );
  }
  await insertCheckout(db, {
    id: checkoutId,
    ownerId: user.id,
    targetTripId: tripId,
    hotel: bookedHotelSchema.parse(hotel),
    checkIn,
    checkOut,
    guest,
    quote,
    quoteToken,
    createdAt,
    dueAt: new Date(createdAt.getTime() + timing.paymentTimeoutMs),
  });
}

/** Key order is stable: zod emits keys in schema order, and a `json` column preserves it. */
function digestQuote(
  { hotelId, checkIn, checkOut }: Omit<StaySelection, 'rooms'>,
  quote: Quote,
): string {
  return createHash('sha256')
    .update(JSON.stringify([hotelId, checkIn, checkOut, quote]))
    .digest('base64url');
}
