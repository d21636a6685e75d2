import { type Model, NONE, type Offer, type RankedStop } from './model';
import { ANYWHERE, type Route } from './problem';
import { WORK } from './work';

/** The detour of a visit that does not fit. It is longer than any real one. */
export const NO_FIT = 2 ** 30 - 1;

/**
 * The space before a visit, or after the last. `ANYWHERE` visits that follow it would move to
 * wherever an inserted stop is, so they count as a pause between that stop and the onward leg.
 */
export class Gap {
  /** Where the travellers are, and the earliest that they can leave. */
  origin = 0;
  freeAt = 0;
  /** The latest that an inserted visit may end. */
  finishBy = 0;
  /** How long the pause takes, and the earliest that its windows let it end. */
  pause = 0;
  pauseEndsAt = 0;
  /** The next fixed location, and the latest arrival there that keeps the rest on time. */
  target = 0;
  arriveBy = 0;
}

/** One route's visits, timed so that an insertion into any gap is tested in constant time. */
export class Timetable {
  /** Replaced and never changed in place, so keeping a reference is enough to undo. */
  visits: readonly Offer[] = [];
  /** Gap `n` comes before visit `n`. Those past `visits.length` are spare. */
  readonly gaps: Gap[] = [];
  /** What is left of each capacity. */
  readonly room: Float64Array;
  requiredCount = 0;
  score = 0;
  travelTime = 0;

  constructor(
    private readonly model: Model,
    private readonly route: Route,
  ) {
    this.room = new Float64Array(route.capacities.length);
    this.assign([]);
  }

  /** Returns `NONE`, or the position of a late visit, which the caller must then remove. */
  assign(visits: readonly Offer[]): number {
    this.visits = visits;
    this.model.work.done += WORK.visitTimed * visits.length;
    while (this.gaps.length <= visits.length) this.gaps.push(new Gap());
    const late = this.walkForwards();
    if (late === NONE) {
      this.walkBackwards();
      this.addUp();
    }
    return late;
  }

  hasRoomFor({ loads }: RankedStop): boolean {
    for (let kind = 0; kind < loads.length; kind++) {
      if (loads[kind]! > this.room[kind]!) return false;
    }
    return true;
  }

  /** The travel that the offer would add in this gap, or `NO_FIT`. Loads are not looked at. */
  detourOf({ stop, earliest, latest }: Offer, gap: Gap): number {
    const { model } = this;
    const place = stop.location === ANYWHERE ? gap.origin : stop.location;
    const there = model.timeToReach(stop, gap.origin);
    const start = Math.max(earliest, gap.freeAt + there);
    const end = start + stop.duration;
    if (start > latest || end > gap.finishBy) return NO_FIT;
    const onward = model.travelTime(place, gap.target);
    if (Math.max(end + gap.pause, gap.pauseEndsAt) + onward > gap.arriveBy) return NO_FIT;
    return there + onward - model.travelTime(gap.origin, gap.target);
  }

  private walkForwards(): number {
    const { model, route, visits, gaps } = this;
    let place = route.from;
    let time = route.startsAt;
    let travelTime = 0;
    for (let at = 0; ; at++) {
      const gap = gaps[at]!;
      gap.origin = place;
      gap.freeAt = time;
      if (at === visits.length) break;
      const { stop, earliest, latest } = visits[at]!;
      const leg = model.timeToReach(stop, place);
      if (time + leg > latest) return at;
      time = Math.max(time + leg, earliest) + stop.duration;
      travelTime += leg;
      if (stop.location !== ANYWHERE) place = stop.location;
    }
    const lastLeg = model.travelTime(place, route.to);
    this.travelTime = travelTime + lastLeg;
    return visits.length > 0 && time + lastLeg > route.endsBy ? visits.length - 1 : NONE;
  }

  private walkBackwards(): void {
    const { model, route, visits, gaps } = this;
    let target = route.to;
    let arriveBy = route.endsBy;
    let finishBy = arriveBy;
    let pause = 0;
    let pauseEndsAt = route.startsAt;
    for (let at = visits.length; ; at--) {
      const gap = gaps[at]!;
      gap.target = target;
      gap.arriveBy = arriveBy;
      gap.finishBy = finishBy;
      gap.pause = pause;
      gap.pauseEndsAt = pauseEndsAt;
      if (at === 0) break;
      const { stop, earliest, latest } = visits[at - 1]!;
      if (stop.location === ANYWHERE) {
        pause += stop.duration;
        pauseEndsAt = Math.max(pauseEndsAt, earliest + pause);
        finishBy = Math.min(latest, finishBy - stop.duration);
      } else {
        const endBy = Math.min(
          finishBy,
          arriveBy - model.travelTime(stop.location, target) - pause,
        );
        arriveBy = finishBy = Math.min(latest, endBy - stop.duration);
        target = stop.location;
        pause = 0;
        pauseEndsAt = route.startsAt;
      }
    }
  }

  private addUp(): void {
    const { room, route, visits } = this;
    this.score = this.requiredCount = 0;
    for (let kind = 0; kind < room.length; kind++) room[kind] = route.capacities[kind]!;
    for (const { stop, score } of visits) {
      this.score += score;
      if (stop.isRequired) this.requiredCount++;
      for (let kind = 0; kind < room.length; kind++) room[kind]! -= stop.loads[kind] ?? 0;
    }
  }
}
