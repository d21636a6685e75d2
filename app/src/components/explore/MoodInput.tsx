import { MAX_MOOD_LENGTH } from '@daymark/core/places/suggestion';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Input } from '@/components/form/Input';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { commonWords } from '@/words/common';
import { helpMeChooseWords } from '@/words/explore';

const MIN_INPUT_HEIGHT = 68;
const INPUT_STYLE = { paddingVertical: 8, textAlignVertical: 'top' } as const;

type Props = { text: string; onChange: (text: string) => void; onSubmit: () => void };

export function MoodInput({ text, onChange, onSubmit }: Props): ReactNode {
  // The keyboard would cover the results of an earlier visit.
  const [shouldAutoFocus] = useState(text === '');
  const { fontScale } = useWindowDimensions();
  return (
    <Card className="gap-1">
      <Text variant="heading">{helpMeChooseWords.inputLabel}</Text>
      <View className="-mr-1.5 flex-row">
        <View className="flex-1">
          <Input
            label={helpMeChooseWords.inputLabel}
            placeholder={helpMeChooseWords.placeholder}
            value={text}
            autoFocus={shouldAutoFocus}
            multiline
            maxLength={MAX_MOOD_LENGTH}
            enterKeyHint="search"
            submitBehavior="blurAndSubmit"
            // react-native-web reads only this older form of `submitBehavior`.
            blurOnSubmit
            style={[INPUT_STYLE, { minHeight: MIN_INPUT_HEIGHT * fontScale }]}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
          />
        </View>
        {text !== '' && (
          <SmallRoundButton label={commonWords.clearSearch} icon={X} onPress={() => onChange('')} />
        )}
      </View>
      <Button
        label={helpMeChooseWords.submit}
        icon={Sparkles}
        isCompact
        isDisabled={text.trim() === ''}
        onPress={onSubmit}
      />
    </Card>
  );
}
