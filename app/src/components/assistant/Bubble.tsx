import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { assistantWords } from '@/words/assistant';

type Props = { text: string };

/** What the traveller said. */
export function Bubble({ text }: Props): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={assistantWords.you(text)}
      className="max-w-[82%] self-end rounded-card rounded-br-md bg-accent px-3.5 py-2"
    >
      <Text tone="onAccent" selectable>
        {text}
      </Text>
    </View>
  );
}
