import { z } from 'zod';

import { distanceKm } from '../geo/point';
import { placeSchema } from './place';

const MAX_ROUTE_STOPS = 5;
/** A place nearer than this to another stop is a day trip, and not worth a change of hotel. */
const MIN_LEG_KM = 60;
const MAX_LEG_KM = 1200;

export const stopSchema = z.object({ place: placeSchema, nights: z.int() });

/** A country or region, and its guided places with the nights that each needs, the best first. */
export const routeAreaSchema = z.object({ name: z.string(), stops: z.array(stopSchema) });

export type Stop = z.infer<typeof stopSchema>;
export type RouteArea = z.infer<typeof routeAreaSchema>;

/** The best of `candidates` that fit in `maxNights`, ordered to keep the travel short. */
export function planRoute(candidates: Stop[], maxNights: number): Stop[] {
  let route: Stop[] = [];
  let remainingNights = maxNights;
  for (const stop of candidates) {
    if (route.length === MAX_ROUTE_STOPS) break;
    if (stop.nights > remainingNights || !isOneLegAway(route, stop)) continue;
    route = insertStop(route, stop);
    remainingNights -= stop.nights;
  }
  return route;
}

function isOneLegAway(route: Stop[], stop: Stop): boolean {
  if (route.length === 0) return true;
  const nearestKm = Math.min(...route.map(({ place }) => distanceKm(place, stop.place)));
  return nearestKm >= MIN_LEG_KM && nearestKm <= MAX_LEG_KM;
}

/** Cheapest insertion. A tie goes to the later index, which keeps the best place first. */
function insertStop(route: Stop[], stop: Stop): Stop[] {
  let shortest = [...route, stop];
  for (let index = 0; index < route.length; index++) {
    const alternative = [...route.slice(0, index), stop, ...route.slice(index)];
    if (getLengthKm(alternative) < getLengthKm(shortest)) shortest = alternative;
  }
  return shortest;
}

function getLengthKm(route: Stop[]): number {
  return route.reduce(
    (totalKm, { place }, index) =>
      totalKm + Math.round(distanceKm(route[index - 1]?.place ?? place, place)),
    0,
  );
}
