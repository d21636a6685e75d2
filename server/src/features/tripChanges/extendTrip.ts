import { datesToCover, type TripDates } from '@daymark/core/bookings/dates';
import { type TripChange, tripDatesSchema } from '@daymark/core/bookings/tripChange';

import { parseInput } from '../../http/input';
import { checkBookings, checkStays } from '../generation/requestChecks';

/** Gives a change the longer dates that it needs, or refuses it if the trip is not to be extended. */
export function withinTrip(trip: TripDates, change: TripChange, extendTrip: boolean): TripChange {
  if (!extendTrip) {
    checkBookings(change.bookings ?? [], trip);
    checkStays(change.stays ?? [], trip);
  }
  const dates = datesToCover(trip, change);
  return { ...change, dates: dates && parseInput(tripDatesSchema, dates) };
}
