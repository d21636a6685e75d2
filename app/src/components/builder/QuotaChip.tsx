import { allowanceOf, plansLeft } from '@daymark/core/accounts/quota';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { Chip } from '@/components/views/Chip';
import { useQuota } from '@/hooks/useQuota';
import { accountWords } from '@/words/account';

export function QuotaChip(): ReactNode {
  const { data: quota } = useQuota();
  if (!quota) return null;
  const left = plansLeft(quota);
  return (
    <Chip
      icon={Ticket}
      tone={left > 0 ? 'accent' : 'danger'}
      label={accountWords.quota.left(left, allowanceOf(quota))}
    />
  );
}
