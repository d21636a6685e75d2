import { useEffect, useEffectEvent } from 'react';

export function useDismissKey(isActive: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isActive) return undefined;
    const handleKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') dismiss();
    };
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', handleKey, { capture: true });
    return () => document.removeEventListener('keydown', handleKey, { capture: true });
  }, [isActive]);
}
