import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** The headers that tell a browser what the web app may load, and which other sites may call the API. */
export async function setBrowserRules(
  app: FastifyInstance,
  origins: string[],
  paymentUrl?: string,
): Promise<void> {
  await app.register(helmet, {
    // The window in which Apple or Google signs someone in must be able to answer its opener.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The app sends card details directly to Hyperswitch.
        connectSrc: ["'self'", ...(paymentUrl ? [new URL(paymentUrl).origin] : [])],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
  if (origins.length === 0) return;
  await app.register(cors, {
    origin: origins,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
}
