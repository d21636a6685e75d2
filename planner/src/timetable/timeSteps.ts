import { distanceKm } from '@daymark/core/geo/point';

import type { Step, Window } from '../choosing/candidate';
import { areAlike } from '../choosing/loads';
import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { COST, DAY } from '../tuning';

/** `travel` is the time taken to come from the step before, and `wait` what is left over. */
export type TimedStep = { step: Step; start: number; travel: number; wait: number; window: Window };

/** The lower the cost, the better the day. */
export type Timetable = { stretch: Stretch; timed: TimedStep[]; cost: number };

type Timing = { freeAt: number; cost: number; last?: TimedStep; before?: Timing };

/** The best times for steps in the order given, or undefined if that order cannot be done. */
export function timeSteps(
  { travelMinutes }: Setting,
  stretch: Stretch,
  steps: Step[],
): Timetable | undefined {
  let timings: Timing[] = [{ freeAt: stretch.span[0], cost: 0 }];
  let whereabouts = stretch.from;
  let routeCost = 0;
  for (const [index, step] of steps.entries()) {
    const spot = step.spot ?? whereabouts;
    const leg = travelMinutes(whereabouts, spot);
    timings = extend(timings, step, leg + step.leadMinutes, stretch);
    if (timings.length === 0) return undefined;
    const lastSight = steps[index - 1]?.sight;
    if (lastSight && step.sight && areAlike(lastSight, step.sight)) routeCost += COST.twoOfAKind;
    // Distance settles what five-minute marks leave tied. The way out is the same in any order.
    routeCost += leg + (index > 0 ? distanceKm(whereabouts, spot) * COST.kilometre : 0);
    whereabouts = spot;
  }

  const wayBack = travelMinutes(whereabouts, stretch.to);
  const best = timings.findLast(({ freeAt, last }) => !last || freeAt + wayBack <= stretch.span[1]);
  if (!best) return undefined;
  const timed: TimedStep[] = [];
  for (let timing: Timing | undefined = best; timing?.last; timing = timing.before)
    timed.unshift(timing.last);
  return { stretch, timed, cost: best.cost + routeCost + wayBack };
}

export function stepsOf({ timed }: Timetable): Step[] {
  return timed.map(({ step }) => step);
}

export function finishOf({ start, step }: TimedStep): number {
  return start + step.minutes;
}

/** The ways to add a step, soonest first. A later way is kept only if it is cheaper. */
function extend(timings: Timing[], step: Step, travel: number, { hours }: Stretch): Timing[] {
  const extended: Timing[] = [];
  for (const before of timings) {
    for (const window of step.windows) {
      const start = Math.max(before.freeAt + travel, window.earliest);
      if (start > window.latest) continue;
      const wait = start - travel - (before.last ? before.freeAt : hours[0] - DAY.nearbyMinutes);
      const waiting = step.entry.meal === 'dinner' ? 0 : waitingCost(start - wait, start);
      extended.push({
        freeAt: start + step.minutes,
        cost: before.cost + waiting - window.worth,
        last: { step, start, travel, wait, window },
        before,
      });
    }
  }
  let cheapest = Infinity;
  return extended
    .sort((one, other) => one.freeAt - other.freeAt || one.cost - other.cost)
    .filter(({ cost }) => {
      const isCheaper = cost < cheapest;
      cheapest = Math.min(cheapest, cost);
      return isCheaper;
    });
}

function waitingCost(from: number, to: number): number {
  const minutesIn = (start: number, end: number): number =>
    Math.max(0, Math.min(to, end) - Math.max(from, start));
  return (
    minutesIn(0, DAY.morningEnds) * COST.waiting.morning +
    minutesIn(DAY.morningEnds, DAY.eveningStarts) * COST.waiting.afternoon +
    minutesIn(DAY.eveningStarts, DAY.endsAt) * COST.waiting.evening
  );
}
