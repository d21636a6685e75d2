import type { Endpoint } from '@daymark/core/api/endpoint';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/apiError';
import type { Router } from '../../http/router';

const checkHealth = {
  summary: 'Whether the server and its database are ready',
  method: 'GET',
  path: '/health',
  access: 'public',
  reply: z.object({ ready: z.boolean() }),
} as const satisfies Endpoint;

const checkLiveness = {
  summary: 'Whether the process is running, even if its database is not',
  method: 'GET',
  path: '/health/live',
  access: 'public',
  reply: z.object({ live: z.boolean() }),
} as const satisfies Endpoint;

export function healthRoutes(route: Router, db: Database): void {
  route(checkLiveness, () => ({ live: true }));
  route(checkHealth, async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new ApiError('unavailable', 'The database cannot be reached');
    });
    return { ready: true };
  });
}
