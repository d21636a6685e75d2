import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILLS = { accent: 'bg-accent', rest: 'bg-rest', meal: 'bg-meal', danger: 'bg-danger' };

export type MeterTone = keyof typeof FILLS;

type Props = { label: string; value: number; max: number; tone?: MeterTone };

export function Meter({ label, value, max, tone = 'accent' }: Props): ReactNode {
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
        className={`h-full rounded-full ${FILLS[tone]}`}
        style={{ width: `${Math.min(1, value / max) * 100}%` }}
      />
    </View>
  );
}
