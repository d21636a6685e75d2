import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { AccountDataService } from './service';

export function accountDataRoutes(route: Router, data: AccountDataService): void {
  route(endpoints.exportAccount, ({ user }) => data.gather(user));
  route(endpoints.deleteAccount, async ({ user }) => {
    await data.erase(user.id);
    return {};
  });
}
