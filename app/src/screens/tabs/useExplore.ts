import type { Destination } from '@daymark/core/places/destination';
import { monthOf } from '@daymark/core/time/dates';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { usePhoneDate } from '@/hooks/useNow';
import { destinations } from '@/lib/destinations';
import { type ExploreFilter, type ExploreRow, exploreRowsOf } from '@/lib/exploreRows';

const NO_FILTER: ExploreFilter = { region: 'all', category: null };

type Explore = {
  rows: ExploreRow[];
  filter: ExploreFilter;
  handleFilter: (filter: ExploreFilter) => void;
  handleClearFilter: () => void;
  handleOpen: (destination: Destination) => void;
  handlePlan: () => void;
};

export function useExplore(): Explore {
  const navigation = useNavigation();
  const month = monthOf(usePhoneDate());
  const [filter, setFilter] = useState(NO_FILTER);

  const rows = useMemo(() => {
    const shown = destinations.filter(
      ({ region, categories }) =>
        (filter.region === 'all' || region === filter.region) &&
        (!filter.category || categories.includes(filter.category)),
    );
    return exploreRowsOf(shown, month);
  }, [filter, month]);

  return {
    rows,
    filter,
    handleFilter: setFilter,
    handleClearFilter: () => setFilter(NO_FILTER),
    handleOpen: ({ id }) => navigation.navigate('Destination', { destinationId: id }),
    handlePlan: () => navigation.navigate('Builder'),
  };
}
