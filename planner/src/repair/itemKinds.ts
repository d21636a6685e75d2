import { type ItemRole, type PlanItem, spanOf } from '@daymark/core/plan/item';

import type { Draft } from '../draft';
import { sequelTitle } from '../wording/titles';

const FRAME_ROLES: (ItemRole | null)[] = ['transfer', 'journey', 'check-in', 'check-out', 'bags'];

/** It follows from the bookings and stays. */
export function isFrameItem({ bookingId, servesId, role, origin }: PlanItem): boolean {
  return (
    bookingId !== null || servesId !== null || (origin === 'planner' && FRAME_ROLES.includes(role))
  );
}

/** It only joins other items up, so it is written afresh whenever they change. */
export function isFiller(item: PlanItem): boolean {
  if (item.origin !== 'planner' || isFrameItem(item)) return false;
  return item.role !== null || isSequel(item);
}

/** True for the part of an all-day visit that follows lunch. */
export function isSequel({ title, placeName }: PlanItem): boolean {
  return title === sequelTitle(placeName);
}

/** A sight, a meal, or anything of the traveller's own. */
export function isSubstance(item: PlanItem): boolean {
  return !isFrameItem(item) && !isFiller(item);
}

export function toDraft(item: PlanItem): Draft {
  return { entry: item, span: spanOf(item) };
}
