import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { GenerationService } from './service';

export function generationRoutes(route: Router, generation: GenerationService): void {
  // Every trip begins with a generation, so creating one is the same request.
  for (const path of [endpoints.generateTrip.path, '/trips']) {
    route({ ...endpoints.generateTrip, path }, ({ user, body }) => generation.generate(user, body));
  }
  route(endpoints.suggestDates, ({ user, body }) => generation.suggestDates(user, body));
  route(endpoints.regenerateTrip, ({ user, params, body }) =>
    generation.regenerate(user, params.id, body.requestKey),
  );
}
