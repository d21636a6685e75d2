import { placeSchema } from '@daymark/core/places/place';
import { type CalendarDate, calendarDateSchema, monthKeySchema } from '@daymark/core/time/dates';
import { tripRequestSchema } from '@daymark/core/trips/request';
import { z } from 'zod';

import { builderWords } from '@/words/builder';

import { monthKeyOf } from './calendar';

/** The builder's answers, finished or not. */
export const tripDraftSchema = z.object({
  place: placeSchema.nullable(),
  timing: z.enum(['dates', 'flexible']),
  dates: z.object({ first: calendarDateSchema, last: calendarDateSchema }).nullable(),
  month: monthKeySchema.nullable(),
  nights: z.int(),
  adults: z.int(),
  children: z.int(),
  /** Set when these very answers are sent, so that sending them again cannot make a second trip. */
  requestKey: z.uuid().optional(),
});

export type TripDraft = z.infer<typeof tripDraftSchema>;

export const EMPTY_DRAFT: TripDraft = {
  place: null,
  timing: 'dates',
  dates: null,
  month: null,
  nights: 4,
  adults: 2,
  children: 0,
};

/** Where the form shows a fault in each field of the request. */
export const DRAFT_FIELDS: Partial<Record<string, keyof TripDraft>> = {
  placeId: 'place',
  startDate: 'dates',
  endDate: 'dates',
  month: 'month',
  nights: 'nights',
  adults: 'adults',
  children: 'children',
};

export function toTripRequest(draft: TripDraft): z.input<typeof tripRequestSchema> {
  const { requestKey, place, timing, dates, month, nights, adults, children } = draft;
  const when =
    timing === 'dates'
      ? { startDate: dates?.first, endDate: dates?.last }
      : { month: month ?? undefined, nights };
  return { requestKey, placeId: place?.id ?? '', ...when, adults, children };
}

/** The server's own rules, and one more: a kept draft may have dates that are now past. */
export function finishedDraftSchema(today: CalendarDate): z.ZodType<TripDraft, TripDraft> {
  return tripDraftSchema.superRefine((draft, context) => {
    const flag = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    for (const { path, message } of tripRequestSchema.safeParse(toTripRequest(draft)).error
      ?.issues ?? []) {
      flag(DRAFT_FIELDS[String(path[0])] ?? 'place', message);
    }
    const { timing, dates, month } = draft;
    if (timing === 'dates' && dates && dates.first < today) flag('dates', builderWords.datesPassed);
    if (timing === 'flexible' && month && month < monthKeyOf(today))
      flag('month', builderWords.monthPassed);
  });
}
