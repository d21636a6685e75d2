import type { Place } from '@daymark/core/places/place';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlaceRow } from '@/components/builder/PlaceRow';
import { SectionHeading } from '@/components/text/SectionHeading';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { RowGroup } from '@/components/views/RowGroup';
import { Skeleton } from '@/components/views/Skeleton';
import { exploreWords, helpMeChooseWords } from '@/words/explore';

import type { ExploreSearch } from './useExploreSearch';

const SKELETON_HEIGHTS = [62, 62, 62];

type Props = { search: ExploreSearch; onOpen: (place: Place) => void; onHelpMeChoose: () => void };

/** The search results that have no poster, and the search's loading, empty and error states. */
export function OtherPlaces({ search, onOpen, onHelpMeChoose }: Props): ReactNode {
  const { destinations, otherPlaces, isSettled, error, retry } = search;
  const words = exploreWords.search;
  const isEmpty = destinations.length === 0 && otherPlaces.length === 0 && !error;

  return (
    <View className="gap-3">
      <ConnectionNotice offlineAdvice={words.offlineAdvice} error={error} onRetry={retry} />
      {isEmpty && !isSettled && <Skeleton heights={SKELETON_HEIGHTS} />}
      {isEmpty && isSettled && (
        <EmptyState
          {...words.noMatch}
          icon={SearchX}
          action={{ label: helpMeChooseWords.title, onPress: onHelpMeChoose }}
        />
      )}
      {destinations.length > 0 && otherPlaces.length > 0 && (
        <SectionHeading>{words.elsewhere}</SectionHeading>
      )}
      <RowGroup>
        {otherPlaces.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={() => onOpen(place)} />
        ))}
      </RowGroup>
    </View>
  );
}
