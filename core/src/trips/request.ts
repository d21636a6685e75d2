import { z } from 'zod';

import { MAX_STAYS_A_TRIP, stayInputSchema } from '../bookings/stay';
import { bookingInputSchema, MAX_BOOKINGS_A_TRIP } from '../bookings/transport';
import { placeIdSchema } from '../places/place';
import { calendarDateSchema, daysBetween, monthKeySchema } from '../time/dates';
import { MAX_ADULTS, MAX_CHILDREN, MAX_NIGHTS, MAX_NIGHTS_TO_PICK, MAX_STOPS } from './limits';
import { picksSchema } from './picks';
import { preferencesSchema } from './preferences';

function wholeNumber(least: number, most: number, things: string): z.ZodInt {
  return z.int(`Choose ${least} to ${most} ${things}`).min(least).max(most);
}

const requestFieldsSchema = z.object({
  /** Makes the request safe to send twice: the same key gives the same trip. */
  requestKey: z.uuid().optional(),
  placeId: placeIdSchema,
  /** The first place gets the nights that these leave. */
  laterStops: z
    .array(z.object({ placeId: placeIdSchema, nights: wholeNumber(1, MAX_NIGHTS, 'nights') }))
    .max(MAX_STOPS - 1, `A trip has at most ${MAX_STOPS} stops`)
    .default([]),
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
  month: monthKeySchema.optional(),
  nights: wholeNumber(1, MAX_NIGHTS_TO_PICK, 'nights').optional(),
  adults: wholeNumber(1, MAX_ADULTS, 'adults'),
  children: wholeNumber(0, MAX_CHILDREN, 'children').default(0),
  bookings: z.array(bookingInputSchema).max(MAX_BOOKINGS_A_TRIP).default([]),
  stays: z.array(stayInputSchema).max(MAX_STAYS_A_TRIP).default([]),
  ...picksSchema.shape,
  ...preferencesSchema.shape,
});

export type TripRequest = z.output<typeof requestFieldsSchema>;

type Fault = [field: keyof TripRequest, message: string];

/** What the trip builder sends. The form and the server both check it with this schema. */
export const tripRequestSchema = requestFieldsSchema.superRefine((request, context) =>
  addFault(
    context,
    findDatesFault(request) ?? findStopsFault(request) ?? findPreferencesFault(request),
  ),
);

/** The fields of a request that "Pick dates for me" depends on. */
export const dateSuggestionRequestSchema = requestFieldsSchema
  .pick({ placeId: true, laterStops: true, month: true, nights: true, pickedSights: true })
  .required({ month: true, nights: true })
  .superRefine((request, context) => addFault(context, findStopsFault(request)));

export type DateSuggestionRequest = z.output<typeof dateSuggestionRequestSchema>;

function addFault(context: z.RefinementCtx, fault: Fault | undefined): void {
  if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
}

export function requestedNights({
  startDate,
  endDate,
  nights,
}: Pick<TripRequest, 'startDate' | 'endDate' | 'nights'>): number {
  return startDate && endDate ? daysBetween(startDate, endDate) : (nights ?? 0);
}

export function findDatesFault({
  startDate,
  endDate,
  month,
  nights,
}: Partial<TripRequest>): Fault | undefined {
  if (month && (startDate || endDate)) return ['month', 'Give either dates or a month, not both'];
  if (month) return nights === undefined ? ['nights', 'Choose how many nights'] : undefined;
  if (!startDate)
    return nights === undefined ? ['startDate', 'Choose your dates'] : ['month', 'Choose a month'];
  if (!endDate) return ['endDate', 'Choose the last day'];
  if (endDate < startDate) return ['endDate', 'The trip must end on or after its first day'];
  if (daysBetween(startDate, endDate) > MAX_NIGHTS)
    return ['endDate', `A trip can last up to ${MAX_NIGHTS} nights`];
  return undefined;
}

function findStopsFault(
  request: Pick<TripRequest, 'laterStops' | 'startDate' | 'endDate' | 'nights'>,
): Fault | undefined {
  const laterNights = request.laterStops.reduce((sum, { nights }) => sum + nights, 0);
  if (laterNights > 0 && laterNights >= requestedNights(request))
    return ['laterStops', 'Leave at least one night for each stop'];
  return undefined;
}

function findPreferencesFault(request: TripRequest): Fault | undefined {
  const { childAges, children, arrivalTime, departureTime } = request;
  if (childAges.length > children) return ['childAges', 'There are more ages than children'];
  const isOneDay = requestedNights(request) === 0;
  if (isOneDay && arrivalTime && departureTime && departureTime <= arrivalTime)
    return ['departureTime', 'On a one-day trip, leave later than you arrive'];
  return undefined;
}
