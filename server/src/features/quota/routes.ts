import { endpoints } from '@daymark/core/api/endpoints';

import type { Database } from '../../db/database';
import type { Router } from '../../http/router';
import { readQuota } from './store';

export function quotaRoutes(route: Router, db: Database): void {
  route(endpoints.getQuota, ({ user }) => readQuota(db, user));
}
