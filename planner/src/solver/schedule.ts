import { type Model, NONE, type Offer, type RankedStop } from './model';
import { StopSet } from './stopSet';
import { Timetable } from './timetable';

/** The visits of every route. */
export type Snapshot = (readonly Offer[])[];

/** `net` is the score less the cost of travel. */
export type Worth = { requiredCount: number; net: number };

export function isBetter(a: Worth, b: Worth): boolean {
  return a.requiredCount === b.requiredCount ? a.net > b.net : a.requiredCount > b.requiredCount;
}

/** The solution under search, feasible after every change. Changes end in `commit` or `rollBack`. */
export class Schedule {
  readonly timetables: Timetable[];
  readonly unvisited: StopSet;
  /** The routes that may have changed since the last commit. */
  openRoutes: number[] = [];
  private readonly routeByRank: Int32Array;
  private committed: Snapshot;

  constructor(readonly model: Model) {
    this.timetables = model.problem.routes.map((route) => new Timetable(model, route));
    this.committed = this.timetables.map((timetable) => timetable.visits);
    this.unvisited = new StopSet(model.stops.length);
    this.routeByRank = new Int32Array(model.stops.length);
    for (const stop of model.stops) this.release(stop);
  }

  worth(): Worth {
    const { travelCost } = this.model.problem;
    let requiredCount = 0;
    let score = 0;
    let travelTime = 0;
    for (const timetable of this.timetables) {
      requiredCount += timetable.requiredCount;
      score += timetable.score;
      travelTime += timetable.travelTime;
    }
    return { requiredCount, net: score - travelCost * travelTime };
  }

  /** The route that visits the stop, or `NONE`. */
  routeOf(stop: RankedStop): number {
    return this.routeByRank[stop.rank]!;
  }

  positionOf(visited: RankedStop): number {
    return this.timetables[this.routeOf(visited)]!.visits.findIndex(({ stop }) => stop === visited);
  }

  open(route: number): Timetable {
    if (!this.openRoutes.includes(route)) this.openRoutes.push(route);
    return this.timetables[route]!;
  }

  openAll(): void {
    this.openRoutes = [...this.timetables.keys()];
  }

  /** The offer's stop must be unvisited, and must fit at that position. */
  insert(offer: Offer, position: number): void {
    const timetable = this.open(offer.route);
    timetable.assign(timetable.visits.toSpliced(position, 0, offer));
    this.claim(offer);
  }

  /** Removes a run of visits. If the direct way is the slower, it removes those made late too. */
  remove(route: number, first: number, count: number): void {
    const timetable = this.open(route);
    for (let at = first; at < first + count; at++) this.release(timetable.visits[at]!.stop);
    const late = timetable.assign(timetable.visits.toSpliced(first, count));
    if (late !== NONE) this.remove(route, late, 1);
  }

  /** Returns whether the stop had been visited. */
  removeStop(stop: RankedStop): boolean {
    const route = this.routeOf(stop);
    if (route !== NONE) this.remove(route, this.positionOf(stop), 1);
    return route !== NONE;
  }

  commit(): void {
    for (const route of this.openRoutes) this.committed[route] = this.timetables[route]!.visits;
    this.openRoutes = [];
  }

  rollBack(): void {
    for (const route of this.openRoutes) {
      for (const { stop } of this.timetables[route]!.visits) this.release(stop);
    }
    for (const route of this.openRoutes) {
      const visits = this.committed[route]!;
      this.timetables[route]!.assign(visits);
      for (const offer of visits) this.claim(offer);
    }
    this.openRoutes = [];
  }

  /** The solution as last committed. */
  snapshot(): Snapshot {
    return [...this.committed];
  }

  restore(snapshot: Snapshot): void {
    this.committed = [...snapshot];
    this.openAll();
    this.rollBack();
  }

  private claim({ stop, route }: Offer): void {
    this.routeByRank[stop.rank] = route;
    this.unvisited.delete(stop.rank);
  }

  private release({ rank }: RankedStop): void {
    this.routeByRank[rank] = NONE;
    this.unvisited.add(rank);
  }
}
