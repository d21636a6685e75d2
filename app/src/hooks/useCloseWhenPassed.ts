import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { tierAtom } from '@/atoms/user';
import { type Gate, isEnough } from '@/lib/gates';

/** Closes a gate's screen however it was passed: there, by a link, or in another browser tab. */
export function useCloseWhenPassed(needs: Gate['needs']): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPassed = isEnough(useAtomValue(tierAtom), needs);
  useEffect(() => {
    if (isPassed && isFocused) navigation.goBack();
  }, [isPassed, isFocused, navigation]);
}
