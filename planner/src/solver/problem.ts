/**
 * A team orienteering problem with time windows: choose stops, and share them between routes, for
 * the highest score less the cost of travel. Times, loads and scores are whole numbers.
 */
export type Problem = {
  locationCount: number;
  /** The time from location `a` to location `b` is at `a * locationCount + b`. */
  travelTimes: Int32Array;
  /** The score lost for each unit of time spent travelling. */
  travelCost: number;
  routes: Route[];
  stops: Stop[];
};

export type Route = {
  from: number;
  to: number;
  /** It may set out at this time or later, and must have arrived by `endsBy`. */
  startsAt: number;
  endsBy: number;
  /** The most that its stops may add up to, for each kind of load. */
  capacities: number[];
};

export type Stop = {
  /** A location, or `ANYWHERE`. */
  location: number;
  duration: number;
  /** What it takes from each of a route's capacities. */
  loads: number[];
  /** It is visited at most once, in one of these. */
  slots: Slot[];
  /** A solution with more required stops beats any with fewer, whatever their scores. */
  isRequired: boolean;
};

/** A visit on this route that starts from `earliest` to `latest` earns `score`. Waiting is free. */
export type Slot = { route: number; earliest: number; latest: number; score: number };

export type SearchOptions = {
  seed: number;
  /** Counted in steps rather than seconds, so that every machine finds the same solution. */
  workBudget: number;
};

/** `start` is the earliest that the visit can begin, and `slot` indexes its stop's slots. */
export type Visit = { stop: number; slot: number; start: number };

export type Solution = { routes: Visit[][]; score: number; travelTime: number };

/** The location of a stop, such as lunch, that is made wherever the stop before it was. */
export const ANYWHERE = -1;
