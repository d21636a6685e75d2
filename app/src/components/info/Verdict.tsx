import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { type Emblem, IconBadge } from '@/components/views/IconBadge';

type Props = { emblem: Emblem; title: string; detail: string };

/** The answer that a card leads with. */
export function Verdict({ emblem, title, detail }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <IconBadge {...emblem} shape="tile" />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="subtitle" tone="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}
