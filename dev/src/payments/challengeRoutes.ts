import { html } from '@daymark/server/html';
import { sendPage } from '@daymark/server/http/page';
import type { FastifyInstance } from 'fastify';

import { formatPaymentAmount, type PaymentProcessor } from './processor';

export const CHALLENGE_PATH = '/three-d-secure';

type ChallengeRequest = { Params: { id: string }; Body?: { decision?: string } };

/** Serves the page that stands in for a bank's 3-D Secure challenge. */
export function registerChallengeRoutes(
  server: FastifyInstance,
  processor: PaymentProcessor,
): void {
  server.get<ChallengeRequest>(`${CHALLENGE_PATH}/:id`, async ({ params }, reply) => {
    const { amount, currency } = processor.getPayment(params.id);
    return sendPage(
      reply,
      'Sandbox Bank',
      html`<section>
        <h2>Is this you?</h2>
        <p>Daymark is asking for ${formatPaymentAmount(amount, currency)}. No real money moves.</p>
        <form method="post">
          <p>
            <button name="decision" value="approve">Approve</button>
            <button name="decision" value="reject">Reject</button>
          </p>
        </form>
      </section>`,
    );
  });

  server.post<ChallengeRequest>(`${CHALLENGE_PATH}/:id`, async ({ params, body }, reply) => {
    const payment = processor.completeChallenge(params.id, body?.decision === 'approve');
    const returnUrl = new URL(payment.returnUrl);
    returnUrl.searchParams.set('status', payment.status);
    return reply.redirect(returnUrl.href, 303);
  });
}
