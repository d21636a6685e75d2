import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { helpMeChooseWords } from '@/words/explore';

type Props = { onPress: () => void };

export function HelpMeChooseCard({ onPress }: Props): ReactNode {
  return (
    <Tappable
      label={helpMeChooseWords.title}
      className="flex-row items-center gap-3 rounded-card bg-card px-3.5 py-3"
      onPress={onPress}
    >
      <Icon icon={Sparkles} tone="accent" size={24} />
      <View className="flex-1">
        <Text variant="heading">{helpMeChooseWords.title}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {helpMeChooseWords.placeholder}
        </Text>
      </View>
    </Tappable>
  );
}
