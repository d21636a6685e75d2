import type { Source } from '@daymark/core/places/country';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Text } from '@/components/text/Text';
import { formatMonth } from '@/lib/format';
import { openLink } from '@/services/links';
import { infoWords } from '@/words/info';

type Props = { source: Source };

export function SourceLink({ source }: Props): ReactNode {
  return (
    <View className="-mb-2.5 items-start">
      <Text variant="caption" tone="secondary">
        {infoWords.asOf(formatMonth(source.asOf))}
      </Text>
      <TextButton
        role="link"
        label={source.name}
        icon={ExternalLink}
        onPress={() => openLink(source.url)}
      />
    </View>
  );
}
