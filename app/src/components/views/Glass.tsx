import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/lib/theme';

const PILL = { borderRadius: 999 };

/** A floating pill: Liquid Glass where the phone has it, and a raised surface elsewhere. */
export function Glass({ children }: PropsWithChildren): ReactNode {
  // Some iOS 26 builds report Liquid Glass but lack its API.
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable())
    return (
      <GlassView isInteractive style={PILL}>
        {children}
      </GlassView>
    );
  return (
    <View className="rounded-full bg-raised" style={shadows.control}>
      {children}
    </View>
  );
}
