import { isZeroMoney, type Money } from '@daymark/core/money/money';

import type { Database } from '../../db/database';
import type { SupplierClient } from '../hotels/supplierClient';
import type { Payment, PaymentClient, RefundStatus } from './hyperswitchClient';
import type { ActiveState } from './states';
import { type Checkout, claimReservationRequest, getPaymentId, getRefundId } from './store';
import type { CheckoutTiming } from './timing';

export type StepDependencies = {
  db: Database;
  supplier: SupplierClient;
  payments: PaymentClient;
  timing: CheckoutTiming;
};

export type Transition = Pick<Checkout, 'state'> &
  Partial<Pick<Checkout, 'failure' | 'reservationId' | 'refund'>>;

/**
 * Returns the next state, or undefined to wait. A step that throws is retried. Steps are
 * idempotent, so one can be repeated after a crash or run by two servers at once.
 */
type Step = (checkout: Checkout, dependencies: StepDependencies) => Promise<Transition | undefined>;

export const STEPS: Record<ActiveState, Step> = {
  awaiting_payment: expirePayment,
  reserving: reserveRooms,
  capturing: capturePayment,
  releasing: releaseRooms,
  voiding: voidPayment,
  cancelling: cancelReservation,
  refunding: refundPayment,
};

export function findPayment(
  checkout: Checkout,
  payments: PaymentClient,
): Promise<Payment | undefined> {
  return payments.findPayment(getPaymentId(checkout), checkout.quote.total);
}

/** Only the traveller's request starts a reservation, so an abandoned payment is voided even if authorised. */
async function expirePayment(
  { createdAt }: Checkout,
  { timing }: StepDependencies,
): Promise<Transition | undefined> {
  const isExpired = Date.now() >= createdAt.getTime() + timing.paymentTimeoutMs;
  return isExpired ? { state: 'voiding', failure: 'abandoned' } : undefined;
}

async function reserveRooms(
  { id, reference, quoteToken, guest, createdAt }: Checkout,
  { db, supplier, timing }: StepDependencies,
): Promise<Transition | undefined> {
  let reservation = await supplier.findReservation(reference);
  if (!reservation && (await claimReservationRequest(db, id, timing.reservationResendMs))) {
    const isOverdue = Date.now() >= createdAt.getTime() + timing.reservationDeadlineMs;
    if (isOverdue) return { state: 'voiding', failure: 'refused' };
    reservation = await supplier.createReservation(reference, { quoteToken, guest });
  }
  if (!reservation || reservation.status === 'pending') return undefined;
  if (reservation.status === 'confirmed')
    return { state: 'capturing', reservationId: reservation.reservationId };
  return { state: 'voiding', failure: 'refused' };
}

async function capturePayment(
  checkout: Checkout,
  { payments }: StepDependencies,
): Promise<Transition | undefined> {
  let payment = await findPayment(checkout, payments);
  if (payment?.state === 'authorised') {
    await payments.capturePayment(getPaymentId(checkout));
    payment = await findPayment(checkout, payments);
  }
  if (payment?.state === 'captured') return { state: 'confirmed' };
  if (payment?.state === 'closed') return { state: 'releasing', failure: 'capture_failed' };
  return undefined;
}

async function releaseRooms(
  { reference }: Checkout,
  { supplier }: StepDependencies,
): Promise<Transition | undefined> {
  const { status } = await supplier.cancelReservation(reference);
  if (status === 'confirmed')
    throw new Error(`The supplier rejected the cancellation of unpaid reservation ${reference}`);
  return status === 'pending' ? undefined : { state: 'voiding' };
}

async function voidPayment(
  checkout: Checkout,
  { payments }: StepDependencies,
): Promise<Transition | undefined> {
  let payment = await findPayment(checkout, payments);
  // A connector without manual capture charges at once, so there is no hold to void.
  if (payment?.state === 'captured') {
    const status = await ensureRefund(checkout, payments);
    if (status === 'failed')
      throw new Error(`The refund of payment ${getPaymentId(checkout)} failed`);
    return status === 'succeeded' ? { state: 'failed' } : undefined;
  }
  if (payment && payment.state !== 'closed' && payment.state !== 'processing') {
    await payments.voidPayment(getPaymentId(checkout));
    payment = await findPayment(checkout, payments);
  }
  return !payment || payment.state === 'closed' ? { state: 'failed' } : undefined;
}

async function cancelReservation(
  { reference }: Checkout,
  { supplier }: StepDependencies,
): Promise<Transition | undefined> {
  const { status } = await supplier.cancelReservation(reference);
  if (status === 'confirmed') return { state: 'confirmed', refund: null };
  return status === 'cancelled' ? { state: 'refunding' } : undefined;
}

async function refundPayment(
  checkout: Checkout,
  { payments }: StepDependencies,
): Promise<Transition | undefined> {
  if (!checkout.refund || isZeroMoney(checkout.refund)) return { state: 'cancelled' };
  const status = await ensureRefund(checkout, payments, checkout.refund);
  if (status === 'succeeded') return { state: 'cancelled' };
  return status === 'failed' ? { state: 'refund_failed' } : undefined;
}

/** Creates the checkout's one refund unless it exists. `amount` defaults to the whole payment. */
async function ensureRefund(
  checkout: Checkout,
  payments: PaymentClient,
  amount?: Money,
): Promise<RefundStatus> {
  const refundId = getRefundId(checkout);
  const existingStatus = await payments.findRefund(refundId);
  return existingStatus ?? payments.createRefund(refundId, getPaymentId(checkout), amount);
}
