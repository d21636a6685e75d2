import type { Endpoint } from '@daymark/core/api/endpoint';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Caller } from '../../http/access';
import type { Limiter } from './limiter';

declare module 'fastify' {
  interface FastifyContextConfig {
    rate?: Endpoint['rate'];
  }
}

/** Holds each route to the rate that it names: for each user, or with no user, for each network. */
export function limitRoutes(http: FastifyInstance, limit: Limiter): void {
  http.addHook('preParsing', async (request) => {
    const { rate } = request.routeOptions.config;
    if (!rate) return;
    const caller = request.getDecorator<Caller | null>('caller');
    await limit(rate, caller?.user.id ?? normalizeIP(request.ip));
  });
}
