import type { PurchaseProof } from '@daymark/core/accounts/subscription';

export type Offer = {
  /** As the store writes it, with its currency. */
  price: string;
  period: 'month' | 'year';
  /** 0 for someone who has had the trial. */
  trialDays: number;
  /** As it reads in a sentence: "the App Store". */
  storeName: string;
};

export type PurchaseOutcome =
  ({ kind: 'purchased' } & PurchaseProof) | { kind: 'cancelled' | 'pending' };

/** An app store's own billing. Only the server turns its proofs into a tier. A failure rejects. */
export type Billing = {
  getStatus: () => Promise<{ offer: Offer | null; proofs: PurchaseProof[] }>;
  purchase: (accountId: string) => Promise<PurchaseOutcome>;
  restore: () => Promise<PurchaseProof[]>;
};
