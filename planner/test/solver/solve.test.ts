import { describe, expect, it } from 'vitest';

import { ANYWHERE, type Problem, type Route, type Slot, type Stop } from '../../src/solver/problem';
import { solve, WORK_PER_MILLISECOND } from '../../src/solver/solve';
import { randomProblem } from './randomProblem';
import { verify } from './verify';

const STREET_LENGTH = 110;

const day = (changes: Partial<Route> = {}): Route => ({
  from: 0,
  to: 0,
  startsAt: 0,
  endsBy: 600,
  capacities: [],
  ...changes,
});

const slot = (score: number, changes: Partial<Slot> = {}): Slot => ({
  route: 0,
  earliest: 0,
  latest: 600,
  score,
  ...changes,
});

const at = (time: number) => ({ earliest: time, latest: time });

const stop = (location: number, slots: Slot[], changes: Partial<Stop> = {}): Stop => ({
  location,
  duration: 30,
  loads: [],
  slots,
  isRequired: false,
  ...changes,
});

/** Solves a problem on one street, where a location is its distance from the hotel at 0. */
function solveOnStreet(routes: Route[], stops: Stop[], changes: Partial<Problem> = {}) {
  const street = [...Array(STREET_LENGTH).keys()];
  const problem = {
    locationCount: STREET_LENGTH,
    travelTimes: Int32Array.from(street.flatMap((a) => street.map((b) => Math.abs(a - b)))),
    travelCost: 1,
    routes,
    stops,
    ...changes,
  };
  const solution = solve(problem, { seed: 1, workBudget: 10 * WORK_PER_MILLISECOND });
  verify(problem, solution);
  return { ...solution, stops: solution.routes.map((visits) => visits.map((visit) => visit.stop)) };
}

describe('solve', () => {
  it('takes problems with no routes, stops or slots', () => {
    expect(solveOnStreet([], [])).toMatchObject({ routes: [], score: 0, travelTime: 0 });
    expect(solveOnStreet([day()], []).routes).toEqual([[]]);
    expect(solveOnStreet([day()], [stop(1, [], { isRequired: true })]).routes).toEqual([[]]);
  });

  it('leaves a route empty when it is too short even for its own journey', () => {
    const routes = [day({ to: 100, endsBy: 50 }), day()];
    const stops = [stop(1, [slot(900), slot(100, { route: 1 })])];
    expect(solveOnStreet(routes, stops)).toMatchObject({ stops: [[], [0]], travelTime: 102 });
  });

  it('waits for the slot that scores most', () => {
    const viewpoint = stop(5, [slot(100), slot(150, at(500))]);
    expect(solveOnStreet([day()], [viewpoint]).routes).toEqual([
      [{ stop: 0, slot: 1, start: 500 }],
    ]);
  });

  it('gives a contested slot to the stop that gains most from it', () => {
    const stops = [
      stop(5, [slot(900), slot(910, at(500))]),
      stop(6, [slot(50), slot(150, at(500))]),
    ];
    expect(solveOnStreet([day()], stops).score).toBe(1050);
  });

  it('makes an ANYWHERE stop where the travellers are, before they move on', () => {
    const meal = (time: number) => stop(ANYWHERE, [slot(0, at(time))], { isRequired: true });
    const stops = [
      meal(0),
      meal(30),
      meal(140),
      stop(50, [slot(500, at(110))]),
      stop(20, [slot(500)]),
    ];
    const [visits] = solveOnStreet([day()], stops).routes;
    expect(visits!.map(({ start }) => start)).toEqual([0, 30, 110, 140, 200]);
  });

  it('prefers more required stops to any score, and passes over an impossible one', () => {
    const stops = [
      stop(1, [slot(1_000_000, at(100))]),
      stop(1, [slot(5000, at(100))], { isRequired: true, duration: 200 }),
      stop(90, [slot(0, at(100))], { isRequired: true }),
      stop(90, [slot(0, at(200))], { isRequired: true }),
      stop(90, [slot(5000, at(10))], { isRequired: true }),
    ];
    expect(solveOnStreet([day()], stops).stops).toEqual([[2, 3]]);
  });

  it('keeps within every capacity', () => {
    const stops = [
      stop(1, [slot(300)], { loads: [6, 0] }),
      stop(1, [slot(210)], { loads: [5, 1] }),
      stop(1, [slot(200)], { loads: [5, 1] }),
      stop(1, [slot(150)], { loads: [5, 0] }),
    ];
    expect(solveOnStreet([day({ capacities: [10, 1] })], stops).score).toBe(360);
  });

  it('tells apart loads that differ very little', () => {
    const stops = [0, 1000, 1001, 90_000].map((load) =>
      stop(1, [slot(10 + load)], { loads: [load] }),
    );
    expect(solveOnStreet([day({ capacities: [1000] })], stops).score).toBe(1020);
  });

  it('skips a far stop that does not pay, but finds a far cluster that pays together', () => {
    const cluster = [100, 101, 102, 103].map((location) => stop(location, [slot(60)]));
    expect(solveOnStreet([day()], cluster.slice(0, 3)).stops).toEqual([[]]);
    expect(solveOnStreet([day()], cluster)).toMatchObject({ score: 240, travelTime: 206 });
  });

  it('keeps each cluster whole, on the day that suits it', () => {
    const sight = (location: number, first: number, second: number) =>
      stop(location, [slot(first), slot(second, { route: 1 })], { loads: [1] });
    const west = [1, 2, 3, 4].map((location) => sight(location, 500, 495));
    const east = [96, 97, 98, 99].map((location) => sight(location, 200, 180));
    const fromCentre = day({ from: 50, to: 50, capacities: [4] });
    const { stops } = solveOnStreet([fromCentre, fromCentre], [...west, ...east]);
    expect(stops.map((visited) => visited.toSorted())).toEqual([
      [4, 5, 6, 7],
      [0, 1, 2, 3],
    ]);
  });

  it('goes by way of one stop when the direct way to another is too slow', () => {
    const travelTimes = Int32Array.from(
      [
        [0, 5, 900],
        [5, 0, 5],
        [5, 5, 0],
      ].flat(),
    );
    const stops = [stop(1, [slot(1)]), stop(2, [slot(500)])];
    expect(solveOnStreet([day()], stops, { locationCount: 3, travelTimes }).stops).toEqual([
      [0, 1],
    ]);
  });

  it('finds other solutions with other seeds', () => {
    const problem = randomProblem(3, 5, 70);
    const solutions = [1, 2, 3, 4, 5].map((seed) =>
      JSON.stringify(solve(problem, { seed, workBudget: WORK_PER_MILLISECOND / 4 })),
    );
    expect(new Set(solutions).size).toBeGreaterThan(1);
  });
});
