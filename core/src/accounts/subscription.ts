import { z } from 'zod';

import { typedText } from '../text';

/** The seller of Premium that was given with `daymark grant`. */
export const OPERATOR = 'operator';

const MAX_PROOF_LENGTH = 20_000;

export const purchaseProofSchema = z.object({
  /** `app-store` or `play`. */
  seller: typedText(40),
  /** Apple's signed transaction, or Google Play's purchase token. */
  proof: typedText(MAX_PROOF_LENGTH).min(1),
});

export const subscriptionSchema = z.object({
  seller: z.string(),
  endsAt: z.string(),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
});

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
