import { type Model, NONE } from './model';
import { Timetable } from './timetable';

/** The solution under search. Changes are provisional until `commit` or `rollBack`. */
export class Schedule {
  readonly timetables: Timetable[];
  /** The route that visits each stop, or `NONE`. */
  readonly routeOf: Int32Array;
  readonly saved = new Map<number, number[]>();
  readonly removed: number[] = [];

  constructor(readonly model: Model) {
    this.timetables = model.problem.routes.map((route) => new Timetable(model, route));
    this.routeOf = new Int32Array(model.problem.stops.length).fill(NONE);
  }

  get value(): number {
    return this.timetables.reduce((sum, timetable) => sum + timetable.value, 0);
  }

  offersOn(route: number): number[] {
    const { offers, length } = this.timetables[route]!;
    const copy = [];
    for (let at = 0; at < length; at++) copy.push(offers[at]!);
    return copy;
  }

  open(route: number): Timetable {
    if (!this.saved.has(route)) this.saved.set(route, this.offersOn(route));
    return this.timetables[route]!;
  }

  insert(offer: number, gap: number): void {
    const route = this.model.route[offer]!;
    this.open(route).insert(offer, gap);
    this.routeOf[this.model.stop[offer]!] = route;
  }

  /** Removes a run of visits, and any others that are late without it. */
  remove(route: number, first: number, count: number): void {
    const timetable = this.open(route);
    for (let at = first; at < first + count; at++) {
      const stop = this.model.stop[timetable.offers[at]!]!;
      this.routeOf[stop] = NONE;
      this.removed.push(stop);
    }
    timetable.offers.copyWithin(first, first + count, timetable.length);
    timetable.length -= count;
    const late = timetable.refresh();
    if (late !== NONE) this.remove(route, late, 1);
  }

  commit(): void {
    this.saved.clear();
    this.removed.length = 0;
  }

  rollBack(): void {
    this.restore(this.saved);
  }

  snapshot(): Map<number, number[]> {
    return new Map(this.timetables.map((_, route) => [route, this.offersOn(route)]));
  }

  restore(routes: Map<number, number[]>): void {
    for (const route of routes.keys()) {
      for (const offer of this.offersOn(route)) this.routeOf[this.model.stop[offer]!] = NONE;
    }
    for (const [route, offers] of routes) {
      const timetable = this.timetables[route]!;
      timetable.offers.set(offers);
      timetable.length = offers.length;
      timetable.refresh();
      for (const offer of offers) this.routeOf[this.model.stop[offer]!] = route;
    }
    this.commit();
  }
}
