import { distanceKm, type Spot } from '@daymark/core/geo/point';

import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { ANYWHERE, type Problem, type Route, type Stop } from '../solver/problem';
import { COST, DAY, SEARCH } from '../tuning';
import type { Candidate, Step, Window } from './candidate';

/** A candidate as one search sees it. It has a list of windows for each stretch. */
export type Entrant = {
  candidate: Candidate;
  windows: Window[][];
  loads: number[];
  isRequired: boolean;
  bonus: number;
};

/** The solver's stops and routes have the same indexes as the entrants and stretches. */
export function buildProblem(
  setting: Setting,
  stretches: Stretch[],
  capacities: number[][],
  entrants: Entrant[],
  hopMinutes: number,
): Problem {
  const spots: Spot[] = [];
  const ends = new Map<string, number>();
  const endAt = (spot: Spot): number => {
    const key = `${spot.lat} ${spot.lng}`;
    const location = ends.get(key) ?? spots.push(spot) - 1;
    ends.set(key, location);
    return location;
  };

  const routes = stretches.map(({ from, to, span }, index): Route => ({
    from: endAt(from),
    to: endAt(to),
    startsAt: span[0],
    endsBy: span[1],
    capacities: capacities[index] ?? [],
  }));
  const standsOn: (string | undefined)[] = [];
  const stops = entrants.map((entrant) => {
    const { spot, entry } = entrant.candidate;
    if (!spot) return toStop(entrant, ANYWHERE);
    standsOn[spots.length] = entry.dayId;
    return toStop(entrant, spots.push(spot) - 1);
  });

  const travelTimes = new Int32Array(spots.length ** 2);
  spots.forEach((from, row) => {
    spots.forEach((to, column) => {
      const minutes = setting.travelMinutes(from, to);
      const isHop = minutes > DAY.nearbyMinutes && from.areaId !== to.areaId;
      // The ways out and home are no hops, and nor is one that the plan already makes.
      const isFree =
        Math.min(row, column) < ends.size || (standsOn[row] && standsOn[row] === standsOn[column]);
      const hops = isHop && !isFree ? Math.max(1, distanceKm(from, to) / COST.usualHopKm) : 0;
      travelTimes[row * spots.length + column] =
        minutes + Math.round(Math.min(hops, COST.mostHops) * hopMinutes);
    });
  });
  const travelCost = SEARCH.pointsAMinute;
  return { locationCount: spots.length, travelTimes, travelCost, routes, stops };
}

export function stepIn({ candidate, windows }: Entrant, route: number): Step {
  return { ...candidate, windows: windows[route] ?? [] };
}

function toStop({ candidate, windows, loads, isRequired, bonus }: Entrant, location: number): Stop {
  const { minutes, leadMinutes } = candidate;
  const slots = windows.flatMap((some, route) =>
    some.map(({ earliest, latest, worth }) => ({
      route,
      earliest: earliest - leadMinutes,
      latest: latest - leadMinutes,
      score: Math.round((worth + bonus) * SEARCH.pointsAMinute),
    })),
  );
  return { location, duration: leadMinutes + minutes, loads, slots, isRequired };
}
