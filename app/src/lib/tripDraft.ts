import { bookingDraftSchema, stayDraftSchema } from '@daymark/core/bookings/tripChange';
import { type Place, placeSchema } from '@daymark/core/places/place';
import { type Stop, stopSchema } from '@daymark/core/places/route';
import {
  type CalendarDate,
  calendarDateSchema,
  daysBetween,
  monthKeySchema,
} from '@daymark/core/time/dates';
import { MAX_CHILDREN } from '@daymark/core/trips/limits';
import type { Picks } from '@daymark/core/trips/picks';
import { type Preferences, preferencesSchema } from '@daymark/core/trips/preferences';
import { type TripRequest, tripRequestSchema } from '@daymark/core/trips/request';
import { z } from 'zod';

import { builderWords } from '@/words/builder';

import { monthKeyOf } from './calendar';
import { selectionSchema, toPicks } from './selection';
import { limitNights, sumNights } from './stops';

/** The builder's form values, complete or not. */
export const tripDraftSchema = preferencesSchema.omit({ stayAreaIds: true }).extend({
  place: placeSchema.nullable(),
  /** The preferred nights of each. `getStops` fits them to the trip's length. */
  laterStops: z.array(stopSchema),
  timing: z.enum(['dates', 'flexible']),
  dates: z.object({ first: calendarDateSchema, last: calendarDateSchema }).nullable(),
  month: monthKeySchema.nullable(),
  /** The trip's length while it has no fixed dates. */
  nights: z.int(),
  adults: z.int(),
  children: z.int(),
  /** One entry for each possible child, so that an age survives a change of `children`. */
  childAges: z.array(z.int().nullable()),
  stayAreas: z.array(z.object({ placeId: z.string(), id: z.string(), name: z.string() })),
  selection: selectionSchema,
  bookings: z.array(bookingDraftSchema),
  stays: z.array(stayDraftSchema),
  /** The idempotency key. It is set on submit and cleared by any edit. */
  requestKey: z.uuid().optional(),
});

export type TripDraft = z.infer<typeof tripDraftSchema>;

export const EMPTY_DRAFT: TripDraft = tripDraftSchema.parse({
  place: null,
  laterStops: [],
  timing: 'dates',
  dates: null,
  month: null,
  nights: 4,
  adults: 2,
  children: 0,
  childAges: Array.from({ length: MAX_CHILDREN }, () => null),
  stayAreas: [],
  selection: { entries: [], ownSights: [] },
  bookings: [],
  stays: [],
});

/** The form field that shows the errors of each request field. */
const FORM_FIELDS: Partial<Record<string, keyof TripDraft>> = {
  placeId: 'place',
  laterStops: 'laterStops',
  startDate: 'dates',
  endDate: 'dates',
  month: 'month',
  nights: 'nights',
  adults: 'adults',
  children: 'children',
  childAges: 'children',
  departureTime: 'departureTime',
  pickedSights: 'selection',
  ownSights: 'selection',
  bookings: 'bookings',
  stays: 'bookings',
};

/** `requestPath` is dotted, as in `laterStops.0.placeId`. */
export function findFormField(requestPath: string): keyof TripDraft | undefined {
  return FORM_FIELDS[requestPath.replace(/\..*/, '')];
}

/** The draft for the next trip: the same party and preferences, and nothing else. */
export function createNextDraft(draft: TripDraft): TripDraft {
  const { adults, children, childAges, pace, interests, diets, budget, lessWalking } = draft;
  return {
    ...EMPTY_DRAFT,
    adults,
    children,
    childAges,
    pace,
    interests,
    diets,
    budget,
    lessWalking,
  };
}

export function getFixedDates({ timing, dates }: TripDraft): TripDraft['dates'] {
  return timing === 'dates' ? dates : null;
}

export function getTotalNights(draft: TripDraft): number {
  const dates = getFixedDates(draft);
  return dates ? daysBetween(dates.first, dates.last) : draft.nights;
}

/** Every stop in order. The first gets the nights that the later ones leave. */
export function getStops(draft: TripDraft): Stop[] {
  const { place, laterStops } = draft;
  if (!place) return [];
  const totalNights = getTotalNights(draft);
  if (laterStops.length === 0) return [{ place, nights: totalNights }];
  const firstStop = { place, nights: Math.max(1, totalNights - sumNights(laterStops)) };
  return limitNights([firstStop, ...laterStops], totalNights);
}

/** Each place once, even if the trip returns to it. */
export function getPlaces(draft: TripDraft): Place[] {
  return [...new Map(getStops(draft).map(({ place }) => [place.id, place])).values()];
}

export function getPicks(draft: TripDraft): Picks {
  return toPicks(draft.selection, getPlaces(draft));
}

/** Omits the areas of places that are no longer stops. */
export function getStayAreas(draft: TripDraft): TripDraft['stayAreas'] {
  return getPlaces(draft).flatMap(({ id }) =>
    draft.stayAreas.filter(({ placeId }) => placeId === id),
  );
}

function getPreferences(draft: TripDraft): Preferences {
  return preferencesSchema.parse({
    ...draft,
    childAges: draft.childAges.slice(0, draft.children).filter((age) => age !== null),
    stayAreaIds: getStayAreas(draft).map(({ id }) => id),
  });
}

export function toTripRequest(draft: TripDraft): TripRequest {
  const { requestKey, place, timing, dates, month, nights, adults, children, bookings, stays } =
    draft;
  const [, ...laterStops] = getStops(draft);
  return {
    requestKey,
    placeId: place?.id ?? '',
    laterStops: laterStops.map((stop) => ({ placeId: stop.place.id, nights: stop.nights })),
    ...(timing === 'dates'
      ? { startDate: dates?.first, endDate: dates?.last }
      : { month: month ?? undefined, nights }),
    adults,
    children,
    bookings,
    stays,
    ...getPicks(draft),
    ...getPreferences(draft),
  };
}

/** Applies the server's request schema, and also rejects dates before `today`. */
export function createSubmitSchema(today: CalendarDate): z.ZodType<TripDraft, TripDraft> {
  return z.custom<TripDraft>().superRefine((draft, context) => {
    const addError = (field: keyof TripDraft, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const issues = tripRequestSchema.safeParse(toTripRequest(draft)).error?.issues ?? [];
    for (const { path, message } of issues)
      addError(findFormField(path.join('.')) ?? 'place', message);
    const { timing, dates, month } = draft;
    if (timing === 'dates' && dates && dates.first < today)
      addError('dates', builderWords.datesPassed);
    if (timing === 'flexible' && month && month < monthKeyOf(today))
      addError('month', builderWords.monthPassed);
  });
}
