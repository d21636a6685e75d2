import assert from 'node:assert/strict';

import { ANYWHERE, type Problem, type Solution, type Visit } from '../../src/solver/problem';

export type Choice = Pick<Visit, 'stop' | 'slot'>;

/** Walks one route by the rules of problem.ts alone. Gives `undefined` if it cannot be done. */
export function replay(problem: Problem, routeIndex: number, choices: Choice[]) {
  const route = problem.routes[routeIndex]!;
  const starts: number[] = [];
  let place = route.from;
  let now = route.startsAt;
  let score = 0;
  let travelTime = 0;
  const goTo = (location: number) => {
    const leg = problem.travelTimes[place * problem.locationCount + location]!;
    now += leg;
    travelTime += leg;
    place = location;
  };
  for (const choice of choices) {
    const stop = problem.stops[choice.stop]!;
    const slot = stop.slots[choice.slot]!;
    if (stop.location !== ANYWHERE) goTo(stop.location);
    now = Math.max(now, slot.earliest);
    if (slot.route !== routeIndex || now > slot.latest) return undefined;
    starts.push(now);
    now += stop.duration;
    score += slot.score;
  }
  goTo(route.to);
  const isOverloaded = route.capacities.some(
    (capacity, kind) =>
      choices.reduce((sum, { stop }) => sum + (problem.stops[stop]!.loads[kind] ?? 0), 0) >
      capacity,
  );
  if (choices.length > 0 && (now > route.endsBy || isOverloaded)) return undefined;
  return { starts, score, travelTime, net: score - problem.travelCost * travelTime };
}

/** Throws unless the solution is feasible and its figures are true. Returns what it is worth. */
export function verify(problem: Problem, solution: Solution) {
  assert.equal(solution.routes.length, problem.routes.length);
  const visited = solution.routes.flat().map((visit) => visit.stop);
  assert.equal(new Set(visited).size, visited.length, 'a stop is visited twice');
  let score = 0;
  let travelTime = 0;
  solution.routes.forEach((visits, route) => {
    const walk = replay(problem, route, visits);
    assert.ok(walk, `route ${route} cannot be done`);
    assert.deepEqual(
      visits.map((visit) => visit.start),
      walk.starts,
    );
    score += walk.score;
    travelTime += walk.travelTime;
  });
  assert.deepEqual([solution.score, solution.travelTime], [score, travelTime]);
  return {
    required: visited.filter((stop) => problem.stops[stop]!.isRequired).length,
    net: score - problem.travelCost * travelTime,
  };
}
