import { NONE } from './model';
import type { Random } from './random';
import type { Schedule } from './schedule';

const PIONEER_CHANCE = 0.3;

type Candidate = { offer: number; luck: number; gap: number; priority: number };

/** Fills the changed routes greedily, with noise. Returns the work done. */
export function recreate(schedule: Schedule, random: Random): number {
  const { model, routeOf, timetables } = schedule;
  let candidates: Candidate[] = [];
  let work = 1;
  const rate = (candidate: Candidate): boolean => {
    const { offer, luck } = candidate;
    const timetable = timetables[model.route[offer]!]!;
    work++;
    candidate.gap = timetable.findGap(offer);
    const gain = model.value[offer]! - model.problem.travelCost * timetable.detour;
    const time = Math.max(1, timetable.detour + model.duration[offer]!);
    candidate.priority = (luck * gain) / time;
    return candidate.gap !== NONE;
  };
  const consider = (offer: number): void => {
    if (routeOf[model.stop[offer]!] !== NONE) return;
    const candidate = { offer, luck: random.between(1, 2), gap: NONE, priority: 0 };
    if (rate(candidate)) candidates.push(candidate);
  };
  for (const route of schedule.saved.keys()) model.offersOfRoute[route]!.forEach(consider);
  for (const stop of schedule.removed) {
    for (const offer of model.offersOfStop[stop]!) {
      if (!schedule.saved.has(model.route[offer]!)) consider(offer);
    }
  }
  // A pioneer goes in whatever it costs, so that a far cluster that pays only together is found.
  let isPioneer = random.chance(PIONEER_CHANCE);
  while (candidates.length > 0) {
    const { offer, gap, priority } = isPioneer
      ? candidates[random.below(candidates.length)]!
      : candidates.reduce((best, other) => (other.priority > best.priority ? other : best));
    if (priority <= 0 && !isPioneer) break;
    isPioneer = false;
    schedule.insert(offer, gap);
    candidates = candidates.filter(
      (other) =>
        model.stop[other.offer] !== model.stop[offer] &&
        (model.route[other.offer] !== model.route[offer] || rate(other)),
    );
  }
  return work;
}
