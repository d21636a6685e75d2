import { type DayTrip, type Guide, venuesOf } from '@daymark/atlas/guides/guide';
import type { Venue } from '@daymark/core/places/venue';
import { everyDay, everyItem, findDay, findItem } from '@daymark/core/plan/day';
import { type PlanItem, venueIdOf } from '@daymark/core/plan/item';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { Situation } from '../situation';
import type { Anchor } from '../tools/arguments';
import { type Calendar, calendarOf } from '../understanding/entities/calendar';
import type { DialogueMemory } from './memory';

/** The trip and the conversation so far, against which a request is made exact. */
export type Scene = Situation & { memory: DialogueMemory; calendar: Calendar; guides: Guide[] };

export function sceneOf(situation: Situation, memory: DialogueMemory): Scene {
  const guides = situation.trip.stops.flatMap(
    ({ place }) => situation.atlas.findGuide(place.id) ?? [],
  );
  return { ...situation, memory, calendar: calendarOf(situation), guides };
}

/** Today, while the trip is under way. */
export function tripToday({ calendar: { all, today } }: Scene): CalendarDate | undefined {
  return all.includes(today) ? today : undefined;
}

export function dateOf(item: PlanItem, { trip }: Scene): CalendarDate {
  return findDay(trip, item.dayId)?.date ?? trip.startDate;
}

export function itemsOn(dates: CalendarDate[], { trip }: Scene): PlanItem[] {
  return everyDay(trip).flatMap(({ date, items }) => (dates.includes(date) ? items : []));
}

export function findVenue(venueId: string, { guides, trip }: Scene): Venue | undefined {
  return [...Object.values(trip.venues), ...guides.flatMap(venuesOf)].find(
    ({ id }) => id === venueId,
  );
}

export function findOuting(anchor: Anchor, { guides }: Scene): DayTrip | undefined {
  return guides
    .flatMap(({ dayTrips }) => dayTrips)
    .find(({ id, sights }) =>
      anchor.is === 'area'
        ? id === anchor.areaId
        : anchor.is === 'venue' && sights.some((sight) => sight.id === anchor.venueId),
    );
}

/** The items that anchors stand for now. A venue may have joined the plan since it was spoken of. */
export function plannedItems(anchors: Anchor[], { trip }: Scene): PlanItem[] {
  const items = anchors.flatMap((anchor) => {
    if (anchor.is === 'item') return findItem(trip, anchor.itemId) ?? [];
    return anchor.is === 'venue'
      ? everyItem(trip).filter((item) => venueIdOf(item) === anchor.venueId)
      : [];
  });
  return [...new Set(items)];
}

export function anchorOf({ id }: PlanItem): Anchor {
  return { is: 'item', itemId: id };
}

export function isSight({ kind }: PlanItem): boolean {
  return kind === 'sight';
}
