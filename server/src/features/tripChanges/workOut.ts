import type { Atlas } from '@daymark/atlas/atlas';
import { BOOKED_ELSEWHERE, MAX_STAYS_A_TRIP, type Stay } from '@daymark/core/bookings/stay';
import { MAX_BOOKINGS_A_TRIP } from '@daymark/core/bookings/transport';
import type { TripChange } from '@daymark/core/bookings/tripChange';
import type { TripDetail } from '@daymark/core/trips/trip';
import { type ChangedTrip, changeTrip } from '@daymark/planner/changeTrip';

import { ApiError } from '../../http/apiError';
import { getRelocatedStops } from './relocation';

/** What a change would make of a trip, or a refusal. It stores nothing. */
export function workOutChange(
  atlas: Atlas,
  trip: TripDetail,
  change: TripChange,
  moveIds?: string[],
): ChangedTrip {
  if (trip.status === 'generating' || trip.days.length === 0) {
    throw new ApiError('conflict', "This can be done once the trip's plan is ready");
  }
  protectPaidStays(trip, change);

  const { removeId, dates, extendedStopIndex, relocation } = change;
  if (extendedStopIndex !== undefined && extendedStopIndex >= trip.stops.length) {
    throw new ApiError('conflict', 'That stop is no longer part of the trip');
  }
  const tripId = trip.id;
  const newBookings = (change.bookings ?? []).map((booking) => ({ ...booking, tripId }));
  const newStays = (change.stays ?? []).map((stay): Stay => ({
    ...BOOKED_ELSEWHERE,
    ...stay,
    tripId,
  }));
  const bookings = merge(trip.bookings, newBookings, removeId);
  const stays = merge(trip.stays, newStays, removeId).sort(byCheckIn);
  if (bookings.length > Math.max(MAX_BOOKINGS_A_TRIP, trip.bookings.length)) {
    throw new ApiError('conflict', `A trip holds at most ${MAX_BOOKINGS_A_TRIP} bookings`);
  }
  if (stays.length > Math.max(MAX_STAYS_A_TRIP, trip.stays.length)) {
    throw new ApiError('conflict', `A trip holds at most ${MAX_STAYS_A_TRIP} stays`);
  }
  if (!relocation)
    return changeTrip(atlas, trip, { bookings, stays, dates, extendedStopIndex }, moveIds);

  const stops = getRelocatedStops(atlas, { ...trip, bookings }, relocation);
  const { startDate, endDate } = dates ?? trip;
  return changeTrip(
    atlas,
    trip,
    { bookings, stays, stops, dates: { startDate, endDate } },
    moveIds,
  );
}

function protectPaidStays(trip: TripDetail, { stays = [], removeId }: TripChange): void {
  const touchedIds = [removeId, ...stays.map(({ id }) => id)];
  if (trip.stays.some(({ id, hotelId }) => hotelId && touchedIds.includes(id))) {
    throw new ApiError('conflict', 'This stay was booked through Daymark. Cancel it instead');
  }
}

function merge<Held extends { id: string }>(old: Held[], saved: Held[], removeId?: string): Held[] {
  const byId = new Map([...old, ...saved].map((each) => [each.id, each]));
  return [...byId.values()].filter(({ id }) => id !== removeId);
}

/** The order that a trip is read in, which settles whose night it is where two stays overlap. */
function byCheckIn(one: Stay, other: Stay): number {
  return one.checkIn + one.id < other.checkIn + other.id ? -1 : 1;
}
