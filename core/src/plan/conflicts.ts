import { isOpenThroughout, openSpansOn } from '../places/hours';
import type { Span } from '../time/clock';
import type { Day } from './day';
import { durationOf, endOf, isFixed, type PlanItem, spanOf, startOf } from './item';
import { approachesOf } from './legs';
import { type Surroundings, venueOf } from './surroundings';

/** There is light to see by for this long before sunrise and after sunset. */
const TWILIGHT_MINUTES = 20;

export type Conflict = { itemId: string } & (
  | { kind: 'overlap'; other: PlanItem }
  | { kind: 'too-far'; other: PlanItem; minutesNeeded: number }
  | { kind: 'closed'; open: Span[] }
  | { kind: 'dark' }
);

/** The one test of whether a day can be done. */
export function findConflicts(day: Day, surroundings: Surroundings): Conflict[] {
  return [
    ...findClashes(day.items, surroundings),
    ...day.items.flatMap((item) => findShutDoor(item, day, surroundings) ?? []),
  ];
}

export function usableLight({ daylight: [sunrise, sunset] }: Pick<Day, 'daylight'>): Span {
  return [sunrise - TWILIGHT_MINUTES, sunset + TWILIGHT_MINUTES];
}

function findClashes(items: PlanItem[], surroundings: Surroundings): Conflict[] {
  const approaches = approachesOf(items, surroundings);
  const conflicts: Conflict[] = [];
  let lastToEnd: PlanItem | undefined;
  items.forEach((item, index) => {
    const approach = approaches[index];
    if (lastToEnd && durationOf(item) > 0 && startOf(item) < endOf(lastToEnd)) {
      // The flag goes on the item that can be moved.
      const [flagged, other] =
        isFixed(item) && !isFixed(lastToEnd) ? [lastToEnd, item] : [item, lastToEnd];
      conflicts.push({ kind: 'overlap', itemId: flagged.id, other });
    } else if (approach && endOf(approach.from) + approach.minutes > startOf(item)) {
      conflicts.push({
        kind: 'too-far',
        itemId: item.id,
        other: approach.from,
        minutesNeeded: approach.minutes,
      });
    }
    if (!lastToEnd || endOf(item) > endOf(lastToEnd)) lastToEnd = item;
  });
  return conflicts;
}

function findShutDoor(item: PlanItem, day: Day, surroundings: Surroundings): Conflict | undefined {
  const venue = venueOf(item, surroundings);
  if (!venue) return undefined;
  const open = openSpansOn(venue.hours, day.date);
  if (!isOpenThroughout(open, spanOf(item))) return { kind: 'closed', itemId: item.id, open };
  const isDark =
    venue.kind === 'sight' &&
    venue.needsDaylight &&
    !isOpenThroughout([usableLight(day)], spanOf(item));
  return isDark ? { kind: 'dark', itemId: item.id } : undefined;
}
