import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Action } from '@/components/buttons/Tappable';
import { commonWords } from '@/words/common';

const TOAST_MS = 6000;

/** Longer than the toast, so that Undo works for as long as it is visible. */
export const UNDO_TIMEOUT_MS = TOAST_MS + 2000;

export type ToastDetails = { action?: Action; isError?: boolean };

export function showSuccessToast(message: string): void {
  show(message, {});
}

export function showUndoToast(message: string, onUndo: () => void): void {
  show(message, { action: { label: commonWords.undo, onPress: onUndo } });
}

export function showErrorToast(message: string): void {
  show(message, { isError: true });
}

export function hideToast(): void {
  Toast.hide();
}

function show(message: string, details: ToastDetails): void {
  Toast.show({ type: 'notice', text1: message, props: details, visibilityTime: TOAST_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
