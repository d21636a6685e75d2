import { wallClockAt } from '@daymark/core/time/zones';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Tappable } from '@/components/buttons/Tappable';
import { PremiumCard } from '@/components/paywall/PremiumCard';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/hooks/useFormat';
import { phoneTimeZone } from '@/lib/settings';
import { useApi } from '@/providers/ServicesProvider';
import { openLink } from '@/services/links';
import { accountWords } from '@/words/account';

/** Only the store that sold a subscription can cancel it. */
const STORE_PAGES: Record<string, string> = {
  'app-store': 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

export function SubscriptionCard(): ReactNode {
  const api = useApi();
  const format = useFormat();
  const { data } = useQuery({
    queryKey: ['subscription'],
    queryFn: () => api.getSubscription({}),
    subscribed: useIsFocused(),
  });
  const words = accountWords.subscription;
  const subscription = data?.subscription;
  const storePage = subscription && STORE_PAGES[subscription.seller];
  // Premium that ends at midnight belongs to the day before.
  const lastDayOf = (endsAt: string): string =>
    format.fullDate(wallClockAt(new Date(Date.parse(endsAt) - 1), phoneTimeZone()).date);

  return (
    <PremiumCard>
      <Text variant="title" tone="onPoster">
        {subscription?.isTrial ? words.trial : words.active}
      </Text>
      {subscription && (
        <Text variant="caption" tone="onPoster">
          {words.term(subscription, lastDayOf(subscription.endsAt))}
        </Text>
      )}
      {!!storePage && (
        <Tappable
          label={words.manage}
          role="link"
          className="mt-2 min-h-11 items-center justify-center rounded-full bg-onPoster/15 px-4"
          onPress={() => openLink(storePage)}
        >
          <Text variant="control" tone="onPoster">
            {words.manage}
          </Text>
        </Tappable>
      )}
    </PremiumCard>
  );
}
