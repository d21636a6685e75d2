import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import type { Lead } from '@/lib/gates';

/** A centred title and message, under the picture that is its child. */
export function Welcome({ title, message, children }: PropsWithChildren<Lead>): ReactNode {
  return (
    <View className="items-center gap-1.5 pb-3 pt-2">
      {children}
      <Text variant="largeTitle" role="heading" className="pt-3 text-center">
        {title}
      </Text>
      <Text tone="secondary" className="w-full max-w-xs text-center">
        {message}
      </Text>
    </View>
  );
}
