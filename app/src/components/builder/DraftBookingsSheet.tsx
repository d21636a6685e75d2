import { ticketTimesOf } from '@daymark/core/bookings/dates';
import { joinDetails } from '@daymark/core/wording/grammar';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { BOOKING_ICONS } from '@/components/bookings/bookingIcons';
import type { BookingFormDefaults } from '@/components/bookings/useBookingForm';
import { Button } from '@/components/buttons/Button';
import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Sheet } from '@/components/sheets/Sheet';
import type { Emblem } from '@/components/views/IconBadge';
import { ResultRow } from '@/components/views/ResultRow';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { describeNights, describeService } from '@/lib/bookingText';
import { type DraftBookings, removeBookings } from '@/lib/draftBookings';
import type { Formatter } from '@/lib/format';
import { showUndoToast } from '@/services/toasts';
import { bookingWords } from '@/words/bookings';
import { builderWords } from '@/words/builder';
import { commonWords } from '@/words/common';
import { spoken } from '@/words/grammar';

type Props = {
  draft: DraftBookings;
  onChange: (changes: DraftBookings) => void;
  onOpenForm: (defaults?: BookingFormDefaults) => void;
  onClose: () => void;
};

type BookingRow = {
  id: string;
  title: string;
  detail: string;
  emblem: Emblem;
  defaults: BookingFormDefaults;
};

export function DraftBookingsSheet({ draft, onChange, onOpenForm, onClose }: Props): ReactNode {
  const rows = listBookingRows(draft, useFormat());
  const words = builderWords.bookings;

  function handleRemove({ id, title }: BookingRow): void {
    const { bookings, stays } = draft;
    onChange(removeBookings(draft, [id]));
    if (rows.length === 1) onClose();
    showUndoToast(words.removed(title), () => onChange({ bookings, stays }));
  }

  return (
    <Sheet
      title={words.listTitle}
      subtitle={words.subtitle}
      confirm={{ label: commonWords.done, onPress: onClose }}
      onClose={onClose}
    >
      <RowGroup>
        {rows.map((row) => (
          <ResultRow
            key={row.id}
            title={row.title}
            detail={row.detail}
            emblem={row.emblem}
            onPress={() => onOpenForm(row.defaults)}
          >
            <SmallRoundButton
              label={words.remove(row.title)}
              icon={Trash}
              onPress={() => handleRemove(row)}
            />
          </ResultRow>
        ))}
      </RowGroup>
      <Button label={bookingWords.add} icon={Plus} look="secondary" onPress={() => onOpenForm()} />
    </Sheet>
  );
}

function listBookingRows({ bookings, stays }: DraftBookings, format: Formatter): BookingRow[] {
  const transportRows = bookings.map((booking): BookingRow => {
    const { departs } = ticketTimesOf(booking);
    return {
      id: booking.id,
      title: bookingWords.route(booking.fromName, booking.toName),
      detail: joinDetails(
        describeService(booking),
        spoken(format.dateWithWeekday(departs.date), format.time(departs.time)),
      ),
      emblem: { icon: BOOKING_ICONS[booking.type], tone: 'travel' },
      defaults: { booking },
    };
  });
  const stayRows = stays.map((stay): BookingRow => ({
    id: stay.id,
    title: stay.hotelName,
    detail: joinDetails(format.dateRange(stay.checkIn, stay.checkOut), describeNights(stay)),
    emblem: { icon: BOOKING_ICONS.stay, tone: 'rest' },
    defaults: { stay },
  }));
  return [...transportRows, ...stayRows];
}
