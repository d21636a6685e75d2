import { NONE } from '../model';
import type { Random } from '../random';
import type { Schedule } from '../schedule';

const SHORT_RUN = 4;
const LONG_RUN = 12;
const LONG_RUN_CHANCE = 0.12;
const MOST_RANDOM_RUNS = 3;
const MOST_NEARBY_ROUTES = 3;
const SMALLEST_AREA = 2;
const LARGEST_AREA = 9;

/** Removes a few runs of visits that have nothing to do with each other. */
export function removeRandomRuns(schedule: Schedule, random: Random): void {
  for (let left = 1 + random.below(MOST_RANDOM_RUNS); left > 0; left--) {
    const { route, position } = pickSpot(schedule, random);
    removeRunAround(schedule, random, route, position);
  }
}

/** Removes a run from each of a few routes where they pass one spot, so that they can trade. */
export function removeNearbyRuns(schedule: Schedule, random: Random): void {
  const spot = pickSpot(schedule, random);
  removeRunAround(schedule, random, spot.route, spot.position);
  let routesLeft = Math.min(1 + random.below(MOST_NEARBY_ROUTES), schedule.timetables.length - 1);
  for (const stop of schedule.model.stopsNear(spot.location)) {
    if (routesLeft === 0) return;
    const route = schedule.routeOf(stop);
    if (route === NONE || schedule.openRoutes.includes(route)) continue;
    removeRunAround(schedule, random, route, schedule.positionOf(stop));
    routesLeft--;
  }
}

/** Removes the visits nearest to one spot, so that a cluster split between routes can unite. */
export function removeArea(schedule: Schedule, random: Random): void {
  const spot = pickSpot(schedule, random);
  schedule.open(spot.route);
  let stopsLeft = SMALLEST_AREA + random.below(LARGEST_AREA - SMALLEST_AREA + 1);
  for (const stop of schedule.model.stopsNear(spot.location)) {
    if (schedule.removeStop(stop) && --stopsLeft === 0) return;
  }
}

type Spot = { route: number; position: number; location: number };

function pickSpot({ timetables }: Schedule, random: Random): Spot {
  const route = random.below(timetables.length);
  const { visits, gaps } = timetables[route]!;
  const position = random.below(visits.length);
  return { route, position, location: gaps[position]!.target };
}

function removeRunAround(
  schedule: Schedule,
  random: Random,
  route: number,
  position: number,
): void {
  const { length } = schedule.timetables[route]!.visits;
  const longest = random.chance(LONG_RUN_CHANCE) ? LONG_RUN : SHORT_RUN;
  const count = Math.min(length, 1 + random.below(longest));
  const first = Math.max(0, Math.min(length - count, position - random.below(count)));
  schedule.remove(route, first, count);
}
