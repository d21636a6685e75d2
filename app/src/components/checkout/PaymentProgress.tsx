import { type BookedStay, PAYMENT_RETURN_PATH } from '@daymark/core/hotels/checkout';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { useColors } from '@/hooks/useColors';
import { getReturnUrl, openAuthBrowser } from '@/services/authBrowser';
import { showErrorToast } from '@/services/toasts';
import { checkoutWords, stayWords } from '@/words/checkout';
import { commonWords } from '@/words/common';

const { challenge, confirming, delayed } = checkoutWords;

type Props = {
  challengeUrl: string | undefined;
  pendingStay: BookedStay | undefined;
  error: unknown;
  onRefresh: () => void;
  onAbandon: () => void;
  onOpenStay: (stay: BookedStay) => void;
};

export function PaymentProgress({
  challengeUrl,
  pendingStay,
  error,
  onRefresh,
  onAbandon,
  onOpenStay,
}: Props): ReactNode {
  const colors = useColors();
  const progress = pendingStay ? delayed : confirming;

  // Opened by a tap, because a browser blocks a popup that follows a network request.
  function handleVerify(url: string): void {
    openAuthBrowser(url, getReturnUrl(PAYMENT_RETURN_PATH)).then(onRefresh, () =>
      showErrorToast(commonWords.notOpened),
    );
  }

  return (
    <>
      <ConnectionNotice offlineAdvice={progress.offlineAdvice} error={error} onRetry={onRefresh} />
      <View aria-live="polite" className="my-auto">
        {challengeUrl ? (
          <>
            <EmptyState
              {...challenge}
              icon={ShieldCheck}
              action={{ label: challenge.action, onPress: () => handleVerify(challengeUrl) }}
            />
            <TextButton label={challenge.cancel} onPress={onAbandon} />
          </>
        ) : (
          <>
            <EmptyState
              {...progress}
              icon={ConciergeBell}
              action={
                pendingStay && {
                  label: stayWords.confirmation.view,
                  onPress: () => onOpenStay(pendingStay),
                }
              }
            />
            <ActivityIndicator aria-label={confirming.title} size="large" color={colors.accent} />
          </>
        )}
      </View>
    </>
  );
}
