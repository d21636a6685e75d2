import { z } from 'zod';

import { dietSchema, tagSchema } from '../places/venue';
import { typedText } from '../text';
import { clockTimeSchema } from '../time/clock';
import { MAX_CHILD_AGE, MAX_CHILDREN, MAX_STOPS } from './limits';

export const paceSchema = z.enum(['relaxed', 'balanced', 'full']);
export const budgetSchema = z.enum(['low', 'medium', 'high']);

export const preferencesSchema = z.object({
  pace: paceSchema.default('balanced'),
  interests: z.array(tagSchema).max(tagSchema.options.length).default([]),
  diets: z.array(dietSchema).max(dietSchema.options.length).default([]),
  budget: budgetSchema.default('medium'),
  lessWalking: z.boolean().default(false),
  dayTrips: z.boolean().default(true),
  childAges: z.array(z.int().min(0).max(MAX_CHILD_AGE)).max(MAX_CHILDREN).default([]),
  /** The neighbourhood to stay in, for any of the stops. A stay with a position outranks it. */
  stayAreaIds: z.array(typedText(160)).max(MAX_STOPS).default([]),
  /** Roughly when they get to town on the first day, and leave it on the last. Bookings outrank both. */
  arrivalTime: clockTimeSchema.nullable().default(null),
  departureTime: clockTimeSchema.nullable().default(null),
});

export type Pace = z.infer<typeof paceSchema>;
export type Budget = z.infer<typeof budgetSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
