import { type Day, everyDay, type Plan } from '../plan/day';
import type { PlanChange } from '../plan/proposal';

export function daysTouchedBy(plan: Plan, { before, after }: PlanChange): Day[] {
  const dayIds = new Set([...before, ...after].map(({ dayId }) => dayId));
  return everyDay(plan).filter(({ id }) => dayIds.has(id));
}
