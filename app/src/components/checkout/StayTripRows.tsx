import { distanceKm } from '@daymark/core/geo/point';
import type { BookedStay } from '@daymark/core/hotels/checkout';
import { everyItem } from '@daymark/core/plan/day';
import type { Trip } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';
import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Luggage from 'lucide-react-native/icons/luggage';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';

import { tripListAtom } from '@/atoms/trips';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { TripChangeSheet } from '@/components/trips/TripChangeSheet';
import { LinkRow, Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { useTrip } from '@/hooks/useTrip';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { showErrorToast } from '@/services/toasts';
import { stayWords } from '@/words/checkout';

import { useCacheStay } from './useBookedStays';

const MAX_STOP_DISTANCE_KM = 40;
const words = stayWords.trip;
/** An empty change refits the plan to the stays that the trip already has. */
const REFIT_CHANGE = {};

type Props = { stay: BookedStay };

/** Links a confirmed stay to a trip, and offers to re-anchor that trip's days on it. */
export function StayTripRows({ stay }: Props): ReactNode {
  const api = useApi();
  const format = useFormat();
  const cacheStay = useCacheStay();
  const trips = useAtomValue(tripListAtom);
  const { trip } = useTrip(stay.tripId ?? '');
  const [openSheet, setOpenSheet] = useState<'link' | 'reanchor'>();
  const linkMutation = useMutation({
    mutationFn: (tripId: string | null) =>
      api.linkStay({ params: { id: stay.id }, body: { tripId } }),
    onSuccess: cacheStay,
    onError: (error) => showErrorToast(describeError(error)),
  });
  if (trips.length === 0) return null;

  const isAnchored = trip && everyItem(trip).some(({ servesId }) => servesId === stay.id);
  const canReanchor = trip?.status === 'ready' && !isAnchored && matchesTrip(stay, trip);
  const tripOptions = trips.map((option) => ({
    value: option.id,
    label: option.title,
    detail: joinDetails(
      format.dateRange(option.startDate, option.endDate),
      !matchesTrip(stay, option) && words.mismatch,
    ),
  }));
  const handleClose = (): void => setOpenSheet(undefined);

  return (
    <>
      <RowGroup>
        <LinkRow
          icon={Luggage}
          label={stay.tripId ? words.label : words.choose}
          value={trips.find(({ id }) => id === stay.tripId)?.title}
          onPress={() => setOpenSheet('link')}
        />
        {canReanchor && (
          <LinkRow
            icon={Route}
            label={words.reanchor}
            detail={words.reanchorDetail}
            onPress={() => setOpenSheet('reanchor')}
          />
        )}
        {isAnchored && <Row icon={CircleCheck} label={words.reanchored} />}
      </RowGroup>
      {openSheet === 'link' && (
        <ChoiceSheet
          title={words.choose}
          options={[...tripOptions, { value: null, label: words.none }]}
          value={stay.tripId}
          onChoose={(tripId) => linkMutation.mutate(tripId)}
          onClose={handleClose}
        />
      )}
      {openSheet === 'reanchor' && trip && (
        <TripChangeSheet
          tripId={trip.id}
          change={REFIT_CHANGE}
          title={words.reanchorTitle}
          subtitle={stay.hotelName}
          confirmLabel={words.apply}
          onSaved={handleClose}
          onClose={handleClose}
        />
      )}
    </>
  );
}

function matchesTrip(
  { checkIn, checkOut, hotel }: BookedStay,
  { startDate, endDate, places }: Trip,
): boolean {
  const isNearStop = places.some((place) => distanceKm(hotel, place) <= MAX_STOP_DISTANCE_KM);
  return isNearStop && checkIn < endDate && startDate < checkOut;
}
