import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/views/Icon';

type Props = { isSelected: boolean };

export function RadioMark({ isSelected }: Props): ReactNode {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent bg-accent' : 'border-secondary'}`}
    >
      {isSelected && <Icon icon={Check} tone="onAccent" size={14} />}
    </View>
  );
}
