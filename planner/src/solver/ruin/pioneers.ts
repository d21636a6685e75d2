import { insertBest } from '../insertion';
import type { Offer } from '../model';
import { ANYWHERE } from '../problem';
import type { Random } from '../random';
import type { Schedule } from '../schedule';

/** A pioneer is the highest scoring of this many random offers. */
const CONTENDERS = 3;

/** Forces in a visit that greed would pass over, pushing out those in its way. */
export function forcePioneer(schedule: Schedule, random: Random): void {
  const pioneer = pickPioneer(schedule, random);
  const timetable = schedule.open(pioneer.route);
  schedule.removeStop(pioneer.stop);
  let position = roomiestPosition(schedule, pioneer);
  while (!insertBest(schedule, [pioneer]) && timetable.visits.length > 0) {
    const eitherSide = position - random.below(2);
    position = Math.max(0, Math.min(timetable.visits.length - 1, eitherSide));
    schedule.remove(pioneer.route, position, 1);
  }
}

/** Starts a route afresh from one visit, which finds far clusters that pay only as a whole. */
export function restartFromPioneer(schedule: Schedule, random: Random): void {
  const pioneer = pickPioneer(schedule, random);
  schedule.removeStop(pioneer.stop);
  schedule.remove(pioneer.route, 0, schedule.timetables[pioneer.route]!.visits.length);
  insertBest(schedule, [pioneer]);
}

function pickPioneer(schedule: Schedule, random: Random): Offer {
  const appeal = ({ stop, route, score }: Offer): number =>
    schedule.routeOf(stop) === route ? -Infinity : score;
  let best = random.pick(schedule.model.offers);
  for (let drawn = 1; drawn < CONTENDERS; drawn++) {
    const rival = random.pick(schedule.model.offers);
    if (appeal(rival) > appeal(best)) best = rival;
  }
  return best;
}

/** The position at which the offer would overrun its gap the least. */
function roomiestPosition({ model, timetables }: Schedule, offer: Offer): number {
  const { stop, route, earliest, latest } = offer;
  const { visits, gaps } = timetables[route]!;
  let best = 0;
  let leastOverrun = Infinity;
  for (let position = 0; position <= visits.length; position++) {
    const { origin, freeAt, target, finishBy } = gaps[position]!;
    if (freeAt > latest) break;
    const start = Math.max(earliest, freeAt + model.timeToReach(stop, origin));
    const onward = stop.location === ANYWHERE ? 0 : model.travelTime(stop.location, target);
    const overrun = start + stop.duration + onward - finishBy;
    if (overrun < leastOverrun) {
      best = position;
      leastOverrun = overrun;
    }
  }
  return best;
}
