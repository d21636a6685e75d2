import { NONE, type Offer } from './model';
import { priorityOf } from './priority';
import type { Random } from './random';
import type { Schedule } from './schedule';
import { Sieve } from './sieve';
import { StopSet } from './stopSet';
import { type Gap, NO_FIT } from './timetable';
import { WORK } from './work';

/** Bad luck takes up to this share of a stop's priority, so that no two rebuilds are alike. */
const MOST_NOISE = 0.65;
/** Waiting counts as less than other time, since a later insertion may fill it. */
const WAIT_WEIGHT = 0.2;
/** Far above any optional stop's priority, yet small enough that adding a gain to it tells. */
const REQUIRED_PRIORITY = 2 ** 48;
const LUCK_POOL_SIZE = 1024;

/** Fills a schedule's open routes greedily, with noise, until nothing more both fits and pays. */
export class Recreator {
  private readonly sieve: Sieve;
  private readonly lightEnough: StopSet;
  private readonly candidates: StopSet;
  /**
   * By route and gap, a priority that no insertion there exceeds. Gaps only tighten as a route
   * fills, so most need no second look.
   */
  private readonly ceilings: Float64Array[];
  /** Each rebuild reads the stops' luck from a new offset, which is cheaper than drawing it. */
  private readonly luckPool: Float64Array;
  private luckOffset = 0;
  private noise = 0;
  private bestOffer: Offer | undefined;
  private bestPosition = 0;
  private bestPriority = 0;

  constructor(
    private readonly schedule: Schedule,
    private readonly random: Random,
  ) {
    const stopCount = schedule.model.stops.length;
    this.sieve = new Sieve(schedule.model);
    this.lightEnough = new StopSet(stopCount);
    this.candidates = new StopSet(stopCount);
    this.ceilings = schedule.timetables.map(() => new Float64Array(stopCount + 1));
    this.luckPool = new Float64Array(LUCK_POOL_SIZE + stopCount).map(() => random.next());
  }

  recreate(): void {
    const { schedule, random } = this;
    this.luckOffset = random.below(LUCK_POOL_SIZE);
    this.noise = random.between(0, MOST_NOISE);
    for (const route of schedule.openRoutes) {
      this.ceilings[route]!.fill(Infinity, 0, schedule.timetables[route]!.visits.length + 1);
    }
    for (let offer = this.findBest(); offer; offer = this.findBest()) {
      schedule.insert(offer, this.bestPosition);
      this.splitCeilings(offer, this.bestPosition);
    }
  }

  private findBest(): Offer | undefined {
    this.bestOffer = undefined;
    this.bestPriority = 0;
    for (const route of this.schedule.openRoutes) this.searchRoute(route);
    return this.bestOffer;
  }

  private searchRoute(route: number): void {
    const { visits, room } = this.schedule.timetables[route]!;
    const ceilings = this.ceilings[route]!;
    this.lightEnough.copy(this.schedule.unvisited);
    this.sieve.keepLightEnough(room, this.lightEnough);
    for (let position = 0; position <= visits.length; position++) {
      if (ceilings[position]! > this.bestPriority) {
        ceilings[position] = this.searchGap(route, position);
      }
    }
  }

  /** Notes any insertion here that beats the best so far, and returns the gap's new ceiling. */
  private searchGap(route: number, position: number): number {
    const { candidates } = this;
    const { model, timetables } = this.schedule;
    const timetable = timetables[route]!;
    const gap = timetable.gaps[position]!;
    model.work.done += WORK.gapSifted;
    candidates.copy(this.lightEnough);
    this.sieve.keepInReach(gap, candidates);
    let ceiling = 0;
    for (let rank = candidates.takeFirst(); rank !== NONE; rank = candidates.takeFirst()) {
      const stop = model.stops[rank]!;
      if (stop.promise <= this.bestPriority) return Math.max(ceiling, stop.promise);
      model.work.done += WORK.stopTested;
      if (!timetable.hasRoomFor(stop)) continue;
      const offers = stop.offersByRoute[route]!;
      for (let at = 0; at < offers.length; at++) {
        const offer = offers[at]!;
        const detour = timetable.detourOf(offer, gap);
        if (detour === NO_FIT) continue;
        const priority = this.rate(offer, gap, detour);
        if (priority > ceiling) ceiling = priority;
        if (priority > this.bestPriority) {
          this.bestOffer = offer;
          this.bestPosition = position;
          this.bestPriority = priority;
        }
      }
    }
    return ceiling;
  }

  private rate({ stop, score, earliest, bulk }: Offer, gap: Gap, detour: number): number {
    const { model } = this.schedule;
    const luck = 1 - this.noise * this.luckPool[this.luckOffset + stop.rank]!;
    const gain = score - model.problem.travelCost * detour;
    if (stop.isRequired) return luck * REQUIRED_PRIORITY + gain;
    const wait = Math.max(0, earliest - gap.freeAt - model.timeToReach(stop, gap.origin));
    return luck * priorityOf(gain, bulk + detour + WAIT_WEIGHT * wait);
  }

  /** Shifts the ceilings past a new visit, and forgets those of gaps that now start or end at it. */
  private splitCeilings({ route, stop }: Offer, position: number): void {
    const { visits, gaps } = this.schedule.timetables[route]!;
    const ceilings = this.ceilings[route]!;
    for (let at = visits.length; at >= 0; at--) {
      const { origin, target } = gaps[at]!;
      if (origin === stop.location || target === stop.location) ceilings[at] = Infinity;
      else if (at > position) ceilings[at] = ceilings[at - 1]!;
    }
  }
}
