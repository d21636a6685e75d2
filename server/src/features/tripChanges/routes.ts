import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { TripChangeService } from './service';

export function tripChangeRoutes(route: Router, changes: TripChangeService): void {
  route(endpoints.previewTripChange, ({ params, body, ...caller }) =>
    changes.preview(caller, params.id, body),
  );
  route(endpoints.changeTrip, ({ params, body: { answers, ...change }, ...caller }) =>
    changes.confirm(caller, params.id, change, answers),
  );
}
