import { distanceKm } from '@daymark/core/geo/point';
import { type Place, placeSchema } from '@daymark/core/places/place';
import type { RouteArea } from '@daymark/core/places/route';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { destinations } from '@/lib/destinations';
import { matchesSearch } from '@/lib/search';
import { useApi } from '@/providers/ServicesProvider';

const DEBOUNCE_MS = 120;
const MAX_NEAREST_PLACES = 12;

type PlaceSearch = {
  places: Place[];
  area?: RouteArea;
  isSettled: boolean;
  error: unknown;
  retry: () => void;
};

/** The bundled destinations answer at once, and with no network. The server knows everywhere else. */
export function usePlaceSearch(text: string, origin?: Place): PlaceSearch {
  const api = useApi();
  const typed = text.trim();
  const q = useDebounced(typed, DEBOUNCE_MS);
  const { data, error, isFetching, isPaused, refetch } = useQuery({
    queryKey: ['places', q],
    queryFn: q ? () => api.searchPlaces({ query: { q } }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const bundled = useMemo(() => searchBundledPlaces(typed), [typed]);
  const { data: guided } = useQuery({
    queryKey: ['guided-places'],
    queryFn: origin ? () => api.listDestinations({}) : skipToken,
    staleTime: Infinity,
  });
  const suggestions =
    origin && !typed ? listNearestPlaces(origin, guided?.destinations ?? bundled) : bundled;
  const reply = typed && q && !isPaused ? data : undefined;

  return {
    places: reply?.places ?? suggestions,
    area: reply?.area,
    isSettled: q === typed && !isFetching,
    error,
    retry: () => void refetch(),
  };
}

function searchBundledPlaces(query: string): Place[] {
  return destinations
    .filter(({ name, countryName }) => matchesSearch(query, [name, countryName]))
    .map((destination) => placeSchema.parse(destination));
}

function listNearestPlaces(origin: Place, places: Place[]): Place[] {
  return places
    .filter(({ id }) => id !== origin.id)
    .sort((left, right) => distanceKm(origin, left) - distanceKm(origin, right))
    .slice(0, MAX_NEAREST_PLACES);
}
