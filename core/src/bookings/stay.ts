import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../geo/point';
import { typedText } from '../text';
import { toMinutes } from '../time/clock';
import { type CalendarDate, calendarDateSchema } from '../time/dates';

export const MAX_STAYS_A_TRIP = 60;

const ROOMS_READY_MINUTE = toMinutes('15:00');
/** An arrival before this is a late one for the previous night. */
const LATE_ARRIVAL_END_MINUTE = toMinutes('05:00');

const stayFields = {
  hotelName: typedText(120).min(1, 'Say where you are staying'),
  checkIn: calendarDateSchema,
  checkOut: calendarDateSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
};

/** A stay that was booked elsewhere. */
export const stayInputSchema = z
  .object(stayFields)
  .refine(({ checkIn, checkOut }) => checkOut > checkIn, {
    path: ['checkOut'],
    error: 'Check-out must be after check-in',
  });

/** Some of a stay's fields. Those left out are not given their defaults. */
export const stayPatchSchema = z
  .object({ ...stayFields, lat: stayFields.lat.unwrap(), lng: stayFields.lng.unwrap() })
  .partial();

export const roomChoiceSchema = z.object({
  roomId: z.string(),
  name: z.string(),
  beds: z.string(),
  guests: z.int(),
});

export const staySchema = z.object({
  id: z.uuid(),
  tripId: z.uuid().nullable(),
  ...stayFields,
  status: z.enum(['pending', 'confirmed', 'cancelled', 'failed']),
  rooms: z.array(roomChoiceSchema),
  // The rest is null for a stay that was booked elsewhere.
  hotelId: z.string().nullable(),
  totalPrice: z.string().nullable(),
  currency: z.string().nullable(),
  providerReservationId: z.string().nullable(),
  paymentId: z.string().nullable(),
});

export type StayInput = z.infer<typeof stayInputSchema>;
export type Stay = z.infer<typeof staySchema>;

/** The fields that make a `StayInput` a `Stay`, apart from its ids. */
export const BOOKED_ELSEWHERE = {
  status: 'confirmed',
  rooms: [],
  hotelId: null,
  totalPrice: null,
  currency: null,
  providerReservationId: null,
  paymentId: null,
} satisfies Partial<Stay>;

/** The confirmed stay for the night that begins on a date. */
export function stayForNight(stays: Stay[], date: CalendarDate): Stay | undefined {
  return stays.find(
    ({ status, checkIn, checkOut }) => status === 'confirmed' && checkIn <= date && date < checkOut,
  );
}

/** False if a guest who arrives at `minuteOfDay` can expect only to leave luggage. */
export function isRoomReadyAt(minuteOfDay: number): boolean {
  return minuteOfDay >= ROOMS_READY_MINUTE || minuteOfDay < LATE_ARRIVAL_END_MINUTE;
}
