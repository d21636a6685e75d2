import { type ApiError, fieldError } from '../../http/apiError';

/** What a seller has been verified to say about one subscription. */
export type Statement = {
  purchaseId: string;
  /** The account that the app named when it was bought. One bought in the store itself has none. */
  buyerId?: string;
  endsAt: Date;
  isTrial: boolean;
  willRenew: boolean;
  statedAt: Date;
  /** It shows one payment and nothing of cancelling or grace, so it counts only if it adds time. */
  isReceipt?: boolean;
  /** An earlier purchase that this one takes the place of. */
  replaces?: string;
  /** Tells the seller that an account has what was paid for. */
  acknowledge?: () => Promise<void>;
};

export type Seller = {
  verify(proof: string): Promise<Statement>;
  /** Nothing for a notification that has no bearing on Premium. */
  readNotification?(body: unknown): Promise<Statement | undefined>;
};

export type Sellers = Map<string, Seller>;

export function unprovenError(): ApiError {
  return fieldError('proof', 'The store could not confirm that purchase');
}
