import type { TripStatus, TripUpdate } from '@daymark/core/trips/trip';

import type { Transaction } from '../../db/database';
import { ApiError, notFound } from '../../http/apiError';
import { isTrip, reviseTrip, type TripKey } from './store';
import { trips } from './tables';

export async function updateTrip(
  tx: Transaction,
  key: TripKey,
  { title, isArchived }: TripUpdate,
): Promise<void> {
  const [trip] = await tx
    .select({ status: trips.status })
    .from(trips)
    .where(isTrip(key))
    .for('update');
  if (!trip) throw notFound('trip');
  await reviseTrip(tx, key.id, { title, status: getNextStatus(trip.status, isArchived) });
}

function getNextStatus(status: TripStatus, isArchived: boolean | undefined): TripStatus {
  if (isArchived === undefined) return status;
  if (status === 'generating' || status === 'failed') {
    throw new ApiError('conflict', 'A trip can be archived once its plan is ready');
  }
  return isArchived ? 'archived' : 'ready';
}
