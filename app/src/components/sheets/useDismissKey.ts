import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back. */
export function useDismissKey(isActive: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
