import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';

export function userRoutes(route: Router): void {
  route(endpoints.getUser, ({ user }) => user);
}
