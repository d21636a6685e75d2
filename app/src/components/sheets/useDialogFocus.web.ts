import { useEffect, useState } from 'react';
import type { View } from 'react-native';

/** A ref that moves the keyboard's focus into a dialog, which gives it back on closing. */
export function useDialogFocus(): (dialog: View | null) => void {
  const [opener] = useState(() => document.activeElement);

  useEffect(() => () => void requestAnimationFrame(() => focus(opener)), [opener]);

  return focus;
}

function focus(element: unknown): void {
  // Scrolling to a sheet that is still sliding in would shift the whole page.
  if (element instanceof HTMLElement) element.focus({ preventScroll: true });
}
