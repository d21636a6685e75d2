import type { Destination } from '@daymark/core/places/destination';
import type { Place } from '@daymark/core/places/place';
import { useMemo } from 'react';

import { usePlaceSearch } from '@/components/builder/usePlaceSearch';
import { findDestination } from '@/lib/destinations';
import { searchDestinations } from '@/lib/exploreRows';

export type ExploreSearch = {
  /** The results that are bundled, and so have a poster. */
  destinations: Destination[];
  otherPlaces: Place[];
  isSettled: boolean;
  error: unknown;
  retry: () => void;
};

/** Merges a search of the bundled guides' text with the server's search of every place name. */
export function useExploreSearch(query: string): ExploreSearch {
  const { places, isSettled, error, retry } = usePlaceSearch(query);
  const localMatches = useMemo(() => (query ? searchDestinations(query) : []), [query]);
  const serverMatches = places.flatMap(({ id }) => findDestination(id) ?? []);
  return {
    destinations: [...new Set([...localMatches, ...serverMatches])],
    otherPlaces: places.filter(({ id }) => !findDestination(id)),
    isSettled,
    error,
    retry,
  };
}
