import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Text } from '@/components/text/Text';
import { searchWeb } from '@/services/links';
import { infoWords } from '@/words/info';

type Props = { message: string; search: string };

/** Says that Daymark has no facts on something, and offers a search of the web. */
export function Unknown({ message, search }: Props): ReactNode {
  return (
    <View className="-mb-2.5 items-start">
      <Text variant="caption" tone="secondary">
        {message}
      </Text>
      <TextButton
        role="link"
        label={infoWords.lookUp}
        icon={Search}
        onPress={() => searchWeb(search)}
      />
    </View>
  );
}
