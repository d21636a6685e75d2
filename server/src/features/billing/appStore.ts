import type { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { openAppleSigned } from './appleSignature';
import { type Seller, type Statement, unprovenError } from './seller';

const STATUS = { active: 1, grace: 4 };

const instant = z.number().transform((ms) => new Date(ms));

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  offerDiscountType: z.string().optional(),
  expiresDate: instant.optional(),
  revocationDate: instant.optional(),
  signedDate: instant,
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: instant.optional(),
});

const envelopeSchema = z.object({ signedPayload: z.string() }).catch({ signedPayload: '' });

const notificationSchema = z.object({
  signedDate: instant,
  data: z
    .object({
      status: z.number(),
      signedTransactionInfo: z.string(),
      signedRenewalInfo: z.string(),
    })
    .partial()
    .optional(),
});

type Options = {
  root: X509Certificate;
  appId: string;
  productIds: string[];
  allowsSandbox: boolean;
};

export function appStoreSeller(options: Options): Seller {
  async function open<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    try {
      return schema.parse(await openAppleSigned(jws, options.root));
    } catch {
      throw unprovenError();
    }
  }

  return {
    async verify(proof) {
      const transaction = await open(proof, transactionSchema);
      const statement = toStatement(transaction, options);
      if (!statement) throw unprovenError();
      return { ...statement, isReceipt: !transaction.revocationDate };
    },

    async readNotification(body) {
      const { signedDate, data } = await open(
        envelopeSchema.parse(body).signedPayload,
        notificationSchema,
      );
      if (!data?.signedTransactionInfo || !data.signedRenewalInfo) return undefined;
      const paid = toStatement(await open(data.signedTransactionInfo, transactionSchema), options);
      if (!paid) return undefined;
      const renewal = await open(data.signedRenewalInfo, renewalSchema);
      const statement = { ...paid, statedAt: signedDate, willRenew: renewal.autoRenewStatus === 1 };
      switch (data.status) {
        case STATUS.active:
          // News of a past period, such as its refund, says nothing of the present one.
          return paid.endsAt > signedDate ? statement : undefined;
        case STATUS.grace:
          return { ...statement, endsAt: renewal.gracePeriodExpiresDate ?? paid.endsAt };
        default:
          return { ...statement, endsAt: paid.endsAt < signedDate ? paid.endsAt : signedDate };
      }
    },
  };
}

/** Nothing unless it is this app's Premium, bought in an environment that the operator accepts. */
function toStatement(
  transaction: z.infer<typeof transactionSchema>,
  { appId, productIds, allowsSandbox }: Options,
): Statement | undefined {
  const { bundleId, productId, environment, expiresDate, revocationDate } = transaction;
  const isAccepted = environment === 'Production' || (allowsSandbox && environment === 'Sandbox');
  if (!isAccepted || bundleId !== appId || !productIds.includes(productId) || !expiresDate)
    return undefined;
  return {
    purchaseId: transaction.originalTransactionId,
    buyerId: transaction.appAccountToken,
    endsAt: revocationDate ?? expiresDate,
    isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
    willRenew: !revocationDate,
    statedAt: transaction.signedDate,
  };
}
