import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import type { Tone } from '@/lib/theme';

type Props = { icon: LucideIcon; label: string; tone?: Tone };

export function IconLabel({ icon, label, tone = 'secondary' }: Props): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={icon} tone={tone} size={14} />
      </View>
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
