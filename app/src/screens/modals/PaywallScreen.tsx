import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TextButton } from '@/components/buttons/TextButton';
import { TopBar } from '@/components/headers/TopBar';
import { Comparison } from '@/components/paywall/Comparison';
import { PremiumCard } from '@/components/paywall/PremiumCard';
import { LegalLinks } from '@/components/signIn/LegalLinks';
import { Footnote } from '@/components/text/Footnote';
import { Text } from '@/components/text/Text';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { useCloseWhenPassed } from '@/hooks/useCloseWhenPassed';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuota } from '@/hooks/useQuota';
import { leadFor } from '@/lib/gates';
import type { ScreenProps } from '@/navigation/routes';
import { commonWords } from '@/words/common';
import { paywallWords } from '@/words/paywall';

import { type Paywall, usePaywall } from './usePaywall';

const OFFER_HEIGHT = [90];

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  useCloseWhenPassed('premium');
  const paywall = usePaywall();
  const { offer, canRestore, begin } = paywall;
  const reason = route.params?.reason;
  const { title, message } = leadFor(paywallWords.leads, reason);
  return (
    <Screen
      header={
        <TopBar isClose>
          {canRestore && (
            <TextButton label={paywallWords.restore} onPress={() => begin('restore')} />
          )}
        </TopBar>
      }
      isFooterTall
      footer={<Purchase {...paywall} />}
    >
      <PremiumCard>
        <Text variant="largeTitle" tone="onPoster" role="heading" className="pt-1">
          {title}
        </Text>
        <Text tone="onPoster">{message}</Text>
        {reason === 'quota' && <ResetDate />}
      </PremiumCard>
      <Comparison />
      <View>
        {offer && <Footnote>{paywallWords.renewal(offer)}</Footnote>}
        <LegalLinks />
      </View>
    </Screen>
  );
}

function ResetDate(): ReactNode {
  const format = useFormat();
  const resetsOn = useQuota().data?.resetsOn;
  if (!resetsOn) return null;
  return (
    <Text variant="caption" tone="onPoster">
      {paywallWords.orWait(format.date(resetsOn))}
    </Text>
  );
}

function Purchase({ offer, isLoading, busyWith, notice, begin }: Paywall): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <ConnectionNotice offlineAdvice={paywallWords.offlineAdvice} />
      {notice && (
        <Notice
          {...notice}
          action={notice.onRetry && { label: commonWords.retry, onPress: notice.onRetry }}
        />
      )}
      {isLoading && <Skeleton heights={OFFER_HEIGHT} />}
      {offer && (
        <>
          <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
            <Text variant="title">{paywallWords.price(offer)}</Text>
            {offer.trialDays > 0 && (
              <Text variant="subtitle" tone="secondary">
                {paywallWords.trial(offer)}
              </Text>
            )}
          </View>
          <Button
            label={paywallWords.buy(offer)}
            isBusy={busyWith === 'purchase'}
            isDisabled={!isOnline || busyWith === 'restore'}
            onPress={() => begin('purchase')}
          />
        </>
      )}
    </>
  );
}
