import type { ShareLink } from '@daymark/core/sharing/shareLink';
import { wallClockAt } from '@daymark/core/time/zones';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CopyButton } from '@/components/buttons/CopyButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/hooks/useFormat';
import { phoneTimeZone } from '@/lib/settings';
import { shareWords } from '@/words/sharing';

type Props = { link: ShareLink; onRevoke: () => void };

export function ShareLinkCard({ link, onRevoke }: Props): ReactNode {
  const format = useFormat();
  const createdDate = format.date(wallClockAt(link.createdAt, phoneTimeZone()).date);
  return (
    <View className="rounded-card bg-card px-3.5 pt-3">
      <Text variant="rowTitle" numberOfLines={2}>
        {link.title}
      </Text>
      <Text variant="caption" tone="secondary">
        {joinDetails(shareWords.targetTypes[link.targetType], shareWords.createdOn(createdDate))}
      </Text>
      <View className="mt-2 rounded-xl bg-fill px-3 py-2">
        <Text variant="caption" selectable numberOfLines={1}>
          {link.url}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 py-0.5">
        <CopyButton text={link.url} />
        <Tappable
          label={shareWords.revokeNamed(link.title)}
          className="min-h-11 justify-center"
          onPress={onRevoke}
        >
          <Text variant="control" tone="danger">
            {shareWords.revoke}
          </Text>
        </Tappable>
      </View>
    </View>
  );
}
