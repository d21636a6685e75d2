import type { Reply } from '@daymark/core/chat/message';
import type { Venue } from '@daymark/core/places/venue';
import { type Day, everyDay, everyItem } from '@daymark/core/plan/day';
import { type PlanItem, venueIdOf } from '@daymark/core/plan/item';
import type { Span } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';
import type { Picks, Unplaced } from '@daymark/core/trips/picks';
import type { Frame } from '@daymark/planner/frames/frame';
import { frameDays } from '@daymark/planner/frames/frameDays';
import { createSetting, type Setting } from '@daymark/planner/setting/setting';

import type { Situation } from '../../../situation';
import { presentOf } from '../../answers/context/whereabouts';
import type { When } from '../editCall';

/** What the message has settled about an item. Whatever else it says, a held item stays on its day. */
export type Hold = Pick<When, 'position' | 'beforeItemId' | 'afterItemId'> & {
  starts?: Span;
  keepsLength?: boolean;
  keepsTime?: boolean;
  /** It need not be next to the item that it comes before or after. */
  mayLieApart?: boolean;
};

/** Part of a day that the message wants kept clear. */
export type Clearing = { dayId: string; span: Span; allowsMeals: boolean; sparedIds?: string[] };

/** The trip part-way through a message. A tool returns a new one, so a failed attempt leaves no trace. */
export type Draft = {
  situation: Situation;
  setting: Setting;
  frames: Frame[];
  present?: { date: CalendarDate; minute: number };
  /** The items as they were before the message, by id. */
  originals: ReadonlyMap<string, PlanItem>;
  days: Day[];
  holds: ReadonlyMap<string, Hold>;
  clearings: Clearing[];
  /** Days that change only if a call names them. */
  keptDayIds: string[];
  /** Days that have just been given their shape, and so take in nothing from the others. */
  shapedDayIds: string[];
  /** Taken out on request, and so not to be suggested again. */
  unwanted: PlanItem[];
  /** Pushed off their days. They are found new ones after the last call. */
  displaced: PlanItem[];
  picks?: Picks & { unplaced: Unplaced[] };
};

/** What one call did and says. A refusal hands back the draft that it was given. */
export type Outcome = { draft: Draft } & Pick<Reply, 'text' | 'choices' | 'opens'>;

export function openDraft(situation: Situation): Draft {
  const { atlas, trip } = situation;
  const setting = withVenues(createSetting(atlas, trip), Object.values(trip.venues));
  const present = presentOf(situation);
  const days = everyDay(trip);
  return {
    situation,
    setting,
    frames: frameDays(setting, days),
    present: present && { date: present.day.date, minute: present.minute },
    originals: new Map(everyItem(trip).map((item) => [item.id, item])),
    days,
    holds: new Map(),
    clearings: [],
    keptDayIds: [],
    shapedDayIds: [],
    unwanted: [],
    displaced: [],
  };
}

/** Adds venues from beyond the trip's own guides. The planner knows its own by identity, so those stay. */
export function withVenues(setting: Setting, venues: Venue[]): Setting {
  const { surroundings } = setting;
  const added = Object.fromEntries(venues.map((venue) => [venue.id, venue]));
  return {
    ...setting,
    surroundings: { ...surroundings, venues: { ...added, ...surroundings.venues } },
  };
}

export function dayOf({ days }: Draft, { dayId }: Pick<PlanItem, 'dayId'>): Day {
  const day = days.find(({ id }) => id === dayId);
  if (!day) throw new Error('Every item belongs to a day of its trip');
  return day;
}

export function dayAt({ days }: Draft, date: CalendarDate | undefined): Day | undefined {
  return days.find((day) => day.date === date);
}

/** The plan's items, and those that are waiting for a new day. */
export function itemsOf({ days, displaced }: Draft): PlanItem[] {
  return [...everyItem({ days }), ...displaced];
}

export function itemById(draft: Draft, itemId: string | undefined): PlanItem | undefined {
  return itemsOf(draft).find(({ id }) => id === itemId);
}

/** The venues that are not to be offered as something new. */
export function takenVenueIds(draft: Draft): Set<string> {
  return new Set([...itemsOf(draft), ...draft.unwanted].flatMap((item) => venueIdOf(item) ?? []));
}

export function isPastDay({ present }: Draft, { date }: Day): boolean {
  return present !== undefined && date < present.date;
}

/** The days to choose from when a call names none. */
export function openDays(draft: Draft): Day[] {
  return draft.days.filter((day) => !isPastDay(draft, day) && !draft.keptDayIds.includes(day.id));
}

export function withDay(draft: Draft, day: Day): Draft {
  return { ...draft, days: draft.days.map((each) => (each.id === day.id ? day : each)) };
}

export function withHold(draft: Draft, itemId: string, hold: Hold = {}): Draft {
  const holds = new Map(draft.holds).set(itemId, { ...draft.holds.get(itemId), ...hold });
  return { ...draft, holds };
}

export function withUnwanted(draft: Draft, items: PlanItem[]): Draft {
  return { ...draft, unwanted: [...draft.unwanted, ...items] };
}

export function withDisplaced(draft: Draft, items: PlanItem[]): Draft {
  return { ...draft, displaced: [...draft.displaced, ...items] };
}

export function withClearing(draft: Draft, clearing: Clearing): Draft {
  return { ...draft, clearings: [...draft.clearings, clearing] };
}
