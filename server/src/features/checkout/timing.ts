import { SUPPLIER_TIMEOUTS } from '../hotels/supplierClient';

export const CHECKOUT_TIMING = {
  /** Time for the card and its 3-D Secure challenge. After it, the payment is voided. */
  paymentTimeoutMs: 15 * 60_000,
  /** How long a request waits for the steps before it answers `processing`. Below the app's 15 s timeout. */
  replyTimeoutMs: 8000,
  /** A reservation request is not repeated until the previous one has timed out. */
  reservationResendMs: SUPPLIER_TIMEOUTS.writeMs,
  /** The age of a checkout after which a reservation that the supplier never received is not sent again. */
  reservationDeadlineMs: 60 * 60_000,
  /** The runner's delay before retrying a step. It doubles with each attempt. */
  retryDelayMs: 5000,
  maxRetryDelayMs: 15 * 60_000,
  pollIntervalMs: 5000,
};

export type CheckoutTiming = typeof CHECKOUT_TIMING;

export function getRetryTime(
  { retryDelayMs, maxRetryDelayMs }: CheckoutTiming,
  attemptCount: number,
): Date {
  return new Date(Date.now() + Math.min(retryDelayMs * 2 ** attemptCount, maxRetryDelayMs));
}
