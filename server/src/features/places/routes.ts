import type { Atlas } from '@daymark/atlas/atlas';
import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import { describePlace, listDayTripSights, listSights } from './service';

export function placeRoutes(route: Router, atlas: Atlas): void {
  route(endpoints.searchPlaces, ({ query }) => ({ places: atlas.searchPlaces(query.q) }));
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
}
