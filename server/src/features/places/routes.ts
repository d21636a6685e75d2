import type { SuggestDestinations } from '@daymark/assistant/destinations/suggester';
import type { Atlas } from '@daymark/atlas/atlas';
import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import {
  describePlace,
  getDestination,
  listDayTripSights,
  listSights,
  searchPlaces,
} from './service';

export function registerPlaceRoutes(
  route: Router,
  atlas: Atlas,
  suggestDestinations: SuggestDestinations,
): void {
  route(endpoints.searchPlaces, ({ query }) => searchPlaces(atlas, query.q));
  route(endpoints.getPlace, ({ params }) => describePlace(atlas, params.id));
  route(endpoints.listSights, ({ params, query }) => ({
    sights: listSights(atlas, params.id, query.date),
  }));
  route(endpoints.listDayTripSights, ({ params }) => ({
    sights: listDayTripSights(atlas, params.id),
  }));
  route(endpoints.listDestinations, () => ({
    destinations: [...atlas.destinations, ...atlas.listImportedPlaces()],
  }));
  route(endpoints.getDestination, ({ params }) => getDestination(atlas, params.id));
  route(endpoints.suggestDestinations, ({ body, user }) =>
    suggestDestinations({ ...body, homeTimeZone: user.homeTimeZone, now: new Date() }),
  );
}
