import { emailSchema } from '@daymark/core/accounts/signIn';
import type { App } from '@daymark/server/app';
import type { Database } from '@daymark/server/db/database';
import { type Seller, unprovenError } from '@daymark/server/features/billing/seller';
import { recordStatement } from '@daymark/server/features/billing/store';
import { subscriptions } from '@daymark/server/features/billing/tables';
import { users } from '@daymark/server/features/users/tables';
import { type Html, html } from '@daymark/server/html';
import { sendPage, UNLISTED } from '@daymark/server/http/page';
import formBody from '@fastify/formbody';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import { SANDBOX_SELLER, sandboxPurchaseSchema } from './sandboxPurchase';

export const STORE_PATH = '/dev/store';
const END_PATH = `${STORE_PATH}/end`;

type Running = { email: string | null; purchase: typeof subscriptions.$inferSelect };

export const sandboxSeller: Seller = {
  async verify(proof) {
    try {
      return sandboxPurchaseSchema.parse(JSON.parse(proof));
    } catch {
      throw unprovenError();
    }
  },
};

/** A page that ends a trial or subscription, as a store's notification would. */
export function storeRoutes({ http }: App, db: Database): void {
  http.get(STORE_PATH, UNLISTED, async (_request, reply) => {
    const running = await listRunning(db);
    const none = html`<p>Nobody is subscribed. Start a trial in the app; no money moves.</p>`;
    return sendPage(
      reply,
      'Sandbox store',
      running.length > 0 ? html`${running.map(showRunning)}` : none,
    );
  });
  http.register(async (scope) => {
    await scope.register(formBody);
    const schema = { ...UNLISTED.schema, body: z.object({ email: emailSchema }) };
    scope.post<{ Body: { email: string } }>(END_PATH, { schema }, async ({ body }, reply) => {
      for (const { email, purchase } of await listRunning(db)) {
        if (email !== body.email) continue;
        // Later than the purchase even if the browser's clock was set ahead.
        const statedAt = new Date(purchase.statedAt.getTime() + 1);
        await recordStatement(db, SANDBOX_SELLER, { ...purchase, endsAt: new Date(), statedAt });
      }
      return reply.redirect(STORE_PATH);
    });
  });
}

function listRunning(db: Database): Promise<Running[]> {
  return db
    .select({ email: users.email, purchase: subscriptions })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(and(eq(subscriptions.seller, SANDBOX_SELLER), gt(subscriptions.endsAt, new Date())));
}

function showRunning({ email, purchase }: Running): Html {
  return html`<section>
    <h2>${email ?? ''}</h2>
    <form method="post" action="${END_PATH}">
      <p>${purchase.isTrial ? 'Trial' : 'Subscription'} until ${purchase.endsAt.toDateString()}</p>
      <p><button name="email" value="${email ?? ''}">End it now</button></p>
    </form>
  </section>`;
}
