import { MAX_STAYS_A_TRIP } from '@daymark/core/bookings/stay';
import { type BookedStay, isCancellable } from '@daymark/core/hotels/checkout';
import { getRefund } from '@daymark/core/hotels/rates';
import { isSameMoney, type Money } from '@daymark/core/money/money';

import type { Database } from '../../db/database';
import { ApiError, notFound } from '../../http/apiError';
import { lockUser } from '../users/store';
import {
  findStayWithCheckout,
  listBookedStays,
  type StayKey,
  type StayWithCheckout,
} from './bookedStays';
import type { CheckoutRunner } from './runner';
import { applyTransition, type TransitionDependencies } from './transitions';
import { linkStay, unlinkStay } from './tripLinks';

export type BookedStayService = {
  listStays(ownerId: string): Promise<BookedStay[]>;
  setTrip(key: StayKey, tripId: string | null): Promise<BookedStay>;
  previewRefund(key: StayKey): Promise<Money>;
  cancelStay(key: StayKey, expectedRefund: Money): Promise<BookedStay>;
};

/** Without `runner`, stays can be read and linked but not cancelled. */
export function createBookedStayService(
  dependencies: TransitionDependencies,
  runner?: CheckoutRunner,
): BookedStayService {
  const { db, trips } = dependencies;
  return {
    listStays: (ownerId) => listBookedStays(db, ownerId),

    setTrip: (key, tripId) =>
      db.transaction(async (tx) => {
        await lockUser(tx, key.ownerId);
        const { stay } = await requireStay(tx, key);
        if (stay.tripId === tripId) return stay;
        if (stay.status !== 'confirmed')
          throw new ApiError('conflict', 'Only a confirmed stay can be added to a trip');

        await unlinkStay(tx, dependencies, key);
        if (tripId) {
          const trip = await trips.lock({ id: tripId, ownerId: key.ownerId }, tx);
          if (trip.stays.length >= MAX_STAYS_A_TRIP)
            throw new ApiError('conflict', `A trip holds at most ${MAX_STAYS_A_TRIP} stays`);
          await linkStay(tx, key, tripId);
        }
        return { ...stay, tripId };
      }),

    async previewRefund(key) {
      return getCancellationRefund((await requireStay(db, key)).stay);
    },

    async cancelStay(key, expectedRefund) {
      const { stay, checkout } = await requireStay(db, key);
      if (!runner)
        throw new ApiError('unavailable', 'Cancelling is unavailable. Contact the hotel');
      const isRepeat = stay.refund !== null;
      if (!isRepeat) {
        const refund = getCancellationRefund(stay);
        if (!isSameMoney(refund, expectedRefund))
          throw new ApiError('price_changed', 'The refund has changed. Check it and try again');
        await applyTransition(dependencies, checkout, { state: 'cancelling', refund });
      }
      await runner.advanceCheckout(checkout.id);

      const { stay: updatedStay } = await requireStay(db, key);
      if (!updatedStay.refund)
        throw new ApiError(
          'conflict',
          'The hotel did not accept the cancellation. Your stay is still booked',
        );
      return updatedStay;
    },
  };
}

async function requireStay(db: Database, key: StayKey): Promise<StayWithCheckout> {
  const row = await findStayWithCheckout(db, key);
  if (!row) throw notFound('stay');
  return row;
}

function getCancellationRefund(stay: BookedStay): Money {
  const now = new Date();
  if (!isCancellable(stay, now))
    throw new ApiError('conflict', 'This stay can no longer be cancelled');
  return getRefund(stay.quote, now);
}
