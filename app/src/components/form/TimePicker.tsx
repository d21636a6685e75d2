import type { ClockTime } from '@daymark/core/time/clock';
import { wallClockAt } from '@daymark/core/time/zones';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { settingsAtom } from '@/atoms/settings';
import { Button } from '@/components/buttons/Button';
import { useFormat } from '@/hooks/useFormat';

import type { FieldProps } from './types';

/** The phone's own picker: in place on iOS, and a dialog on Android. */
export function TimePicker({ label, value, onChange }: FieldProps<ClockTime>): ReactNode {
  const format = useFormat();
  const { clock } = useAtomValue(settingsAtom);
  const [isOpen, setIsOpen] = useState(false);

  const picker = (
    <DateTimePicker
      mode="time"
      accessibilityLabel={label}
      // A plan's time belongs to no zone, and in UTC every time exists on every date.
      timeZoneName="UTC"
      value={new Date(`2000-01-01T${value}:00Z`)}
      {...(Platform.OS === 'ios' ? { display: 'compact' } : { is24Hour: clock === '24' })}
      onValueChange={(_, picked) => {
        setIsOpen(false);
        onChange(wallClockAt(picked, 'UTC').time);
      }}
      onDismiss={() => setIsOpen(false)}
    />
  );

  if (Platform.OS === 'ios') return picker;
  return (
    <>
      <Button
        label={format.time(value)}
        look="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && picker}
    </>
  );
}
