import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** Runs down whatever height is left. iOS cannot dot one side of a border, so it is drawn. */
export function DottedLine(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden className="w-0.5 flex-1">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={1}
          y1={3}
          x2={1}
          y2="100%"
          stroke={colors.separator}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 5"
        />
      </Svg>
    </View>
  );
}
