import { isDeepStrictEqual } from 'node:util';

import { everyItem, type Plan } from '@daymark/core/plan/day';
import type { ItemChanges, PlanEdit } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';

import { ApiError } from '../../http/apiError';
import { subjectOf } from './lastWriteWins';

/** A booking's item mirrors the booking, so by hand only its title and notes can change. */
export function protectBookingItems(plan: Plan, edits: PlanEdit[]): void {
  const booked = new Map(
    everyItem(plan)
      .filter(claimsBooking)
      .map((item) => [item.id, item]),
  );
  for (const edit of edits) {
    const item = booked.get(subjectOf(edit));
    if (item && !(edit.op === 'update' && onlyRewords(item, edit.changes))) {
      throw new ApiError('conflict', 'This comes from a booking. Change the booking instead');
    }
    const written = edit.op === 'add' ? edit.item : edit.op === 'update' ? edit.changes : {};
    if (!item && claimsBooking(written)) {
      throw new ApiError('conflict', 'Add the booking to the trip, and it appears in the plan');
    }
  }
}

function claimsBooking({ kind, bookingId }: ItemChanges): boolean {
  return kind === 'booking' || Boolean(bookingId);
}

function onlyRewords(item: PlanItem, { title, notes, ...facts }: ItemChanges): boolean {
  return isDeepStrictEqual({ ...item, ...facts }, item);
}
