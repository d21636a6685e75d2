import { useScrollToTop } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { ExploreFilters } from '@/components/explore/ExploreFilters';
import { PosterRow } from '@/components/explore/PosterRow';
import { PageTitle } from '@/components/headers/PageTitle';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen, useContentStyle } from '@/components/views/Screen';
import type { ExploreRow } from '@/lib/exploreRows';
import { exploreWords } from '@/words/explore';
import { tripsWords } from '@/words/trips';

import { useExplore } from './useExplore';

const FIRST_ROWS = 5;

export function ExploreScreen(): ReactNode {
  const { rows, filter, handleFilter, handleClearFilter, handleOpen, handlePlan } = useExplore();
  const contentStyle = useContentStyle();
  const list = useRef<FlatList<ExploreRow>>(null);
  useScrollToTop(list);
  const { noMatch } = exploreWords;

  return (
    <Screen hasOwnScroll>
      <FlatList
        ref={list}
        data={rows}
        initialNumToRender={FIRST_ROWS}
        windowSize={FIRST_ROWS}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View className="-mb-2 gap-2">
            <PageTitle title={exploreWords.title} subtitle={exploreWords.subtitle}>
              <RoundButton label={tripsWords.newTrip} icon={Plus} isPrimary onPress={handlePlan} />
            </PageTitle>
            <ExploreFilters filter={filter} onChange={handleFilter} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            {...noMatch}
            icon={Compass}
            action={{ label: noMatch.action, onPress: handleClearFilter }}
          />
        }
        renderItem={({ item }) => <PosterRow row={item} onOpen={handleOpen} />}
      />
    </Screen>
  );
}
