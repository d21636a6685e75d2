import type { Place } from '@daymark/core/places/place';
import { type CalendarDate, monthOf } from '@daymark/core/time/dates';
import { MAX_NIGHTS, MAX_NIGHTS_TO_PICK } from '@daymark/core/trips/limits';
import Calendar from 'lucide-react-native/icons/calendar';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { Form } from '@/components/form/Form';
import { type DateRange, getBookableRange, listMonths, type MonthKey } from '@/lib/calendar';
import { findDestination } from '@/lib/destinations';
import { formatMonth } from '@/lib/format';
import { type Option, optionsFrom } from '@/lib/options';
import { builderWords } from '@/words/builder';

import type { BuilderSectionProps } from './types';

type Props = BuilderSectionProps & { today: CalendarDate };

export function DatesFields({ control, draft, today }: Props): ReactNode {
  const hasDates = draft.timing === 'dates';
  const bounds = getBookableRange(today);
  const stopCount = draft.laterStops.length + 1;

  return (
    <Form
      control={control}
      groups={[
        [
          {
            kind: 'segments',
            name: 'timing',
            label: builderWords.timing,
            options: optionsFrom(builderWords.timings),
          },
          hasDates && {
            kind: 'dateRange',
            name: 'dates',
            label: builderWords.dates,
            icon: Calendar,
            bounds,
            maxNights: MAX_NIGHTS,
          },
          !hasDates && {
            kind: 'choice',
            name: 'month',
            label: builderWords.month,
            icon: Calendar,
            options: listMonthOptions(bounds, draft.place),
          },
          !hasDates && {
            kind: 'stepper',
            name: 'nights',
            label: stopCount > 1 ? builderWords.totalNights : builderWords.nights,
            icon: Moon,
            min: stopCount,
            max: MAX_NIGHTS_TO_PICK,
          },
        ],
      ]}
    />
  );
}

function listMonthOptions(bounds: DateRange, place: Place | null): Option<MonthKey>[] {
  const bestMonths = (place && findDestination(place.id)?.bestMonths) ?? [];
  return listMonths(bounds).map((month) => ({
    value: month,
    label: formatMonth(month),
    detail:
      place && bestMonths.includes(monthOf(month)) ? builderWords.bestMonth(place.name) : undefined,
  }));
}
