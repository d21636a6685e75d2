import type { Trip } from '@daymark/core/trips/trip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { useRebuildTrip } from '@/hooks/useRebuildTrip';
import { builderWords, progressWords } from '@/words/builder';
import { commonWords } from '@/words/common';

type Props = { trip: Trip };

export function BuildFailure({ trip }: Props): ReactNode {
  const { rebuild, isRebuilding, error } = useRebuildTrip(trip);
  return (
    <>
      <EmptyState
        {...progressWords.failed}
        isError
        icon={TriangleAlert}
        action={{ label: commonWords.retry, isBusy: isRebuilding, onPress: rebuild }}
      />
      <ConnectionNotice offlineAdvice={builderWords.offlineAdvice} error={error} />
    </>
  );
}
