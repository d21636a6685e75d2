import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/lib/theme';
import { commonWords } from '@/words/common';

const FAINTEST = 0.45;

type Props = { heights: number[] };

/** Blocks where content will be. Reanimated stills the pulse when the phone asks for reduced motion. */
export function Skeleton({ heights }: Props): ReactNode {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(FAINTEST, { duration: motion.pulseMs }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label={commonWords.loading} style={pulse}>
      <View className="gap-3">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-fill" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
