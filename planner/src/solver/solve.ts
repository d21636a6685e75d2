import { buildModel } from './model';
import type { Problem, SearchOptions, Solution } from './problem';
import { Random } from './random';
import { recreate } from './recreate';
import { ruin } from './ruin';
import { Schedule } from './schedule';

/** Roughly the work that one server core does in a millisecond, for choosing a `workBudget`. */
export const WORK_PER_MILLISECOND = 15_000;

const START_TEMPERATURE = 0.5;

/** The best solution found within the work budget. It is always feasible. */
export function solve(problem: Problem, { seed, workBudget }: SearchOptions): Solution {
  const schedule = new Schedule(buildModel(problem));
  const scores = problem.stops.flatMap((stop) => stop.slots.map((slot) => slot.score));
  if (scores.length === 0) return toSolution(schedule);
  const meanScore = scores.reduce((sum, score) => sum + score) / scores.length;
  const random = new Random(seed);
  let best = schedule.snapshot();
  let bestValue = schedule.value;
  let value = -Infinity;
  let work = 0;
  problem.routes.forEach((_, route) => schedule.open(route));
  do {
    ruin(schedule, random);
    work += recreate(schedule, random);
    const temperature = START_TEMPERATURE * meanScore * Math.max(0, 1 - work / workBudget);
    if (schedule.value < value - temperature * random.next()) {
      schedule.rollBack();
      continue;
    }
    schedule.commit();
    value = schedule.value;
    if (value > bestValue) [best, bestValue] = [schedule.snapshot(), value];
  } while (work < workBudget);
  schedule.restore(best);
  return toSolution(schedule);
}

function toSolution(schedule: Schedule): Solution {
  const { model, timetables } = schedule;
  const routes = timetables.map((timetable, route) =>
    schedule.offersOn(route).map((offer, at) => ({
      stop: model.stop[offer]!,
      slot: model.slot[offer]!,
      start: timetable.freeAt[at + 1]! - model.duration[offer]!,
    })),
  );
  const { stops } = model.problem;
  return {
    routes,
    score: routes.flat().reduce((sum, { stop, slot }) => sum + stops[stop]!.slots[slot]!.score, 0),
    travelTime: timetables.reduce((sum, timetable) => sum + timetable.travelTime, 0),
  };
}
