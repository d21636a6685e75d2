import type { Assistant } from '@daymark/assistant/assistant';
import type { SuggestDestinations } from '@daymark/assistant/destinations/suggester';
import type { Atlas } from '@daymark/atlas/atlas';
import type { FastifyInstance } from 'fastify';

import { addAccounts } from './accounts/addAccounts';
import type { AccountParts } from './accounts/parts';
import type { Database } from './db/database';
import type { BlobStore } from './features/attachments/blobStore';
import { registerOrphanCollector } from './features/attachments/orphanCollector';
import { registerAttachmentRoutes } from './features/attachments/routes';
import { createAttachmentService } from './features/attachments/service';
import { bookingAidRoutes, bookingRoutes } from './features/bookings/routes';
import { chatRoutes } from './features/chat/routes';
import { createChatService } from './features/chat/service';
import { addCheckout } from './features/checkout/addCheckout';
import { createGuideDrafter, type DraftGuide } from './features/generation/guideDrafter';
import type { Planner } from './features/generation/plannerPool';
import { generationRoutes } from './features/generation/routes';
import { startRunner } from './features/generation/runner';
import { createGenerationService } from './features/generation/service';
import { healthRoutes } from './features/health/routes';
import type { HotelParts } from './features/hotels/parts';
import { registerHotelRoutes } from './features/hotels/routes';
import { createHotelService } from './features/hotels/service';
import { countryRoutes } from './features/info/routes';
import { registerPlaceRoutes } from './features/places/routes';
import { planRoutes } from './features/plans/routes';
import { createPlanService } from './features/plans/service';
import { quotaRoutes } from './features/quota/routes';
import { sessionRoutes } from './features/sessions/routes';
import { createSessionService, type SessionService } from './features/sessions/service';
import { registerShareRoutes } from './features/shares/routes';
import { stayRoutes } from './features/stays/routes';
import { tripChangeRoutes } from './features/tripChanges/routes';
import { createTripChangeService } from './features/tripChanges/service';
import { tripRoutes } from './features/trips/routes';
import { createTripService } from './features/trips/service';
import { userRoutes } from './features/users/routes';
import { createHttpServer, type HttpOptions } from './http/httpServer';
import { createRouter, type Router } from './http/router';

export type AppParts = HttpOptions & {
  db: Database;
  blobs: BlobStore;
  atlas: Atlas;
  planner: Planner;
  draftGuide?: DraftGuide;
  accounts: AccountParts;
  assistant: Assistant;
  suggestDestinations: SuggestDestinations;
  posterDirectory: string;
  hotelParts?: HotelParts;
  metricsToken?: string;
};

export type App = {
  http: FastifyInstance;
  route: Router;
  sessions: SessionService;
  /** Finishes the requests and jobs in hand. The parts are closed by whoever opened them. */
  close(): Promise<void>;
};

/** Puts the features together. A new one adds its service to the first list and its routes to the second. */
export async function createApp({
  db,
  blobs,
  atlas,
  planner,
  draftGuide,
  accounts,
  assistant,
  suggestDestinations,
  posterDirectory,
  hotelParts = {},
  metricsToken,
  ...options
}: AppParts): Promise<App> {
  const http = await createHttpServer(options);

  const sessions = createSessionService(db);
  const trips = createTripService(db, atlas);
  const plans = createPlanService(db, trips);
  const changes = createTripChangeService({ db, atlas, trips });
  const hotels = createHotelService(hotelParts.supplier, options.log);
  const draftMissingGuides = draftGuide && createGuideDrafter(atlas, draftGuide);
  const runner = startRunner({ db, atlas, trips, planner, draftMissingGuides, log: options.log });
  const generation = createGenerationService({ db, atlas, trips, runner });

  const route = createRouter(http, sessions.authenticate);
  healthRoutes(route, db);
  if (metricsToken) {
    const { registerMetrics } = await import('./features/health/metrics');
    registerMetrics(http, db, metricsToken);
  }
  sessionRoutes(route, sessions);
  userRoutes(route, db, atlas);
  addAccounts({ ...options, http, route, db, trips }, accounts);
  quotaRoutes(route, db);
  registerPlaceRoutes(route, atlas, suggestDestinations);
  countryRoutes(route, atlas);
  tripRoutes(route, trips);
  planRoutes(route, plans);
  tripChangeRoutes(route, changes);
  bookingRoutes(route, db, changes);
  bookingAidRoutes(route, atlas);
  stayRoutes(route, db, changes);
  registerAttachmentRoutes(route, createAttachmentService({ db, blobs, trips }));
  registerOrphanCollector(http, db, blobs);
  registerHotelRoutes(http, route, { atlas, hotels, trips });
  const getPublicUrl = (): string => accounts.publicUrl ?? http.listeningOrigin;
  const checkout = addCheckout(
    { ...options, route, db, atlas, trips, hotels, mailer: accounts.mailer, getPublicUrl },
    hotelParts,
  );
  registerShareRoutes(http, route, { db, atlas, trips, hotels, posterDirectory, getPublicUrl });
  generationRoutes(route, generation);
  chatRoutes(route, createChatService({ db, atlas, assistant, trips }));

  return {
    http,
    route,
    sessions,
    async close() {
      await http.close();
      await Promise.all([runner.stop(), checkout.stop()]);
    },
  };
}
