import { z } from 'zod';

import type { Tier } from './user';

/** New plans a month. A guest's one plan never comes back. */
export const PLAN_LIMITS: Record<Tier, number> = { guest: 1, free: 3, premium: 10 };

export const BONUS_PLANS_A_STAY = 2;

export const quotaSchema = z.object({
  userId: z.uuid(),
  monthKey: z.string(),
  used: z.int(),
  limit: z.int(),
  bonus: z.int(),
  /** The date on which plans come back; null for a guest. */
  resetsOn: z.iso.date().nullable(),
});

export type Quota = z.infer<typeof quotaSchema>;

export function allowanceOf({ limit, bonus }: Quota): number {
  return limit + bonus;
}

export function plansLeft(quota: Quota): number {
  return Math.max(0, allowanceOf(quota) - quota.used);
}
