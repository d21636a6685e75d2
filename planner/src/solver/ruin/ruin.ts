import type { Random } from '../random';
import type { Schedule } from '../schedule';
import { forcePioneer, restartFromPioneer } from './pioneers';
import { removeArea, removeNearbyRuns, removeRandomRuns } from './removals';
import { swapRoutes, swapTails } from './swaps';

/** Disturbs a schedule, and leaves the routes that it touched open for rebuilding. */
export type Ruin = (schedule: Schedule, random: Random) => void;

const RUINS = [
  { ruin: removeNearbyRuns, weight: 18, leastRoutes: 1 },
  { ruin: forcePioneer, weight: 8, leastRoutes: 1 },
  { ruin: removeArea, weight: 8, leastRoutes: 1 },
  { ruin: removeRandomRuns, weight: 7, leastRoutes: 1 },
  { ruin: swapTails, weight: 3, leastRoutes: 2 },
  { ruin: restartFromPioneer, weight: 2, leastRoutes: 1 },
  { ruin: swapRoutes, weight: 1, leastRoutes: 2 },
];

/** The ruins to pick from, each repeated by its weight. */
export function ruinDeck(routeCount: number): Ruin[] {
  return RUINS.filter(({ leastRoutes }) => routeCount >= leastRoutes).flatMap(({ ruin, weight }) =>
    Array.from({ length: weight }, () => ruin),
  );
}
