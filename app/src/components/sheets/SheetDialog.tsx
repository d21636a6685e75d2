import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenEdges } from '@/hooks/useScreenEdges';

import { useIsTopSheet } from './useSheetStack';

type Props = PropsWithChildren<{
  sheetId: string;
  title: string;
  isTall: boolean | undefined;
  onAppear: (dialog: View | null) => void;
  onClose: () => void;
}>;

/** It outlives its sheet while sliding away, and takes no taps then, so a double tap acts once. */
export function SheetDialog({
  sheetId,
  title,
  isTall,
  onAppear,
  onClose,
  children,
}: Props): ReactNode {
  const { bottom } = useScreenEdges();
  const isTop = useIsTopSheet(sheetId);
  return (
    <View
      ref={onAppear}
      role="dialog"
      aria-modal={isTop}
      aria-label={title}
      aria-hidden={!isTop}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      className={`gap-3 px-4 web:outline-none ${isTall ? 'flex-1' : ''}`}
      style={{ paddingBottom: isTall ? 0 : bottom }}
    >
      {children}
      {!isTop && <View className="absolute inset-0" collapsable={false} />}
    </View>
  );
}
