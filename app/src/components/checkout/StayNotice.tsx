import type { BookedStay } from '@daymark/core/hotels/checkout';
import { isZeroMoney } from '@daymark/core/money/money';
import type { ReactNode } from 'react';

import { Notice } from '@/components/views/Notice';
import { formatPrice } from '@/lib/hotelText';
import { checkoutWords, stayWords } from '@/words/checkout';

type Props = { stay: BookedStay };

/** Explains a stay that is pending, failed or cancelled. */
export function StayNotice({ stay: { status, failure, refund } }: Props): ReactNode {
  if (failure) return <Notice isError message={checkoutWords.failures[failure]} />;
  if (status === 'pending') return <Notice message={stayWords.pending} />;
  if (!refund) return null;
  if (status === 'cancelled' && isZeroMoney(refund.amount))
    return <Notice message={stayWords.refund.none} />;
  return (
    <Notice
      isError={refund.status === 'failed'}
      message={stayWords.refund[refund.status](formatPrice(refund.amount))}
    />
  );
}
