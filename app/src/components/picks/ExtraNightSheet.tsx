import { addDays } from '@daymark/core/time/dates';
import type { Trip } from '@daymark/core/trips/trip';
import { type ReactNode, useState } from 'react';

import { TripChangeSheet } from '@/components/trips/TripChangeSheet';
import { useFormat } from '@/hooks/useFormat';
import { pickWords } from '@/words/picks';
import { tripsWords } from '@/words/trips';

type Props = { trip: Trip; stopIndex: number; placeName: string; onClose: () => void };

export function ExtraNightSheet({ trip, stopIndex, placeName, onClose }: Props): ReactNode {
  const format = useFormat();
  // Computed once, so that a retry after a lost reply cannot add a second night.
  const [dates] = useState({ startDate: trip.startDate, endDate: addDays(trip.endDate, 1) });
  return (
    <TripChangeSheet
      tripId={trip.id}
      change={{ dates, extendedStopIndex: stopIndex }}
      title={pickWords.unplaced.addNightIn(placeName)}
      subtitle={tripsWords.changeDates.newDates(format.dateRange(dates.startDate, dates.endDate))}
      confirmLabel={pickWords.unplaced.addNight}
      onSaved={onClose}
      onClose={onClose}
    />
  );
}
