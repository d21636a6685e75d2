import type { ClockTime } from '@daymark/core/time/clock';
import { wallClockAt } from '@daymark/core/time/zones';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { settingsAtom } from '@/atoms/settings';
import { Button } from '@/components/buttons/Button';
import { useFormat } from '@/hooks/useFormat';

import type { FieldProps } from './types';

/** The phone's own picker: in place on iOS, and a dialog on Android. */
export function TimePicker({ label, value, onChange }: FieldProps<ClockTime>): ReactNode {
  const format = useFormat();
  const { clock } = useAtomValue(settingsAtom);
  const pickerProps = {
    mode: 'time',
    // A plan's time belongs to no zone, and in UTC every time exists on every date.
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date): void => onChange(wallClockAt(date, 'UTC').time),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
  }
  // On Android, the component would reset an open dialog to `value` on every render.
  return (
    <Button
      label={format.time(value)}
      look="secondary"
      isCompact
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: clock === '24' })}
    />
  );
}
