import { ANYWHERE, type Problem } from '../../src/solver/problem';
import { Random } from '../../src/solver/random';

/** An unruly problem: one-way times with no triangle inequality, tight windows, impossible stops. */
export function randomProblem(seed: number, mostRoutes: number, mostStops: number): Problem {
  const random = new Random(seed);
  const several = <Item>(length: number, make: () => Item) => Array.from({ length }, make);
  const locationCount = 2 + random.below(mostStops);
  const routeCount = 1 + random.below(mostRoutes);
  const loadKinds = random.below(3);
  const travelTime = () => random.below(random.chance(0.15) ? 120 : 20);
  return {
    locationCount,
    travelTimes: Int32Array.from(several(locationCount ** 2, travelTime)),
    travelCost: random.pick([0, 0.5, 1, 3]),
    routes: several(routeCount, () => ({
      from: random.below(locationCount),
      to: random.below(locationCount),
      startsAt: random.below(30),
      endsBy: 20 + random.below(200),
      capacities: several(loadKinds, () => random.below(12)),
    })),
    stops: several(mostStops - random.below(mostStops / 2), () => ({
      location: random.chance(0.25) ? ANYWHERE : random.below(locationCount),
      duration: random.below(30),
      loads: several(loadKinds, () => random.below(4)),
      isRequired: random.chance(0.2),
      slots: several(random.below(2 * routeCount + 2), () => {
        const earliest = random.below(140);
        return {
          route: random.below(routeCount),
          earliest,
          latest: earliest - 3 + random.below(90),
          score: random.chance(0.1) ? 0 : random.below(100),
        };
      }),
    })),
  };
}

/** The same problem with every journey made by its quickest way, so that no stop is a short cut. */
export function withoutShortCuts(problem: Problem): Problem {
  const count = problem.locationCount;
  let { travelTimes } = problem;
  for (let via = 0; via < count; via++) {
    travelTimes = travelTimes.map((direct, cell, times) => {
      const [from, to] = [Math.floor(cell / count), cell % count];
      return Math.min(direct, times[from * count + via]! + times[via * count + to]!);
    });
  }
  return { ...problem, travelTimes };
}
