import type { Problem } from '../../src/solver/problem';
import { type Choice, replay } from './verify';

/** The worth of the best solution, found by trying every order and slot on every route. */
export function bruteForce(problem: Problem) {
  let best = { required: 0, net: -Infinity };
  const visited = new Set<number>();

  const extend = (route: number, choices: Choice[], net: number) => {
    if (route === problem.routes.length) {
      const required = [...visited].filter((stop) => problem.stops[stop]!.isRequired).length;
      if ((required - best.required || net - best.net) > 0) best = { required, net };
      return;
    }
    const walk = replay(problem, route, choices);
    if (walk) extend(route + 1, [], net + walk.net);
    problem.stops.forEach(({ slots }, stop) => {
      if (visited.has(stop)) return;
      visited.add(stop);
      slots.forEach((offered, slot) => {
        if (offered.route === route) extend(route, [...choices, { stop, slot }], net);
      });
      visited.delete(stop);
    });
  };

  extend(0, [], 0);
  return best;
}
