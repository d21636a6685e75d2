import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import type { FastifyError } from 'fastify';

import { type Ledger, openLedger } from '../hotels/ledger';
import { createSandboxServer, type FaultOptions, listenOnLoopback } from '../hotels/sandboxServer';
import { registerApiRoutes } from './apiRoutes';
import { registerChallengeRoutes } from './challengeRoutes';
import { createPaymentProcessor, type PaymentEntry } from './processor';

export type PaymentSandbox = {
  settings: {
    HYPERSWITCH_URL: string;
    HYPERSWITCH_API_KEY: string;
    HYPERSWITCH_PUBLISHABLE_KEY: string;
  };
  payments: Ledger<PaymentEntry>;
  close(): Promise<void>;
};

/** Starts an HTTP server that stands in for Hyperswitch and for a bank's 3-D Secure page. */
export async function startPaymentSandbox(
  options: FaultOptions & { ledgerFile?: string } = {},
): Promise<PaymentSandbox> {
  const keys = { secretKey: `snd_${randomUUID()}`, publishableKey: `pk_snd_${randomUUID()}` };
  const payments = openLedger<PaymentEntry>(options.ledgerFile);
  const processor = createPaymentProcessor(payments);
  const server = createSandboxServer(options);

  await server.register(cors);
  await server.register(formBody);
  server.setErrorHandler<FastifyError>(
    ({ statusCode = 500, validation, code, message }, _request, reply) =>
      reply
        .code(statusCode)
        .send({ error: { type: 'invalid_request', code: validation ? 'IR_06' : code, message } }),
  );
  registerApiRoutes(server, processor, keys);
  registerChallengeRoutes(server, processor);

  return {
    settings: {
      HYPERSWITCH_URL: await listenOnLoopback(server),
      HYPERSWITCH_API_KEY: keys.secretKey,
      HYPERSWITCH_PUBLISHABLE_KEY: keys.publishableKey,
    },
    payments,
    close: () => server.close(),
  };
}
