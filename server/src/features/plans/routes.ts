import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { PlanService } from './service';

export function planRoutes(route: Router, plans: PlanService): void {
  route(endpoints.editPlan, ({ params, body, ...caller }) =>
    plans.applyBatch(caller, params.id, body),
  );
  route(endpoints.reviseItem, ({ params, body, ...caller }) =>
    plans.patchItem(caller, params.id, body),
  );
  route(endpoints.deleteItem, async ({ params, ...caller }) => {
    await plans.removeItem(caller, params.id);
    return {};
  });
}
