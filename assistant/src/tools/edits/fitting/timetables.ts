import type { Day } from '@daymark/core/plan/day';
import { durationOf, endOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { spotOf } from '@daymark/planner/draft';
import type { Stretch } from '@daymark/planner/frames/frame';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';
import type { TimedStep, Timetable } from '@daymark/planner/timetable/timeSteps';

import type { Draft } from '../draft/draft';
import { settledStretchesOf } from '../draft/grounds';
import { venueAt } from '../draft/items';
import { exactly, leadOf, needsTable } from './pieces';

/** A day whose times are settled, in the form in which the planner finds it tables and pauses. */
export function timetablesOf(draft: Draft, day: Day): Timetable[] {
  const items = day.items.filter((item) => !isFrameItem(item) && item.role !== 'outing');
  return settledStretchesOf(draft, day).map((stretch) => {
    const [from, to] = stretch.span;
    return timetableOf(
      draft,
      stretch,
      items.filter((item) => startOf(item) < to && endOf(item) > from),
    );
  });
}

function timetableOf(draft: Draft, stretch: Stretch, items: PlanItem[]): Timetable {
  let [whereabouts, freeAt] = [stretch.from, stretch.hours[0]];
  const timed = items.map((item): TimedStep => {
    const [start, spot, leadMinutes] = [
      startOf(item),
      venueAt(draft, item) ?? spotOf(item),
      leadOf(item),
    ];
    const travel = draft.setting.travelMinutes(whereabouts, spot ?? whereabouts) + leadMinutes;
    const [window, wait] = [exactly(start), start - travel - freeAt];
    [whereabouts, freeAt] = [spot ?? whereabouts, endOf(item)];
    const step = {
      entry: item,
      spot,
      minutes: durationOf(item),
      leadMinutes,
      windows: [window],
      isSeated: !needsTable(item),
    };
    return { step, start, travel, wait, window };
  });
  return { stretch, timed, cost: 0 };
}
