import type { ParsedRequestOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import { findItem, type Plan } from '@daymark/core/plan/day';
import { applyEdits, diffItems, type PlanEdit } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import { reorderItem } from '@daymark/core/plan/moves';
import { reviseItem } from '@daymark/core/plan/revise';
import type { TripDetail } from '@daymark/core/trips/trip';

import type { Database, Transaction } from '../../db/database';
import type { Caller } from '../../http/access';
import { ApiError, notFound } from '../../http/apiError';
import type { TripService } from '../trips/service';
import { protectBookingItems } from './bookingItems';
import { editPlan } from './editPlan';
import type { Stamp } from './lastWriteWins';
import { findTripsHolding, spendEditKey } from './store';

type EditBatch = ParsedRequestOf<typeof endpoints.editPlan>['body'];
type ItemPatch = ParsedRequestOf<typeof endpoints.reviseItem>['body'];

/** The edits that travellers make by hand. */
export type PlanService = {
  /** Resolves to the edited trip's JSON. */
  applyBatch(caller: Caller, tripId: string, batch: EditBatch): Promise<Buffer>;
  patchItem(caller: Caller, itemId: string, patch: ItemPatch): Promise<PlanItem>;
  removeItem(caller: Caller, itemId: string): Promise<void>;
};

export function createPlanService(
  db: Database,
  trips: Pick<TripService, 'lock' | 'readJson'>,
): PlanService {
  async function lockTripOf(tx: Transaction, ownerId: string, itemId: string): Promise<TripDetail> {
    const [id] = await findTripsHolding(tx, ownerId, [itemId]);
    if (!id) throw notFound('item');
    return trips.lock({ id, ownerId }, tx);
  }

  return {
    applyBatch({ user, sessionId }, tripId, { key, ageMs, edits }) {
      const stamp = { sessionId, madeAt: Date.now() - ageMs };
      return db.transaction(async (tx) => {
        const trip = await trips.lock({ id: tripId, ownerId: user.id }, tx);
        if (await spendEditKey(tx, trip.id, key)) await editByHand(tx, trip, edits, stamp);
        return trips.readJson(trip, tx);
      });
    },

    patchItem: ({ user, sessionId }, itemId, patch) =>
      db.transaction(async (tx) => {
        const trip = await lockTripOf(tx, user.id, itemId);
        const stamp = { sessionId, madeAt: Date.now() };
        return requireItem(await editByHand(tx, trip, toEdits(trip, itemId, patch), stamp), itemId);
      }),

    removeItem: ({ user, sessionId }, itemId) =>
      db.transaction(async (tx) => {
        const trip = await lockTripOf(tx, user.id, itemId);
        await editByHand(tx, trip, [{ op: 'remove', itemId }], { sessionId, madeAt: Date.now() });
      }),
  };
}

async function editByHand(
  tx: Transaction,
  trip: TripDetail,
  edits: PlanEdit[],
  stamp: Stamp,
): Promise<Plan> {
  protectBookingItems(trip, edits);
  // `/items/:id` looks among all of a user's trips, so an id must name one item there.
  const addedIds = edits.flatMap((edit) => (edit.op === 'add' ? edit.item.id : []));
  const holders = await findTripsHolding(tx, trip.ownerId, addedIds);
  if (holders.some((id) => id !== trip.id)) {
    throw new ApiError('conflict', 'That item is in another of your trips');
  }
  return editPlan(tx, trip, edits, stamp);
}

function toEdits(
  trip: TripDetail,
  itemId: string,
  { sortOrder, ...fields }: ItemPatch,
): PlanEdit[] {
  const item = requireItem(trip, itemId);
  const edits = diffItems([item], [reviseItem(item, fields)]);
  const { plan } = applyEdits(trip, edits);
  // A client that sends a whole item back, with the position that it had, is not dragging it.
  const staysPut = sortOrder === item.sortOrder && (fields.dayId ?? item.dayId) === item.dayId;
  if (sortOrder === undefined || staysPut) return edits;
  return [...edits, ...reorderItem(plan, itemId, sortOrder)];
}

function requireItem(plan: Plan, itemId: string): PlanItem {
  const item = findItem(plan, itemId);
  if (!item) throw notFound('item');
  return item;
}
