import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Text } from '@/components/text/Text';
import { useColors } from '@/hooks/useColors';
import { describeError } from '@/services/api/problem';
import { assistantWords } from '@/words/assistant';
import { commonWords } from '@/words/common';

import { Bubble } from './Bubble';
import type { Sender } from './useSendMessage';

type Props = { sender: Sender };

export function UnsentMessage({ sender }: Props): ReactNode {
  const { unsent, isSending, error, retry, takeBack } = sender;
  const colors = useColors();
  if (!unsent) return null;
  return (
    <View className="gap-1">
      <Bubble text={unsent.text} />
      {isSending ? (
        <View className="mt-2 h-9 w-14 items-center justify-center rounded-card rounded-bl-md bg-card">
          <ActivityIndicator aria-label={assistantWords.thinking} color={colors.secondary} />
        </View>
      ) : (
        <View className="max-w-[82%] items-end self-end">
          <Text role="alert" variant="caption" tone="danger" className="text-right">
            {error ? `${assistantWords.notSent} ${describeError(error)}` : assistantWords.notSent}
          </Text>
          <View className="flex-row gap-5">
            <TextButton label={assistantWords.editUnsent} onPress={takeBack} />
            <TextButton label={commonWords.retry} onPress={retry} />
          </View>
        </View>
      )}
    </View>
  );
}
