import { plansLeft } from '@daymark/core/accounts/quota';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef } from 'react';

import { tierAtom } from '@/atoms/user';
import { usePlanGates } from '@/hooks/usePlanGates';
import { useQuota } from '@/hooks/useQuota';

/**
 * Opens Sign-in or Paywall if the first quota fetched after mounting is exhausted. Dismissing
 * that screen also closes the builder.
 */
export function useQuotaGateOnOpen(): void {
  const navigation = useNavigation();
  const tier = useAtomValue(tierAtom);
  const { data: quota, isSuccess, isFetchedAfterMount } = useQuota();
  const { openQuotaGate } = usePlanGates();
  const hasChecked = useRef(false);

  const checkQuota = useEffectEvent(async (): Promise<void> => {
    if (!quota || plansLeft(quota) > 0 || tier === 'premium') return;
    const isAllowed = await openQuotaGate();
    if (!isAllowed && navigation.isFocused()) navigation.goBack();
  });

  useEffect(() => {
    if (!isSuccess || !isFetchedAfterMount || hasChecked.current) return;
    hasChecked.current = true;
    void checkQuota();
  }, [isSuccess, isFetchedAfterMount]);
}
