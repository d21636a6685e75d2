import { addDays, type CalendarDate, daysBetween } from '@daymark/core/time/dates';
import { joinDetails } from '@daymark/core/wording/grammar';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { LinkRow } from '@/components/views/Row';
import { useFormat } from '@/hooks/useFormat';
import type { DateRange } from '@/lib/calendar';
import type { Formatter } from '@/lib/format';
import { haptics } from '@/services/haptics';
import { commonWords } from '@/words/common';
import { measureWords } from '@/words/measures';

import { MonthCalendar } from './MonthCalendar';
import type { FieldProps } from './types';

type Props = FieldProps<DateRange | null> & {
  bounds: DateRange;
  maxNights: number;
  initialDate?: CalendarDate;
};

export function DateRangeField(props: Props): ReactNode {
  const { label, icon, value } = props;
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={label}
        icon={icon}
        value={value ? describeRange(value, format) : commonWords.choose}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DateRangeSheet({
  label,
  value,
  bounds,
  maxNights,
  initialDate,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const format = useFormat();
  const [isPickingLast, setIsPickingLast] = useState(false);
  const { pickFirst, pickLast } = measureWords.calendar;
  const summary = value ? describeRange(value, format) : pickFirst;

  // Each tap goes straight to the form, so however the sheet is closed, the dates are kept.
  function handlePick(date: CalendarDate): void {
    const endsTheRange = isPickingLast && value !== null && date >= value.first;
    haptics.select();
    setIsPickingLast(!endsTheRange);
    onChange({ first: endsTheRange ? value.first : date, last: date });
  }

  return (
    <Sheet title={label} subtitle={isPickingLast ? pickLast : summary} onClose={onClose}>
      <MonthCalendar
        bounds={bounds}
        initialDate={initialDate}
        latest={isPickingLast && value ? addDays(value.first, maxNights) : undefined}
        selection={value}
        onPick={handlePick}
      />
      <Button label={commonWords.done} isDisabled={!value} onPress={onClose} />
    </Sheet>
  );
}

function describeRange({ first, last }: DateRange, format: Formatter): string {
  return joinDetails(format.dateRange(first, last), measureWords.nights(daysBetween(first, last)));
}
