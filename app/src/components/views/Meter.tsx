import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { label: string; value: number; max: number };

export function Meter({ label, value, max }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-1.5 overflow-hidden rounded-full bg-fill"
    >
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${Math.min(1, value / max) * 100}%` }}
      />
    </View>
  );
}
