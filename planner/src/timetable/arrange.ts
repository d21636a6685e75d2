import type { Step } from '../choosing/candidate';
import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { stepsOf, timeSteps, type Timetable } from './timeSteps';

/** Smaller gains than this are rounding error. */
const LEAST_GAIN = 0.01;

/**
 * Polishes the solver's order of one stretch for what the solver does not weigh: waiting about, an
 * empty morning, two of a kind running, and short zigzags.
 */
export function arrange(setting: Setting, stretch: Stretch, steps: Step[]): Timetable {
  let best = timeSteps(setting, stretch, steps);
  if (!best) throw new Error(`The solver's route for ${stretch.day.date} cannot be timed`);
  for (let before = Infinity; best.cost < before;) {
    before = best.cost;
    for (const order of nearbyOrders(stepsOf(best))) {
      const timetable = timeSteps(setting, stretch, order);
      if (timetable && timetable.cost < best.cost - LEAST_GAIN) best = timetable;
    }
  }
  return best;
}

/** One step moved, or a run of visits reversed around meals that stay where they are. */
function* nearbyOrders(steps: Step[]): Generator<Step[]> {
  for (const [from, step] of steps.entries()) {
    const others = steps.toSpliced(from, 1);
    for (let to = 0; to < steps.length; to += 1) {
      if (to !== from && to !== from - 1) yield others.toSpliced(to, 0, step);
      if (to <= from + 1) continue;
      const run = steps.slice(from, to + 1);
      yield steps.toSpliced(from, run.length, ...run.toReversed());
      const visits = run.filter(({ entry }) => !entry.meal);
      if (visits.length === run.length) continue;
      const aroundMeals = run.map((each) => (each.entry.meal ? each : (visits.pop() ?? each)));
      yield steps.toSpliced(from, run.length, ...aroundMeals);
    }
  }
}
