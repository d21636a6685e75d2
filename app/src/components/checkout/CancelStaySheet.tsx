import type { BookedStay } from '@daymark/core/hotels/checkout';
import { isZeroMoney, type Money } from '@daymark/core/money/money';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Footnote } from '@/components/text/Footnote';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Skeleton } from '@/components/views/Skeleton';
import { formatPrice } from '@/lib/hotelText';
import { useApi } from '@/providers/ServicesProvider';
import { isRefusal } from '@/services/api/problem';
import { stayWords } from '@/words/checkout';

import { useCacheStay } from './useBookedStays';

const SKELETON_HEIGHTS = [104, 36, 54];
const words = stayWords.cancellation;

type Props = { stay: BookedStay; onClose: () => void };

export function CancelStaySheet({ stay, onClose }: Props): ReactNode {
  const api = useApi();
  const cacheStay = useCacheStay();
  const params = { id: stay.id };
  const previewQuery = useQuery({
    queryKey: ['cancellation', stay.id],
    queryFn: () => api.previewCancellation({ params }),
    gcTime: 0,
  });
  const cancelMutation = useMutation({
    mutationFn: (expectedRefund: Money) => api.cancelStay({ params, body: { expectedRefund } }),
    onSuccess: (updatedStay) => {
      cacheStay(updatedStay);
      onClose();
    },
    onError: (error) => (isRefusal(error, 'price_changed') ? previewQuery.refetch() : undefined),
  });
  const refund = previewQuery.data?.refund;

  return (
    <Sheet title={words.open} subtitle={stay.hotelName} onClose={onClose}>
      {previewQuery.isLoading && <Skeleton heights={SKELETON_HEIGHTS} />}
      <ConnectionNotice
        offlineAdvice={words.offlineAdvice}
        error={previewQuery.error ?? cancelMutation.error}
        onRetry={previewQuery.error ? () => void previewQuery.refetch() : undefined}
      />
      {refund && (
        <>
          <Card className="items-center">
            <Text variant="overline" tone="secondary">
              {words.refund}
            </Text>
            <Text variant="largeTitle" tone={isZeroMoney(refund) ? 'danger' : 'rest'}>
              {formatPrice(refund)}
            </Text>
            <Text variant="caption" tone="secondary" className="text-center">
              {words.ofPaid(formatPrice(stay.quote.total))}
            </Text>
          </Card>
          <Footnote>{words.consequence}</Footnote>
          <Button
            look="danger"
            label={
              isZeroMoney(refund)
                ? words.confirmWithoutRefund
                : words.confirmWithRefund(formatPrice(refund))
            }
            isBusy={cancelMutation.isPending}
            onPress={() => cancelMutation.mutate(refund)}
          />
        </>
      )}
      <Button look="secondary" label={words.keep} onPress={onClose} />
    </Sheet>
  );
}
