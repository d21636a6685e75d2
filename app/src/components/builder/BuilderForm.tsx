import { addDays, type CalendarDate, monthOf } from '@daymark/core/time/dates';
import {
  MAX_ADULTS,
  MAX_CHILDREN,
  MAX_NIGHTS,
  MAX_NIGHTS_TO_PICK,
} from '@daymark/core/trips/limits';
import Baby from 'lucide-react-native/icons/baby';
import Calendar from 'lucide-react-native/icons/calendar';
import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Form } from '@/components/form/Form';
import { listMonths } from '@/lib/calendar';
import { findDestination } from '@/lib/destinations';
import { formatMonth } from '@/lib/format';
import { optionsFrom } from '@/lib/options';
import type { TripDraft } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

const DAYS_AHEAD = 730;

type Props = { control: Control<TripDraft>; today: CalendarDate };

export function BuilderForm({ control, today }: Props): ReactNode {
  const hasDates = useWatch({ control, name: 'timing' }) === 'dates';
  const bounds = { first: today, last: addDays(today, DAYS_AHEAD) };
  const place = useWatch({ control, name: 'place' });
  const bestMonths = (place && findDestination(place.id)?.bestMonths) ?? [];
  const months = listMonths(bounds).map((month) => ({
    value: month,
    label: formatMonth(month),
    detail:
      place && bestMonths.includes(monthOf(month)) ? builderWords.bestMonth(place.name) : undefined,
  }));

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
            options: months,
          },
          !hasDates && {
            kind: 'stepper',
            name: 'nights',
            label: builderWords.nights,
            icon: Moon,
            min: 1,
            max: MAX_NIGHTS_TO_PICK,
          },
        ],
        [
          {
            kind: 'stepper',
            name: 'adults',
            label: builderWords.adults,
            icon: Users,
            min: 1,
            max: MAX_ADULTS,
          },
          {
            kind: 'stepper',
            name: 'children',
            label: builderWords.children,
            icon: Baby,
            min: 0,
            max: MAX_CHILDREN,
          },
        ],
      ]}
    />
  );
}
