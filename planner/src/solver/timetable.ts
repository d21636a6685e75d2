import { type Model, NONE } from './model';
import { ANYWHERE, type Route } from './problem';

const NEVER = 2 ** 29;

/** One route's visits, with what it takes to test an insertion into any gap in constant time. */
export class Timetable {
  readonly offers: Int32Array;
  length = 0;
  travelTime = 0;
  value = 0;
  /** The travel added by the gap that `findGap` last returned. */
  detour = 0;
  readonly freeAt: Int32Array;
  private readonly origin: Int32Array;
  private readonly target: Int32Array;
  private readonly arriveBy: Int32Array;
  private readonly finishBy: Int32Array;
  private readonly pause: Int32Array;
  private readonly pauseEndsAt: Int32Array;
  private readonly room: Float64Array;

  constructor(
    private readonly model: Model,
    private readonly route: Route,
  ) {
    const size = model.problem.stops.length + 1;
    this.offers = new Int32Array(size);
    this.freeAt = new Int32Array(size);
    this.origin = new Int32Array(size);
    this.target = new Int32Array(size);
    this.arriveBy = new Int32Array(size);
    this.finishBy = new Int32Array(size);
    this.pause = new Int32Array(size);
    this.pauseEndsAt = new Int32Array(size);
    this.room = new Float64Array(route.capacities.length);
    this.refresh();
  }

  insert(offer: number, gap: number): void {
    for (let at = this.length++; at > gap; at--) this.offers[at] = this.offers[at - 1]!;
    this.offers[gap] = offer;
    this.refresh();
  }

  findGap(offer: number): number {
    const { model } = this;
    const { travelTimes, locationCount, stops } = model.problem;
    const { loads } = stops[model.stop[offer]!]!;
    for (let kind = 0; kind < loads.length; kind++)
      if (loads[kind]! > this.room[kind]!) return NONE;
    const location = model.location[offer]!;
    const earliest = model.earliest[offer]!;
    const latest = model.latest[offer]!;
    const duration = model.duration[offer]!;
    let best = NONE;
    for (let gap = 0; gap <= this.length && this.freeAt[gap]! <= latest; gap++) {
      const origin = this.origin[gap]!;
      const there = location === ANYWHERE ? 0 : travelTimes[origin * locationCount + location]!;
      const start = Math.max(earliest, this.freeAt[gap]! + there);
      if (start > latest || start + duration > this.finishBy[gap]!) continue;
      const target = this.target[gap]!;
      const direct = travelTimes[origin * locationCount + target]!;
      const onward =
        location === ANYWHERE ? direct : travelTimes[location * locationCount + target]!;
      const leavesAt = Math.max(start + duration + this.pause[gap]!, this.pauseEndsAt[gap]!);
      if (leavesAt + onward > this.arriveBy[gap]!) continue;
      const detour = there + onward - direct;
      if (best === NONE || detour < this.detour) {
        best = gap;
        this.detour = detour;
      }
    }
    return best;
  }

  /** Recomputes the times. Returns the position of a visit that makes the route late, or `NONE`. */
  refresh(): number {
    const { model, route, offers, length } = this;
    const { travelTimes, locationCount, travelCost, stops } = model.problem;
    let place = route.from;
    let time = route.startsAt;
    let travel = 0;
    let value = 0;
    for (let kind = 0; kind < this.room.length; kind++) this.room[kind] = route.capacities[kind]!;
    for (let at = 0; ; at++) {
      this.origin[at] = place;
      this.freeAt[at] = time;
      if (at === length) break;
      const offer = offers[at]!;
      const location = model.location[offer]!;
      if (location !== ANYWHERE) {
        const leg = travelTimes[place * locationCount + location]!;
        travel += leg;
        time += leg;
        place = location;
      }
      if (time > model.latest[offer]!) return at;
      time = Math.max(time, model.earliest[offer]!) + model.duration[offer]!;
      value += model.value[offer]!;
      const { loads } = stops[model.stop[offer]!]!;
      for (let kind = 0; kind < loads.length; kind++) this.room[kind]! -= loads[kind]!;
    }
    const lastLeg = travelTimes[place * locationCount + route.to]!;
    if (length > 0 && time + lastLeg > route.endsBy) return length - 1;
    this.travelTime = travel + lastLeg;
    this.value = value - travelCost * this.travelTime;

    let target = route.to;
    let arriveBy = route.endsBy;
    let finishBy = arriveBy;
    let pause = 0;
    let pauseEndsAt = -NEVER;
    for (let gap = length; ; gap--) {
      this.target[gap] = target;
      this.arriveBy[gap] = arriveBy;
      this.finishBy[gap] = finishBy;
      this.pause[gap] = pause;
      this.pauseEndsAt[gap] = pauseEndsAt;
      if (gap === 0) return NONE;
      const offer = offers[gap - 1]!;
      const location = model.location[offer]!;
      const duration = model.duration[offer]!;
      if (location === ANYWHERE) {
        pause += duration;
        pauseEndsAt = Math.max(pauseEndsAt, model.earliest[offer]! + pause);
        finishBy = Math.min(model.latest[offer]!, finishBy - duration);
      } else {
        const leaveBy = arriveBy - travelTimes[location * locationCount + target]! - pause;
        arriveBy = Math.min(model.latest[offer]!, Math.min(finishBy, leaveBy) - duration);
        finishBy = arriveBy;
        target = location;
        pause = 0;
        pauseEndsAt = -NEVER;
      }
    }
  }
}
