import { type Day, everyDay } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';

import type { Situation } from '../../../situation';

export type Visit = { day: Day; item: PlanItem };

export function visitsOn(days: Day[]): Visit[] {
  return days.flatMap((day) => day.items.map((item) => ({ day, item })));
}

export function visitsWhere({ trip }: Situation, holds: (item: PlanItem) => boolean): Visit[] {
  return visitsOn(everyDay(trip)).filter(({ item }) => holds(item));
}

export function sightsOn({ items }: Day): PlanItem[] {
  return items.filter(({ kind }) => kind === 'sight');
}
