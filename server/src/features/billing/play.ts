import { z } from 'zod';

import { createPlayApi, type PlayAccess, type PlayApi } from './playApi';
import { type Seller, type Statement, unprovenError } from './seller';

/** A cancelled subscription runs on to the end of what was paid for. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A token goes into a path, which it must not be able to leave. */
const TOKEN_SHAPE = /^[\w-][\w.-]*$/;

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

const pushSchema = z.object({ message: z.object({ data: z.string() }) });
const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

export function playSeller({
  productIds,
  ...access
}: PlayAccess & { productIds: string[] }): Seller {
  const api = createPlayApi(access);
  return {
    async verify(token) {
      const statement = await lookUp(api, productIds, token);
      if (!statement) throw unprovenError();
      return statement;
    },
    // Anyone could send a notification, so it only says which purchase to ask Google about.
    async readNotification(body) {
      const token = tokenIn(body);
      return token ? lookUp(api, productIds, token) : undefined;
    },
  };
}

function tokenIn(push: unknown): string | undefined {
  try {
    const json = Buffer.from(pushSchema.parse(push).message.data, 'base64').toString();
    const news = notificationSchema.parse(JSON.parse(json));
    return (news.subscriptionNotification ?? news.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    throw unprovenError();
  }
}

async function lookUp(
  api: PlayApi,
  productIds: string[],
  token: string,
): Promise<Statement | undefined> {
  if (!TOKEN_SHAPE.test(token)) return undefined;
  const statedAt = new Date();
  const reply = await api('GET', `subscriptionsv2/tokens/${token}`);
  if (UNKNOWN_TOKEN_STATUSES.includes(reply.status)) return undefined;
  const purchase = purchaseSchema.parse(await successful(reply).json());
  const item = purchase.lineItems.find(({ productId }) => productIds.includes(productId));
  if (!item) return undefined;

  const isPaid = PAID_STATES.includes(purchase.subscriptionState);
  return {
    purchaseId: token,
    buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    endsAt: (isPaid && item.expiryTime) || statedAt,
    isTrial: item.offerPhase?.freeTrial !== undefined,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    statedAt,
    replaces: isPaid ? purchase.linkedPurchaseToken : undefined,
    // Google refunds a purchase that is not acknowledged within three days.
    async acknowledge() {
      if (!isPaid || purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return;
      successful(await api('POST', `subscriptions/${item.productId}/tokens/${token}:acknowledge`));
    },
  };
}

function successful(reply: Response): Response {
  if (!reply.ok) throw new Error(`Google Play answered with ${reply.status}`);
  return reply;
}
