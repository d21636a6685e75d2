import type { Day } from '@daymark/core/plan/day';
import {
  durationOf,
  endOf,
  type PlanItem,
  spanOf,
  startOf,
  timesOf,
} from '@daymark/core/plan/item';
import { roundUpToFive } from '@daymark/core/time/clock';
import { toItem } from '@daymark/planner/draft';
import { pausesOf } from '@daymark/planner/timetable/pauses';
import { PAUSES } from '@daymark/planner/tuning';

import type { Draft } from '../draft/draft';
import { frameOf } from '../draft/grounds';
import { isOver, isPause } from '../draft/items';
import { timetablesOf } from './timetables';

/** The breaks and free time for a day's items. A gap that has not changed keeps what it had, even nothing. */
export function pausesFor(draft: Draft, day: Day, standing: PlanItem[]): PlanItem[] {
  const before = frameOf(draft, day).day.items.filter((item) => !isPause(item));
  const isInSameGap = (pause: PlanItem): boolean =>
    gapAround(pause, before) === gapAround(pause, day.items);
  const kept = standing.filter((pause) => isOver(draft, pause) || isInSameGap(pause));
  const spent = new Set(standing.filter((pause) => !kept.includes(pause)));

  const fresh = timetablesOf(draft, day)
    .flatMap((timetable) => {
      const { ground, locale } = timetable.stretch;
      return pausesOf(draft.setting, timetable, new Set()).map((pause) => ({
        ...toItem(pause, day.id),
        dayTrip: ground !== locale.town,
      }));
    })
    .flatMap((pause) => fromNowOn(draft, day, pause) ?? [])
    .filter((pause) => !isInSameGap(pause) && !day.items.some((item) => overlap(item, pause)))
    .map((pause) => {
      const old = [...spent].find(({ title }) => title === pause.title);
      return old && spent.delete(old) ? { ...pause, id: old.id } : pause;
    });
  return [...kept, ...fresh];
}

function fromNowOn({ present }: Draft, { date }: Day, pause: PlanItem): PlanItem | undefined {
  const [start, end] = spanOf(pause);
  if (present?.date !== date || start >= present.minute) return pause;
  const now = roundUpToFive(present.minute);
  return end - now >= PAUSES.leastBreak ? { ...pause, ...timesOf([now, end]) } : undefined;
}

/** Where and when the gap that a pause lies in begins and ends. */
function gapAround(pause: PlanItem, items: PlanItem[]): string {
  const lasting = items.filter((item) => durationOf(item) > 0);
  const last = lasting.findLast((item) => startOf(item) <= startOf(pause));
  const next = lasting.find((item) => startOf(item) > startOf(pause));
  return [last?.endTime, last?.placeName, next?.startTime, next?.placeName].join();
}

function overlap(one: PlanItem, other: PlanItem): boolean {
  return startOf(one) < endOf(other) && startOf(other) < endOf(one);
}
