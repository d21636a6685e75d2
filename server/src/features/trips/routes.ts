import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { TripService } from './service';

export function tripRoutes(route: Router, trips: TripService): void {
  route(endpoints.listTrips, async ({ user }) => ({ trips: await trips.list(user.id) }));
  route(endpoints.getTrip, ({ user, params }) =>
    trips.readJson({ id: params.id, ownerId: user.id }),
  );
  route(endpoints.updateTrip, ({ user, params, body }) =>
    trips.update({ id: params.id, ownerId: user.id }, body),
  );
  route(endpoints.deleteTrip, async ({ user, params }) => {
    await trips.remove({ id: params.id, ownerId: user.id });
    return {};
  });
}
