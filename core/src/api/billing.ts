import { z } from 'zod';

import { purchaseProofSchema, subscriptionSchema } from '../accounts/subscription';
import { userSchema } from '../accounts/user';
import type { Endpoints } from './endpoint';

export const billingEndpoints = {
  getSubscription: {
    summary: 'What makes the caller Premium, if anything does',
    method: 'GET',
    path: '/subscription',
    access: 'member',
    reply: z.object({ subscription: subscriptionSchema.nullable() }),
  },
  provePurchase: {
    summary: "Set the caller's tier from a store's proof of purchase",
    method: 'POST',
    path: '/subscription/proofs',
    access: 'member',
    rate: 'costly',
    body: purchaseProofSchema,
    reply: userSchema,
  },
} as const satisfies Endpoints;
