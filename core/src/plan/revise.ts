import type { z } from 'zod';

import { type ClockTime, MINUTES_A_DAY, toMinutes } from '../time/clock';
import {
  durationOf,
  type ItemKind,
  itemKindSchema,
  type PlanItem,
  planItemSchema,
  timesOf,
} from './item';

const NIGHT_ENDS: ClockTime = '04:00';

/** The fields of an item that a traveller edits by hand. */
export const itemRevisionSchema = planItemSchema
  .pick({
    title: true,
    startTime: true,
    endTime: true,
    placeName: true,
    lat: true,
    lng: true,
    notes: true,
    dayId: true,
  })
  .extend({ kind: itemKindSchema.exclude(['booking']) })
  .partial();

export type ItemRevision = z.infer<typeof itemRevisionSchema>;

/** Drinks at 00:30 end the day that they are typed on, while a taxi at 03:30 begins it. */
export function typedStart(time: ClockTime, kind: ItemKind): number {
  const endsTheDay = time < NIGHT_ENDS && kind !== 'transit' && kind !== 'booking';
  return toMinutes(time) + (endsTheDay ? MINUTES_A_DAY : 0);
}

/** An item after a traveller's edit, with whatever follows from that edit. */
export function reviseItem(item: PlanItem, revision: ItemRevision): PlanItem {
  const revised = { ...item, ...revision };
  if (revised.startTime !== item.startTime) {
    const start = typedStart(revised.startTime, revised.kind);
    const minutes = durationOf(revision.endTime === undefined ? item : revised);
    Object.assign(revised, timesOf([start, start + minutes]));
  }
  if (revised.kind !== item.kind) Object.assign(revised, { meal: null, role: null });
  if (revised.placeName !== item.placeName) {
    // It is now somewhere else, so the old position, hours and advice would mislead.
    const { lat = null, lng = null } = revision;
    Object.assign(revised, {
      lat,
      lng,
      areaId: null,
      sightId: null,
      eateryId: null,
      hint: '',
      origin: 'traveller',
    });
  }
  return revised;
}
