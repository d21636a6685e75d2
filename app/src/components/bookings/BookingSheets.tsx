import { findMissingWaysBack } from '@daymark/core/bookings/toSort';
import type { TripChange } from '@daymark/core/bookings/tripChange';
import { everyDay } from '@daymark/core/plan/day';
import type { TripDetail } from '@daymark/core/trips/trip';
import type { ReactNode } from 'react';

import { TripChangeSheet } from '@/components/trips/TripChangeSheet';
import { Notice } from '@/components/views/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useTripParams } from '@/screens/trip/useTripParams';
import { tripChangeWords } from '@/words/bookings';

import { BookingDetailsSheet } from './BookingDetailsSheet';
import type { BookingSheetState, SetBookingSheet } from './bookingSheetState';
import { RelocateSheet } from './RelocateSheet';
import { describeEntry } from './scheduleText';
import { TaskSheet } from './TaskSheet';
import { TripBookingSheet } from './TripBookingSheet';
import { useTaskDescriber } from './useTaskDescriber';

type Props = { trip: TripDetail; sheet: BookingSheetState; onChange: SetBookingSheet };

/** Renders the Bookings tab's open sheet. */
export function BookingSheets({ trip, sheet, onChange }: Props): ReactNode {
  const format = useFormat();
  const [, setParams] = useTripParams();
  const describeTask = useTaskDescriber(trip, onChange);
  const handleClose = (): void => onChange(null);

  // A booking that leaves for another city with no return offers to re-plan the remaining days there.
  function handleSaved(savedTrip: TripDetail, { bookings = [] }: TripChange): void {
    const task = findMissingWaysBack(savedTrip, savedTrip.days).find(({ after }) =>
      bookings.some(({ id }) => id === after.id),
    );
    onChange(task ? { kind: 'task', task } : null);
  }

  switch (sheet.kind) {
    case 'form':
      return (
        <TripBookingSheet
          trip={trip}
          defaults={sheet.defaults}
          onSaved={handleSaved}
          onClose={handleClose}
        />
      );
    case 'task':
      return <TaskSheet description={describeTask(sheet.task)} onClose={handleClose} />;
    case 'relocate':
      return <RelocateSheet booking={sheet.booking} onClose={handleClose} />;
    case 'details': {
      const { entry } = sheet;
      const defaults = entry.kind === 'travel' ? { booking: entry.booking } : { stay: entry.stay };
      return (
        <BookingDetailsSheet
          entry={entry}
          isInPlan={everyDay(trip).some(({ date }) => date === entry.date)}
          onEdit={() => onChange({ kind: 'form', defaults })}
          onShowInPlan={() => setParams({ tab: 'plan', day: entry.date })}
          onDelete={() => onChange({ kind: 'delete', entry })}
          onClose={handleClose}
        />
      );
    }
    case 'delete': {
      const { bookingId, title } = describeEntry(sheet.entry, format);
      return (
        <TripChangeSheet
          tripId={trip.id}
          change={{ removeId: bookingId }}
          title={tripChangeWords.deleteTitle}
          subtitle={sheet.entry.kind === 'travel' ? title : sheet.entry.stay.hotelName}
          confirmLabel={tripChangeWords.confirmDelete}
          onSaved={handleClose}
          onClose={handleClose}
        >
          <Notice message={tripChangeWords.deleteWarning} />
        </TripChangeSheet>
      );
    }
  }
}
