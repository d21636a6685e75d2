import { useScrollToTop } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { ExploreFilters } from '@/components/explore/ExploreFilters';
import { HelpMeChooseCard } from '@/components/explore/HelpMeChooseCard';
import { OtherPlaces } from '@/components/explore/OtherPlaces';
import { PosterRow } from '@/components/explore/PosterRow';
import { SearchBox } from '@/components/form/SearchBox';
import { PageTitle } from '@/components/headers/PageTitle';
import { CurrentTripCard } from '@/components/trips/CurrentTripCard';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen, useContentStyle } from '@/components/views/Screen';
import type { ExploreRow } from '@/lib/exploreRows';
import { exploreWords } from '@/words/explore';
import { tripsWords } from '@/words/trips';

import { useExplore } from './useExplore';

const INITIAL_ROW_COUNT = 4;
const ROWS_PER_BATCH = 3;
/** In screen heights. A poster loads only when its row is mounted. */
const WINDOW_SIZE = 5;

export function ExploreScreen(): ReactNode {
  const explore = useExplore();
  const { rows, filter, searchText, search } = explore;
  const contentStyle = useContentStyle();
  const list = useRef<FlatList<ExploreRow>>(null);
  useScrollToTop(list);
  const isSearchOpen = searchText !== null;
  const { noMatch } = exploreWords;

  const header = (
    <View className={`gap-2 ${search ? '' : '-mb-2'}`}>
      <View className="pb-1">
        <PageTitle title={exploreWords.title} subtitle={exploreWords.subtitle}>
          <RoundButton
            label={isSearchOpen ? exploreWords.search.close : exploreWords.search.open}
            icon={isSearchOpen ? X : Search}
            onPress={explore.handleToggleSearch}
          />
          <RoundButton
            label={tripsWords.newTrip}
            icon={Plus}
            isPrimary
            onPress={explore.handlePlan}
          />
        </PageTitle>
      </View>
      {isSearchOpen ? (
        <SearchBox
          label={exploreWords.search.label}
          value={searchText}
          autoFocus
          onChange={explore.handleSearchText}
        />
      ) : (
        <>
          <CurrentTripCard />
          <HelpMeChooseCard onPress={explore.handleHelpMeChoose} />
        </>
      )}
      {!search && <ExploreFilters filter={filter} onChange={explore.handleFilter} />}
    </View>
  );

  return (
    <Screen hasOwnScroll>
      <FlatList
        ref={list}
        data={rows}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListEmptyComponent={
          search ? null : (
            <EmptyState
              {...noMatch}
              icon={Compass}
              action={{ label: noMatch.action, onPress: explore.handleClearFilter }}
            />
          )
        }
        ListFooterComponent={
          search && (
            <OtherPlaces
              search={search}
              onOpen={explore.handleOpenPlace}
              onHelpMeChoose={explore.handleHelpMeChoose}
            />
          )
        }
        renderItem={({ item }) => <PosterRow row={item} onOpen={explore.handleOpenGuide} />}
      />
    </Screen>
  );
}
