import { z } from 'zod';

import { placeIdSchema } from '../places/place';
import { daySchema } from '../plan/day';
import { planItemSchema } from '../plan/item';
import { planChangeSchema } from '../plan/proposal';
import { calendarDateSchema } from '../time/dates';
import { findDatesFault } from '../trips/request';
import { tripStopSchema } from '../trips/trip';
import { MAX_STAYS_A_TRIP, stayInputSchema } from './stay';
import { bookingInputSchema, MAX_BOOKINGS_A_TRIP, transportBookingSchema } from './transport';

export const tripDatesSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .superRefine((dates, context) => {
    const fault = findDatesFault(dates);
    if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
  });

/** A booking with a client-generated id, not yet tied to a trip. */
export const bookingDraftSchema = bookingInputSchema.safeExtend({
  id: z.uuid().toLowerCase(),
  source: transportBookingSchema.shape.source.default('typed'),
});

export const stayDraftSchema = stayInputSchema.safeExtend({ id: z.uuid().toLowerCase() });

/** Moves every night after a booking's arrival to `placeId`, by default the booking's destination. */
const relocationSchema = z.object({
  bookingId: z.uuid().toLowerCase(),
  placeId: placeIdSchema.optional(),
});

/** A change to what a plan is built around. The sender makes new ids, so it is safe to send twice. */
export const tripChangeSchema = z.object({
  /** Each is added, or replaces the trip's own of that id. */
  bookings: z.array(bookingDraftSchema).max(MAX_BOOKINGS_A_TRIP).optional(),
  stays: z.array(stayDraftSchema).max(MAX_STAYS_A_TRIP).optional(),
  /** A booking or a stay to delete. */
  removeId: z.uuid().toLowerCase().optional(),
  dates: tripDatesSchema.optional(),
  /** The stop that gets the nights added by a later `dates.endDate`. Defaults to the last stop. */
  extendedStopIndex: z.int().min(0).optional(),
  relocation: relocationSchema.optional(),
});

/** An item that a change leaves no room for, and another date that could take it. */
export const leftOutSchema = z.object({ item: planItemSchema, offer: z.iso.date().nullable() });

/** What the traveller says about such an item: take the offer, or let it go. */
export const leftOutAnswerSchema = z.object({ itemId: z.uuid(), takesOffer: z.boolean() });

export const changePreviewSchema = z.object({
  stops: z.array(tripStopSchema),
  /** The days on their new dates, before `change` is made to them. */
  plan: z.object({ days: z.array(daySchema), departure: daySchema.optional() }),
  change: planChangeSchema,
  leftOut: z.array(leftOutSchema),
});

export type BookingDraft = z.infer<typeof bookingDraftSchema>;
export type StayDraft = z.infer<typeof stayDraftSchema>;
export type Relocation = z.infer<typeof relocationSchema>;
export type TripChange = z.infer<typeof tripChangeSchema>;
export type LeftOut = z.infer<typeof leftOutSchema>;
export type LeftOutAnswer = z.infer<typeof leftOutAnswerSchema>;
export type ChangePreview = z.infer<typeof changePreviewSchema>;
