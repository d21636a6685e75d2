import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type Props = PropsWithChildren<{ title: string; subtitle?: string }>;

export function PageTitle({ title, subtitle, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant={isLargeText ? 'title' : 'largeTitle'} role="heading">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="subtitle" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
