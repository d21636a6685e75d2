import type { Model } from './model';
import { ANYWHERE } from './problem';
import { type StopSet, ThresholdSets } from './stopSet';
import type { Gap } from './timetable';

/** What it takes to visit each stop just after, or just before, one location. */
type Reach = {
  /** Negated, since thresholds are upper limits. */
  latestDeparture: ThresholdSets;
  timeToGoAndVisit: ThresholdSets;
  timeToVisitAndCome: ThresholdSets;
  earliestArrival: ThresholdSets;
};

/** Rules out, 32 at a time, most of the stops that cannot fit. It never drops one that can. */
export class Sieve {
  private readonly opens: number[];
  private readonly closes: number[];
  private readonly loads: ThresholdSets[] = [];
  private readonly reaches: (Reach | undefined)[];

  constructor(private readonly model: Model) {
    const slots = model.stops.map(({ index }) => model.problem.stops[index]!.slots);
    this.opens = slots.map((own) => Math.min(...own.map((slot) => slot.earliest)));
    this.closes = slots.map((own) => Math.max(...own.map((slot) => slot.latest)));
    this.reaches = Array.from({ length: model.problem.locationCount });
  }

  keepLightEnough(room: Float64Array, stops: StopSet): void {
    for (let kind = 0; kind < room.length; kind++) {
      (this.loads[kind] ??= this.weigh(kind)).keepUpTo(room[kind]!, stops);
    }
  }

  keepInReach(gap: Gap, stops: StopSet): void {
    const origin = (this.reaches[gap.origin] ??= this.measureReach(gap.origin));
    const target = (this.reaches[gap.target] ??= this.measureReach(gap.target));
    const deadline = gap.arriveBy - gap.pause;
    origin.latestDeparture.keepUpTo(-gap.freeAt, stops);
    origin.timeToGoAndVisit.keepUpTo(gap.finishBy - gap.freeAt, stops);
    target.timeToVisitAndCome.keepUpTo(deadline - gap.freeAt, stops);
    target.earliestArrival.keepUpTo(deadline, stops);
  }

  private weigh(kind: number): ThresholdSets {
    return new ThresholdSets(this.model.stops.map((stop) => stop.loads[kind] ?? 0));
  }

  private measureReach(place: number): Reach {
    const { model, opens, closes } = this;
    const trips = model.stops.map(({ location, duration }) => ({
      go: location === ANYWHERE ? 0 : model.travelTime(place, location),
      visit: duration,
      come: location === ANYWHERE ? 0 : model.travelTime(location, place),
    }));
    return {
      latestDeparture: new ThresholdSets(trips.map(({ go }, rank) => go - closes[rank]!)),
      timeToGoAndVisit: new ThresholdSets(trips.map(({ go, visit }) => go + visit)),
      timeToVisitAndCome: new ThresholdSets(trips.map(({ visit, come }) => visit + come)),
      earliestArrival: new ThresholdSets(
        trips.map(({ visit, come }, rank) => opens[rank]! + visit + come),
      ),
    };
  }
}
