import type { PaymentSession } from '@daymark/core/hotels/checkout';
import { getExponent, type Money, toMinorUnits } from '@daymark/core/money/money';
import { z } from 'zod';

import { createUpstream, ignoreNotFound, parseJsonBody } from '../hotels/upstream';

const DEFAULT_TIMEOUT_MS = 10_000;

/** The currencies for which Hyperswitch's minor unit differs from ISO 4217's. */
const EXPONENT_OVERRIDES: Record<string, number> = { IRR: 0, ISK: 2, MGA: 0 };

/** `closed` holds no money and never will. `mismatched` holds an amount other than the one requested. */
export type PaymentState =
  | 'needs_card'
  | 'needs_challenge'
  | 'processing'
  | 'authorised'
  | 'mismatched'
  | 'captured'
  | 'closed';

/** Any other status is treated as `processing`. */
const PAYMENT_STATES = new Map<string, PaymentState>([
  ['requires_payment_method', 'needs_card'],
  ['requires_confirmation', 'needs_card'],
  ['requires_customer_action', 'needs_challenge'],
  ['requires_capture', 'authorised'],
  ['partially_authorized_and_requires_capture', 'mismatched'],
  ['succeeded', 'captured'],
  ['failed', 'closed'],
  ['cancelled', 'closed'],
  ['cancelled_post_capture', 'closed'],
  ['expired', 'closed'],
]);

const paymentResponseSchema = z.object({
  status: z.string(),
  amount: z.int(),
  currency: z.string(),
  client_secret: z.string().nullish(),
  next_action: z.object({ redirect_to_url: z.string().optional() }).nullish(),
});

const refundResponseSchema = z.object({
  status: z.enum(['succeeded', 'failed', 'pending', 'review']),
});

export type Payment = { state: PaymentState; challengeUrl?: string };
export type RefundStatus = z.infer<typeof refundResponseSchema>['status'];

export type NewPayment = {
  paymentId: string;
  reference: string;
  total: Money;
  description: string;
  returnUrl: string;
  sessionSeconds: number;
};

export type PaymentClient = {
  /** Idempotent on `paymentId`. */
  createPayment(payment: NewPayment): Promise<PaymentSession>;
  findPayment(paymentId: string, expectedTotal: Money): Promise<Payment | undefined>;
  capturePayment(paymentId: string): Promise<void>;
  voidPayment(paymentId: string): Promise<void>;
  /** Without `amount`, refunds the whole payment. */
  createRefund(refundId: string, paymentId: string, amount?: Money): Promise<RefundStatus>;
  findRefund(refundId: string): Promise<RefundStatus | undefined>;
};

export type HyperswitchOptions = {
  baseUrl: string;
  apiKey: string;
  publishableKey: string;
  profileId?: string;
  timeoutMs?: number;
};

export function getHyperswitchExponent(currency: string): number {
  return EXPONENT_OVERRIDES[currency] ?? getExponent(currency);
}

export function createHyperswitchClient({
  baseUrl,
  apiKey,
  publishableKey,
  profileId,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HyperswitchOptions): PaymentClient {
  const sendUpstream = createUpstream(baseUrl, { 'api-key': apiKey });

  async function getJson(path: string): Promise<unknown> {
    const response = await sendUpstream({ method: 'GET', path, timeoutMs, isReadOnly: true }).catch(
      ignoreNotFound,
    );
    return response && parseJsonBody(response);
  }

  async function postJson(path: string, body: object): Promise<unknown> {
    const response = await sendUpstream({
      method: 'POST',
      path,
      body,
      timeoutMs,
      isReadOnly: false,
    });
    return response.bytes.length > 0 ? parseJsonBody(response) : undefined;
  }

  return {
    async createPayment({ paymentId, reference, total, description, returnUrl, sessionSeconds }) {
      const json = await postJson('/payments', {
        payment_id: paymentId,
        amount: toHyperswitchAmount(total),
        currency: total.currency,
        capture_method: 'manual',
        authentication_type: 'three_ds',
        description,
        merchant_order_reference_id: reference,
        return_url: returnUrl,
        session_expiry: sessionSeconds,
        profile_id: profileId,
      }).catch(async (error: unknown) => {
        // Covers a lost reply and a repeated payment_id, which Hyperswitch rejects with HE_01.
        const existingPayment = await getJson(`/payments/${paymentId}`);
        if (!existingPayment) throw error;
        return existingPayment;
      });
      const clientSecret = paymentResponseSchema.parse(json).client_secret;
      if (!clientSecret) throw new Error(`Payment ${paymentId} has no client_secret`);
      return {
        confirmUrl: `${baseUrl}/payments/${paymentId}/confirm`,
        publishableKey,
        clientSecret,
      };
    },

    async findPayment(paymentId, expectedTotal) {
      const json = await getJson(`/payments/${paymentId}?force_sync=true`);
      if (!json) return undefined;
      const payment = paymentResponseSchema.parse(json);
      const state = PAYMENT_STATES.get(payment.status) ?? 'processing';
      // The confirm request, which the app sends, has its own amount and currency fields.
      const isExpectedTotal =
        payment.currency === expectedTotal.currency &&
        payment.amount === toHyperswitchAmount(expectedTotal);
      if (state === 'authorised' && !isExpectedTotal) return { state: 'mismatched' };
      return { state, challengeUrl: payment.next_action?.redirect_to_url };
    },

    async capturePayment(paymentId) {
      await postJson(`/payments/${paymentId}/capture`, {});
    },

    async voidPayment(paymentId) {
      await postJson(`/payments/${paymentId}/cancel`, { cancellation_reason: 'abandoned' });
    },

    async createRefund(refundId, paymentId, amount) {
      const json = await postJson('/refunds', {
        refund_id: refundId,
        payment_id: paymentId,
        amount: amount && toHyperswitchAmount(amount),
        reason: 'requested_by_customer',
      });
      return refundResponseSchema.parse(json).status;
    },

    async findRefund(refundId) {
      const json = await getJson(`/refunds/${refundId}`);
      return json ? refundResponseSchema.parse(json).status : undefined;
    },
  };
}

function toHyperswitchAmount(money: Money): number {
  return toMinorUnits(money, getHyperswitchExponent(money.currency));
}
