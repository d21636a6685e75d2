import type { User } from '@daymark/core/accounts/user';
import { and, eq, inArray } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import { generationJobs as jobs } from '../generation/tables';
import { countGuestPlan } from '../quota/store';
import { findHolderId } from '../sessions/store';
import { reviseTrip, type TripRow } from '../trips/store';
import { trips } from '../trips/tables';
import { lockUser, updateUser } from '../users/store';
import { users } from '../users/tables';

/**
 * Gives the ids of the trips that moved; all else that a guest has hangs off those. The guest is
 * then deleted, so a repeat, like any token that is not a guest's, moves nothing.
 */
export function migrateGuest(
  db: Database,
  accountId: string,
  guestRefreshToken: string,
): Promise<string[]> {
  return db.transaction(async (tx) => {
    const account = await lockUser(tx, accountId);
    const guestId = await findHolderId(tx, guestRefreshToken);
    const guest = guestId ? await lockUser(tx, guestId) : undefined;
    if (!account || guest?.tier !== 'guest') return [];

    const owned = await tx.select().from(trips).where(eq(trips.ownerId, guest.id)).for('update');
    for (const trip of owned) await moveTrip(tx, trip, account);
    await updateUser(tx, account.id, { passport: account.passport ?? guest.passport });
    await tx.delete(users).where(eq(users.id, guest.id));
    return owned.map(({ id }) => id);
  });
}

async function moveTrip(tx: Transaction, trip: TripRow, account: User): Promise<void> {
  await reviseTrip(tx, trip.id, { ownerId: account.id });
  const isForTrip = eq(jobs.tripId, trip.id);
  const accountKeys = tx
    .select({ key: jobs.requestKey })
    .from(jobs)
    .where(eq(jobs.userId, account.id));
  await tx
    .update(jobs)
    .set({ requestKey: null })
    .where(and(isForTrip, inArray(jobs.requestKey, accountKeys)));
  const payer =
    trip.status === 'failed' ? { userId: account.id } : await countGuestPlan(tx, account);
  await tx.update(jobs).set(payer).where(isForTrip);
}
