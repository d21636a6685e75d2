import type { ChangePreview, TripChange } from '@daymark/core/bookings/tripChange';
import type { TripDetail } from '@daymark/core/trips/trip';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { tripLibraryAtom } from '@/atoms/trips';
import { Button } from '@/components/buttons/Button';
import { PlanChanges } from '@/components/plan/PlanChanges';
import { Sheet } from '@/components/sheets/Sheet';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { Skeleton } from '@/components/views/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type BookingChange, changedDaysOf } from '@/lib/changeRows';
import { isRefusal } from '@/services/api/problem';
import { tripChangeWords } from '@/words/bookings';

import { LeftOutItems } from './LeftOutItems';
import { useTripChange } from './useTripChange';

const SKELETON_HEIGHTS = [220, 54];

type Props = PropsWithChildren<{
  tripId: string;
  change: TripChange;
  title?: string;
  subtitle?: string;
  confirmLabel?: string;
  onSaved: (trip: TripDetail) => void;
  onClose: () => void;
}>;

/** Shows what `change` would do to the plan, below `children`, and saves it once confirmed. */
export function TripChangeSheet({
  tripId,
  change,
  title = tripChangeWords.reviewTitle,
  subtitle,
  confirmLabel = tripChangeWords.confirm,
  onSaved,
  onClose,
  children,
}: Props): ReactNode {
  const { preview, previewError, saveError, isSaving, reloadPreview, saveChange } = useTripChange(
    tripId,
    change,
    onSaved,
  );
  const isOnline = useIsOnline();
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const trip = useAtomValue(tripLibraryAtom)?.readTrip(tripId);
  const savedBookings = trip?.bookings ?? [];
  // An edited booking is in both lists, and a lookup by id finds the first.
  const bookings = { before: savedBookings, after: [...(change.bookings ?? []), ...savedBookings] };
  const isDeletion = change.removeId !== undefined;

  function handleConfirm({ leftOut }: ChangePreview): void {
    saveChange(
      leftOut.map(({ item, offer }) => ({
        itemId: item.id,
        takesOffer: offer !== null && !declinedIds.includes(item.id),
      })),
    );
  }

  const confirm = preview && { label: confirmLabel, onPress: () => handleConfirm(preview) };
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      confirm={isDeletion ? undefined : confirm}
      onClose={onClose}
    >
      {children}
      {preview && (
        <>
          <LeftOutItems
            preview={preview}
            trip={trip}
            declinedIds={declinedIds}
            onChange={setDeclinedIds}
          />
          <ChangedItems preview={preview} bookings={bookings} />
        </>
      )}
      {!preview && !previewError && isOnline && <Skeleton heights={SKELETON_HEIGHTS} />}
      <ConnectionNotice
        offlineAdvice={tripChangeWords.offlineAdvice}
        error={previewError ?? saveError}
        onRetry={previewError && !isRefusal(previewError) ? reloadPreview : undefined}
      />
      {confirm && (
        <Button {...confirm} look={isDeletion ? 'danger' : 'primary'} isBusy={isSaving} />
      )}
    </Sheet>
  );
}

type ChangedItemsProps = { preview: ChangePreview; bookings: BookingChange };

/** Excludes the left-out items, which are listed with their offers instead. */
function ChangedItems({ preview, bookings }: ChangedItemsProps): ReactNode {
  const format = useFormat();
  const leftOutIds = new Set(preview.leftOut.map(({ item }) => item.id));
  const change = {
    before: preview.change.before.filter(({ id }) => !leftOutIds.has(id)),
    after: preview.change.after,
  };
  if (changedDaysOf(preview.plan, change, bookings, format).length === 0) {
    return <Notice icon={CircleCheck} message={tripChangeWords.unchanged} />;
  }
  return (
    <Card>
      <PlanChanges plan={preview.plan} change={change} bookings={bookings} />
    </Card>
  );
}
