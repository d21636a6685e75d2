import { z } from 'zod';

import { roomChoiceSchema } from '../bookings/stay';
import { fromMinorUnits, type Money, moneySchema } from '../money/money';
import { instantSchema } from '../time/zones';

export const rateTierSchema = z.enum(['standard', 'member', 'premium']);

export const priceSchema = z.object({
  tier: rateTierSchema.describe(
    'The tier that was applied, which can be lower than the one requested',
  ),
  total: moneySchema.describe('For the whole stay, with taxes, without amounts due at the hotel'),
  nightly: moneySchema.describe('`total` divided by the number of nights'),
  standardNightly: moneySchema.describe('`nightly` at the standard tier'),
  savingPercent: z.int().min(0).max(100),
});

const refundWindowSchema = z.object({ until: instantSchema, refund: moneySchema });

export const quoteSchema = z.object({
  rooms: z.array(roomChoiceSchema.extend({ hasBreakfast: z.boolean() })).min(1),
  tier: rateTierSchema,
  subtotal: moneySchema.describe('All rooms and nights at the standard tier, before taxes'),
  discount: moneySchema,
  taxes: moneySchema,
  total: moneySchema.describe('The amount to charge: subtotal - discount + taxes'),
  dueAtHotel: z.array(z.object({ label: z.string(), amount: moneySchema })),
  refundWindows: z
    .array(refundWindowSchema)
    .describe(
      'The refund for cancelling before each instant, earliest first. Empty if non-refundable',
    ),
});

export type RateTier = z.infer<typeof rateTierSchema>;
export type Price = z.infer<typeof priceSchema>;
export type RefundWindow = z.infer<typeof refundWindowSchema>;
export type Quote = z.infer<typeof quoteSchema>;

/** Returns the refund for cancelling at `now`. */
export function getRefund(
  { refundWindows, total }: Pick<Quote, 'refundWindows' | 'total'>,
  now: Date,
): Money {
  const openWindow = refundWindows.find(({ until }) => now < new Date(until));
  return openWindow?.refund ?? fromMinorUnits(0, total.currency);
}
