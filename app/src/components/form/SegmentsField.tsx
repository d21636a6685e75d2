import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import type { Option } from '@/lib/options';

import type { FieldProps } from './types';

type Props = Omit<FieldProps<string>, 'icon'> & { options: readonly Option<string>[] };

export function SegmentsField({ label, options, value, onChange }: Props): ReactNode {
  return (
    <View className="p-2.5">
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}
