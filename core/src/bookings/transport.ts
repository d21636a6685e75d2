import { z } from 'zod';

import { typedText } from '../text';
import { MS_PER_DAY } from '../time/units';
import { instantSchema, timeZoneSchema } from '../time/zones';

export const MAX_BOOKINGS_A_TRIP = 100;

const LONGEST_JOURNEY_MS = 366 * MS_PER_DAY;

export const transportTypeSchema = z.enum(
  ['flight', 'train', 'bus', 'ferry', 'cruise'],
  'Choose flight, train, bus, ferry or cruise',
);

const legFields = {
  type: transportTypeSchema,
  carrier: typedText(80).default(''),
  number: typedText(20).default(''),
  fromCode: typedText(10).default(''),
  fromName: typedText(90).min(1, 'Say where it leaves from'),
  toCode: typedText(10).default(''),
  toName: typedText(90).min(1, 'Say where it goes'),
  departAt: instantSchema,
  departTz: timeZoneSchema,
  arriveAt: instantSchema,
  arriveTz: timeZoneSchema,
  reference: typedText(40).default(''),
};

/** One vehicle boarded, as the traveller gives it. */
export const bookingInputSchema = z
  .object(legFields)
  .refine(({ departAt, arriveAt }) => !(Date.parse(arriveAt) <= Date.parse(departAt)), {
    path: ['arriveAt'],
    error: 'The arrival must be after the departure',
  })
  .refine(
    ({ departAt, arriveAt }) => !(Date.parse(arriveAt) - Date.parse(departAt) > LONGEST_JOURNEY_MS),
    {
      path: ['arriveAt'],
      error: 'A journey can last up to a year',
    },
  );

/** Some of a booking's fields. Those left out are not given their defaults. */
export const bookingPatchSchema = z
  .object({
    ...legFields,
    carrier: legFields.carrier.unwrap(),
    number: legFields.number.unwrap(),
    fromCode: legFields.fromCode.unwrap(),
    toCode: legFields.toCode.unwrap(),
    reference: legFields.reference.unwrap(),
  })
  .partial();

export const transportBookingSchema = z.object({
  id: z.uuid(),
  tripId: z.uuid(),
  ...legFields,
  source: z.enum(['typed', 'pasted', 'assistant']),
});

export type TransportType = z.infer<typeof transportTypeSchema>;
export type BookingInput = z.infer<typeof bookingInputSchema>;
export type TransportBooking = z.infer<typeof transportBookingSchema>;
