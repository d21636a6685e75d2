import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/views/EmptyState';
import { Skeleton } from '@/components/views/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError, problemOf } from '@/services/api/problem';
import { commonWords } from '@/words/common';
import { hotelWords } from '@/words/hotels';

type Props = {
  query: UseQueryResult;
  skeletonHeights: number[];
  unavailableText?: { title: string; message: string };
};

/** The offline, loading or error state of a supplier query that has no data. */
export function HotelQueryFallback({
  query,
  skeletonHeights,
  unavailableText = hotelWords.unavailable,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <EmptyState icon={WifiOff} title={commonWords.offline} message={hotelWords.offlineAdvice} />
    );
  if (!query.error) return <Skeleton heights={skeletonHeights} />;

  const isUnavailable = problemOf(query.error).kind === 'unavailable';
  const text = isUnavailable
    ? unavailableText
    : { title: hotelWords.failed, message: describeError(query.error) };
  return (
    <EmptyState
      {...text}
      isError
      icon={CircleAlert}
      action={{ label: commonWords.retry, onPress: () => void query.refetch() }}
    />
  );
}
