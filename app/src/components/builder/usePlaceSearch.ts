import { type Place, placeSchema } from '@daymark/core/places/place';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { destinations } from '@/lib/destinations';
import { matchesSearch } from '@/lib/search';
import { useApi } from '@/providers/ServicesProvider';

const TYPING_PAUSE_MS = 120;

type PlaceSearch = { places: Place[]; isSettled: boolean; error: unknown; retry: () => void };

/** The bundled destinations answer at once, and with no network. The server knows everywhere else. */
export function usePlaceSearch(text: string): PlaceSearch {
  const api = useApi();
  const typed = text.trim();
  const q = useDebounced(typed, TYPING_PAUSE_MS);
  const { data, error, isFetching, isPaused, refetch } = useQuery({
    queryKey: ['places', q],
    queryFn: q ? () => api.searchPlaces({ query: { q } }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const bundled = useMemo(
    () =>
      destinations
        .filter(({ name, countryName }) => matchesSearch(typed, [name, countryName]))
        .map((destination) => placeSchema.parse(destination)),
    [typed],
  );

  return {
    places: typed && q && data && !isPaused ? data.places : bundled,
    isSettled: q === typed && !isFetching,
    error,
    retry: () => void refetch(),
  };
}
