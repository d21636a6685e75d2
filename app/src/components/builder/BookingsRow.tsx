import Plane from 'lucide-react-native/icons/plane';
import { type ReactNode, useState } from 'react';

import { BookingFormSheet } from '@/components/bookings/BookingFormSheet';
import type { BookingFormDefaults } from '@/components/bookings/useBookingForm';
import { LinkRow } from '@/components/views/Row';
import {
  countBookings,
  type DraftBookings,
  findPlaceIdForNight,
  upsertBookings,
} from '@/lib/draftBookings';
import { getFixedDates } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

import { DraftBookingsSheet } from './DraftBookingsSheet';
import { DraftFieldError } from './DraftFieldError';
import type { BuilderSectionProps } from './types';

type OpenSheet = { kind: 'list' } | { kind: 'form'; defaults?: BookingFormDefaults };

export function BookingsRow({ control, draft, onChange }: BuilderSectionProps): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const bookingCount = countBookings(draft);

  function handleSubmit(saved: DraftBookings): void {
    onChange(upsertBookings(draft, saved));
    setSheet({ kind: 'list' });
  }

  return (
    <>
      <LinkRow
        label={builderWords.bookings.title}
        icon={Plane}
        value={bookingCount > 0 ? String(bookingCount) : undefined}
        onPress={() => setSheet({ kind: bookingCount > 0 ? 'list' : 'form' })}
      />
      <DraftFieldError control={control} name="bookings" />
      {sheet?.kind === 'list' && (
        <DraftBookingsSheet
          draft={draft}
          onChange={onChange}
          onOpenForm={(defaults) => setSheet({ kind: 'form', defaults })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'form' && (
        <BookingFormSheet
          defaults={sheet.defaults}
          existing={draft}
          startDate={getFixedDates(draft)?.first}
          findPlaceId={(date) => findPlaceIdForNight(draft, date)}
          onSubmit={handleSubmit}
          onClose={() => setSheet(bookingCount > 0 ? { kind: 'list' } : null)}
        />
      )}
    </>
  );
}
