import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Text } from '@/components/text/Text';
import type { Option } from '@/lib/options';

import type { FieldProps } from './types';

type Props = Omit<FieldProps<string>, 'icon'> & { options: readonly Option<string>[] };

export function SegmentsField({ label, options, value, onChange }: Props): ReactNode {
  const detail = options.find((option) => option.value === value)?.detail;
  return (
    <View className="gap-2 p-2.5">
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      {!!detail && (
        <Text variant="caption" tone="secondary" aria-live="polite" className="text-center">
          {detail}
        </Text>
      )}
    </View>
  );
}
