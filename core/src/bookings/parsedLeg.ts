import { z } from 'zod';

import { foldText } from '../text';
import { MS_PER_HOUR } from '../time/units';
import { type BookingInput, transportBookingSchema } from './transport';

export const MAX_CONFIRMATION_LENGTH = 100_000;

const SAME_SERVICE_MS = 6 * MS_PER_HOUR;

/** An instant, or a wall-clock time with no offset when the zone is unknown. */
const parsedTimeSchema = z.iso.datetime({ offset: true, local: true });

const foundFieldsSchema = transportBookingSchema
  .pick({ type: true, fromName: true, toName: true, departTz: true, arriveTz: true })
  .extend({
    carrier: z.string(),
    number: z.string(),
    fromCode: z.string(),
    toCode: z.string(),
    departAt: parsedTimeSchema,
    arriveAt: parsedTimeSchema,
    reference: z.string(),
  })
  .partial();

const dateReadingSchema = foundFieldsSchema
  .pick({ departAt: true, arriveAt: true })
  .extend({ date: z.iso.date() });

/** A leg read from a pasted confirmation, with only the fields that were found. */
export const parsedLegSchema = foundFieldsSchema.extend({
  /** The day of leaving, when the text gives no time for it. */
  departDate: z.iso.date().optional(),
  /** The fields that the traveller should check. */
  doubtful: z.array(foundFieldsSchema.keyof()),
  /** Both readings of a date such as 03/04/2027. The leg's own times follow the first, the likelier. */
  dateReadings: z.tuple([dateReadingSchema, dateReadingSchema]).optional(),
});

export type ParsedLeg = z.infer<typeof parsedLegSchema>;
export type LegField = ParsedLeg['doubtful'][number];
export type DateReading = z.infer<typeof dateReadingSchema>;

/** Whether two legs are one journey: the same service at about the same time, or the same departure. */
export function isSameLeg(one: Partial<BookingInput>, other: Partial<BookingInput>): boolean {
  if (one.type !== other.type || !one.departAt || !other.departAt) return false;
  const apart = Math.abs(Date.parse(one.departAt) - Date.parse(other.departAt));
  const [number, otherNumber] = [one, other].map((leg) =>
    foldText(leg.number ?? '').replaceAll(' ', ''),
  );
  return number && otherNumber ? number === otherNumber && apart < SAME_SERVICE_MS : apart === 0;
}
