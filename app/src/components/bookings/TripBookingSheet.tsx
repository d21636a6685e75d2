import { datesToCover } from '@daymark/core/bookings/dates';
import type { TripChange } from '@daymark/core/bookings/tripChange';
import { everyDay } from '@daymark/core/plan/day';
import type { TripDetail } from '@daymark/core/trips/trip';
import { type ReactNode, useState } from 'react';

import { TripChangeSheet } from '@/components/trips/TripChangeSheet';
import { tripChangeWords } from '@/words/bookings';

import { BookingFormSheet } from './BookingFormSheet';
import { ExtendTripSheet } from './ExtendTripSheet';
import type { BookingFormDefaults } from './useBookingForm';

type Submission = { change: TripChange; isExtensionAnswered: boolean };

type Props = {
  trip: TripDetail;
  defaults: BookingFormDefaults;
  onSaved: (savedTrip: TripDetail, change: TripChange) => void;
  onClose: () => void;
};

/** Adds or edits a trip's booking: the form, then any offer to extend the trip, then the review. */
export function TripBookingSheet({ trip, defaults, onSaved, onClose }: Props): ReactNode {
  const [submission, setSubmission] = useState<Submission | null>(null);

  function renderConfirmation({ change, isExtensionAnswered }: Submission): ReactNode {
    const extendedDates = datesToCover(trip, change);
    if (extendedDates && !isExtensionAnswered) {
      return (
        <ExtendTripSheet
          currentDates={trip}
          extendedDates={extendedDates}
          onAnswer={(shouldExtend) =>
            setSubmission({
              change: shouldExtend ? { ...change, dates: extendedDates } : change,
              isExtensionAnswered: true,
            })
          }
          onClose={() => setSubmission(null)}
        />
      );
    }
    return (
      <TripChangeSheet
        tripId={trip.id}
        change={change}
        subtitle={tripChangeWords.bookingSubtitle}
        confirmLabel={tripChangeWords.confirmBooking}
        onSaved={(savedTrip) => onSaved(savedTrip, change)}
        onClose={() => setSubmission(null)}
      />
    );
  }

  return (
    <>
      <BookingFormSheet
        defaults={defaults}
        existing={trip}
        startDate={trip.startDate}
        hasTicketField
        findPlaceId={(date) => everyDay(trip).find((day) => day.date === date)?.placeId}
        onSubmit={(change) => setSubmission({ change, isExtensionAnswered: false })}
        onClose={onClose}
      />
      {submission && renderConfirmation(submission)}
    </>
  );
}
