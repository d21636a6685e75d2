import { daysBetween } from '@daymark/core/time/dates';
import { MAX_NIGHTS } from '@daymark/core/trips/limits';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';

import { Notice } from '@/components/views/Notice';
import { useFormat } from '@/hooks/useFormat';
import { findDatesForBookings } from '@/lib/draftBookings';
import { getFixedDates } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

import type { BuilderSectionProps } from './types';

/** Offers the dates that the draft's bookings imply, when they differ from the draft's own. */
export function BookingDatesNotice({ draft, onChange }: BuilderSectionProps): ReactNode {
  const format = useFormat();
  const dates = findDatesForBookings(draft);
  if (!dates) return null;
  if (daysBetween(dates.first, dates.last) > MAX_NIGHTS) {
    return <Notice icon={CalendarRange} message={builderWords.bookings.tooFarApart} />;
  }
  const words = getFixedDates(draft)
    ? builderWords.bookings.extend
    : builderWords.bookings.useDates;
  return (
    <Notice
      icon={CalendarRange}
      message={words.message(format.dateRange(dates.first, dates.last))}
      action={{ label: words.action, onPress: () => onChange({ timing: 'dates', dates }) }}
    />
  );
}
