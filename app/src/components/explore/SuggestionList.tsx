import type { Suggestion, SuggestionResult } from '@daymark/core/places/suggestion';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Footnote } from '@/components/text/Footnote';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { Chip } from '@/components/views/Chip';
import { Icon } from '@/components/views/Icon';
import { Notice } from '@/components/views/Notice';
import { Poster } from '@/components/views/Poster';
import { helpMeChooseWords } from '@/words/explore';
import { spoken } from '@/words/grammar';
import { venueWords } from '@/words/venue';

type Props = { result: SuggestionResult; onOpen: (suggestion: Suggestion) => void };

export function SuggestionList({
  result: { suggestions, criteria, caveat },
  onOpen,
}: Props): ReactNode {
  return (
    <>
      {!!caveat && <Notice message={caveat} />}
      <View aria-live="polite" className="gap-2">
        <SectionHeading>
          {criteria.length > 0
            ? helpMeChooseWords.resultCount(suggestions.length)
            : helpMeChooseWords.fallbackHeading}
        </SectionHeading>
        {criteria.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {criteria.map((label) => (
              <Chip key={label} label={label} tone="accent" />
            ))}
          </View>
        )}
      </View>
      {suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          onPress={() => onOpen(suggestion)}
        />
      ))}
      <Footnote>{venueWords.modelWritten}</Footnote>
    </>
  );
}

type SuggestionCardProps = { suggestion: Suggestion; onPress: () => void };

function SuggestionCard({ suggestion, onPress }: SuggestionCardProps): ReactNode {
  const { name, countryName, reason } = suggestion;
  return (
    <Tappable
      label={spoken(name, countryName, reason)}
      className="overflow-hidden rounded-poster bg-card"
      onPress={onPress}
    >
      <Poster
        place={suggestion}
        title={name}
        subtitle={countryName}
        className="min-h-[190px] sm:min-h-[260px]"
      />
      <View className="flex-row items-center gap-2.5 px-4 py-3.5">
        <Text className="flex-1">{reason}</Text>
        <Icon icon={ChevronRight} tone="secondary" size={16} />
      </View>
    </Tappable>
  );
}
