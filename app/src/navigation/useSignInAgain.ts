import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { hasSessionEndedAtom } from '@/atoms/user';

import { navigatorRef } from './navigator';

/** Opens Sign-in, once, when the server ends a member's session. They may close it and read on. */
export function useSignInAgain(): void {
  const hasEnded = useAtomValue(hasSessionEndedAtom);
  useEffect(() => {
    if (!hasEnded) return undefined;
    const open = (): void => navigatorRef.navigate('SignIn', { reason: 'session-ended' });
    return navigatorRef.isReady() ? open() : navigatorRef.addListener('ready', open);
  }, [hasEnded]);
}
