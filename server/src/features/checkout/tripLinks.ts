import type { Atlas } from '@daymark/atlas/atlas';
import { everyItem } from '@daymark/core/plan/day';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { attachments } from '../attachments/tables';
import { stays } from '../stays/tables';
import { applyChange } from '../tripChanges/applyChange';
import type { TripService } from '../trips/service';
import { lockTripRowIfExists, reviseTrip } from '../trips/store';
import type { StayKey } from './bookedStays';

export type TripDependencies = { atlas: Atlas; trips: Pick<TripService, 'lock' | 'read'> };

/** Leaves the plan unchanged, since re-anchoring is a proposal. Does nothing if the owner has no such trip. */
export async function linkStay(
  tx: Transaction,
  { id, ownerId }: StayKey,
  tripId: string,
): Promise<void> {
  if (!(await lockTripRowIfExists(tx, { id: tripId, ownerId }))) return;
  await tx.update(stays).set({ tripId }).where(eq(stays.id, id));
  await moveStayAttachments(tx, id, tripId);
  await reviseTrip(tx, tripId);
}

/** Attachments are stored under a trip. A `tripId` of null orphans them, which deletes their files. */
export async function moveStayAttachments(
  tx: Transaction,
  stayId: string,
  tripId: string | null,
): Promise<void> {
  const isAttached = and(eq(attachments.stayId, stayId), isNotNull(attachments.tripId));
  const [previous] = await tx
    .select({ tripId: attachments.tripId })
    .from(attachments)
    .where(isAttached);
  if (!previous?.tripId) return;
  await reviseTrip(tx, previous.tripId);
  await tx.update(attachments).set({ tripId }).where(isAttached);
}

/** Also refits the plan if it has a check-in or check-out for this stay. */
export async function unlinkStay(
  tx: Transaction,
  { atlas, trips }: TripDependencies,
  { id, ownerId }: StayKey,
): Promise<void> {
  const [stay] = await tx.select({ tripId: stays.tripId }).from(stays).where(eq(stays.id, id));
  if (!stay?.tripId) return;
  const trip = await trips.lock({ id: stay.tripId, ownerId }, tx);
  await tx.update(stays).set({ tripId: null }).where(eq(stays.id, id));
  await reviseTrip(tx, trip.id);

  const isInPlan = everyItem(trip).some(({ servesId }) => servesId === id);
  if (!isInPlan || trip.status === 'generating') return;
  // The runner has no session, so the stay's id identifies the writer.
  const stamp = { sessionId: id, madeAt: Date.now() };
  await applyChange({ tx, atlas, trips, trip: await trips.read(trip, tx), stamp }, {});
}
