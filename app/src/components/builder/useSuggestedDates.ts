import type { ReplyOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import { dateSuggestionRequestSchema } from '@daymark/core/trips/request';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useDebounced } from '@/hooks/useDebounced';
import { toTripRequest, type TripDraft } from '@/lib/tripDraft';
import { useApi } from '@/providers/ServicesProvider';

const DEBOUNCE_MS = 200;
const STALE_TIME_MS = 60_000;

export type SuggestedDates = {
  dates: ReplyOf<typeof endpoints.suggestDates> | undefined;
  isLoading: boolean;
  error: unknown;
};

/** The dates that "Pick dates for me" would give the draft. Idle until it has a place and a month. */
export function useSuggestedDates(draft: TripDraft): SuggestedDates {
  const api = useApi();
  const request = toTripRequest(useDebounced(draft, DEBOUNCE_MS));
  const body = dateSuggestionRequestSchema.safeParse(request).data;
  const { data, isLoading, isPaused, error } = useQuery({
    queryKey: ['suggested-dates', body],
    queryFn: body ? () => api.suggestDates({ body }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
  // While the query is disabled or paused offline, `data` belongs to an earlier request.
  return { dates: body && !isPaused ? data : undefined, isLoading, error };
}
