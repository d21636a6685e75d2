import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Problem } from '../../src/solver/problem';
import { solve, WORK_PER_MILLISECOND } from '../../src/solver/solve';
import { bruteForce } from './bruteForce';
import { randomProblem, withoutShortCuts } from './randomProblem';
import { type Choice, replay, verify } from './verify';

function forRandomProblems(
  { runs, routes, stops }: { runs: number; routes: number; stops: number },
  check: (problem: Problem, seed: number) => void,
) {
  fc.assert(
    fc.property(fc.noBias(fc.noShrink(fc.nat())), (seed) =>
      check(randomProblem(seed, routes, stops), seed),
    ),
    { seed: 1, numRuns: runs },
  );
}

function* simpleMoves(visits: Choice[]) {
  for (const [from, moved] of visits.entries()) {
    for (const [to, other] of visits.entries()) {
      yield visits.toSpliced(from, 1).toSpliced(to, 0, moved);
      if (to <= from) continue;
      yield visits.with(from, other).with(to, moved);
      yield visits.toSpliced(from, to - from + 1, ...visits.slice(from, to + 1).reverse());
    }
  }
}

describe('on random problems, solve', { timeout: 60_000 }, () => {
  it('returns a feasible solution with true figures', () => {
    forRandomProblems({ runs: 300, routes: 5, stops: 70 }, (problem, seed) => {
      const solution = solve(problem, { seed, workBudget: WORK_PER_MILLISECOND });
      expect(() => verify(problem, solution)).not.toThrow();
    });
  });

  it('repeats itself for the same seed, and leaves the problem as it was', () => {
    forRandomProblems({ runs: 20, routes: 4, stops: 40 }, (problem, seed) => {
      const original = structuredClone(problem);
      const options = { seed, workBudget: WORK_PER_MILLISECOND };
      expect(solve(problem, options)).toEqual(solve(problem, options));
      expect(problem).toEqual(original);
    });
  });

  it('leaves no route that a simple move or a dropped stop improves, even with no budget', () => {
    forRandomProblems({ runs: 300, routes: 3, stops: 30 }, (problem, seed) => {
      solve(problem, { seed, workBudget: 0 }).routes.forEach((visits, route) => {
        const drops = visits.flatMap(({ stop }, at) =>
          problem.stops[stop]!.isRequired ? [] : [visits.toSpliced(at, 1)],
        );
        const nets = [...simpleMoves(visits), ...drops].map(
          (choices) => replay(problem, route, choices)?.net ?? -Infinity,
        );
        expect(Math.max(...nets)).toBeLessThanOrEqual(replay(problem, route, visits)!.net);
      });
    });
  });

  it('leaves out no stop that fits and is required, or that fits and pays', () => {
    forRandomProblems({ runs: 200, routes: 3, stops: 70 }, (problem, seed) => {
      const { routes } = solve(problem, { seed, workBudget: 0 });
      const visited = new Set(routes.flat().map(({ stop }) => stop));
      const missed = problem.stops.filter(
        ({ slots, isRequired }, stop) =>
          !visited.has(stop) &&
          slots.some(({ route, score }, slot) => {
            const visits: Choice[] = routes[route]!;
            const { net } = replay(problem, route, visits)!;
            return [...visits.keys(), visits.length].some((at) => {
              const walk = replay(problem, route, visits.toSpliced(at, 0, { stop, slot }));
              return walk && (isRequired || (score > 0 && walk.net > net));
            });
          }),
      );
      expect(missed).toEqual([]);
    });
  });

  it('matches brute force when they are tiny', () => {
    forRandomProblems({ runs: 150, routes: 2, stops: 5 }, (unruly, seed) => {
      // Stops go in one at a time, so two that each fit only by way of the other are not found.
      const problem = withoutShortCuts(unruly);
      const solution = solve(problem, { seed, workBudget: 5 * WORK_PER_MILLISECOND });
      expect(verify(problem, solution)).toEqual(bruteForce(problem));
    });
  });
});
