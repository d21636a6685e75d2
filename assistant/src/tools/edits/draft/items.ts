import type { Sight, Venue } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import {
  durationOf,
  endOf,
  type PlanItem,
  startOf,
  timesOf,
  venueIdOf,
} from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import { pickIdsOf } from '@daymark/planner/choosing/picks';
import { worthOf } from '@daymark/planner/choosing/worth';
import { isFiller, isFrameItem } from '@daymark/planner/repair/itemKinds';
import { WORTH } from '@daymark/planner/tuning';

import { dayOf, type Draft, withDay } from './draft';
import { groundWith } from './grounds';

/** A break or free time that only fills a gap, and so gives way to anything. */
export function isPause(item: PlanItem): boolean {
  return item.kind === 'rest' && item.notes === '' && isFiller(item);
}

/** The part after lunch of a sight that takes all day. */
export function isSequel(item: PlanItem): boolean {
  return item.kind === 'sight' && isFiller(item);
}

export function isPartOf(item: PlanItem, whole: PlanItem): boolean {
  return (
    item.id === whole.id ||
    (whole.kind === 'sight' && item.placeName === whole.placeName && isSequel(item))
  );
}

/** The traveller's own and in no guide, such as a call or a class, so its time is taken as agreed. */
export function isAppointment(item: PlanItem): boolean {
  return item.origin === 'traveller' && !venueIdOf(item) && !isFrameItem(item);
}

/** Added, picked, annotated or just asked for by the traveller, and so never dropped unasked. */
export function isTheirs({ holds, picks, setting }: Draft, item: PlanItem): boolean {
  const isPicked =
    item.sightId !== null && pickIdsOf(picks ?? setting.brief).includes(item.sightId);
  return item.origin === 'traveller' || item.notes !== '' || holds.has(item.id) || isPicked;
}

export function hasBegun(draft: Draft, item: PlanItem): boolean {
  return isBeforeNow(draft, item, startOf(item) + 1);
}

export function isOver(draft: Draft, item: PlanItem): boolean {
  return isBeforeNow(draft, item, endOf(item));
}

/** The venue whose hours an item keeps to. A sequel has none of its own, and goes by its sight's. */
export function venueAt({ setting }: Draft, item: PlanItem): Venue | undefined {
  if (!isSequel(item)) return venueOf(item, setting.surroundings);
  return Object.values(setting.surroundings.venues).find(({ name }) => name === item.placeName);
}

export function sightAt(draft: Draft, item: PlanItem): Sight | undefined {
  const venue = venueAt(draft, item);
  return venue?.kind === 'sight' ? venue : undefined;
}

export function worthAt(draft: Draft, item: PlanItem): number {
  const sight = sightAt(draft, item);
  const ground = sight && groundWith(draft, sight);
  return sight && ground
    ? worthOf(draft.setting, ground, sight)
    : (WORTH.idea * durationOf(item)) / 60;
}

export function visitsIn({ items }: Pick<Day, 'items'>): PlanItem[] {
  return items.filter((item) => item.kind === 'sight' && !isSequel(item));
}

/** The visits that a reshaping may take off a day, least valuable first. */
export function spareVisits(draft: Draft, day: Day): PlanItem[] {
  return visitsIn(day)
    .filter((item) => !isTheirs(draft, item) && !hasBegun(draft, item))
    .sort((one, other) => worthAt(draft, one) - worthAt(draft, other));
}

export function lasting(item: PlanItem, minutes: number): PlanItem {
  return { ...item, ...timesOf([startOf(item), startOf(item) + minutes]) };
}

/** Changes an item where it stands, and leaves its day to be fitted. */
export function withItem(draft: Draft, item: PlanItem): Draft {
  const day = dayOf(draft, item);
  const replaced = (items: PlanItem[]): PlanItem[] =>
    items.map((each) => (each.id === item.id ? item : each));
  return {
    ...withDay(draft, { ...day, items: replaced(day.items) }),
    displaced: replaced(draft.displaced),
  };
}

/** Takes items out, and leaves their days to be fitted. */
export function without(draft: Draft, gone: PlanItem[]): Draft {
  return gone.reduce((rest, item) => {
    const day = dayOf(rest, item);
    const others = (items: PlanItem[]): PlanItem[] => items.filter((each) => !isPartOf(each, item));
    return {
      ...withDay(rest, { ...day, items: others(day.items) }),
      displaced: others(rest.displaced),
    };
  }, draft);
}

function isBeforeNow(draft: Draft, item: PlanItem, minute: number): boolean {
  const { present } = draft;
  if (!present) return false;
  const { date } = dayOf(draft, item);
  return date < present.date || (date === present.date && minute <= present.minute);
}
