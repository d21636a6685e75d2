import type { Atlas } from '@daymark/atlas/atlas';
import type { Database } from '@daymark/server/db/database';
import { addCheckout } from '@daymark/server/features/checkout/addCheckout';
import type { HotelParts } from '@daymark/server/features/hotels/parts';
import { createHotelService } from '@daymark/server/features/hotels/service';
import { createSessionService } from '@daymark/server/features/sessions/service';
import { createTripService } from '@daymark/server/features/trips/service';
import { replyWithError } from '@daymark/server/http/errorReplies';
import { checkInput } from '@daymark/server/http/input';
import { createRouter } from '@daymark/server/http/router';
import type { Log } from '@daymark/server/log';
import type { Mailer } from '@daymark/server/mailer';
import {
  fastify,
  type FastifyInstance,
  type InjectOptions,
  type LightMyRequestResponse,
} from 'fastify';

export type ServerOptions = {
  db: Database;
  atlas: Atlas;
  log: Log;
  mailer: Mailer;
  parts: Required<HotelParts>;
  /** Called with a name such as "after capturePayment", before and after each upstream call. */
  shouldCrash(crashPoint: string): boolean;
};

export type CrashingServer = {
  /** Resolves to undefined if the server crashed before it answered. */
  send(request: InjectOptions): Promise<LightMyRequestResponse | undefined>;
  stop(): Promise<void>;
};

type Instance = { http: FastifyInstance; isCrashed: () => boolean; stop: () => Promise<void> };
type Client = Record<string, (...args: never[]) => Promise<unknown>>;

/**
 * Serves the checkout routes in this process. A simulated crash aborts all of an instance's steps
 * at their next upstream call or result, discards its responses, and starts a new instance.
 */
export function startCrashingServer(options: ServerOptions): CrashingServer {
  const shutdowns: Promise<void>[] = [];
  let instance = startInstance(options, restart);

  function restart(): void {
    shutdowns.push(instance.stop());
    instance = startInstance(options, restart);
  }

  return {
    async send(request) {
      const { http, isCrashed } = instance;
      const response = await http.inject(request);
      return isCrashed() ? undefined : response;
    },
    async stop() {
      await Promise.all([...shutdowns, instance.stop()]);
    },
  };
}

function startInstance(
  { db, atlas, log, mailer, parts, shouldCrash }: ServerOptions,
  onCrash: () => void,
): Instance {
  let isCrashed = false;
  let isStopped = false;

  function throwIfCrashed(crashPoint: string): void {
    if (!isStopped && shouldCrash(crashPoint)) {
      isCrashed = true;
      onCrash();
    }
    if (isCrashed) throw new Error('Simulated crash');
  }

  const supplier = addCrashPoints(parts.supplier, throwIfCrashed);
  const payments = addCrashPoints(parts.payments, throwIfCrashed);
  const http = fastify({ loggerInstance: log });
  http.setErrorHandler(replyWithError);
  checkInput(http);
  http.setSerializerCompiler(() => JSON.stringify);
  const checkout = addCheckout(
    {
      db,
      atlas,
      log,
      mailer,
      route: createRouter(http, createSessionService(db).authenticate),
      trips: createTripService(db, atlas),
      hotels: createHotelService(supplier, log),
      corsOrigins: [],
      getPublicUrl: () => 'https://daymark.test',
    },
    { supplier, payments, timing: parts.timing },
  );

  return {
    http,
    isCrashed: () => isCrashed,
    stop() {
      isStopped = true;
      return checkout.stop();
    },
  };
}

function addCrashPoints<Methods extends Client>(
  client: Methods,
  throwIfCrashed: (crashPoint: string) => void,
): Methods {
  const entries = Object.entries(client).map(([name, method]) => [
    name,
    async (...args: never[]) => {
      throwIfCrashed(`before ${name}`);
      const result = await method(...args);
      throwIfCrashed(`after ${name}`);
      return result;
    },
  ]);
  return Object.fromEntries(entries);
}
