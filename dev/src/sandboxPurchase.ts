import { z } from 'zod';

export const SANDBOX_SELLER = 'sandbox-store';

/** What the app's billing stand-in sends as proof. Nothing signs it, so only dev/ believes it. */
export const sandboxPurchaseSchema = z.object({
  purchaseId: z.string(),
  buyerId: z.uuid(),
  endsAt: z.coerce.date(),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
  statedAt: z.coerce.date(),
});

export type SandboxPurchase = z.infer<typeof sandboxPurchaseSchema>;
