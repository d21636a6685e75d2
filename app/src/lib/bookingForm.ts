import type { LegField, ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import { bookingInputSchema, type TransportType } from '@daymark/core/bookings/transport';
import {
  type BookingDraft,
  bookingDraftSchema,
  type StayDraft,
  stayDraftSchema,
} from '@daymark/core/bookings/tripChange';
import type { ClockTime } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';
import { instantAt, wallClockAt } from '@daymark/core/time/zones';
import { z } from 'zod';

import { bookingFormWords, pasteWords } from '@/words/bookings';

import type { DateRange } from './calendar';

/** The departure or the arrival of a leg, in local time. Null fields are not filled in yet. */
export type LegEndValues = {
  name: string;
  code: string;
  date: CalendarDate | null;
  time: ClockTime | null;
  timeZone: string | null;
  /** The saved or parsed instant. It disambiguates the hour that repeats when daylight saving ends. */
  originalInstant?: string;
};

export type LegValues = Pick<
  BookingDraft,
  'id' | 'source' | 'type' | 'carrier' | 'number' | 'reference'
> & {
  departure: LegEndValues;
  arrival: LegEndValues;
  doubtfulFields: LegField[];
  /** Set until the user has chosen between the two readings of an ambiguous date. */
  dateReadings: ParsedLeg['dateReadings'] | null;
};

export type StayValues = Omit<StayDraft, 'checkIn' | 'checkOut'> & { dates: DateRange | null };

export type BookingType = TransportType | 'stay';

export type BookingFormValues = {
  mode: 'transport' | 'stay' | 'paste';
  legs: LegValues[];
  stay: StayValues;
  confirmationText: string;
};

/** The form's validated output. One of the two lists is empty. */
export type BookingFormResult = { bookings: BookingDraft[]; stays: StayDraft[] };

const { errors } = bookingFormWords;

/** The form field that shows an error in each field of `bookingDraftSchema` whose name differs. */
const LEG_ERROR_PATHS: Partial<Record<PropertyKey, string[]>> = {
  fromCode: ['departure', 'name'],
  departAt: ['departure', 'time'],
  departTz: ['departure', 'timeZone'],
  toCode: ['arrival', 'name'],
  arriveAt: ['arrival', 'time'],
  arriveTz: ['arrival', 'timeZone'],
};

/** Returns undefined if `end` is incomplete, or its time is skipped when daylight saving starts. */
export function resolveInstant(end: LegEndValues): string | undefined {
  const { date, time, timeZone, originalInstant } = end;
  if (!date || !time || !timeZone) return undefined;
  return [originalInstant, instantAt({ date, time }, timeZone)].find((instant) => {
    const local = instant === undefined ? undefined : wallClockAt(instant, timeZone);
    return local?.date === date && local.time === time;
  });
}

type ResolvedEnd = { name: string; code: string; instant: string; timeZone: string };

function createLegEndSchema(nameSchema: z.ZodString): z.ZodType<ResolvedEnd> {
  return z
    .object({
      name: nameSchema,
      code: z.string(),
      date: z.string(errors.date),
      time: z.string(errors.time),
      timeZone: z.string(errors.timeZone),
      originalInstant: z.string().optional(),
    })
    .transform((end, context) => {
      const instant = resolveInstant(end);
      if (instant) return { ...end, instant };
      context.addIssue({ code: 'custom', path: ['time'], message: errors.skippedTime });
      return z.NEVER;
    });
}

const legSchema = z
  .looseObject({
    departure: createLegEndSchema(bookingInputSchema.shape.fromName),
    arrival: createLegEndSchema(bookingInputSchema.shape.toName),
    dateReadings: z.null(pasteWords.chooseDate),
  })
  .transform(({ departure, arrival, ...fields }, context) => {
    const { data, error } = bookingDraftSchema.safeParse({
      ...fields,
      fromName: departure.name,
      fromCode: departure.code,
      departAt: departure.instant,
      departTz: departure.timeZone,
      toName: arrival.name,
      toCode: arrival.code,
      arriveAt: arrival.instant,
      arriveTz: arrival.timeZone,
    });
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: LEG_ERROR_PATHS[path[0] ?? ''] ?? path, message });
    }
    return data ?? z.NEVER;
  });

const staySchema = z
  .looseObject({
    hotelName: stayDraftSchema.shape.hotelName,
    dates: z.object({ first: z.string(), last: z.string() }, errors.nights),
  })
  .transform(({ dates, ...fields }, context) => {
    const stay = { ...fields, checkIn: dates.first, checkOut: dates.last };
    const { data, error } = stayDraftSchema.safeParse(stay);
    for (const { message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['dates'], message });
    }
    return data ?? z.NEVER;
  });

const activeFieldsSchema: z.ZodType<BookingFormResult> = z
  .discriminatedUnion('mode', [
    z.object({ mode: z.literal('transport'), legs: z.array(legSchema) }),
    z.object({ mode: z.literal('stay'), stay: staySchema }),
  ])
  .transform((form) =>
    form.mode === 'stay'
      ? { bookings: [], stays: [form.stay] }
      : { bookings: form.legs, stays: [] },
  );

/** Validates the fields of the current mode, with the server's own schemas for bookings and stays. */
export const bookingFormSchema: z.ZodType<BookingFormResult, BookingFormValues> = z.preprocess(
  (values: BookingFormValues) => values,
  activeFieldsSchema,
);
