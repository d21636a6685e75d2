import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'jotai';

import { userAtom } from '@/atoms/user';
import { useGate } from '@/hooks/useGate';
import { useApi } from '@/providers/ServicesProvider';
import { ApiError, describeError, isRefusal } from '@/services/api/problem';
import { proveAny } from '@/services/billing/proveAny';
import { billing } from '@/services/billing/store';
import type { Offer } from '@/services/billing/types';
import { paywallWords } from '@/words/paywall';

type Deed = 'purchase' | 'restore';
type Outcome = keyof typeof paywallWords.outcomes;

export type Paywall = {
  offer: Offer | null;
  isLoading: boolean;
  canRestore: boolean;
  busyWith: Deed | undefined;
  notice: { message: string; isError?: boolean; onRetry?: () => void } | undefined;
  begin: (deed: Deed) => void;
};

export function usePaywall(): Paywall {
  const api = useApi();
  const state = useStore();
  const passGate = useGate();
  const store = billing;
  const status = useQuery({
    queryKey: ['store'],
    queryFn: store ? () => store.getStatus() : skipToken,
  });

  async function carryOut(deed: Deed): Promise<Outcome | undefined> {
    const isMember = await passGate({ needs: 'member', reason: 'premium' });
    const user = state.get(userAtom);
    // The account that a guest has just signed in to may have Premium already.
    if (!store || !isMember || user?.tier !== 'free') return undefined;
    if (deed === 'restore')
      return (await proveAny(api, await store.restore())) ? undefined : 'none-found';
    const outcome = await store.purchase(user.id);
    if (outcome.kind !== 'purchased') return outcome.kind;
    return (await proveAny(api, [outcome])) ? undefined : 'pending';
  }
  const {
    mutate,
    data: outcome,
    error,
    variables: deed,
    isPending,
  } = useMutation({ mutationFn: carryOut });

  function chooseNotice(): Paywall['notice'] {
    if (error) return { message: describeFailure(error, deed), isError: true };
    if (outcome) return { message: paywallWords.outcomes[outcome] };
    if (status.isError)
      return {
        message: paywallWords.storeFailed,
        isError: true,
        onRetry: () => void status.refetch(),
      };
    return !store || status.data?.offer === null
      ? { message: paywallWords.unavailable }
      : undefined;
  }

  return {
    offer: status.data?.offer ?? null,
    isLoading: status.isLoading,
    canRestore: store !== null,
    busyWith: isPending ? deed : undefined,
    notice: chooseNotice(),
    begin: (next) => isPending || mutate(next),
  };
}

function describeFailure(error: Error, deed: Deed | undefined): string {
  if (!(error instanceof ApiError)) return paywallWords.storeFailed;
  return deed === 'purchase' && !isRefusal(error) ? paywallWords.unconfirmed : describeError(error);
}
