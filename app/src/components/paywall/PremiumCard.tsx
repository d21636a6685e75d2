import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { gradients } from '@/lib/theme';
import { paywallWords } from '@/words/paywall';

/** Premium's own surface. Its children take the tone `onPoster`. */
export function PremiumCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="gap-1 overflow-hidden rounded-poster p-4">
      <LinearGradient
        colors={gradients.next}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-14 -top-20 h-52 w-52 rounded-full bg-onPoster/5" />
      <View className="absolute -right-4 -top-10 h-32 w-32 rounded-full bg-onPoster/5" />
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Crown} tone="onPoster" size={15} />
        <Text variant="overline" tone="onPoster">
          {paywallWords.title}
        </Text>
      </View>
      {children}
    </View>
  );
}
