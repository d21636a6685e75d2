import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/lib/theme';

/** The safe area, with a margin above and below where the device needs none. */
export function useScreenEdges(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return {
    ...insets,
    top: Math.max(insets.top, layout.margin),
    bottom: Math.max(insets.bottom, layout.margin),
  };
}
