import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { CHALLENGE_PATH } from './challengeRoutes';
import { HyperswitchError, type PaymentEntry, type PaymentProcessor } from './processor';

const MERCHANT_ID = 'daymark_sandbox';
const DEFAULT_SESSION_SECONDS = 900;

const idSchema = z.string().length(30);
const params = z.object({ id: z.string() });

const createBodySchema = z.object({
  payment_id: idSchema,
  amount: z.int().min(0),
  currency: z.string().regex(/^[A-Z]{3}$/),
  capture_method: z.literal('manual'),
  return_url: z.url().max(2048),
  merchant_order_reference_id: z.string().max(255).default(''),
  session_expiry: z.int().min(0).default(DEFAULT_SESSION_SECONDS),
});

const confirmBodySchema = z.object({
  client_secret: z.string(),
  payment_method: z.literal('card'),
  payment_method_data: z.object({
    card: z.object({
      card_number: z.string().regex(/^\d{8,19}$/),
      card_exp_month: z.string().regex(/^(0?[1-9]|1[0-2])$/),
      card_exp_year: z.string().regex(/^(\d{2}|\d{4})$/),
      card_holder_name: z.string(),
      card_cvc: z.string().regex(/^\d{3,4}$/),
    }),
  }),
});

const refundBodySchema = z.object({
  payment_id: idSchema,
  refund_id: idSchema,
  amount: z.int().min(1).optional(),
});

export type ApiKeys = { secretKey: string; publishableKey: string };

/** Registers the subset of Hyperswitch's v1 API that Daymark uses. */
export function registerApiRoutes(
  server: FastifyInstance,
  processor: PaymentProcessor,
  keys: ApiKeys,
): void {
  const api = server.withTypeProvider<ZodTypeProvider>();
  const onRequest = createKeyCheck(keys.secretKey);

  function toPaymentResponse({ id, status, amount, ...payment }: PaymentEntry): object {
    const challengeUrl = `${server.listeningOrigin}${CHALLENGE_PATH}/${id}`;
    return {
      payment_id: id,
      merchant_id: MERCHANT_ID,
      processor_merchant_id: MERCHANT_ID,
      status,
      amount,
      net_amount: amount,
      amount_capturable: status === 'requires_capture' ? amount : 0,
      amount_received: status === 'succeeded' ? amount : null,
      currency: payment.currency,
      payment_method: 'card',
      capture_method: 'manual',
      attempt_count: 1,
      client_secret: payment.clientSecret,
      return_url: payment.returnUrl,
      expires_on: payment.expiresAt,
      merchant_order_reference_id: payment.reference,
      next_action:
        status === 'requires_customer_action'
          ? { type: 'redirect_to_url', redirect_to_url: challengeUrl }
          : null,
      error_code: status === 'failed' ? 'card_declined' : null,
    };
  }

  function getRefundResponse(refundId: string): object {
    const { payment, refund } = processor.getRefund(refundId);
    return {
      refund_id: refund.id,
      payment_id: payment.id,
      amount: refund.amount,
      currency: payment.currency,
      status: 'succeeded',
      connector: 'sandbox',
    };
  }

  api.post('/payments', { onRequest, schema: { body: createBodySchema } }, async ({ body }) =>
    toPaymentResponse(
      processor.createPayment({
        id: body.payment_id,
        reference: body.merchant_order_reference_id,
        amount: body.amount,
        currency: body.currency,
        returnUrl: body.return_url,
        expiresAt: new Date(Date.now() + body.session_expiry * 1000).toISOString(),
      }),
    ),
  );
  api.get('/payments/:id', { onRequest, schema: { params } }, async (request) =>
    toPaymentResponse(processor.getPayment(request.params.id)),
  );
  api.post(
    '/payments/:id/confirm',
    { onRequest: createKeyCheck(keys.publishableKey), schema: { params, body: confirmBodySchema } },
    async ({ params: { id }, body }) =>
      toPaymentResponse(
        processor.confirmPayment(id, body.client_secret, body.payment_method_data.card.card_number),
      ),
  );
  api.post(
    '/payments/:id/capture',
    { onRequest, schema: { params, body: z.object({}) } },
    async (request) => toPaymentResponse(processor.capturePayment(request.params.id)),
  );
  api.post(
    '/payments/:id/cancel',
    { onRequest, schema: { params, body: z.object({}) } },
    async (request) => toPaymentResponse(processor.cancelPayment(request.params.id)),
  );
  api.post('/refunds', { onRequest, schema: { body: refundBodySchema } }, async ({ body }) => {
    const amount = body.amount ?? processor.getPayment(body.payment_id).amount;
    processor.createRefund(body.payment_id, { id: body.refund_id, amount });
    return getRefundResponse(body.refund_id);
  });
  api.get('/refunds/:id', { onRequest, schema: { params } }, async (request) =>
    getRefundResponse(request.params.id),
  );
}

function createKeyCheck(expectedKey: string): (request: FastifyRequest) => Promise<void> {
  return async ({ headers }) => {
    if (headers['api-key'] !== expectedKey)
      throw new HyperswitchError(401, 'IR_01', 'API key not provided or invalid');
  };
}
