import type { Place } from '@daymark/core/places/place';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/components/text/SectionHeading';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { ResultRow } from '@/components/views/ResultRow';
import { RowGroup } from '@/components/views/RowGroup';
import { Skeleton } from '@/components/views/Skeleton';
import { describeWhere } from '@/lib/format';
import { exploreWords, helpMeChooseWords } from '@/words/explore';
import { dotted } from '@/words/grammar';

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
          <ResultRow
            key={place.id}
            title={place.name}
            detail={dotted(describeWhere(place), place.guide ? words.shortGuide : words.planHere)}
            emblem={
              place.guide ? { icon: BookOpen, tone: 'accent' } : { icon: MapPin, tone: 'travel' }
            }
            onPress={() => onOpen(place)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
