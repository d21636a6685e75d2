import type { Atlas } from '@daymark/atlas/atlas';
import { endpoints } from '@daymark/core/api/endpoints';
import { HOTEL_PHOTOS_PATH } from '@daymark/core/hotels/hotel';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../../http/apiError';
import { UNLISTED } from '../../http/page';
import type { Router } from '../../http/router';
import type { TripService } from '../trips/service';
import type { HotelService } from './service';
import { buildSupplierOpenApi, SUPPLIER_OPENAPI_PATH } from './supplierOpenApi';

const PHOTO_HEADERS = {
  'cache-control': 'public, max-age=604800, immutable',
  // An SVG from the supplier must not run scripts in this origin.
  'content-security-policy': "default-src 'none'; sandbox",
  'cross-origin-resource-policy': 'cross-origin',
};

type Dependencies = { atlas: Atlas; hotels: HotelService; trips: Pick<TripService, 'read'> };

export function registerHotelRoutes(
  http: FastifyInstance,
  route: Router,
  { atlas, hotels, trips }: Dependencies,
): void {
  route(endpoints.searchHotels, async ({ user, query: { dest, tripId, ...query } }) => {
    const place = atlas.findPlace(dest) ?? atlas.searchPlaces(dest)[0];
    if (!place) throw notFound('place');
    const trip = tripId ? trips.read({ id: tripId, ownerId: user.id }) : undefined;
    return hotels.searchHotelsJson({ traveller: user, place, query, trip });
  });
  route(endpoints.getHotel, ({ params }) => hotels.readHotel(params.id));
  route(endpoints.listHotelRooms, async ({ user, params, query }) => ({
    rooms: await hotels.listRooms(user, params.id, query),
  }));

  // Proxied, so that the CSP needs no supplier host and the supplier sees no traveller's IP address.
  http.get<{ Params: { id: string } }>(
    `${HOTEL_PHOTOS_PATH}/:id`,
    { schema: { hide: true, params: endpoints.getHotel.params }, config: { rate: 'photo' } },
    async ({ params }, reply) => {
      const { contentType, bytes } = await hotels.readPhoto(params.id);
      return reply.headers(PHOTO_HEADERS).type(contentType).send(bytes);
    },
  );
  http.get(SUPPLIER_OPENAPI_PATH, UNLISTED, async () => buildSupplierOpenApi());
}
