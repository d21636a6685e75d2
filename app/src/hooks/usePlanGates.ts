import type { Tier } from '@daymark/core/accounts/user';
import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';

import { tierAtom } from '@/atoms/user';
import type { Gate } from '@/lib/gates';
import { useApi } from '@/providers/ServicesProvider';
import { isRefusal } from '@/services/api/problem';

import { useGate } from './useGate';
import { QUOTA_KEY } from './useQuota';

/** A Premium member has no way to more plans but to wait. */
const WAYS_TO_MORE_PLANS: Partial<Record<Tier, Gate>> = {
  guest: { needs: 'member', reason: 'second-trip' },
  free: { needs: 'premium', reason: 'quota' },
};

/** Each resolves to whether the traveller came through Sign-in or Paywall, or had no need to. */
type PlanGates = {
  askForPicks: () => Promise<boolean>;
  askForMorePlans: () => Promise<boolean>;
  /** Opens the gate that a server's refusal calls for, if any. */
  answerRefusal: (error: unknown) => Promise<boolean>;
};

export function isOutOfPlans(error: unknown): boolean {
  return isRefusal(error, 'sign_in_required') || isRefusal(error, 'quota_exceeded');
}

export function usePlanGates(): PlanGates {
  const api = useApi();
  const state = useStore();
  const queryClient = useQueryClient();
  const gate = useGate();

  const askForPicks = (): Promise<boolean> => gate({ needs: 'premium', reason: 'picks' });

  async function askForMorePlans(): Promise<boolean> {
    const way = WAYS_TO_MORE_PLANS[state.get(tierAtom)];
    return way !== undefined && gate(way);
  }

  async function answerRefusal(error: unknown): Promise<boolean> {
    if (!isOutOfPlans(error) && !isRefusal(error, 'premium_required')) return false;
    // The server knows something that this device does not, such as a trial that has ended.
    void queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
    await api.getUser({}).catch(() => undefined);
    if (state.get(tierAtom) === 'premium') return false;
    return isOutOfPlans(error) ? askForMorePlans() : askForPicks();
  }

  return { askForPicks, askForMorePlans, answerRefusal };
}
