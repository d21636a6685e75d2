import { useStore } from 'jotai';
import { useCallback } from 'react';

import { tierAtom } from '@/atoms/user';
import { type Gate, isEnough } from '@/lib/gates';
import { isInStack, navigatorRef, whenClosed } from '@/navigation/navigator';

/**
 * Gives a function that resolves to whether the traveller may go on, after Sign-in or Paywall if
 * need be. An open sheet steps aside meanwhile, so keep what was typed in the sheet's owner.
 */
export function useGate(): (gate: Gate) => Promise<boolean> {
  const state = useStore();
  return useCallback(
    async ({ needs, reason }) => {
      if (isEnough(state.get(tierAtom), needs)) return true;
      const screen = needs === 'premium' ? 'Paywall' : 'SignIn';
      // After a double tap, only the first goes on.
      if (isInStack(screen)) return false;
      navigatorRef.navigate(screen, { reason });
      await whenClosed(screen);
      return isEnough(state.get(tierAtom), needs);
    },
    [state],
  );
}
