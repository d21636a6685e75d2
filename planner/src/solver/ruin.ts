import type { Random } from './random';
import type { Schedule } from './schedule';

const MOST_ROUTES = 3;
const LONGEST_RUN = 10;

/** Removes a run of visits from each of a few routes. */
export function ruin(schedule: Schedule, random: Random): void {
  for (let left = 1 + random.below(MOST_ROUTES); left > 0; left--) {
    const route = random.below(schedule.timetables.length);
    const { length } = schedule.timetables[route]!;
    const count = Math.min(length, 1 + random.below(LONGEST_RUN));
    schedule.remove(route, random.below(length - count + 1), count);
  }
}
