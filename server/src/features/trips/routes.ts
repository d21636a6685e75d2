import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import { encodeTrip } from './encodeTrip';
import type { TripService } from './service';

export function tripRoutes(route: Router, trips: TripService): void {
  route(endpoints.listTrips, async ({ user }) => ({ trips: await trips.list(user.id) }));
  route(
    endpoints.getTrip,
    ({ user, params }) => trips.read({ id: params.id, ownerId: user.id }),
    encodeTrip,
  );
  route(endpoints.deleteTrip, async ({ user, params }) => {
    await trips.remove({ id: params.id, ownerId: user.id });
    return {};
  });
}
