import { around, cheapest, indexFrom } from '../nearness';
import type { Stop } from '../places/stop';
import { gapBetween, type TimeToken } from '../tokens/token';
import type { Group, Scorer } from './scoreGroup';
import type { TransportAt } from './transportAt';

export const REACH_WORDS = 70;
const STOPS_EACH_SIDE = 7;
/** A stray time, such as a duration, may stand between a leg's two. */
const ARRIVALS_TRIED = 2;

/**
 * Makes legs of the times and stops, whatever the layout. Every likely grouping of two stops with
 * one or two times is scored, and the best set of groups that do not overlap is kept.
 */
export function groupLegs(
  times: TimeToken[],
  stops: Stop[],
  transportAt: TransportAt,
  score: Scorer,
): Group[] {
  const stopsNear = (time: TimeToken): Stop[] =>
    around(stops, time.at, STOPS_EACH_SIDE).filter((stop) => gapBetween(stop, time) <= REACH_WORDS);

  // Two lines that each have a whole route are two legs.
  const routeLines = new Set(
    stops.flatMap(({ line, side }, index) =>
      side === 'to' && stops[index - 1]?.line === line ? line : [],
    ),
  );

  const groups: Group[] = [];
  for (const [index, depart] of times.entries()) {
    const type = transportAt(depart.at);
    if (!type) continue;
    const arrivals = listArrivalCandidates(times, index)
      .filter((time) => gapBetween(time, depart) <= REACH_WORDS)
      .filter(
        (time) =>
          time.line === depart.line ||
          time.role === 'arrive' ||
          !(routeLines.has(time.line) && routeLines.has(depart.line)),
      );
    for (const arrive of depart.role === 'arrive' ? arrivals : [...arrivals, undefined]) {
      const destinations = stopsNear(arrive ?? depart);
      for (const from of stopsNear(depart)) {
        for (const to of destinations) {
          const group = score({ type, from, to, depart, arrive });
          if (group) groups.push(group);
        }
      }
    }
  }
  return bestDisjoint(groups);
}

/** The times after `departIndex`, up to a labelled departure that follows an arrival or a boarding time. */
function listArrivalCandidates(times: TimeToken[], departIndex: number): TimeToken[] {
  const candidates = times.slice(departIndex + 1, departIndex + 1 + ARRIVALS_TRIED);
  const nextLegIndex = candidates.findIndex(({ role }, index) => {
    const previousRole = times[departIndex + index]?.role;
    return role === 'depart' && (previousRole === 'arrive' || previousRole === 'unlikely');
  });
  return nextLegIndex < 0 ? candidates : candidates.slice(0, nextLegIndex);
}

type Chain = { at: number; total: number; group?: Group; rest?: Chain };

/** Weighted interval scheduling. One leg may start at the very stop where the last one ends. */
function bestDisjoint(groups: Group[]): Group[] {
  const chains: Chain[] = [{ at: -1, total: 0 }];
  for (const group of groups.sort((one, other) => one.end - other.end)) {
    const index = indexFrom(chains, group.start);
    const touching = chains[index];
    const canShare =
      touching?.at === group.start &&
      touching.group?.to === group.from &&
      group.from.line === group.depart.line;
    const rest = cheapest(
      chains.slice(index - 1, canShare ? index + 1 : index),
      ({ total }) => -total,
    );
    const chain = { at: group.end, total: (rest?.total ?? 0) + group.score, group, rest };
    const last = chains.at(-1);
    if (last && chain.total <= last.total) continue;
    if (last?.at === chain.at) chains.pop();
    chains.push(chain);
  }
  const chosen: Group[] = [];
  for (let chain = chains.at(-1); chain?.group; chain = chain.rest) chosen.push(chain.group);
  return chosen.reverse();
}
