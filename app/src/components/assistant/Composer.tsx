import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@daymark/core/chat/message';
import { useAtom } from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { chatDraftAtomOf } from '@/atoms/chat';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Input } from '@/components/form/Input';
import { Text } from '@/components/text/Text';
import { assistantWords } from '@/words/assistant';

import { sendOnEnter } from './sendOnEnter';

const INPUT_STYLE = { maxHeight: 132, paddingTop: 12, paddingBottom: 12 };

type Props = { tripId: string; onSend: (text: string) => void };

export function Composer({ tripId, onSend }: Props): ReactNode {
  const words = assistantWords.composer;
  const [draft, setDraft] = useAtom(chatDraftAtomOf(tripId));
  const [refusal, setRefusal] = useState<string>();
  const excess = draft.trim().length - MAX_MESSAGE_LENGTH;
  const fault = excess > 0 ? words.tooLong(excess) : refusal;

  function handleChange(text: string): void {
    setRefusal(undefined);
    setDraft(text);
  }

  function handleSend(): void {
    const { data: text, error } = messageTextSchema.safeParse(draft);
    setRefusal(error?.issues[0]?.message);
    if (text) onSend(text);
  }

  return (
    <View className="gap-1">
      {fault && (
        <Text role="alert" variant="caption" tone="danger" className="px-4">
          {fault}
        </Text>
      )}
      <View className="flex-row items-end gap-2.5">
        <View className="flex-1 rounded-poster border border-transparent bg-card px-4 web:focus-within:border-accent">
          <Input
            {...sendOnEnter(handleSend)}
            label={words.label}
            placeholder={words.placeholder}
            value={draft}
            multiline
            enterKeyHint="send"
            className="web:[field-sizing:content]"
            style={INPUT_STYLE}
            onChangeText={handleChange}
          />
        </View>
        <RoundButton label={words.send} icon={ArrowUp} isPrimary onPress={handleSend} />
      </View>
    </View>
  );
}
