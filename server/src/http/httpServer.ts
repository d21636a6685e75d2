import { fastify, type FastifyInstance, LogController } from 'fastify';

import type { Log } from '../log';
import { notFound } from './apiError';
import { setBrowserRules } from './browserRules';
import { replyWithError } from './errorReplies';
import { BODY_LIMIT_MB, checkInput } from './input';
import { serveOpenApi } from './openApi';
import { serveWebApp } from './webApp';

/** Long enough to upload a ticket over a weak mobile connection. */
const REQUEST_TIMEOUT_MS = 180_000;

/** Replaces Fastify's JSON Schema compilers, which are unused and slow to load. */
const COMPILERS_FACTORY = {
  buildValidator(): never {
    throw new Error('A route with a schema was added without the validator of checkInput');
  },
  // The type checker and the tests hold replies to their schemas, so none is parsed again.
  buildSerializer: () => (): typeof JSON.stringify => JSON.stringify,
};

export type HttpOptions = {
  log: Log;
  corsOrigins: string[];
  proxies: string[];
  webDir: string;
  paymentUrl?: string;
};

/** Fastify with all that does not depend on a feature. */
export async function createHttpServer(options: HttpOptions): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: options.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_MB * 2 ** 20,
    trustProxy: options.proxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    schemaController: { compilersFactory: COMPILERS_FACTORY },
    frameworkErrors: replyWithError,
    // The database outlasts the last request, so those that arrive during shutdown are answered too.
    return503OnClosing: false,
  });

  // A URL can hold a token or what someone typed, so only the route's pattern is logged.
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound('address'), request, reply));
  checkInput(app);

  await setBrowserRules(app, options.corsOrigins, options.paymentUrl);
  await serveOpenApi(app);
  await serveWebApp(app, options.webDir);
  return app;
}
