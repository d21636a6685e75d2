import { emptySchema, type Endpoint } from '@daymark/core/api/endpoint';
import { endpoints } from '@daymark/core/api/endpoints';
import { z } from 'zod';

import type { Router } from '../../http/router';
import type { BillingService } from './service';

export const storeWebhook = {
  summary: 'Where `app-store` and `play` send news of subscriptions',
  method: 'POST',
  path: '/webhooks/stores/:id',
  access: 'public',
  rate: 'webhook',
  params: z.object({ id: z.string() }),
  body: z.looseObject({}),
  reply: emptySchema,
} as const satisfies Endpoint;

export function billingRoutes(route: Router, billing: BillingService): void {
  route(endpoints.getSubscription, async ({ user }) => ({
    subscription: await billing.current(user.id),
  }));
  route(endpoints.provePurchase, ({ user, body }) => billing.prove(user.id, body));
  route(storeWebhook, async ({ params, body }) => {
    await billing.takeNotification(params.id, body);
    return {};
  });
}
