import { Acceptance } from './acceptance';
import type { Random } from './random';
import type { Recreator } from './recreate';
import { ruinDeck } from './ruin/ruin';
import { isBetter, type Schedule } from './schedule';
import { WORK } from './work';

/** Ruins and recreates the schedule until the budget is spent, and leaves it at the best seen. */
export function search(
  schedule: Schedule,
  recreator: Recreator,
  random: Random,
  workBudget: number,
): void {
  const { work } = schedule.model;
  const ruins = ruinDeck(schedule.timetables.length);
  const acceptance = new Acceptance(meanVisitScore(schedule), random);
  let current = schedule.worth();
  let best = { worth: current, snapshot: schedule.snapshot() };
  while (work.done < workBudget) {
    const progress = work.done / workBudget;
    work.done += WORK.iteration;
    random.pick(ruins)(schedule, random);
    recreator.recreate();
    const candidate = schedule.worth();
    if (acceptance.accepts(candidate, current, progress)) {
      schedule.commit();
      current = candidate;
      if (isBetter(current, best.worth)) best = { worth: current, snapshot: schedule.snapshot() };
    } else {
      schedule.rollBack();
    }
  }
  schedule.restore(best.snapshot);
}

function meanVisitScore(schedule: Schedule): number {
  const visits = schedule.snapshot().flat();
  return visits.reduce((sum, { score }) => sum + score, 0) / Math.max(1, visits.length);
}
