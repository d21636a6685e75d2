import type { Offer } from './model';
import type { Schedule } from './schedule';
import { NO_FIT } from './timetable';

/** Inserts whichever offer of an unvisited stop gains most, even at a loss. False if none fits. */
export function insertBest(schedule: Schedule, offers: readonly Offer[]): boolean {
  const { travelCost } = schedule.model.problem;
  let best: { offer: Offer; position: number; gain: number } | undefined;
  for (const offer of offers) {
    const timetable = schedule.timetables[offer.route]!;
    if (!timetable.hasRoomFor(offer.stop)) continue;
    for (let position = 0; position <= timetable.visits.length; position++) {
      const detour = timetable.detourOf(offer, timetable.gaps[position]!);
      if (detour === NO_FIT) continue;
      const gain = offer.score - travelCost * detour;
      // The later gap wins a tie, so that visits moved one by one keep their order.
      if (!best || gain >= best.gain) best = { offer, position, gain };
    }
  }
  if (best) schedule.insert(best.offer, best.position);
  return best !== undefined;
}
