import { bulkOf, priorityOf } from './priority';
import { ANYWHERE, type Problem, type Route, type Stop } from './problem';
import type { WorkMeter } from './work';

export const NONE = -1;

/** One slot of one stop. The search moves offers, since each has a single route, window and score. */
export type Offer = {
  stop: RankedStop;
  slot: number;
  route: number;
  earliest: number;
  latest: number;
  score: number;
  bulk: number;
};

export type RankedStop = Omit<Stop, 'slots'> & {
  /** Its place in the problem's stops. */
  index: number;
  /** Its place in the model's stops. */
  rank: number;
  /** The highest priority that inserting it can have. */
  promise: number;
  offersByRoute: Offer[][];
};

/** A problem, indexed for the search. */
export class Model {
  /** Most promising first, so that a hunt for the best insertion can end early. */
  readonly stops: RankedStop[];
  readonly offers: Offer[] = [];
  readonly work: WorkMeter = { done: 0 };
  private readonly neighbours = new Map<number, RankedStop[]>();

  constructor(readonly problem: Problem) {
    this.stops = problem.stops
      .map((stop, index) => toRankedStop(stop, index, problem.routes))
      .filter((stop) => stop.offersByRoute.some((offers) => offers.length > 0))
      .sort((a, b) => b.promise - a.promise);
    this.stops.forEach((stop, rank) => {
      stop.rank = rank;
      for (const offers of stop.offersByRoute) this.offers.push(...offers);
    });
  }

  travelTime(from: number, to: number): number {
    return this.problem.travelTimes[from * this.problem.locationCount + to]!;
  }

  timeToReach({ location }: RankedStop, from: number): number {
    return location === ANYWHERE ? 0 : this.travelTime(from, location);
  }

  /** The stops that have a location, nearest first. */
  stopsNear(location: number): readonly RankedStop[] {
    let stops = this.neighbours.get(location);
    if (!stops) {
      stops = this.stops
        .filter((stop) => stop.location !== ANYWHERE)
        .sort((a, b) => this.timeToReach(a, location) - this.timeToReach(b, location));
      this.neighbours.set(location, stops);
    }
    return stops;
  }
}

function toRankedStop(source: Stop, index: number, routes: Route[]): RankedStop {
  const { location, duration, loads, isRequired, slots } = source;
  const stop: RankedStop = {
    location,
    duration,
    loads,
    isRequired,
    index,
    rank: NONE,
    promise: isRequired ? Number.MAX_VALUE : 0,
    offersByRoute: routes.map(() => []),
  };
  slots.forEach(({ route, earliest, latest, score }, slot) => {
    if (earliest > latest) return;
    const bulk = bulkOf(source, routes[route]!);
    stop.offersByRoute[route]!.push({ stop, slot, route, earliest, latest, score, bulk });
    stop.promise = Math.max(stop.promise, priorityOf(score, bulk));
  });
  return stop;
}
