import { setTimeout as sleep } from 'node:timers/promises';

import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

const DEFAULT_STALL_MS = 20_000;

/**
 * `error` answers 503 without running the request. `stall` runs it after a delay, even if the
 * client has timed out. `lost-reply` runs it and closes the connection without a response.
 */
export type NetworkFault = 'error' | 'stall' | 'lost-reply';

export type FaultOptions = {
  pickFault?: (request: FastifyRequest) => NetworkFault | undefined;
  stallMs?: number;
};

/** Creates a Fastify server that validates with zod and injects the faults that `pickFault` returns. */
export function createSandboxServer({
  pickFault,
  stallMs = DEFAULT_STALL_MS,
}: FaultOptions): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });
  const lostReplyRequests = new WeakSet<FastifyRequest>();
  server.setValidatorCompiler(validatorCompiler);

  server.addHook('preHandler', async (request, reply) => {
    const fault = pickFault?.(request);
    if (fault === 'error') return reply.code(503).send({ message: 'Injected fault' });
    if (fault === 'stall') await sleep(stallMs, undefined, { ref: false });
    if (fault === 'lost-reply') lostReplyRequests.add(request);
    return undefined;
  });
  server.addHook('onSend', async (request) => {
    if (lostReplyRequests.has(request)) request.socket.destroy();
  });
  return server;
}

/** Listens on a free loopback port, and returns the origin. */
export function listenOnLoopback(server: FastifyInstance): Promise<string> {
  return server.listen({ host: '127.0.0.1', port: 0 });
}
