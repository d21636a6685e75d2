import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { isSheetOpenAtom } from './useSheetStack';

/** Keeps screen readers out of the screens while a sheet covers them. */
export function BehindSheets({ children }: PropsWithChildren): ReactNode {
  return (
    <View collapsable={false} aria-hidden={useAtomValue(isSheetOpenAtom)} className="flex-1">
      {children}
    </View>
  );
}
