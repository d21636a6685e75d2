import type { Trip } from '@daymark/core/trips/trip';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useDeleteTrip } from '@/hooks/useDeleteTrip';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { describeTrip } from '@/lib/tripSummary';
import { tripsWords } from '@/words/trips';

type Props = { trip: Trip; onDeleted?: () => void; onClose: () => void };

export function TripOptionsSheet({ trip, onDeleted, onClose }: Props): ReactNode {
  const deleteTrip = useDeleteTrip();
  const summary = describeTrip(trip, useFormat(), useNow());

  function handleDelete(): void {
    onClose();
    deleteTrip(trip);
    onDeleted?.();
  }

  return (
    <Sheet title={trip.title} subtitle={summary} onClose={onClose}>
      <RowGroup>
        <LinkRow
          label={tripsWords.delete}
          detail={tripsWords.deleteDetail}
          icon={Trash}
          isDestructive
          onPress={handleDelete}
        />
      </RowGroup>
    </Sheet>
  );
}
