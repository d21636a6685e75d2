import { MS_PER_DAY } from '@daymark/core/time/units';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Billing } from '@/services/billing/types';
import { openStore } from '@/storage/store';

import { SANDBOX_SELLER, type SandboxPurchase } from '../src/sandboxPurchase';

const TRIAL_DAYS = 7;
const MONTH_DAYS = 30;

const outcomeSchema = z.enum(['purchased', 'cancelled', 'pending', 'failed']).default('purchased');

/** How purchases end. A test may change it at any time. */
export const sandboxStore = { outcome: outcomeSchema.parse(process.env.EXPO_PUBLIC_FAKE_PURCHASE) };

/** Like a store's own account, these belong to the device and outlive a sign-out. */
const receipts = openStore({ name: SANDBOX_SELLER, schema: z.string() }, 'device');

const restore: Billing['restore'] = async () =>
  receipts.readAll().map((proof) => ({ seller: SANDBOX_SELLER, proof }));

/** Metro puts this in place of the store's module when DAYMARK_STAND_INS names `billing`. */
export const billing: Billing = {
  restore,

  async getStatus() {
    const proofs = await restore();
    const trialDays = proofs.length === 0 ? TRIAL_DAYS : 0;
    return {
      proofs,
      offer: { price: '$4.99', period: 'month', trialDays, storeName: 'the sandbox store' },
    };
  },

  async purchase(buyerId) {
    const { outcome } = sandboxStore;
    if (outcome === 'failed') throw new Error('The sandbox store was set to fail');
    if (outcome === 'cancelled') return { kind: outcome };
    const isTrial = receipts.readAll().length === 0;
    const purchase: SandboxPurchase = {
      purchaseId: randomUUID(),
      buyerId,
      isTrial,
      willRenew: true,
      endsAt: new Date(Date.now() + (isTrial ? TRIAL_DAYS : MONTH_DAYS) * MS_PER_DAY),
      statedAt: new Date(),
    };
    const proof = JSON.stringify(purchase);
    // A pending purchase is found approved the next time that the app looks.
    receipts.write(purchase.purchaseId, proof);
    return { kind: outcome, seller: SANDBOX_SELLER, proof };
  },
};
