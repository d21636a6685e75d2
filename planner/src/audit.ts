import { findConflicts } from '@daymark/core/plan/conflicts';
import type { Day } from '@daymark/core/plan/day';
import { endOf, mealSchema, type PlanItem, startOf, venueIdOf } from '@daymark/core/plan/item';
import { wallClockAt } from '@daymark/core/time/zones';

import type { Frame } from './frames/frame';
import { isWholeDay } from './frames/stretches';
import type { Setting } from './setting/setting';

export class UnsoundPlanError extends Error {
  constructor(readonly faults: string[]) {
    super(`The plan breaks its rules: ${faults.join('; ')}`);
  }
}

/** The never-broken rules, checked on the finished days with none of the code that chose or timed them. */
export function auditPlan(setting: Setting, frames: Frame[], days: Day[]): string[] {
  return [
    ...days.flatMap((day, index) =>
      [...conflictsIn(setting, day), ...frameFaults(day, frames[index])].map(
        (fault) => `${day.date}: ${fault}`,
      ),
    ),
    ...repeatsIn(days),
    ...missingBookings(setting, days),
  ];
}

/** Bookings that clash with each other are the traveller's to mend, and the app shows them so. */
function conflictsIn({ surroundings }: Setting, day: Day): string[] {
  return findConflicts(day, surroundings).flatMap((conflict) => {
    const item = day.items.find(({ id }) => id === conflict.itemId);
    const isTheirs =
      item?.kind === 'booking' && 'other' in conflict && conflict.other.kind === 'booking';
    return isTheirs ? [] : `${conflict.kind} at ${item?.startTime}`;
  });
}

function frameFaults({ items }: Day, frame: Frame | undefined): string[] {
  const stretches = frame?.stretches ?? [];
  const isWhileThere = (item: PlanItem): boolean =>
    stretches.some(({ span }) => span[0] <= startOf(item) && endOf(item) <= span[1]);
  const strays = items.filter(
    (item) => (item.kind === 'sight' || item.kind === 'meal') && !isWhileThere(item),
  );
  const skipped = stretches.some(isWholeDay)
    ? mealSchema.options.filter((meal) => !items.some((item) => item.meal === meal))
    : [];
  return [
    ...strays.map(({ kind, startTime }) => `a ${kind} at ${startTime}, while they are away`),
    ...skipped.map((meal) => `no ${meal}`),
  ];
}

function repeatsIn(days: Day[]): string[] {
  const ids = days.flatMap(({ items }) => items.flatMap((item) => venueIdOf(item) ?? []));
  return ids.filter((id, index) => ids.indexOf(id) < index).map((id) => `${id} comes twice`);
}

function missingBookings({ brief }: Setting, days: Day[]): string[] {
  return brief.bookings.flatMap(({ id, departAt, departTz, arriveAt, arriveTz }) => {
    const dates = [wallClockAt(departAt, departTz).date, wallClockAt(arriveAt, arriveTz).date];
    return days
      .filter(
        ({ date, items }) => dates.includes(date) && !items.some((item) => item.bookingId === id),
      )
      .map(({ date }) => `${date}: a booking is missing`);
  });
}
