import type { ReplyOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import { type StayQuery, stayQuerySchema } from '@daymark/core/hotels/criteria';
import type { Hotel } from '@daymark/core/hotels/hotel';
import type { StaySelection } from '@daymark/core/hotels/rooms';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

/** The prefix of the query keys for search results and for a hotel's rooms. */
export const AVAILABILITY_KEY = 'hotel-availability';
export const PRICE_STALE_MS = 60_000;

const DEFAULT_DAYS_AHEAD = 14;
const DEFAULT_NIGHT_COUNT = 3;

export type QuoteReply = ReplyOf<typeof endpoints.quoteStay>;

export function useHotel(hotelId: string): UseQueryResult<Hotel> {
  const api = useApi();
  return useQuery({
    queryKey: ['hotel', hotelId],
    queryFn: () => api.getHotel({ params: { id: hotelId } }),
    staleTime: Infinity,
  });
}

/** Never refetches in the background, so that a price cannot change on screen without a notice. */
export function useQuote(selection: StaySelection | undefined): UseQueryResult<QuoteReply> {
  const api = useApi();
  return useQuery({
    queryKey: ['stay-quote', selection],
    queryFn: selection ? () => api.quoteStay({ body: selection }) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Parses route params, which can come from a link. Falls back to a short stay for two if they are missing or invalid. */
export function parseStayQuery(params: unknown, today: CalendarDate): StayQuery {
  const checkIn = addDays(today, DEFAULT_DAYS_AHEAD);
  return (
    stayQuerySchema.safeParse(params).data ??
    stayQuerySchema.parse({ in: checkIn, out: addDays(checkIn, DEFAULT_NIGHT_COUNT) })
  );
}
