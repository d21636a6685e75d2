import type { Problem } from './problem';

export const NONE = -1;

/**
 * A problem laid out in typed arrays. The search works on offers: an offer is one slot of one stop,
 * so it has a single route, time window and value.
 */
export type Model = {
  problem: Problem;
  stop: Int32Array;
  slot: Int32Array;
  route: Int32Array;
  location: Int32Array;
  duration: Int32Array;
  earliest: Int32Array;
  latest: Int32Array;
  /** The score, plus for a required stop a bonus that outweighs all scores and travel. */
  value: Float64Array;
  offersOfRoute: number[][];
  offersOfStop: number[][];
};

export function buildModel(problem: Problem): Model {
  const count = problem.stops.reduce((sum, stop) => sum + stop.slots.length, 0);
  const model: Model = {
    problem,
    stop: new Int32Array(count),
    slot: new Int32Array(count),
    route: new Int32Array(count),
    location: new Int32Array(count),
    duration: new Int32Array(count),
    earliest: new Int32Array(count),
    latest: new Int32Array(count),
    value: new Float64Array(count),
    offersOfRoute: problem.routes.map(() => []),
    offersOfStop: problem.stops.map(() => []),
  };
  const bonus = requiredBonus(problem);
  let offer = 0;
  problem.stops.forEach((stop, stopIndex) => {
    stop.slots.forEach((slot, slotIndex) => {
      model.stop[offer] = stopIndex;
      model.slot[offer] = slotIndex;
      model.route[offer] = slot.route;
      model.location[offer] = stop.location;
      model.duration[offer] = stop.duration;
      model.earliest[offer] = slot.earliest;
      model.latest[offer] = slot.latest;
      model.value[offer] = slot.score + (stop.isRequired ? bonus : 0);
      model.offersOfRoute[slot.route]!.push(offer);
      model.offersOfStop[stopIndex]!.push(offer);
      offer++;
    });
  });
  return model;
}

function requiredBonus({ stops, routes, travelCost }: Problem): number {
  let bonus = 1;
  for (const stop of stops) bonus += Math.max(0, ...stop.slots.map((slot) => Math.abs(slot.score)));
  for (const route of routes) bonus += travelCost * Math.max(0, route.endsBy - route.startsAt);
  return bonus;
}
