import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';

type Props = { choices: string[]; onChoose: (choice: string) => void };

export function Choices({ choices, onChoose }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...new Set(choices)].map((choice) => (
        <Tappable
          key={choice}
          label={choice}
          className="min-h-11 min-w-16 max-w-full items-center justify-center rounded-poster border border-accent bg-card px-4 py-2"
          onPress={() => onChoose(choice)}
        >
          <Text variant="control" tone="accent">
            {choice}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
