import type { Route, Stop } from './problem';

/** Filling a route's capacities counts as using this many times its length of day. */
const LOAD_WEIGHT = 1.5;

/** How much of a route a stop uses up, as a time: its duration plus a price for its loads. */
export function bulkOf({ duration, loads }: Stop, { startsAt, endsBy, capacities }: Route): number {
  let meanShare = 0;
  for (let kind = 0; kind < capacities.length; kind++) {
    meanShare += (loads[kind] ?? 0) / Math.max(1, capacities[kind]!) / capacities.length;
  }
  return duration + Math.round(LOAD_WEIGHT * meanShare * (endsBy - startsAt));
}

/** Ranks insertions. The gain is squared, or many trifles would crowd out one great stop. */
export function priorityOf(gain: number, timeUsed: number): number {
  return gain > 0 ? (gain / Math.max(1, timeUsed)) * gain : 0;
}
