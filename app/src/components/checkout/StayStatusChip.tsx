import type { BookedStay } from '@daymark/core/hotels/checkout';
import type { ReactNode } from 'react';

import { Chip } from '@/components/views/Chip';
import { stayWords } from '@/words/checkout';

const TONES = {
  pending: 'meal',
  confirmed: 'rest',
  cancelled: 'secondary',
  failed: 'danger',
} as const;

type Props = { status: BookedStay['status'] };

export function StayStatusChip({ status }: Props): ReactNode {
  return <Chip tone={TONES[status]} label={stayWords.statuses[status]} />;
}
