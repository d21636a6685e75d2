import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import type { Step } from '@daymark/planner/choosing/candidate';
import { toItem } from '@daymark/planner/draft';
import { neighboursOf, seatAtEateries } from '@daymark/planner/timetable/dining';
import { placeOpenMeals } from '@daymark/planner/timetable/openMeals';
import {
  finishOf,
  type TimedStep,
  timeSteps,
  type Timetable,
} from '@daymark/planner/timetable/timeSteps';
import { openMealEntry } from '@daymark/planner/wording/meals';

import { type Draft, takenVenueIds, withDay } from '../draft/draft';
import { needsTable } from './pieces';
import { timetablesOf } from './timetables';

/** A meal may move by this much to suit the table that is found for it. */
const PLAY = { earlier: 5, later: 15, cost: 5 };

/** Finds a place for each meal that has none, without moving anything else. */
export function seatMeals(draft: Draft, day: Day): PlanItem[] {
  if (!day.items.some(needsTable)) return day.items;
  const taken = takenVenueIds(withDay(draft, day));
  const steps = timetablesOf(draft, day).flatMap((timetable) => seat(draft, timetable, taken));
  return day.items.map((item) => {
    const timed = needsTable(item) && steps.find(({ step }) => step.entry.id === item.id);
    return timed
      ? toItem({ entry: timed.step.entry, span: [timed.start, finishOf(timed)] }, day.id)
      : item;
  });
}

function seat({ setting, holds }: Draft, timetable: Timetable, taken: Set<string>): TimedStep[] {
  const { stretch } = timetable;
  const steps = timetable.timed.map(({ step, start }): Step => {
    if (step.isSeated || holds.get(step.entry.id ?? '')?.starts) return step;
    const play = {
      earliest: start - PLAY.earlier,
      latest: start + (step.entry.meal === 'lunch' ? PLAY.later : 0),
      worth: -PLAY.cost,
    };
    return { ...step, windows: [...step.windows, play] };
  });
  const loose = timeSteps(setting, stretch, steps);
  const [seated = timetable] = loose
    ? placeOpenMeals(setting, seatAtEateries(setting, [loose], taken))
    : [];
  // In a day too tight for the planner to time, they eat wherever they are.
  return seated.timed.map((timed, position) => {
    const { step } = timed;
    if (step.isSeated) return timed;
    const [spot] = neighboursOf(seated, position);
    return {
      ...timed,
      step: {
        ...step,
        entry: { ...step.entry, ...openMealEntry(setting, stretch, step.entry, spot, undefined) },
      },
    };
  });
}
