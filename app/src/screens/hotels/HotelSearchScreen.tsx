import { getTripSearch } from '@daymark/core/hotels/tripSearch';
import { calendarDateSchema } from '@daymark/core/time/dates';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';

import { TopBar } from '@/components/headers/TopBar';
import { parseStayQuery } from '@/components/hotels/hotelQueries';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { useNow, usePhoneDate } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { useExploreAction } from '@/navigation/useExploreAction';
import { hotelSearchWords, hotelWords } from '@/words/hotels';

import { HotelResults, RESULT_SKELETON_HEIGHTS } from './HotelResults';

/** Resolves the route's params to a place, dates and guests. */
export function HotelSearchScreen({
  route: { params = {} },
}: ScreenProps<'HotelSearch'>): ReactNode {
  const now = useNow();
  const exploreAction = useExploreAction();
  const today = usePhoneDate();
  const { trip, isMissing, error, refresh } = useTrip(params.tripId ?? '');
  const checkIn = calendarDateSchema.safeParse(params.checkIn).data;
  const checkOut = calendarDateSchema.safeParse(params.checkOut).data;
  const tripSearch =
    trip && getTripSearch(trip, now, { placeId: params.placeId, checkIn, checkOut });
  const placeId = params.placeId ?? tripSearch?.place.id;
  const isTripLoading = !trip && !isMissing;

  if (placeId && !isTripLoading) {
    const initialQuery = parseStayQuery(tripSearch?.query ?? { in: checkIn, out: checkOut }, today);
    return <HotelResults key={placeId} placeId={placeId} trip={trip} initialQuery={initialQuery} />;
  }
  return (
    <Screen header={<TopBar title={hotelSearchWords.title} />}>
      {isTripLoading ? (
        <>
          <ConnectionNotice
            offlineAdvice={hotelWords.offlineAdvice}
            error={error}
            onRetry={refresh}
          />
          <Skeleton heights={RESULT_SKELETON_HEIGHTS} />
        </>
      ) : (
        <EmptyState {...hotelSearchWords.missing} icon={BedDouble} action={exploreAction} />
      )}
    </Screen>
  );
}
