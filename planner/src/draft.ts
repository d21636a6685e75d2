import { randomUUID } from 'node:crypto';

import { isLocated, type Spot } from '@daymark/core/geo/point';
import { createItem, type ItemTimes, type PlanItem, timesOf } from '@daymark/core/plan/item';
import type { Span } from '@daymark/core/time/clock';

/** What an item says, before it has a day and a time. One that is already in the plan has its id. */
export type Entry = Pick<PlanItem, 'kind' | 'title'> & Partial<Omit<PlanItem, keyof ItemTimes>>;

export type Draft = { entry: Entry; span: Span };

export function positionOf(spot: Spot | undefined): Pick<PlanItem, 'lat' | 'lng' | 'areaId'> {
  return { lat: spot?.lat ?? null, lng: spot?.lng ?? null, areaId: spot?.areaId ?? null };
}

export function spotOf({ lat = null, lng = null, areaId }: Entry): Spot | undefined {
  const position = { lat, lng, areaId };
  return isLocated(position) ? position : undefined;
}

export function toItem({ entry, span }: Draft, dayId: string): PlanItem {
  return createItem({ id: randomUUID(), origin: 'planner', ...entry, ...timesOf(span), dayId });
}
