import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useMemo } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { Strip } from '@/components/views/Strip';
import { useNow } from '@/hooks/useNow';
import { suggestionsFor } from '@/lib/suggestions';
import { assistantWords } from '@/words/assistant';

import type { Chat } from './chat';

type Props = { chat: Chat };

export function Suggestions({ chat: { trip, onSend, onOpen } }: Props): ReactNode {
  const now = useNow();
  const suggestions = useMemo(() => suggestionsFor(trip, now), [trip, now]);
  return (
    <Strip>
      {suggestions.map((text) => (
        <FilterChip
          key={text}
          role="button"
          label={text}
          isSelected={false}
          onPress={() => onSend(text)}
        />
      ))}
      <FilterChip
        role="button"
        label={assistantWords.opens.picker}
        icon={Star}
        isSelected={false}
        onPress={() => onOpen('picker')}
      />
    </Strip>
  );
}
