import { isLocated } from '@daymark/core/geo/point';
import type { PlanItem } from '@daymark/core/plan/item';
import { sumOf } from '@daymark/planner/collections';

import type { Draft } from '../draft/draft';
import { hasBegun, isPartOf, isSequel, sightAt } from '../draft/items';
import { TOLL } from './costs';

/** What an order of a day's items costs beyond its times: Infinity if it breaks a rule. Some may be missing yet. */
export function orderCost(draft: Draft, items: PlanItem[], journeyIds: string[]): number {
  if (!keepsToOuting(items, journeyIds)) return Infinity;
  return sumOf(
    [...items.entries()],
    ([index, item]) => holdCost(draft, items, item, index) + sequelCost(items, item, index),
  );
}

function keepsToOuting(items: PlanItem[], journeyIds: string[]): boolean {
  const [out = -1, back = -1] = journeyIds.map((id) => items.findIndex((item) => item.id === id));
  if (out < 0 || back < 0) return true;
  const goesAnywhere = (item: PlanItem): boolean => item.origin === 'traveller' && !isLocated(item);
  return items.every(
    (item, index) => goesAnywhere(item) || item.dayTrip === (out <= index && index <= back),
  );
}

function holdCost(draft: Draft, items: PlanItem[], item: PlanItem, index: number): number {
  const hold = draft.holds.get(item.id);
  if (!hold) return 0;
  const isRival = (other: PlanItem): boolean =>
    other.kind === 'sight' && !isPartOf(other, item) && !hasBegun(draft, other);
  const isDaytimeRival = (other: PlanItem): boolean =>
    isRival(other) && sightAt(draft, other)?.bestTime !== 'evening';
  if (hold.position === 'first' && items.slice(0, index).some(isRival)) return Infinity;
  if (hold.position === 'last' && items.slice(index).some(isDaytimeRival)) return Infinity;

  const distanceCost = (otherId: string | undefined, direction: number): number => {
    const other = items.findIndex(({ id }) => id === otherId);
    if (other < 0) return 0;
    const between = (other - index) * direction - 1;
    if (between < 0) return Infinity;
    return hold.mayLieApart ? 0 : between * TOLL.itemBetween;
  };
  return distanceCost(hold.beforeItemId, 1) + distanceCost(hold.afterItemId, -1);
}

function sequelCost(items: PlanItem[], item: PlanItem, index: number): number {
  if (item.sightId || !isSequel(item)) return 0;
  const before = items.slice(0, index).findLast(({ kind }) => kind === 'sight');
  return before && isPartOf(item, before) ? 0 : Infinity;
}
