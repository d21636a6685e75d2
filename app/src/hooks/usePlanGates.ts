import type { Tier } from '@daymark/core/accounts/user';
import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';

import { tierAtom } from '@/atoms/user';
import type { Gate } from '@/lib/gates';
import { useApi } from '@/providers/ServicesProvider';
import { isRefusal } from '@/services/api/problem';

import { useGate } from './useGate';
import { QUOTA_KEY } from './useQuota';

/** `premium` has no entry, since no higher tier exists. */
const QUOTA_GATES: Partial<Record<Tier, Gate>> = {
  guest: { needs: 'member', reason: 'second-trip' },
  free: { needs: 'premium', reason: 'quota' },
};

/** Each resolves to whether the user has the required tier, after Sign-in or Paywall if needed. */
type PlanGates = {
  openPicksGate: () => Promise<boolean>;
  openQuotaGate: () => Promise<boolean>;
  /** Resolves to false at once unless `error` is a quota or Premium refusal. */
  openGateForError: (error: unknown) => Promise<boolean>;
};

function isQuotaError(error: unknown): boolean {
  return isRefusal(error, 'sign_in_required') || isRefusal(error, 'quota_exceeded');
}

export function isGateError(error: unknown): boolean {
  return isQuotaError(error) || isRefusal(error, 'premium_required');
}

export function usePlanGates(): PlanGates {
  const api = useApi();
  const store = useStore();
  const queryClient = useQueryClient();
  const openGate = useGate();

  const openPicksGate = (): Promise<boolean> => openGate({ needs: 'premium', reason: 'picks' });

  async function openQuotaGate(): Promise<boolean> {
    const gate = QUOTA_GATES[store.get(tierAtom)];
    return gate !== undefined && openGate(gate);
  }

  async function openGateForError(error: unknown): Promise<boolean> {
    if (!isGateError(error)) return false;
    // The cached quota and tier may be stale, for example after a trial has ended.
    void queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
    await api.getUser({}).catch(() => undefined);
    if (store.get(tierAtom) === 'premium') return false;
    return isQuotaError(error) ? openQuotaGate() : openPicksGate();
  }

  return { openPicksGate, openQuotaGate, openGateForError };
}
