import { allowanceOf } from '@daymark/core/accounts/quota';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Meter } from '@/components/views/Meter';
import { Skeleton } from '@/components/views/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import { useQuota } from '@/hooks/useQuota';
import { accountWords } from '@/words/account';

const CARD_HEIGHT = [95];

export function QuotaCard(): ReactNode {
  const format = useFormat();
  const { data: quota, isLoading, error, refetch } = useQuota();
  const words = accountWords.quota;

  if (isLoading) return <Skeleton heights={CARD_HEIGHT} />;
  if (!quota)
    return (
      <ConnectionNotice
        offlineAdvice={words.offlineAdvice}
        error={error}
        onRetry={() => void refetch()}
      />
    );
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading">{words.title}</Text>
        <Text variant="value" tone="accent">
          {words.used(quota.used, allowanceOf(quota))}
        </Text>
      </View>
      <Meter label={words.title} value={quota.used} max={allowanceOf(quota)} />
      <Text variant="caption" tone="secondary">
        {quota.resetsOn
          ? `${words.resets(format.date(quota.resetsOn))} ${words.bonus(quota.bonus)}`
          : words.guest}
      </Text>
    </Card>
  );
}
