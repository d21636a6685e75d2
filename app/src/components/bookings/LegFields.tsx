import { minutesAboard } from '@daymark/core/bookings/dates';
import { isSameLeg } from '@daymark/core/bookings/parsedLeg';
import type { BookingDraft } from '@daymark/core/bookings/tripChange';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/views/Chip';
import { Notice } from '@/components/views/Notice';
import { resolveInstant } from '@/lib/bookingForm';
import { applyDateReading } from '@/lib/bookingFormValues';
import { formatTravelDuration } from '@/lib/bookingText';
import { bookingFormWords, pasteWords } from '@/words/bookings';

import { BOOKING_ICONS } from './bookingIcons';
import { DateQuestion } from './DateQuestion';
import { type CalendarOptions, LegEndFields } from './LegEndFields';
import { ServiceFields } from './ServiceFields';
import type { BookingFormControl } from './useBookingForm';

type Props = {
  control: BookingFormControl;
  index: number;
  otherBookings: BookingDraft[];
  calendar: CalendarOptions;
};

export function LegFields({ control, index, otherBookings, calendar }: Props): ReactNode {
  const { field, formState } = useController({ control, name: `legs.${index}` });
  const leg = useWatch({ control, name: 'legs' })[index];
  // The sheet of a removed leg stays mounted until its closing animation ends.
  if (!leg) return null;

  const { onChange } = field;
  const errors = formState.errors.legs?.[index];
  const departAt = resolveInstant(leg.departure);
  const arriveAt = resolveInstant(leg.arrival);
  const minutes = departAt && arriveAt ? minutesAboard({ departAt, arriveAt }) : 0;
  const isReplacement = otherBookings.some(({ id }) => id === leg.id);
  const isDuplicate = otherBookings.some((booking) => isSameLeg(booking, { ...leg, departAt }));

  return (
    <>
      {(isReplacement || isDuplicate) && (
        <Notice
          icon={Copy}
          message={isReplacement ? pasteWords.replacesExisting : bookingFormWords.duplicate}
        />
      )}
      {leg.dateReadings && (
        <DateQuestion
          readings={leg.dateReadings}
          errorMessage={errors?.dateReadings?.message}
          onSelect={(reading) => onChange(applyDateReading(leg, reading))}
        />
      )}
      <LegEndFields
        leg={leg}
        side="departure"
        errors={errors?.departure}
        calendar={calendar}
        onChange={onChange}
      />
      {minutes > 0 && (
        <View className="-my-1 items-center" aria-live="polite">
          <Chip
            icon={BOOKING_ICONS[leg.type]}
            label={bookingFormWords.duration(formatTravelDuration(minutes))}
          />
        </View>
      )}
      <LegEndFields
        leg={leg}
        side="arrival"
        errors={errors?.arrival}
        calendar={calendar}
        onChange={onChange}
      />
      <ServiceFields leg={leg} errors={errors} onChange={onChange} />
    </>
  );
}
