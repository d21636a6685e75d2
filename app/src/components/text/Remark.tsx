import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineIcon } from '@/components/views/LineIcon';

import { Text } from './Text';

type Props = { icon: LucideIcon; label: string; text: string | undefined };

export function Remark({ icon, label, text }: Props): ReactNode {
  if (!text) return null;
  return (
    <View className="flex-row gap-2.5">
      <LineIcon textVariant="control" icon={icon} tone="accent" size={18} />
      <View className="flex-1">
        <Text variant="control">{label}</Text>
        <Text variant="caption" tone="secondary" selectable>
          {text}
        </Text>
      </View>
    </View>
  );
}
