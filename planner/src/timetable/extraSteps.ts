import { usableLight } from '@daymark/core/plan/conflicts';

import type { Step } from '../choosing/candidate';
import { isSplitVisit, openStarts, within } from '../choosing/windows';
import { positionOf, spotOf } from '../draft';
import type { Setting } from '../setting/setting';
import { ALL_DAY, DAY, PAUSES } from '../tuning';
import { breakEntry } from '../wording/pauses';
import { sequelTitle } from '../wording/titles';
import { finishOf, stepsOf, timeSteps, type Timetable } from './timeSteps';

const ANY_TIME = { earliest: 0, latest: DAY.endsAt, worth: 0 };

/** Gives a sight that takes all day the rest of its time, after lunch. */
export function resumeAfterLunch(setting: Setting, timetable: Timetable): Timetable {
  const { stretch } = timetable;
  const steps = stepsOf(timetable);
  const index = steps.findIndex((step) => owedMinutes(setting, step) > 0);
  const first = steps[index];
  if (!first) return timetable;

  const { entry, spot, sight } = first;
  const lunch = steps.slice(index).filter((step) => step.entry.meal === 'lunch');
  const later = steps.slice(index + 1).filter((step) => !lunch.includes(step));
  for (let minutes = owedMinutes(setting, first); minutes > 0; minutes -= ALL_DAY.trimMinutes) {
    const lastLight = sight?.needsDaylight ? usableLight(stretch)[1] : DAY.endsAt;
    const lit = within([ANY_TIME], [[0, Math.min(lastLight, stretch.hours[1]) - minutes]]);
    const sequel: Step = {
      entry: {
        kind: 'sight',
        title: sequelTitle(entry.title),
        placeName: entry.placeName,
        ...positionOf(spotOf(entry)),
      },
      spot,
      minutes,
      leadMinutes: 0,
      windows: sight ? within(lit, openStarts(sight.hours, stretch, minutes)) : lit,
    };
    const onSite = lunch.map((meal): Step =>
      meal.isSeated
        ? meal
        : {
            ...meal,
            entry: {
              ...meal.entry,
              title: 'Lunch on the spot',
              hint: 'Eat there, or bring a picnic',
              placeName: entry.placeName,
              ...positionOf(spotOf(entry)),
            },
            isSeated: true,
            leadMinutes: 0,
          },
    );
    const order = [...steps.slice(0, index + 1), ...onSite, sequel, ...later];
    const resumed = timeSteps(setting, stretch, order);
    if (resumed) return resumed;
  }
  return timetable;
}

/** Breaks up a long afternoon of sights, if that costs the day nothing. */
export function withAfternoonBreak(setting: Setting, timetable: Timetable): Timetable {
  const { stretch, timed, cost } = timetable;
  let restedAt = stretch.hours[0];
  for (const [index, current] of timed.entries()) {
    if (current.wait >= PAUSES.leastBreak) restedAt = current.start;
    if (current.step.entry.kind !== 'sight') restedAt = finishOf(current);
    const next = timed[index + 1];
    const isDue =
      next?.step.entry.kind === 'sight' &&
      next.wait < PAUSES.leastBreak &&
      finishOf(current) >= PAUSES.earliestBreak &&
      finishOf(current) <= PAUSES.latestBreak &&
      finishOf(current) - restedAt >= PAUSES.leastRunBefore &&
      finishOf(next) - restedAt >= PAUSES.longestRun;
    if (!isDue) continue;
    const pause: Step = {
      entry: breakEntry(setting, stretch, [
        finishOf(current),
        finishOf(current) + PAUSES.breakMinutes,
      ]),
      minutes: PAUSES.breakMinutes,
      leadMinutes: 0,
      windows: [ANY_TIME],
    };
    const rested = timeSteps(setting, stretch, stepsOf(timetable).toSpliced(index + 1, 0, pause));
    if (rested && rested.cost <= cost) return rested;
  }
  return timetable;
}

function owedMinutes({ brief }: Setting, { entry, sight, minutes }: Step): number {
  const activity = sight ?? brief.ownSights.find(({ id }) => id === entry.sightId);
  return activity && isSplitVisit(activity, minutes) ? activity.minutes - minutes : 0;
}
