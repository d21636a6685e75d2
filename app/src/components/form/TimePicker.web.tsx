import type { ClockTime } from '@daymark/core/time/clock';
import { type ReactNode, useState } from 'react';

import { typography } from '@/lib/theme';

import type { FieldProps } from './types';

export function TimePicker({ label, value, onChange }: FieldProps<ClockTime>): ReactNode {
  // The browser reports no value while a time is half typed.
  const [isIncomplete, setIsIncomplete] = useState(false);
  const { fontFamily, fontSize } = typography.heading;
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={isIncomplete ? '' : value}
      className="min-h-11 bg-transparent text-accent"
      style={{ fontFamily, fontSize }}
      onBlur={() => setIsIncomplete(false)}
      onChange={({ target }) => {
        setIsIncomplete(target.value === '');
        if (target.value) onChange(target.value);
      }}
    />
  );
}
