import type { Phrasebook, PhraseId } from '@daymark/core/places/country';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { infoWords } from '@/words/info';

const ESSENTIALS: PhraseId[] = ['hello', 'please', 'thank-you', 'speak-english', 'bill', 'help'];

type Props = { phrasebook: Phrasebook };

export function PhraseCard({ phrasebook: { language, phrases } }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Card className="gap-2.5">
      <Text variant="overline" tone="secondary">
        {language}
      </Text>
      {phrases
        .filter(({ id }) => showsAll || ESSENTIALS.includes(id))
        .map(({ id, english, local, sounds }) => (
          <View key={id} accessible className={isLargeText ? '' : 'flex-row gap-3'}>
            <Text variant="subtitle" tone="secondary" className={isLargeText ? '' : 'w-[38%]'}>
              {english}
            </Text>
            <View className={isLargeText ? '' : 'flex-1'}>
              <Text variant="rowTitle" selectable>
                {local}
              </Text>
              <Text variant="caption" tone="secondary">
                {sounds}
              </Text>
            </View>
          </View>
        ))}
      {!showsAll && (
        <TextButton
          label={infoWords.phrases.all(phrases.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
