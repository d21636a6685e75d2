import { randomUUID } from 'node:crypto';

import type { Atlas } from '@daymark/atlas/atlas';
import {
  type SupplierOperation,
  supplierOperations as operations,
} from '@daymark/server/features/hotels/supplierProtocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { createCatalogue } from './catalogue';
import { type Ledger, openLedger } from './ledger';
import { drawPicture } from './pictures/drawPicture';
import {
  createSandboxServer,
  type FaultOptions,
  listenOnLoopback,
  type NetworkFault,
} from './sandboxServer';
import { createSandboxSupplier, type ReservationEntry, type SandboxSupplier } from './supplier';

const DEFAULT_HOTEL_COUNT = 60;
const FAULTS_BY_LAST_NAME = new Map<string, NetworkFault>([
  ['stall', 'stall'],
  ['lost', 'lost-reply'],
]);

export type HotelSandboxOptions = FaultOptions & {
  atlas: Atlas;
  hotelCount?: number;
  ledgerFile?: string;
  /** Called with the time that the sandbox spent on each request. */
  onResponse?: (elapsedMs: number) => void;
};

export type HotelSandbox = {
  settings: { HOTEL_SUPPLIER_URL: string; HOTEL_SUPPLIER_KEY: string };
  supplier: SandboxSupplier;
  reservations: Ledger<ReservationEntry>;
  close(): Promise<void>;
};

/** Starts an HTTP server that implements the supplier protocol with fictional hotels. */
export async function startHotelSandbox({
  atlas,
  hotelCount = DEFAULT_HOTEL_COUNT,
  ledgerFile,
  pickFault = pickFaultByLastName,
  stallMs,
  onResponse,
}: HotelSandboxOptions): Promise<HotelSandbox> {
  const apiKey = randomUUID();
  const catalogue = createCatalogue(atlas, hotelCount);
  const reservations = openLedger<ReservationEntry>(ledgerFile);
  const supplier = createSandboxSupplier(catalogue, reservations);
  const server = createSandboxServer({ pickFault, stallMs });

  server.addHook('onRequest', async ({ headers }, reply) =>
    headers.authorization === `Bearer ${apiKey}`
      ? undefined
      : reply.code(401).send({ message: 'Invalid API key' }),
  );
  server.addHook('onResponse', async (_request, reply) => onResponse?.(reply.elapsedTime));
  addRoute(server, operations.searchHotels, ({ body }) => supplier.searchHotels(body));
  addRoute(server, operations.listRates, ({ body }) => ({ rates: supplier.listRates(body) }));
  addRoute(server, operations.getHotel, ({ id }) => catalogue.findHotel(id)?.content);
  addRoute(server, operations.listRooms, ({ id, body }) => {
    const offersByRoom = supplier.findRooms(id, body);
    return offersByRoom && { offersByRoom };
  });
  addRoute(server, operations.createQuote, ({ body }) => supplier.createQuote(body));
  addRoute(server, operations.createReservation, ({ id, body }) =>
    supplier.createReservation(id, body),
  );
  addRoute(server, operations.getReservation, ({ id }) => reservations.get(id));
  addRoute(server, operations.cancelReservation, ({ id }) => supplier.cancelReservation(id));
  server.get<{ Params: { id: string } }>(operations.getPhoto.path, async ({ params }, reply) => {
    const svg = drawPicture(params.id);
    return svg
      ? reply.type('image/svg+xml').send(svg)
      : reply.code(404).send({ message: 'Unknown id' });
  });

  return {
    settings: { HOTEL_SUPPLIER_URL: await listenOnLoopback(server), HOTEL_SUPPLIER_KEY: apiKey },
    supplier,
    reservations,
    close: () => server.close(),
  };
}

/** A handler that returns undefined gives a 404. Parsing the result strips the ledger's private fields. */
function addRoute<Body, Reply>(
  server: FastifyInstance,
  operation: Pick<SupplierOperation, 'method' | 'path'> & {
    body?: z.ZodType<Body>;
    reply: z.ZodType<Reply>;
  },
  handler: (request: { id: string; body: Body }) => NoInfer<Reply> | undefined,
): void {
  server.route<{ Params: { id: string } }>({
    method: operation.method,
    url: operation.path,
    schema: operation.body && { body: operation.body },
    async handler({ params, body }, reply) {
      const result = handler({ id: params.id, body: body as Body });
      return result
        ? operation.reply.parse(result)
        : reply.code(404).send({ message: 'Unknown id' });
    },
  });
}

function pickFaultByLastName({ body }: FastifyRequest): NetworkFault | undefined {
  const request = operations.createReservation.body.safeParse(body).data;
  return request && FAULTS_BY_LAST_NAME.get(request.guest.lastName.toLowerCase());
}
