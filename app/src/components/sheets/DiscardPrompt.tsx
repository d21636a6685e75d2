import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { commonWords } from '@/words/common';

type Props = { onKeep: () => void; onDiscard: () => void };

export function DiscardPrompt({ onKeep, onDiscard }: Props): ReactNode {
  const { question, cancel, confirm } = commonWords.discard;
  return (
    <Card className="gap-3">
      <Text variant="heading" role="alert">
        {question}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button label={cancel} look="secondary" isCompact className="grow" onPress={onKeep} />
        <Button label={confirm} look="danger" isCompact className="grow" onPress={onDiscard} />
      </View>
    </Card>
  );
}
