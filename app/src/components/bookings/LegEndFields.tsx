import type { ClockTime } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';
import { getZoneCity } from '@daymark/core/time/zones';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { PlaceSearchSheet } from '@/components/builder/PlaceSearchSheet';
import { DateField } from '@/components/form/DateField';
import { TimeField } from '@/components/form/TimeField';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import type { LegEndValues, LegValues } from '@/lib/bookingForm';
import { type LegSide, PARSED_FIELDS, updateLegEnd } from '@/lib/bookingFormValues';
import type { DateRange } from '@/lib/calendar';
import { bookingFormWords } from '@/words/bookings';
import { commonWords } from '@/words/common';

import { ReviewedField } from './ReviewedField';
import { TerminalSearchSheet } from './TerminalSearchSheet';

const INITIAL_PICKER_TIME: ClockTime = '09:00';

export type CalendarOptions = { bounds: DateRange; initialDate: CalendarDate };

type Props = {
  leg: LegValues;
  side: LegSide;
  errors: FieldErrors<LegEndValues> | undefined;
  calendar: CalendarOptions;
  onChange: (leg: LegValues) => void;
};

export function LegEndFields({ leg, side, errors, calendar, onChange }: Props): ReactNode {
  const [openSearch, setOpenSearch] = useState<'terminal' | 'timeZone' | null>(null);
  const words = bookingFormWords[side];
  const { name, code, date, time, timeZone } = leg[side];

  const isDoubtful = (key: keyof (typeof PARSED_FIELDS)[LegSide]): boolean =>
    leg.doubtfulFields.includes(PARSED_FIELDS[side][key]);
  const handleChange = (changes: Partial<LegEndValues>): void =>
    onChange(updateLegEnd(leg, side, changes));

  return (
    <>
      <RowGroup>
        <ReviewedField error={errors?.name} isDoubtful={isDoubtful('name') || isDoubtful('code')}>
          <LinkRow
            label={words.name}
            icon={side === 'departure' ? CircleDot : MapPin}
            value={(code ? `${name} (${code})` : name) || commonWords.choose}
            onPress={() => setOpenSearch('terminal')}
          />
        </ReviewedField>
        <ReviewedField error={errors?.date}>
          <DateField
            {...calendar}
            label={words.date}
            icon={Calendar}
            value={date}
            onChange={(newDate) => handleChange({ date: newDate })}
          />
        </ReviewedField>
        <ReviewedField error={errors?.time} isDoubtful={isDoubtful('time')}>
          {time ? (
            <TimeField
              label={words.time}
              icon={Clock}
              value={time}
              onChange={(newTime) => handleChange({ time: newTime })}
            />
          ) : (
            <LinkRow
              label={words.time}
              icon={Clock}
              value={commonWords.choose}
              onPress={() => handleChange({ time: leg.departure.time ?? INITIAL_PICKER_TIME })}
            />
          )}
        </ReviewedField>
        {name !== '' && (
          <ReviewedField error={errors?.timeZone} isDoubtful={isDoubtful('timeZone')}>
            <LinkRow
              label={bookingFormWords.timeZone}
              icon={Globe}
              value={
                timeZone ? bookingFormWords.localTime(getZoneCity(timeZone)) : commonWords.choose
              }
              onPress={() => setOpenSearch('timeZone')}
            />
          </ReviewedField>
        )}
      </RowGroup>
      {openSearch === 'terminal' && (
        <TerminalSearchSheet
          title={words.name}
          type={leg.type}
          onSelect={handleChange}
          onClose={() => setOpenSearch(null)}
        />
      )}
      {openSearch === 'timeZone' && (
        <PlaceSearchSheet
          title={bookingFormWords.timeZoneSearch}
          onChoose={(place) => handleChange({ timeZone: place.timeZone })}
          onClose={() => setOpenSearch(null)}
        />
      )}
    </>
  );
}
