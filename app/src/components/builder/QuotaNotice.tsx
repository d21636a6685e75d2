import { plansLeft } from '@daymark/core/accounts/quota';
import { useAtomValue } from 'jotai';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { tierAtom } from '@/atoms/user';
import { Notice } from '@/components/views/Notice';
import { useFormat } from '@/hooks/useFormat';
import { usePlanGates } from '@/hooks/usePlanGates';
import { useQuota } from '@/hooks/useQuota';
import { builderWords } from '@/words/builder';

/** Renders only when the quota is exhausted. */
export function QuotaNotice(): ReactNode {
  const format = useFormat();
  const tier = useAtomValue(tierAtom);
  const { data: quota } = useQuota();
  const { openQuotaGate } = usePlanGates();
  if (!quota || plansLeft(quota) > 0) return null;
  const words = builderWords.quota;
  return (
    <Notice
      icon={Ticket}
      message={quota.resetsOn ? words.member(format.date(quota.resetsOn)) : words.guest}
      action={
        tier === 'premium'
          ? undefined
          : { label: words.actions[tier], onPress: () => void openQuotaGate() }
      }
    />
  );
}
