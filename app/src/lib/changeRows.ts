import { getDisplayTime } from '@daymark/core/bookings/displayTime';
import { findConflicts } from '@daymark/core/plan/conflicts';
import { type Day, everyDay, findDay, type Plan } from '@daymark/core/plan/day';
import { durationOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import type { PlanChange } from '@daymark/core/plan/proposal';
import type { Surroundings } from '@daymark/core/plan/surroundings';
import type { ClockTime } from '@daymark/core/time/clock';
import { weekdayOf } from '@daymark/core/time/dates';
import { joinDetails } from '@daymark/core/wording/grammar';

import { changeWords } from '@/words/changes';
import { spoken } from '@/words/grammar';

import { describeJourney, type LegTimes } from './bookingText';
import { formatDuration, type Formatter, weekdayName } from './format';
import { describeConflict, nameOfDay } from './planRows';

const MAX_EXPANDED_RETIMED_ROWS = 2;

export type ChangeKind = 'removed' | 'moved-away' | 'added' | 'moved-here' | 'retimed' | 'reworded';

export type ChangeRow = { kind: ChangeKind; item: PlanItem; time: ClockTime; detail: string };

/** `day` is missing where the trip's dates do not hold it. */
export type ChangedDay = { id: string; day: Day | undefined; title: string; rows: ChangeRow[] };

export type ItemChange = Pick<PlanChange, 'before' | 'after'>;

/** The trip's transport bookings on each side of an `ItemChange`. */
export type BookingChange = Record<keyof ItemChange, (LegTimes & { id: string })[]>;

export function isLeaving({ kind }: ChangeRow): boolean {
  return kind === 'removed' || kind === 'moved-away';
}

/** All that a traveller would notice of a change, by day and then by time. */
export function changedDaysOf(
  plan: Plan,
  change: ItemChange,
  bookings: BookingChange,
  format: Formatter,
): ChangedDay[] {
  const rows = listChangeRows(plan, change, bookings, format).sort(
    (one, other) =>
      startOf(one.item) - startOf(other.item) || Number(isLeaving(other)) - Number(isLeaving(one)),
  );
  const dayIds = new Set([
    ...everyDay(plan).map(({ id }) => id),
    ...rows.map(({ item }) => item.dayId),
  ]);
  return [...dayIds].flatMap((id) => {
    const day = findDay(plan, id);
    const title = day
      ? joinDetails(weekdayName(weekdayOf(day.date)), nameOfDay(plan, day))
      : changeWords.otherDay;
    const own = rows.filter(({ item }) => item.dayId === id);
    return own.length > 0 ? { id, day, title, rows: own } : [];
  });
}

/** Omits the `retimed` rows when there are so many that they would push the main change off screen. */
export function collapseRetimedRows(days: ChangedDay[]): {
  days: ChangedDay[];
  hiddenCount: number;
} {
  const rows = days.flatMap((day) => day.rows);
  const retimedCount = rows.filter(({ kind }) => kind === 'retimed').length;
  if (retimedCount <= MAX_EXPANDED_RETIMED_ROWS || retimedCount === rows.length)
    return { days, hiddenCount: 0 };
  return {
    days: days
      .map((day) => ({ ...day, rows: day.rows.filter(({ kind }) => kind !== 'retimed') }))
      .filter((day) => day.rows.length > 0),
    hiddenCount: retimedCount,
  };
}

/** Undefined unless `item` is closed or in the dark on the date that its day has in `plan`. */
export function describeClosure(
  plan: Plan,
  item: PlanItem,
  surroundings: Surroundings,
  format: Formatter,
): string | undefined {
  const day = findDay(plan, item.dayId);
  if (!day) return undefined;
  const [conflict] = findConflicts({ ...day, items: [item] }, surroundings);
  return (
    conflict && joinDetails(format.dateWithWeekday(day.date), describeConflict(conflict, format))
  );
}

function listChangeRows(
  plan: Plan,
  { before, after }: ItemChange,
  bookings: BookingChange,
  format: Formatter,
): ChangeRow[] {
  function getTime(item: PlanItem, side: keyof ItemChange): ClockTime {
    const day = findDay(plan, item.dayId);
    return day ? getDisplayTime(item, day.date, bookings[side]) : item.startTime;
  }

  function describeStart({ dayId }: PlanItem, time: ClockTime): string {
    const day = findDay(plan, dayId);
    return spoken(day && format.dateWithWeekday(day.date), format.time(time));
  }

  function describeNewItem(item: PlanItem): string {
    const day = findDay(plan, item.dayId);
    const booking = bookings.after.find(({ id }) => id === item.bookingId);
    if (day && booking) return describeJourney(booking, day.date, format);
    return joinDetails(lengthOf(item), item.hint);
  }

  const removed = before
    .filter(({ id }) => !after.some((item) => item.id === id))
    .map((item): ChangeRow => ({
      kind: 'removed',
      item,
      time: getTime(item, 'before'),
      detail: changeWords.removed,
    }));

  const others = after.flatMap((item): ChangeRow[] => {
    const time = getTime(item, 'after');
    const old = before.find(({ id }) => id === item.id);
    if (!old) {
      const detail = joinDetails(changeWords.added, describeNewItem(item));
      return [{ kind: 'added', item, time, detail }];
    }
    const oldTime = getTime(old, 'before');
    if (old.dayId !== item.dayId) {
      const movedTo = changeWords.movedTo(describeStart(item, time));
      const movedFrom = changeWords.movedFrom(describeStart(old, oldTime));
      return [
        { kind: 'moved-away', item: old, time: oldTime, detail: movedTo },
        { kind: 'moved-here', item, time, detail: joinDetails(movedFrom, describeRest(old, item)) },
      ];
    }
    const hasShifted = startOf(old) !== startOf(item);
    const detail = joinDetails(
      hasShifted && changeWords.was(format.time(oldTime)),
      describeRest(old, item),
    );
    const kind = hasShifted || durationOf(old) !== durationOf(item) ? 'retimed' : 'reworded';
    return detail ? [{ kind, item, time, detail }] : [];
  });
  return [...removed, ...others];
}

/** How an item differs, its day and start aside. */
function describeRest(old: PlanItem, item: PlanItem): string {
  const isRenamed = old.title !== item.title;
  return joinDetails(
    isRenamed
      ? changeWords.wasTitled(old.title)
      : old.placeName !== item.placeName && item.placeName,
    durationOf(old) !== durationOf(item) &&
      changeWords.insteadOf(formatDuration(durationOf(item)), formatDuration(durationOf(old))),
    old.notes !== item.notes &&
      (item.notes ? changeWords.note(item.notes) : changeWords.noteRemoved),
  );
}

function lengthOf(item: PlanItem): string | false {
  return durationOf(item) > 0 && formatDuration(durationOf(item));
}
