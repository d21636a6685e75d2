import { randomBytes } from 'node:crypto';

import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { stays } from '../stays/tables';
import { SETTLED_STATES } from './states';
import { checkouts } from './tables';
import { type CheckoutTiming, getRetryTime } from './timing';

/** 26 hex characters: within suppliers' limit of 28, and Hyperswitch's 30 with a 4-character prefix. */
const REFERENCE_BYTES = 13;

export type Checkout = typeof checkouts.$inferSelect;
export type NewCheckout = Omit<typeof checkouts.$inferInsert, 'reference' | 'state'>;

export function getPaymentId({ reference }: Checkout): string {
  return `pay_${reference}`;
}

export function getRefundId({ reference }: Checkout): string {
  return `ref_${reference}`;
}

/** Does nothing if the id exists. */
export async function insertCheckout(db: Database, checkout: NewCheckout): Promise<void> {
  const reference = randomBytes(REFERENCE_BYTES).toString('hex');
  await db
    .insert(checkouts)
    .values({ ...checkout, reference, state: 'awaiting_payment' })
    .onConflictDoNothing();
}

export async function findCheckout(db: Database, id: string): Promise<Checkout | undefined> {
  const [checkout] = await db.select().from(checkouts).where(eq(checkouts.id, id));
  return checkout;
}

/** Lists the owner's checkouts that have an authorised payment and no outcome yet. */
export function listPendingCheckouts(db: Database, ownerId: string): Promise<Checkout[]> {
  return db
    .select()
    .from(checkouts)
    .where(
      and(eq(checkouts.ownerId, ownerId), inArray(checkouts.state, ['reserving', 'capturing'])),
    );
}

/** Returns due checkouts and postpones each, so that a failure or a crash needs no further write to be retried. */
export function claimDueCheckouts(
  db: Database,
  timing: CheckoutTiming,
  limit: number,
): Promise<Checkout[]> {
  return db.transaction(async (tx) => {
    const dueCheckouts = await tx
      .select()
      .from(checkouts)
      .where(lte(checkouts.dueAt, new Date()))
      .orderBy(checkouts.dueAt)
      .limit(limit)
      .for('update', { skipLocked: true });
    for (const checkout of dueCheckouts) {
      const attemptCount = checkout.attemptCount + 1;
      await tx
        .update(checkouts)
        .set({ attemptCount, dueAt: getRetryTime(timing, attemptCount) })
        .where(eq(checkouts.id, checkout.id));
    }
    return dueCheckouts;
  });
}

/** Returns true for at most one caller in any period of `intervalMs`, across all servers. */
export async function claimReservationRequest(
  db: Database,
  id: string,
  intervalMs: number,
): Promise<boolean> {
  const isUnclaimed = or(
    isNull(checkouts.reservationSentAt),
    lte(checkouts.reservationSentAt, new Date(Date.now() - intervalMs)),
  );
  const claimedRows = await db
    .update(checkouts)
    .set({ reservationSentAt: new Date() })
    .where(and(eq(checkouts.id, id), eq(checkouts.state, 'reserving'), isUnclaimed))
    .returning({ id: checkouts.id });
  return claimedRows.length > 0;
}

/** Deletes the settled checkouts of deleted accounts, with their stays. */
export async function purgeOwnerlessCheckouts(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    const purgedRows = await tx
      .delete(checkouts)
      .where(and(isNull(checkouts.ownerId), inArray(checkouts.state, SETTLED_STATES)))
      .returning({ stayId: checkouts.stayId });
    const stayIds = purgedRows.map(({ stayId }) => stayId);
    if (stayIds.length > 0) await tx.delete(stays).where(inArray(stays.id, stayIds));
  });
}
