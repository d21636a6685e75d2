import type { Atlas } from '@daymark/atlas/atlas';
import type { FileReply } from '@daymark/core/api/binary';
import { endpoints } from '@daymark/core/api/endpoints';
import { getExportFileName } from '@daymark/core/sharing/exportFileName';
import { toItinerary } from '@daymark/core/sharing/toSharedTrip';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../../db/database';
import type { Router } from '../../http/router';
import type { HotelService } from '../hotels/service';
import type { TripService } from '../trips/service';
import { buildCalendar } from './calendar';
import { copySharedTrip } from './copyTrip';
import { renderPrintablePage } from './pages/document';
import { createPageFormatter } from './pages/format';
import { createTripPage } from './pages/tripPage';
import { createPosterReader, toSvgDataUrl } from './posters';
import { registerPublicShareRoutes } from './publicRoutes';
import { createShareService } from './service';

type Dependencies = {
  db: Database;
  atlas: Atlas;
  trips: Pick<TripService, 'read' | 'readJson'>;
  hotels: Pick<HotelService, 'readHotel' | 'readPhoto'>;
  posterDirectory: string;
  getPublicUrl: () => string;
};

export function registerShareRoutes(
  http: FastifyInstance,
  route: Router,
  { db, atlas, trips, hotels, posterDirectory, getPublicUrl }: Dependencies,
): void {
  const shares = createShareService({ db, trips, hotels }, getPublicUrl);
  const readPoster = createPosterReader(posterDirectory);

  http.register(registerPublicShareRoutes, { shares, hotels, readPoster });

  route(endpoints.createShareLink, ({ user, body }) => shares.createLink(user.id, body));
  route(endpoints.listShareLinks, async ({ user }) => ({ links: await shares.listLinks(user.id) }));
  route(endpoints.revokeShareLink, async ({ user, params }) => {
    await shares.revokeLink(user.id, params.id);
    return {};
  });
  route(endpoints.copySharedTrip, ({ body, ...caller }) =>
    copySharedTrip({ db, atlas, trips }, caller, body),
  );

  route(endpoints.exportCalendar, async ({ user, params }) => {
    const trip = await trips.read({ id: params.id, ownerId: user.id });
    return toTextFile(getExportFileName(trip.title, 'ics'), 'text/calendar', buildCalendar(trip));
  });
  route(endpoints.exportPrintablePlan, async ({ user, params, query }) => {
    const trip = await trips.read({ id: params.id, ownerId: user.id });
    const posterUrl = toSvgDataUrl(await readPoster(trip.places[0]));
    const page = createTripPage(toItinerary(trip), posterUrl, createPageFormatter(query));
    return toTextFile(
      getExportFileName(trip.title, 'html'),
      'text/html',
      renderPrintablePage(page),
    );
  });
}

function toTextFile(name: string, mime: string, text: string): FileReply {
  return { name, mime: `${mime}; charset=utf-8`, bytes: Buffer.from(text) };
}
