import { calendarDateSchema } from '@daymark/core/time/dates';
import { z } from 'zod';

import { anchorSchema } from '../arguments';

/** `checkIn` and `checkOut` default to the dates of the stop that `near` resolves to. */
export const hotelCallSchema = z.object({
  tool: z.literal('findHotels'),
  near: anchorSchema.optional(),
  checkIn: calendarDateSchema.optional(),
  checkOut: calendarDateSchema.optional(),
  maxNightlyPrice: z.number().positive().optional(),
  minStars: z.int().min(1).max(5).optional(),
  sort: z.enum(['price', 'luxury', 'rating', 'distance']).optional(),
});

export type HotelCall = z.infer<typeof hotelCallSchema>;
