import { toMinorUnits } from '@daymark/core/money/money';
import { sumOf } from '@daymark/planner/collections';
import type { Mail } from '@daymark/server/mailer';

import type { ReservationEntry } from '../../hotels/supplier';
import type { PaymentEntry } from '../processor';
import type { CheckoutResult } from './simulateCheckout';

export type AuditInput = {
  payments: PaymentEntry[];
  reservations: ReservationEntry[];
  results: CheckoutResult[];
  mails: Mail[];
};

/** Compares the sandboxes' ledgers with each other and with what each traveller was told. Returns the violations. */
export function auditLedgers(input: AuditInput): string[] {
  return [
    ...input.payments.flatMap((payment) => auditPayment(payment, input)),
    ...input.reservations.flatMap((reservation) => auditReservation(reservation, input)),
    ...input.results.flatMap((result) => auditResult(result, input)),
  ];
}

function auditPayment(
  { reference, status, amount, refunds }: PaymentEntry,
  { reservations, results }: AuditInput,
): string[] {
  if (status === 'requires_capture' || status === 'requires_customer_action')
    return [`${reference}: hold not released`];
  if (status !== 'succeeded') return [];

  const reservation = reservations.find((entry) => entry.reference === reference);
  const shownRefund = results.find(({ email }) => email === reservation?.guestEmail)?.shownRefund;
  const expectedStatus = shownRefund ? 'cancelled' : 'confirmed';
  const expectedRefund = shownRefund ? toMinorUnits(shownRefund) : 0;
  if (reservation?.status !== expectedStatus)
    return [`${reference}: charge without a ${expectedStatus} reservation`];
  if (amount !== toMinorUnits(reservation.total))
    return [`${reference}: charge differs from the quote`];
  if (sumOf(refunds, (refund) => refund.amount) !== expectedRefund)
    return [`${reference}: refund differs from the preview`];
  return [];
}

function auditReservation(
  { reference, status }: ReservationEntry,
  { payments }: AuditInput,
): string[] {
  const isCharged = payments.some(
    (payment) => payment.reference === reference && payment.status === 'succeeded',
  );
  return status === 'confirmed' && !isCharged ? [`${reference}: reservation without a charge`] : [];
}

function auditResult(
  { email, outcome }: CheckoutResult,
  { reservations, mails }: AuditInput,
): string[] {
  const reservationCount = reservations.filter(
    ({ guestEmail, status }) => guestEmail === email && status === 'confirmed',
  ).length;
  const mailCount = mails.filter(
    ({ to, subject }) => to === email && subject.includes('confirmed'),
  ).length;
  const expectedReservationCount = outcome === 'confirmed' ? 1 : 0;
  const expectedMailCount = outcome === 'confirmed' || outcome === 'cancelled' ? 1 : 0;
  if (reservationCount !== expectedReservationCount)
    return [`${email}: ${reservationCount} reservations for outcome "${outcome}"`];
  if (mailCount !== expectedMailCount)
    return [`${email}: ${mailCount} confirmation e-mails for outcome "${outcome}"`];
  return [];
}
