import type { Place } from '@daymark/core/places/place';
import { monthOf } from '@daymark/core/time/dates';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { type ExploreSearch, useExploreSearch } from '@/components/explore/useExploreSearch';
import { usePhoneDate } from '@/hooks/useNow';
import { usePlanTripTo } from '@/hooks/usePlanTripTo';
import {
  type ExploreFilter,
  type ExploreRow,
  listFilteredRows,
  splitIntoRows,
} from '@/lib/exploreRows';

const NO_FILTER: ExploreFilter = { region: 'all', category: null };

type Explore = {
  rows: ExploreRow[];
  filter: ExploreFilter;
  /** Null while the search box is closed. */
  searchText: string | null;
  /** Null while there is nothing to search for. */
  search: ExploreSearch | null;
  handleFilter: (filter: ExploreFilter) => void;
  handleClearFilter: () => void;
  handleSearchText: (text: string) => void;
  handleToggleSearch: () => void;
  handleOpenGuide: (place: Place) => void;
  handleOpenPlace: (place: Place) => void;
  handleHelpMeChoose: () => void;
  handlePlan: () => void;
};

export function useExplore(): Explore {
  const navigation = useNavigation();
  const planTripTo = usePlanTripTo();
  const month = monthOf(usePhoneDate());
  const [filter, setFilter] = useState(NO_FILTER);
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = searchText?.trim() ?? '';
  const search = useExploreSearch(query);
  const filteredRows = useMemo(() => listFilteredRows(filter, month), [filter, month]);

  const handleOpenGuide = useCallback(
    ({ id }: Place) => navigation.navigate('Destination', { destinationId: id }),
    [navigation],
  );

  return {
    rows: query ? splitIntoRows(search.destinations, month) : filteredRows,
    filter,
    searchText,
    search: query ? search : null,
    handleFilter: setFilter,
    handleClearFilter: () => setFilter(NO_FILTER),
    handleSearchText: setSearchText,
    handleToggleSearch: () => setSearchText(searchText === null ? '' : null),
    handleOpenGuide,
    handleOpenPlace: (place) => (place.guide ? handleOpenGuide(place) : planTripTo(place)),
    handleHelpMeChoose: () => navigation.navigate('HelpMeChoose'),
    handlePlan: () => navigation.navigate('Builder'),
  };
}
