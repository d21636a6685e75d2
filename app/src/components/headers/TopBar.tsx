import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/buttons/BackButton';
import { Text } from '@/components/text/Text';

type Props = PropsWithChildren<{ title?: string; subtitle?: string; isClose?: boolean }>;

/** Back, a centred title, and its children at the end. */
export function TopBar({ title, subtitle, isClose, children }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <BackButton isClose={isClose} />
      <View className="flex-1">
        {!!title && (
          <Text variant="heading" role="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="small" tone="secondary" numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{children}</View>
    </View>
  );
}
