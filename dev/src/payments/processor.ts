import { randomUUID } from 'node:crypto';

import { formatMoney, fromMinorUnits } from '@daymark/core/money/money';
import { sumOf } from '@daymark/planner/collections';
import { getHyperswitchExponent } from '@daymark/server/features/checkout/hyperswitchClient';

import type { Ledger } from '../hotels/ledger';
import { TEST_CARDS } from './testCards';

type PaymentStatus =
  | 'requires_payment_method'
  | 'requires_customer_action'
  | 'requires_capture'
  | 'succeeded'
  | 'failed'
  | 'cancelled';

const STATUS_BY_CARD = new Map<string, PaymentStatus>([
  [TEST_CARDS.authorised, 'requires_capture'],
  [TEST_CARDS.uncapturable, 'requires_capture'],
  [TEST_CARDS.challenged, 'requires_customer_action'],
]);

export type RefundEntry = { id: string; amount: number };

/** Amounts are in Hyperswitch's minor units. No card data is stored. */
export type PaymentEntry = {
  id: string;
  reference: string;
  amount: number;
  currency: string;
  returnUrl: string;
  expiresAt: string;
  clientSecret: string;
  status: PaymentStatus;
  isCapturable: boolean;
  refunds: RefundEntry[];
};

type NewPayment = Pick<
  PaymentEntry,
  'id' | 'reference' | 'amount' | 'currency' | 'returnUrl' | 'expiresAt'
>;

export class HyperswitchError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export type PaymentProcessor = {
  getPayment(id: string): PaymentEntry;
  createPayment(payment: NewPayment): PaymentEntry;
  confirmPayment(id: string, clientSecret: string, cardNumber: string): PaymentEntry;
  completeChallenge(id: string, isApproved: boolean): PaymentEntry;
  capturePayment(id: string): PaymentEntry;
  cancelPayment(id: string): PaymentEntry;
  createRefund(paymentId: string, refund: RefundEntry): void;
  getRefund(id: string): { payment: PaymentEntry; refund: RefundEntry };
};

/** Hyperswitch's state transitions and error codes for card payments with manual capture. */
export function createPaymentProcessor(payments: Ledger<PaymentEntry>): PaymentProcessor {
  function getPayment(id: string): PaymentEntry {
    const payment = payments.get(id);
    if (!payment) throw new HyperswitchError(404, 'HE_02', 'Payment does not exist in our records');
    return payment;
  }

  function requireStatus(id: string, statuses: PaymentStatus[], errorCode: string): PaymentEntry {
    const payment = getPayment(id);
    if (statuses.includes(payment.status)) return payment;
    throw new HyperswitchError(
      400,
      errorCode,
      `The payment has status ${payment.status}, expected ${statuses.join(' or ')}`,
    );
  }

  return {
    getPayment,

    createPayment(payment) {
      if (payments.get(payment.id))
        throw new HyperswitchError(400, 'HE_01', 'The payment_id already exists');
      return payments.set(payment.id, {
        ...payment,
        clientSecret: `${payment.id}_secret_${randomUUID()}`,
        status: 'requires_payment_method',
        isCapturable: true,
        refunds: [],
      });
    },

    confirmPayment(id, clientSecret, cardNumber) {
      const payment = requireStatus(id, ['requires_payment_method'], 'IR_16');
      if (clientSecret !== payment.clientSecret)
        throw new HyperswitchError(400, 'IR_09', 'The client_secret does not match');
      if (Date.parse(payment.expiresAt) < Date.now())
        throw new HyperswitchError(400, 'IR_08', 'The client_secret has expired');
      const status = STATUS_BY_CARD.get(cardNumber) ?? 'failed';
      return payments.set(id, {
        ...payment,
        status,
        isCapturable: cardNumber !== TEST_CARDS.uncapturable,
      });
    },

    completeChallenge(id, isApproved) {
      const payment = getPayment(id);
      if (payment.status !== 'requires_customer_action') return payment;
      return payments.set(id, { ...payment, status: isApproved ? 'requires_capture' : 'failed' });
    },

    capturePayment(id) {
      const payment = requireStatus(id, ['requires_capture'], 'IR_14');
      return payments.set(id, {
        ...payment,
        status: payment.isCapturable ? 'succeeded' : 'failed',
      });
    },

    cancelPayment(id) {
      const payment = requireStatus(
        id,
        ['requires_payment_method', 'requires_customer_action', 'requires_capture'],
        'IR_16',
      );
      return payments.set(id, { ...payment, status: 'cancelled' });
    },

    createRefund(paymentId, refund) {
      const payment = requireStatus(paymentId, ['succeeded'], 'IR_14');
      if (payment.refunds.some(({ id }) => id === refund.id))
        throw new HyperswitchError(400, 'HE_01', 'The refund_id already exists');
      const refunds = [...payment.refunds, refund];
      const refundedAmount = sumOf(refunds, ({ amount }) => amount);
      if (refundedAmount > payment.amount)
        throw new HyperswitchError(400, 'IR_13', 'The refund amount exceeds the amount captured');
      payments.set(paymentId, { ...payment, refunds });
    },

    getRefund(refundId) {
      for (const payment of payments.list()) {
        const refund = payment.refunds.find(({ id }) => id === refundId);
        if (refund) return { payment, refund };
      }
      throw new HyperswitchError(404, 'HE_02', 'Refund does not exist in our records');
    },
  };
}

export function formatPaymentAmount(amount: number, currency: string): string {
  return formatMoney(fromMinorUnits(amount, currency, getHyperswitchExponent(currency)), 'en');
}
