import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { LineIcon } from '@/components/views/LineIcon';
import type { Tone } from '@/lib/theme';

type Props = { icon: LucideIcon; label: string; tone?: Tone };

export function IconLabel({ icon, label, tone = 'secondary' }: Props): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <LineIcon textVariant="caption" icon={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
