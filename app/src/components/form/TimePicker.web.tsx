import { type ClockTime, toClockTime, toMinutes } from '@daymark/core/time/clock';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { settingsAtom } from '@/atoms/settings';
import { Text } from '@/components/text/Text';
import { typography } from '@/lib/theme';
import { measureWords } from '@/words/measures';

import type { FieldProps } from './types';

const HALF_DAY = 12;

const twoDigits = (length: number): string[] =>
  Array.from({ length }, (_, number) => String(number).padStart(2, '0'));

const MINUTES = twoDigits(60);
const HOURS = {
  '24': twoDigits(24),
  '12': Array.from({ length: HALF_DAY }, (_, hour) => String(hour || HALF_DAY)),
};

/** A browser's own time input ignores the clock that the traveller chose, so this is made of selects. */
export function TimePicker({ label, value, onChange }: FieldProps<ClockTime>): ReactNode {
  const { clock } = useAtomValue(settingsAtom);
  const [hour, minute] = [Math.floor(toMinutes(value) / 60), toMinutes(value) % 60];
  const shownHour = hour % HOURS[clock].length;
  const words = measureWords.timeParts;
  const handleChange = (hours: number, minutes: number): void =>
    onChange(toClockTime(hours * 60 + minutes));

  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-1 py-1">
      <Part
        label={words.hour}
        names={HOURS[clock]}
        index={shownHour}
        onChange={(next) => handleChange(hour - shownHour + next, minute)}
      />
      <Text variant="heading" aria-hidden>
        :
      </Text>
      <Part
        label={words.minute}
        names={MINUTES}
        index={minute}
        onChange={(next) => handleChange(hour, next)}
      />
      {clock === '12' && (
        <Part
          label={words.period}
          names={[measureWords.am, measureWords.pm]}
          index={Math.floor(hour / HALF_DAY)}
          onChange={(half) => handleChange(half * HALF_DAY + shownHour, minute)}
        />
      )}
    </View>
  );
}

type PartProps = {
  label: string;
  names: string[];
  index: number;
  onChange: (index: number) => void;
};

function Part({ label, names, index, onChange }: PartProps): ReactNode {
  const { fontFamily, fontSize } = typography.heading;
  return (
    <select
      aria-label={label}
      value={index}
      className="min-h-11 min-w-11 cursor-pointer appearance-none rounded-xl bg-fill px-2.5 text-center text-label"
      style={{ fontFamily, fontSize }}
      onChange={({ target }) => onChange(target.selectedIndex)}
    >
      {names.map((name, each) => (
        <option key={name} value={each}>
          {name}
        </option>
      ))}
    </select>
  );
}
