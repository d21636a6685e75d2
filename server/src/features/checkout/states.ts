import type { Stay } from '@daymark/core/bookings/stay';

/**
 * The states of a checkout, and the status that each gives its stay.
 *
 *   awaiting_payment -> reserving -> capturing -> confirmed <-> cancelling -> refunding -> cancelled
 *          |                |            |                                        |
 *          |                |        releasing                              refund_failed
 *          +----------------+------------+--> voiding -> failed
 */
export const STAY_STATUS_BY_STATE = {
  awaiting_payment: 'pending',
  reserving: 'pending',
  capturing: 'pending',
  confirmed: 'confirmed',
  releasing: 'failed',
  voiding: 'failed',
  failed: 'failed',
  cancelling: 'confirmed',
  refunding: 'cancelled',
  refund_failed: 'cancelled',
  cancelled: 'cancelled',
} as const satisfies Record<string, Stay['status']>;

export type CheckoutState = keyof typeof STAY_STATUS_BY_STATE;

/** The states with no pending step. */
export const SETTLED_STATES = ['confirmed', 'failed', 'refund_failed', 'cancelled'] as const;

export type ActiveState = Exclude<CheckoutState, (typeof SETTLED_STATES)[number]>;

export function isActive(state: CheckoutState): state is ActiveState {
  return SETTLED_STATES.every((settledState) => settledState !== state);
}
