import { minutesAboard } from '@daymark/core/bookings/dates';
import type { ScheduleEntry } from '@daymark/core/bookings/schedule';
import { joinDetails } from '@daymark/core/wording/grammar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/buttons/ActionBar';
import { Sheet } from '@/components/sheets/Sheet';
import { TicketField } from '@/components/tickets/TicketField';
import { describeNights, describeService, formatTravelDuration } from '@/lib/bookingText';
import { bookingWords } from '@/words/bookings';

import { StayDetails } from './StayDetails';
import { TransportDetails } from './TransportDetails';

type Props = {
  entry: ScheduleEntry;
  isInPlan: boolean;
  onEdit: () => void;
  onShowInPlan: () => void;
  onDelete: () => void;
  onClose: () => void;
};

export function BookingDetailsSheet({
  entry,
  isInPlan,
  onEdit,
  onShowInPlan,
  onDelete,
  onClose,
}: Props): ReactNode {
  const words = bookingWords.details;
  const actionBar = (
    <ActionBar
      actions={[
        { label: words.edit, icon: Pencil, onPress: onEdit },
        {
          label: words.showInPlan,
          icon: CalendarDays,
          isDisabled: !isInPlan,
          onPress: onShowInPlan,
        },
        { label: words.delete, icon: Trash, isDestructive: true, onPress: onDelete },
      ]}
    />
  );

  if (entry.kind !== 'travel') {
    return (
      <Sheet title={entry.stay.hotelName} subtitle={describeNights(entry.stay)} onClose={onClose}>
        <StayDetails stay={entry.stay} />
        <TicketField bookingId={entry.stay.id} />
        {actionBar}
      </Sheet>
    );
  }

  const { booking } = entry;
  const duration = formatTravelDuration(minutesAboard(booking));
  return (
    <Sheet
      title={bookingWords.route(booking.fromName, booking.toName)}
      subtitle={joinDetails(describeService(booking), booking.carrier, duration)}
      onClose={onClose}
    >
      <TransportDetails booking={booking} />
      <TicketField bookingId={booking.id} />
      {actionBar}
    </Sheet>
  );
}
