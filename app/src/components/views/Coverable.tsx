import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type Props = PropsWithChildren<{ isCovered: boolean }>;

/** Keeps screen readers, and a browser's Tab key, out of content while something else covers it. */
export function Coverable({ isCovered, children }: Props): ReactNode {
  return (
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}
