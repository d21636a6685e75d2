import { useCallback } from 'react';
import type { View } from 'react-native';
import { AccessibilityInfo } from 'react-native';

/** A ref that moves the screen reader into a dialog when it appears. */
export function useDialogFocus(): (dialog: View | null) => void {
  return useCallback((dialog) => {
    if (dialog) AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  }, []);
}
