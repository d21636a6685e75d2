import type { Model, Offer } from '../model';
import { ANYWHERE } from '../problem';
import { reorderings } from './reorderings';
import { bestTiming, type Order } from './timing';

/**
 * Improves one route until no change of slots, simple reordering or dropped stop gains anything,
 * nor saves travel for free.
 */
export function polish(model: Model, route: number, visits: readonly Offer[]): readonly Offer[] {
  let best = visits;
  for (;;) {
    const better = findImprovement(model, route, best);
    if (!better) return best;
    best = better;
  }
}

function findImprovement(
  model: Model,
  route: number,
  visits: readonly Offer[],
): Offer[] | undefined {
  const stops = visits.map(({ stop }) => stop);
  const current = {
    located: stops.filter(({ location }) => location !== ANYWHERE),
    anywhere: stops.filter(({ location }) => location === ANYWHERE),
  };
  const score = visits.reduce((sum, visit) => sum + visit.score, 0);
  const travelTime = travelTimeOf(model, route, current);
  for (const order of variations(current)) {
    const extraTravel = travelTimeOf(model, route, order) - travelTime;
    const extraCost = model.problem.travelCost * extraTravel;
    const leastScore = score + (extraTravel < 0 ? Math.ceil(extraCost) : Math.floor(extraCost) + 1);
    const timing = bestTiming(model, route, order, leastScore);
    if (timing) return timing.visits;
  }
  return undefined;
}

function* variations({ located, anywhere }: Order): Generator<Order> {
  yield { located, anywhere };
  for (const reordered of reorderings(located)) yield { located: reordered, anywhere };
  for (const reordered of reorderings(anywhere)) yield { located, anywhere: reordered };
  for (const dropped of [...located, ...anywhere]) {
    if (dropped.isRequired) continue;
    yield {
      located: located.filter((stop) => stop !== dropped),
      anywhere: anywhere.filter((stop) => stop !== dropped),
    };
  }
}

function travelTimeOf(model: Model, route: number, { located }: Order): number {
  const { from, to } = model.problem.routes[route]!;
  let place = from;
  let total = 0;
  for (const { location } of located) {
    total += model.travelTime(place, location);
    place = location;
  }
  return total + model.travelTime(place, to);
}
