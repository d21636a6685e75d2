import type { Atlas } from '@daymark/atlas/atlas';
import { canRelocateAfter, relocateStops } from '@daymark/core/bookings/relocation';
import type { TransportBooking } from '@daymark/core/bookings/transport';
import type { Relocation } from '@daymark/core/bookings/tripChange';
import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import type { TripDetail, TripStop } from '@daymark/core/trips/trip';

import { ApiError, notFound } from '../../http/apiError';
import { withTransport } from '../trips/surroundings';

const MAX_TERMINAL_DISTANCE_KM = 100;

export function getRelocatedStops(
  atlas: Atlas,
  trip: TripDetail,
  { bookingId, placeId }: Relocation,
): TripStop[] {
  const booking = trip.bookings.find(({ id }) => id === bookingId);
  if (!booking) throw notFound('booking');
  if (!canRelocateAfter(trip, booking)) {
    throw new ApiError('conflict', 'The trip has no nights left after this booking');
  }
  const place = placeId ? atlas.findPlace(placeId) : findDestination(atlas, booking);
  if (!place) {
    throw new ApiError(
      'conflict',
      `Daymark doesn't know where ${booking.toName} is. Choose the town for the remaining days`,
    );
  }
  return withTransport(atlas, relocateStops(trip, booking, place));
}

function findDestination(atlas: Atlas, booking: TransportBooking): Place | undefined {
  const { type, toCode, toName, arriveTz } = booking;
  // The time zone tells towns of the same name apart.
  const terminal =
    (type === 'flight' ? atlas.findAirport(toCode) : undefined) ??
    atlas.searchTerminals(toName, type).find(({ timeZone }) => timeZone === arriveTz);
  if (!terminal) return undefined;
  return atlas
    .searchPlaces(terminal.townName)
    .find((place) => distanceKm(place, terminal) <= MAX_TERMINAL_DISTANCE_KM);
}
