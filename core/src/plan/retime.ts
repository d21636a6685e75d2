import { earliestOpenStart, openSpansOn } from '../places/hours';
import { MINUTES_A_DAY, roundUpToFive } from '../time/clock';
import type { CalendarDate } from '../time/dates';
import { durationOf, endOf, isFixed, type PlanItem, startOf, timesOf } from './item';
import { approachesOf } from './legs';
import { type Surroundings, venueOf } from './surroundings';

/** Waiting longer than this for a door to open would wreck the day, so the item is flagged instead. */
const LONGEST_WAIT_MINUTES = 90;
const MIN_FREE_TIME_MINUTES = 15;
const EARLIEST_PULLED_START = 7 * 60;
const LATEST_START = MINUTES_A_DAY + 4 * 60;

/** An item with the time at which it would like to start. */
export type Wish = { item: PlanItem; start: number };

type Slot = Wish & { minutes: number; travel: number };

/**
 * Gives items times that rise in the order given, with room to travel between them. Fixed items
 * stay put. What cannot fit before one still keeps its place, and so shows as a conflict.
 */
export function retime(wishes: Wish[], date: CalendarDate, surroundings: Surroundings): PlanItem[] {
  const approaches = approachesOf(
    wishes.map(({ item }) => item),
    surroundings,
  );
  const slots = wishes.map(({ item, start }, index): Slot => ({
    item,
    start: isFixed(item) ? startOf(item) : start,
    minutes: durationOf(item),
    travel: approaches[index]?.minutes ?? 0,
  }));
  pushLater(slots, date, surroundings);
  pullBeforeFixedItems(slots);
  return slots.map(({ item, start, minutes }) =>
    start === startOf(item) ? item : { ...item, ...timesOf([start, start + minutes]) },
  );
}

function pushLater(slots: Slot[], date: CalendarDate, surroundings: Surroundings): void {
  let freeFrom = -Infinity;
  for (const slot of slots) {
    if (!isFixed(slot.item)) {
      if (slot.start < freeFrom + slot.travel) slot.start = roundUpToFive(freeFrom + slot.travel);
      const venue =
        slot.start === startOf(slot.item) ? undefined : venueOf(slot.item, surroundings);
      const opening =
        venue && earliestOpenStart(openSpansOn(venue.hours, date), slot.start, slot.minutes);
      if (opening && opening - slot.start <= LONGEST_WAIT_MINUTES) slot.start = opening;
    }
    if (slot.item.role === 'free') slot.minutes = getRemainingFreeMinutes(slot);
    freeFrom = slot.start + slot.minutes;
  }
}

/** Free time absorbs a delay by keeping its end time, so that later items are not delayed. */
function getRemainingFreeMinutes({ item, start, minutes }: Slot): number {
  return Math.min(minutes, Math.max(MIN_FREE_TIME_MINUTES, endOf(item) - start));
}

function pullBeforeFixedItems(slots: Slot[]): void {
  let run: Slot[] = [];
  let previousFixed: Slot | undefined;
  for (const slot of [...slots, undefined]) {
    if (slot && !isFixed(slot.item)) {
      run.push(slot);
      continue;
    }
    const floor = previousFixed
      ? previousFixed.start + previousFixed.minutes
      : Math.min(EARLIEST_PULLED_START, run[0]?.start ?? 0);
    squeeze(run, floor, slot?.start);
    [run, previousFixed] = [[], slot];
  }
}

/** Moves a run of items earlier until it ends by the deadline or, failing that, at least starts before it. */
function squeeze(run: Slot[], floor: number, deadline = Infinity): void {
  let [leaveBy, nextStart] = [deadline, Math.min(deadline, LATEST_START)];
  for (const [index, slot] of [...run.entries()].reverse()) {
    const fitted = Math.max(leaveBy - slot.minutes, floor + index * 5);
    slot.start = Math.max(0, Math.min(slot.start, fitted, nextStart - (slot.minutes > 0 ? 5 : 0)));
    [leaveBy, nextStart] = [slot.start - roundUpToFive(slot.travel), slot.start];
  }
}
