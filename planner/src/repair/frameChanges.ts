import { type Day, everyItem } from '@daymark/core/plan/day';
import { mealSchema, type PlanItem } from '@daymark/core/plan/item';

import { isFrameItem, isSubstance } from './itemKinds';

/** The ids of the days whose free time has changed, and of those whose errands or transfers have. */
export type FrameChanges = { travel: Set<string>; errands: Set<string> };

/** Works out which bookings and stays have changed from the items that each gave rise to. */
export function findFrameChanges(standing: Day[], drafted: Day[]): FrameChanges {
  const before = everyItem({ days: standing }).filter(isFrameItem);
  const after = everyItem({ days: drafted }).filter(isFrameItem);
  const all = [...before, ...after];
  const shown = new Set(all.map(({ bookingId }) => bookingId));
  // A booking just outside the dates shows only as its transfer.
  const bookingOf = ({ bookingId, role, servesId }: PlanItem): string | null =>
    bookingId ?? (role === 'transfer' && !shown.has(servesId) ? servesId : null);

  const signature = (item: PlanItem): string => {
    const { dayId, role, servesId, title, hint, placeName, lat, lng, startTime, endTime } = item;
    if (bookingOf(item))
      return [dayId, bookingOf(item), title, hint, placeName, startTime, endTime].join();
    return (
      role === 'journey' ? [dayId, role] : [dayId, role, servesId, placeName, lat, lng]
    ).join();
  };
  const onlyIn = (some: PlanItem[], others: PlanItem[]): PlanItem[] => {
    const known = new Set(others.map(signature));
    return some.filter((item) => !known.has(signature(item)));
  };
  const changed = [...onlyIn(before, after), ...onlyIn(after, before)];

  const bookingIds = new Set(changed.flatMap((item) => bookingOf(item) ?? []));
  const travel = dayIdsOf([
    ...changed.filter(({ role }) => role === 'journey' || role === 'free'),
    ...all.filter(({ bookingId, servesId }) => bookingIds.has(bookingId ?? servesId ?? '')),
  ]);
  return {
    travel: new Set([...travel, ...overshadowed(standing, travel)]),
    errands: dayIdsOf(changed),
  };
}

/** Days that travel had emptied or cut short, though none of its items fell on them. */
function overshadowed(days: Day[], travel: Set<string>): string[] {
  if (travel.size === 0) return [];
  return days
    .filter(({ items }, index) => {
      const isBeside = [days[index - 1], days[index + 1]].some((day) => day && travel.has(day.id));
      const lacksMeal = items.filter(({ meal }) => meal).length < mealSchema.options.length;
      return !items.some(isSubstance) || (isBeside && lacksMeal);
    })
    .map(({ id }) => id);
}

function dayIdsOf(items: PlanItem[]): Set<string> {
  return new Set(items.map(({ dayId }) => dayId));
}
