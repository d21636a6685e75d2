import { shareANight } from '@daymark/core/bookings/dates';
import type { StayDraft } from '@daymark/core/bookings/tripChange';
import type { CalendarDate } from '@daymark/core/time/dates';
import { MAX_NIGHTS } from '@daymark/core/trips/limits';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateRangeField } from '@/components/form/DateRangeField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/views/Notice';
import { RowGroup } from '@/components/views/RowGroup';
import { usePlace } from '@/hooks/usePlace';
import type { StayValues } from '@/lib/bookingForm';
import { bookingFormWords } from '@/words/bookings';

import type { CalendarOptions } from './LegEndFields';
import { ReviewedField } from './ReviewedField';
import type { BookingFormControl } from './useBookingForm';

const words = bookingFormWords.stay;

const UNKNOWN_AREA = { value: 'unknown', label: words.unknownArea };

type Props = {
  control: BookingFormControl;
  otherStays: StayDraft[];
  calendar: CalendarOptions;
  findPlaceId: ((date: CalendarDate) => string | undefined) | undefined;
};

export function StayFields({ control, otherStays, calendar, findPlaceId }: Props): ReactNode {
  const { field, formState } = useController({ control, name: 'stay' });
  const stay = field.value;
  const errors = formState.errors.stay;
  const nights = stay.dates && { checkIn: stay.dates.first, checkOut: stay.dates.last };
  const overlappingStay = nights && otherStays.find((other) => shareANight(other, nights));
  const placeId = findPlaceId?.(nights?.checkIn ?? calendar.initialDate);

  const handleChange = (changes: Partial<StayValues>): void =>
    field.onChange({ ...stay, ...changes });

  return (
    <>
      <RowGroup>
        <ReviewedField error={errors?.hotelName}>
          <TextField
            label={words.name}
            placeholder={words.namePlaceholder}
            autoCapitalize="words"
            value={stay.hotelName}
            onChange={(hotelName) => handleChange({ hotelName })}
          />
        </ReviewedField>
        <ReviewedField error={errors?.dates}>
          <DateRangeField
            {...calendar}
            label={words.dates}
            icon={Calendar}
            maxNights={MAX_NIGHTS}
            value={stay.dates}
            onChange={(dates) => handleChange({ dates })}
          />
        </ReviewedField>
      </RowGroup>
      {placeId !== undefined && <AreaField placeId={placeId} stay={stay} onChange={handleChange} />}
      {overlappingStay && <Notice message={words.overlaps(overlappingStay.hotelName)} />}
    </>
  );
}

type Coordinates = Pick<StayValues, 'lat' | 'lng'>;

type AreaFieldProps = {
  placeId: string;
  stay: Coordinates;
  onChange: (coordinates: Coordinates) => void;
};

/** Gives the stay the coordinates of one of the guide's areas, from which transfers are timed. */
function AreaField({ placeId, stay, onChange }: AreaFieldProps): ReactNode {
  const areas = usePlace(placeId).data?.areas ?? [];
  if (areas.length === 0) return null;
  const selectedArea = areas.find(({ lat, lng }) => lat === stay.lat && lng === stay.lng);

  function handleSelect(areaId: string | null): void {
    const area = areas.find(({ id }) => id === areaId);
    onChange({ lat: area?.lat ?? null, lng: area?.lng ?? null });
  }

  return (
    <RowGroup>
      <ChoiceField
        label={words.area}
        icon={MapPin}
        options={[UNKNOWN_AREA, ...areas.map(({ id, name }) => ({ value: id, label: name }))]}
        value={selectedArea?.id ?? null}
        onChange={handleSelect}
      />
    </RowGroup>
  );
}
