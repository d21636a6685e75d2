import { insertBest } from '../insertion';
import type { Offer } from '../model';
import type { Random } from '../random';
import type { Schedule } from '../schedule';
import type { Gap } from '../timetable';

/** A route from a position onwards. */
type Tail = { route: number; first: number };

/** Swaps the visits of two routes, which moves whole clusters to the day that suits them. */
export function swapRoutes(schedule: Schedule, random: Random): void {
  const [one, other] = pickTwoRoutes(schedule, random);
  swap(schedule, { route: one, first: 0 }, { route: other, first: 0 });
}

/** Cuts one route at random and another where the two join best, and swaps what follows. */
export function swapTails(schedule: Schedule, random: Random): void {
  const { model, timetables } = schedule;
  const [one, other] = pickTwoRoutes(schedule, random);
  const first = random.below(timetables[one]!.visits.length);
  const cut = timetables[one]!.gaps[first]!;
  const lateness = (head: Gap, tail: Gap): number =>
    head.freeAt + model.travelTime(head.origin, tail.target) - tail.arriveBy;
  const { visits, gaps } = timetables[other]!;
  const misfits = gaps
    .slice(0, visits.length + 1)
    .map((gap) => Math.max(lateness(cut, gap), lateness(gap, cut)));
  swap(
    schedule,
    { route: one, first },
    { route: other, first: misfits.indexOf(Math.min(...misfits)) },
  );
}

function pickTwoRoutes({ timetables }: Schedule, random: Random): [number, number] {
  const one = random.below(timetables.length);
  return [one, (one + 1 + random.below(timetables.length - 1)) % timetables.length];
}

function swap(schedule: Schedule, one: Tail, other: Tail): void {
  const fromOne = detach(schedule, one, other.route);
  const fromOther = detach(schedule, other, one.route);
  for (const { stop } of fromOne) insertBest(schedule, stop.offersByRoute[other.route]!);
  for (const { stop } of fromOther) insertBest(schedule, stop.offersByRoute[one.route]!);
}

/** Removes and returns the visits of a tail that are on offer at the destination. Meals stay. */
function detach(schedule: Schedule, { route, first }: Tail, destination: number): Offer[] {
  const movable = schedule.timetables[route]!.visits.filter(
    ({ stop }, position) => position >= first && stop.offersByRoute[destination]!.length > 0,
  );
  for (const { stop } of movable) schedule.removeStop(stop);
  return movable;
}
