import { Model } from './model';
import { polish } from './polish/polish';
import type { Problem, SearchOptions, Solution } from './problem';
import { Random } from './random';
import { Recreator } from './recreate';
import { isBetter, Schedule } from './schedule';
import { search } from './search';

/** Roughly the work that one server core does in a millisecond, for choosing a `workBudget`. */
export const WORK_PER_MILLISECOND = 50_000;

/**
 * The best solution found within the work budget. Every route in it can be done, or is empty. Its
 * `score` is before the cost of travel, and an empty route's direct leg counts in its `travelTime`.
 */
export function solve(problem: Problem, { seed, workBudget }: SearchOptions): Solution {
  const schedule = new Schedule(new Model(problem));
  if (schedule.model.offers.length > 0) {
    const random = new Random(seed);
    const recreator = new Recreator(schedule, random);
    fill(schedule, recreator);
    search(schedule, recreator, random, workBudget);
    // A polished route may have room for one more visit, and then needs polishing again.
    do polishRoutes(schedule);
    while (fill(schedule, recreator));
  }
  return toSolution(schedule);
}

/** Adds visits to every route that has room. Returns whether there were any to add. */
function fill(schedule: Schedule, recreator: Recreator): boolean {
  const before = schedule.worth();
  schedule.openAll();
  recreator.recreate();
  schedule.commit();
  return isBetter(schedule.worth(), before);
}

function polishRoutes(schedule: Schedule): void {
  schedule.restore(
    schedule.snapshot().map((visits, route) => polish(schedule.model, route, visits)),
  );
}

function toSolution({ timetables }: Schedule): Solution {
  return {
    routes: timetables.map(({ visits, gaps }) =>
      visits.map(({ stop, slot }, position) => ({
        stop: stop.index,
        slot,
        start: gaps[position + 1]!.freeAt - stop.duration,
      })),
    ),
    score: timetables.reduce((sum, { score }) => sum + score, 0),
    travelTime: timetables.reduce((sum, { travelTime }) => sum + travelTime, 0),
  };
}
