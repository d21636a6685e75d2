import type { CalendarDate } from '@daymark/core/time/dates';
import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { LinkRow } from '@/components/views/Row';
import { useFormat } from '@/hooks/useFormat';
import type { DateRange } from '@/lib/calendar';
import { commonWords } from '@/words/common';

import { MonthCalendar } from './MonthCalendar';
import type { FieldProps } from './types';

type Props = FieldProps<CalendarDate | null> & { bounds: DateRange; initialDate?: CalendarDate };

export function DateField({ label, icon, value, bounds, initialDate, onChange }: Props): ReactNode {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <LinkRow
        label={label}
        icon={icon}
        value={value ? format.dateWithWeekday(value) : commonWords.choose}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            bounds={bounds}
            initialDate={initialDate}
            selection={value ? { first: value, last: value } : null}
            onPick={handlePick}
          />
        </Sheet>
      )}
    </>
  );
}
