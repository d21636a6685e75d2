import { buildTripInfo } from '@daymark/assistant/info/buildTripInfo';
import type { Atlas } from '@daymark/atlas/atlas';
import type { TripDetail } from '@daymark/core/trips/trip';
import { eq } from 'drizzle-orm';

import { onlyRow, type Transaction } from '../../db/database';
import { reviseTrip } from '../trips/store';
import { users } from '../users/tables';
import { tripInfos } from './tables';

/** Makes a trip's info afresh. Give it the trip as it reads after its dates, stops or plan changed. */
export async function refreshTripInfo(
  tx: Transaction,
  atlas: Atlas,
  trip: TripDetail,
): Promise<void> {
  const { passport, homeTimeZone } = users;
  const owner = onlyRow(
    await tx.select({ passport, homeTimeZone }).from(users).where(eq(users.id, trip.ownerId)),
  );
  const contents = buildTripInfo(atlas, trip, owner);
  await tx
    .insert(tripInfos)
    .values({ tripId: trip.id, contents })
    .onConflictDoUpdate({ target: tripInfos.tripId, set: { contents } });
  await reviseTrip(tx, trip.id);
}
