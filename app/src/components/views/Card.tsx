import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type Props = PropsWithChildren<{ className?: string }>;

export function Card({ className = '', children }: Props): ReactNode {
  return <View className={`rounded-card bg-card p-3.5 ${className}`}>{children}</View>;
}
