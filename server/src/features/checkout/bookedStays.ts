import type { BookedStay } from '@daymark/core/hotels/checkout';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { stays } from '../stays/tables';
import type { CheckoutState } from './states';
import type { Checkout } from './store';
import { checkouts } from './tables';

const REFUND_STATUS_BY_STATE: Partial<
  Record<CheckoutState, NonNullable<BookedStay['refund']>['status']>
> = {
  cancelling: 'requested',
  refunding: 'pending',
  refund_failed: 'failed',
  cancelled: 'paid',
};

export type StayKey = { id: string; ownerId: string };
export type StayWithCheckout = { stay: BookedStay; checkout: Checkout };

export async function listBookedStays(db: Database, ownerId: string): Promise<BookedStay[]> {
  const rows = await selectStays(db, ownerId);
  return rows.map(({ stay }) => stay);
}

export async function findStayWithCheckout(
  db: Database,
  { id, ownerId }: StayKey,
): Promise<StayWithCheckout | undefined> {
  const [row] = await selectStays(db, ownerId, eq(stays.id, id));
  return row;
}

export async function findBookedStay(db: Database, key: StayKey): Promise<BookedStay | undefined> {
  return (await findStayWithCheckout(db, key))?.stay;
}

async function selectStays(
  db: Database,
  ownerId: string,
  condition?: SQL,
): Promise<StayWithCheckout[]> {
  const rows = await db
    .select({ stay: stays, checkout: checkouts })
    .from(checkouts)
    .innerJoin(stays, eq(stays.id, checkouts.stayId))
    .where(and(eq(checkouts.ownerId, ownerId), condition))
    .orderBy(stays.checkIn, checkouts.createdAt);

  return rows.map(({ stay, checkout }) => {
    const { hotel, guest, quote, failure } = checkout;
    const refundStatus = REFUND_STATUS_BY_STATE[checkout.state];
    const refund =
      checkout.refund && refundStatus ? { amount: checkout.refund, status: refundStatus } : null;
    return { stay: { ...stay, hotel, guest, quote, failure, refund }, checkout };
  });
}
