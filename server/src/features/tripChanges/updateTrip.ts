import type { TripDetail, TripStatus, TripUpdate } from '@daymark/core/trips/trip';

import { ApiError } from '../../http/apiError';
import { reviseTrip } from '../trips/store';
import type { Desk } from './applyChange';

export async function updateTrip(
  { tx, trips, trip }: Desk,
  { title, isArchived }: TripUpdate,
): Promise<TripDetail> {
  await reviseTrip(tx, trip.id, { title, status: getNextStatus(trip.status, isArchived) });
  return trips.read(trip, tx);
}

function getNextStatus(status: TripStatus, isArchived: boolean | undefined): TripStatus {
  if (isArchived === undefined) return status;
  if (status === 'generating' || status === 'failed') {
    throw new ApiError('conflict', 'A trip can be archived once its plan is ready');
  }
  return isArchived ? 'archived' : 'ready';
}
