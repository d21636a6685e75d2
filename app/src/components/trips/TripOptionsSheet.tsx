import type { Trip } from '@daymark/core/trips/trip';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { ExportRows } from '@/components/sharing/ExportRows';
import { Sheet } from '@/components/sheets/Sheet';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useDeleteTrip } from '@/hooks/useDeleteTrip';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { describeTrip } from '@/lib/tripSummary';
import { tripsWords } from '@/words/trips';

import { ChangeDatesSheet } from './ChangeDatesSheet';
import { RenameTripSheet } from './RenameTripSheet';
import { useUpdateTrip } from './useUpdateTrip';

type Props = PropsWithChildren<{ trip: Trip; onDeleted?: () => void; onClose: () => void }>;

export function TripOptionsSheet({ trip, onDeleted, onClose, children }: Props): ReactNode {
  const deleteTrip = useDeleteTrip();
  const { mutate: updateTrip } = useUpdateTrip(trip.id);
  const summary = describeTrip(trip, useFormat(), useNow());
  const [openEditor, setOpenEditor] = useState<'title' | 'dates' | null>(null);
  const hasPlan = trip.status === 'ready' || trip.status === 'archived';

  function handleDelete(): void {
    onClose();
    deleteTrip(trip);
    onDeleted?.();
  }

  if (openEditor === 'title') return <RenameTripSheet trip={trip} onClose={onClose} />;
  if (openEditor === 'dates') return <ChangeDatesSheet trip={trip} onClose={onClose} />;

  return (
    <Sheet title={trip.title} subtitle={summary} onClose={onClose}>
      {children}
      {hasPlan && (
        <>
          <RowGroup>
            <LinkRow
              label={tripsWords.rename}
              icon={Pencil}
              onPress={() => setOpenEditor('title')}
            />
            <LinkRow
              label={tripsWords.changeDates.title}
              icon={CalendarDays}
              onPress={() => setOpenEditor('dates')}
            />
          </RowGroup>
          <ExportRows trip={trip} />
        </>
      )}
      <RowGroup>
        {trip.status === 'ready' && (
          <LinkRow
            label={tripsWords.archive}
            detail={tripsWords.archiveDetail}
            icon={Archive}
            onPress={() => updateTrip({ isArchived: true }, { onSuccess: onClose })}
          />
        )}
        {trip.status === 'archived' && (
          <LinkRow
            label={tripsWords.restore}
            detail={tripsWords.restoreDetail}
            icon={ArchiveRestore}
            onPress={() => updateTrip({ isArchived: false }, { onSuccess: onClose })}
          />
        )}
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
