import { hash, timingSafeEqual } from 'node:crypto';

import { isNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/apiError';
import { generationJobs } from '../generation/tables';

/** Serves GET /metrics in the Prometheus text format to callers whose bearer token equals `token`. */
export function registerMetrics(http: FastifyInstance, db: Database, token: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'daymark_http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unmatched', status: statusCode },
      elapsedTime / 1000,
    );
  });

  registry.registerMetric(
    new Gauge({
      name: 'daymark_generation_jobs',
      help: 'Generation jobs that are queued or running; NaN while the database is unreachable',
      registers: [],
      async collect() {
        this.set(await db.$count(generationJobs, isNull(generationJobs.endedAt)).catch(() => NaN));
      },
    }),
  );

  const expectedDigest = hash('sha256', `Bearer ${token}`, 'buffer');
  http.get('/metrics', { schema: { hide: true } }, async ({ headers }, reply) => {
    if (!timingSafeEqual(hash('sha256', headers.authorization ?? '', 'buffer'), expectedDigest)) {
      throw new ApiError('unauthorized', 'Send METRICS_TOKEN as a bearer token');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
