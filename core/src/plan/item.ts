import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../geo/point';
import { typedText } from '../text';
import {
  clockTimeSchema,
  endTimeSchema,
  MINUTES_A_DAY,
  type Span,
  toClockTime,
  toMinutes,
} from '../time/clock';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;

export const itemKindSchema = z.enum(['sight', 'meal', 'transit', 'rest', 'booking']);
export const mealSchema = z.enum(['lunch', 'dinner']);

/** What a `transit` or `rest` item is for. A journey joins two stops; an outing is a day trip's way out or back. */
export const itemRoleSchema = z.enum([
  'transfer',
  'journey',
  'outing',
  'check-in',
  'check-out',
  'bags',
  'break',
  'free',
]);

export const planItemSchema = z.object({
  id: z.uuid(),
  dayId: z.uuid(),
  kind: itemKindSchema,
  title: typedText(MAX_TITLE_LENGTH).min(1, 'Give it a name'),
  startTime: clockTimeSchema,
  /** Earlier than the start when it runs past midnight. Without one, the item takes no time. */
  endTime: endTimeSchema.nullable(),
  /** It starts in the small hours that end its day, not those that begin it. */
  afterMidnight: z.boolean(),
  placeName: typedText(MAX_TITLE_LENGTH),
  /** For travel, where it ends. */
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  areaId: typedText(160).nullable(),
  /** The traveller's own words. */
  notes: typedText(MAX_NOTES_LENGTH),
  /** Daymark's few words on why or how. */
  hint: typedText(300),
  meal: mealSchema.nullable(),
  role: itemRoleSchema.nullable(),
  dayTrip: z.boolean(),
  sightId: typedText(160).nullable(),
  eateryId: typedText(160).nullable(),
  bookingId: z.uuid().nullable(),
  /** The booking or stay that a transfer, check-in or check-out is there for. */
  servesId: z.uuid().nullable(),
  /** Re-planning never drops what the traveller added. */
  origin: z.enum(['planner', 'traveller']),
  sortOrder: z.int().min(0).max(10_000),
});

export type ItemKind = z.infer<typeof itemKindSchema>;
export type ItemRole = z.infer<typeof itemRoleSchema>;
export type Meal = z.infer<typeof mealSchema>;
export type PlanItem = z.infer<typeof planItemSchema>;
export type ItemTimes = Pick<PlanItem, 'startTime' | 'endTime' | 'afterMidnight'>;

export function createItem(
  fields: Pick<PlanItem, 'id' | 'dayId' | 'kind' | 'title' | 'startTime' | 'origin'> &
    Partial<PlanItem>,
): PlanItem {
  return {
    endTime: null,
    afterMidnight: false,
    placeName: '',
    lat: null,
    lng: null,
    areaId: null,
    notes: '',
    hint: '',
    meal: null,
    role: null,
    dayTrip: false,
    sightId: null,
    eateryId: null,
    bookingId: null,
    servesId: null,
    sortOrder: 0,
    ...fields,
  };
}

/** Minutes since the midnight that begins the item's day. */
export function startOf({ startTime, afterMidnight }: ItemTimes): number {
  return toMinutes(startTime) + (afterMidnight ? MINUTES_A_DAY : 0);
}

export function durationOf({ startTime, endTime }: ItemTimes): number {
  const minutes = toMinutes(endTime ?? startTime) - toMinutes(startTime);
  return minutes < 0 ? minutes + MINUTES_A_DAY : minutes;
}

export function endOf(item: ItemTimes): number {
  return startOf(item) + durationOf(item);
}

export function spanOf(item: ItemTimes): Span {
  return [startOf(item), endOf(item)];
}

/** The time fields of an item that fills a span. */
export function timesOf([start, end]: Span): ItemTimes {
  const endTime = end === MINUTES_A_DAY ? '24:00' : toClockTime(end);
  return {
    startTime: toClockTime(start),
    endTime: end > start ? endTime : null,
    afterMidnight: start >= MINUTES_A_DAY,
  };
}

export function isTravel({ kind }: PlanItem): boolean {
  return kind === 'transit' || kind === 'booking';
}

/** A timetable sets its time, so re-timing the day goes round it. */
export function isFixed({ kind, role }: PlanItem): boolean {
  return kind === 'booking' || role === 'transfer';
}

export function venueIdOf({ sightId, eateryId }: PlanItem): string | null {
  return sightId ?? eateryId;
}
