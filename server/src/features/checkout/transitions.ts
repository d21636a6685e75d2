import type { User } from '@daymark/core/accounts/user';
import { getLabelledName } from '@daymark/core/hotels/hotel';
import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import { grantStayBonus, revokeStayBonus } from '../quota/store';
import { stays } from '../stays/tables';
import { lockUser } from '../users/store';
import { enqueueMail } from './mailOutbox';
import { createCancellationMail, createConfirmationMail, createFailureMail } from './mails';
import { isActive, STAY_STATUS_BY_STATE } from './states';
import type { Transition } from './steps';
import { type Checkout, getPaymentId } from './store';
import { checkouts } from './tables';
import { type CheckoutTiming, getRetryTime } from './timing';
import { linkStay, moveStayAttachments, type TripDependencies, unlinkStay } from './tripLinks';

const MAIL_FACTORIES = {
  confirmed: createConfirmationMail,
  cancelled: createCancellationMail,
  failed: createFailureMail,
};

export type TransitionDependencies = TripDependencies & { db: Database; timing: CheckoutTiming };

/**
 * Stores a transition with all its effects in one transaction, if the checkout is still in the
 * state in which it was read. Returns undefined if another request or server changed it first.
 */
export function applyTransition(
  dependencies: TransitionDependencies,
  previous: Checkout,
  transition: Transition,
): Promise<Checkout | undefined> {
  return dependencies.db.transaction(async (tx) => {
    // The user's row comes first in the lock order.
    const owner = previous.ownerId ? await lockUser(tx, previous.ownerId) : undefined;
    const dueAt = isActive(transition.state) ? getRetryTime(dependencies.timing, 0) : null;
    const [checkout] = await tx
      .update(checkouts)
      .set({ ...transition, dueAt, attemptCount: 0 })
      .where(and(eq(checkouts.id, previous.id), eq(checkouts.state, previous.state)))
      .returning();
    if (!checkout) return undefined;

    // A checkout has no stay until its payment is authorised.
    if (previous.state === 'awaiting_payment') {
      if (checkout.state === 'reserving') await insertPendingStay(tx, checkout);
      return checkout;
    }
    if (STAY_STATUS_BY_STATE[checkout.state] !== STAY_STATUS_BY_STATE[previous.state]) {
      await updateStayStatus(tx, dependencies, checkout, owner);
    }
    return checkout;
  });
}

async function insertPendingStay(tx: Transaction, checkout: Checkout): Promise<void> {
  const { stayId, hotel, quote, checkIn, checkOut } = checkout;
  await tx.insert(stays).values({
    id: stayId,
    status: 'pending',
    hotelId: hotel.id,
    hotelName: getLabelledName(hotel),
    lat: hotel.lat,
    lng: hotel.lng,
    checkIn,
    checkOut,
    rooms: quote.rooms.map(({ roomId, name, beds, guests }) => ({ roomId, name, beds, guests })),
    totalPrice: quote.total.amount,
    currency: quote.total.currency,
    paymentId: getPaymentId(checkout),
  });
}

async function updateStayStatus(
  tx: Transaction,
  dependencies: TripDependencies,
  checkout: Checkout,
  owner: User | undefined,
): Promise<void> {
  const { id, stayId, targetTripId, bonusPeriod, reservationId } = checkout;
  const status = STAY_STATUS_BY_STATE[checkout.state];
  const providerReservationId = status === 'failed' ? null : reservationId;
  await tx.update(stays).set({ status, providerReservationId }).where(eq(stays.id, stayId));
  if (status !== 'pending') await enqueueMail(tx, MAIL_FACTORIES[status](checkout));
  if (!owner) return;

  const stayKey = { id: stayId, ownerId: owner.id };
  if (status === 'confirmed') {
    if (targetTripId) await linkStay(tx, stayKey, targetTripId);
    const period = await grantStayBonus(tx, owner);
    await tx.update(checkouts).set({ bonusPeriod: period }).where(eq(checkouts.id, id));
  }
  if (status === 'cancelled') {
    await unlinkStay(tx, dependencies, stayKey);
    await moveStayAttachments(tx, stayId, null);
    if (bonusPeriod) await revokeStayBonus(tx, { userId: owner.id, period: bonusPeriod });
  }
}
