import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError, problemOf } from '@/services/api/problem';
import { commonWords } from '@/words/common';

import { Notice } from './Notice';

type Props = {
  /** What the traveller can still do, or must wait for. */
  offlineAdvice: string;
  error?: unknown;
  onRetry?: () => void;
};

/** Says that the phone is offline or that a request failed, and otherwise draws nothing. */
export function ConnectionNotice({ offlineAdvice, error, onRetry }: Props): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline)
    return <Notice icon={WifiOff} message={`${commonWords.offline}. ${offlineAdvice}`} />;
  if (!error || problemOf(error).kind === 'offline') return null;
  return (
    <Notice
      isError
      message={describeError(error)}
      action={onRetry && { label: commonWords.retry, onPress: onRetry }}
    />
  );
}
