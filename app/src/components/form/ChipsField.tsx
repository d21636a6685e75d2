import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FilterChip } from '@/components/buttons/FilterChip';
import type { Option } from '@/lib/options';
import { haptics } from '@/services/haptics';

import type { FieldProps } from './types';

type Props = Omit<FieldProps<string[]>, 'icon'> & { options: readonly Option<string>[] };

/** A multi-select with one chip for each option. */
export function ChipsField({ label, options, value, onChange }: Props): ReactNode {
  function handleToggle(toggled: string): void {
    haptics.select();
    onChange(
      value.includes(toggled) ? value.filter((each) => each !== toggled) : [...value, toggled],
    );
  }

  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2 px-3 py-2">
      {options.map((option) => (
        <FilterChip
          key={option.value}
          label={option.label}
          isSelected={value.includes(option.value)}
          onPress={() => handleToggle(option.value)}
        />
      ))}
    </View>
  );
}
