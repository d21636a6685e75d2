import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachment';
import { staySchema } from '../bookings/stay';
import { transportBookingSchema } from '../bookings/transport';
import { transportSchema } from '../geo/travel';
import { placeSchema } from '../places/place';
import { venueSchema } from '../places/venue';
import { daySchema } from '../plan/day';
import { typedText } from '../text';
import { tripInfoSchema } from './info';
import { ownSightSchema, unplacedSchema } from './picks';
import { preferencesSchema } from './preferences';

export const tripStatusSchema = z.enum(['generating', 'ready', 'failed', 'archived']);

/** The steps of a generation, in order. */
export const stageSchema = z.enum(['queued', 'choosing', 'routing', 'dining', 'checking']);

export const tripStopSchema = z.object({
  place: placeSchema,
  nights: z.int(),
  transport: transportSchema,
});

export const tripSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  title: z.string(),
  /** The first stop's id, if it has a guide. */
  destinationId: z.string().nullable(),
  placeName: z.string(),
  timeZone: z.string(),
  /** Every stop's place, in order. */
  places: z.array(placeSchema),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  /** Why these dates, when Daymark picked them. */
  datesReason: z.string().nullable(),
  adults: z.int(),
  children: z.int(),
  pickedSights: z.array(z.string()),
  status: tripStatusSchema,
  stage: stageSchema.nullable(),
  /** The latest generation failed. With the status `ready`, the plan from before it stands. */
  generationFailed: z.boolean(),
  /** Rises with every change, so that an older copy never replaces a newer one. */
  revision: z.int(),
  /** Only a phone knows this, so the server always says false. */
  cachedOffline: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const tripDetailSchema = tripSchema.extend({
  stops: z.array(tripStopSchema),
  preferences: preferencesSchema,
  ownSights: z.array(ownSightSchema),
  days: z.array(daySchema),
  departure: daySchema.optional(),
  bookings: z.array(transportBookingSchema),
  stays: z.array(staySchema),
  attachments: z.array(attachmentSchema).default([]),
  unplaced: z.array(unplacedSchema),
  /** It comes with the first plan. */
  info: tripInfoSchema.optional(),
  /** The guide's entry for each sight and place to eat in the plan, by id. */
  venues: z.record(z.string(), venueSchema),
});

export const tripTitleSchema = typedText(120).min(1, 'Give the trip a name');

export const tripUpdateSchema = z
  .object({ title: tripTitleSchema, isArchived: z.boolean() })
  .partial();

export type TripUpdate = z.infer<typeof tripUpdateSchema>;
export type TripStatus = z.infer<typeof tripStatusSchema>;
export type Stage = z.infer<typeof stageSchema>;
export type TripStop = z.infer<typeof tripStopSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type TripDetail = z.infer<typeof tripDetailSchema>;
