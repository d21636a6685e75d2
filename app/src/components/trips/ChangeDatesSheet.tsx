import { isBookingOutside, isStayOutside, type TripDates } from '@daymark/core/bookings/dates';
import { addDays } from '@daymark/core/time/dates';
import { MAX_NIGHTS } from '@daymark/core/trips/limits';
import type { Trip } from '@daymark/core/trips/trip';
import Calendar from 'lucide-react-native/icons/calendar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/buttons/Button';
import { DateRangeField } from '@/components/form/DateRangeField';
import { Sheet } from '@/components/sheets/Sheet';
import { Footnote } from '@/components/text/Footnote';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { usePhoneDate } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import type { DateRange } from '@/lib/calendar';
import { tripChangeWords } from '@/words/bookings';
import { tripsWords } from '@/words/trips';

import { TripChangeSheet } from './TripChangeSheet';

const SELECTABLE_DAYS_AHEAD = 730;

const words = tripsWords.changeDates;

type Props = { trip: Trip; onClose: () => void };

export function ChangeDatesSheet({ trip, onClose }: Props): ReactNode {
  const format = useFormat();
  const today = usePhoneDate();
  const [range, setRange] = useState<DateRange>({ first: trip.startDate, last: trip.endDate });
  const [isReviewing, setIsReviewing] = useState(false);
  const dates = { startDate: range.first, endDate: range.last };
  const bounds = {
    first: trip.startDate < today ? trip.startDate : today,
    last: addDays(trip.endDate > today ? trip.endDate : today, SELECTABLE_DAYS_AHEAD),
  };

  return (
    <>
      <Sheet title={words.title} subtitle={trip.title} onClose={onClose}>
        <ConnectionNotice offlineAdvice={tripChangeWords.offlineAdvice} />
        <RowGroup>
          <DateRangeField
            label={words.dates}
            icon={Calendar}
            bounds={bounds}
            maxNights={MAX_NIGHTS}
            value={range}
            onChange={(newRange) => newRange && setRange(newRange)}
          />
        </RowGroup>
        <Footnote>{words.explanation}</Footnote>
        <Button
          label={tripChangeWords.reviewTitle}
          isDisabled={dates.startDate === trip.startDate && dates.endDate === trip.endDate}
          onPress={() => setIsReviewing(true)}
        />
      </Sheet>
      {isReviewing && (
        <TripChangeSheet
          tripId={trip.id}
          change={{ dates }}
          subtitle={words.newDates(format.dateRange(range.first, range.last))}
          confirmLabel={words.title}
          onSaved={onClose}
          onClose={() => setIsReviewing(false)}
        >
          <OutsideBookingsNotice tripId={trip.id} dates={dates} />
        </TripChangeSheet>
      )}
    </>
  );
}

function OutsideBookingsNotice({ tripId, dates }: { tripId: string; dates: TripDates }): ReactNode {
  const { trip } = useTrip(tripId);
  if (!trip) return null;
  const outsideCount =
    trip.bookings.filter((booking) => isBookingOutside(booking, dates)).length +
    trip.stays.filter((stay) => isStayOutside(stay, dates)).length;
  return outsideCount > 0 && <Notice icon={TriangleAlert} message={words.outside(outsideCount)} />;
}
