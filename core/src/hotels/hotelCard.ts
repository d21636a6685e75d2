import { z } from 'zod';

import { stayQuerySchema } from './criteria';
import { hotelResultSchema } from './hotel';

/** A hotel in an Assistant reply. */
export const hotelCardSchema = hotelResultSchema.extend({
  placeId: z.string(),
  /** The dates and guests that `price` is for. */
  query: stayQuerySchema,
  /** The distance from the location that the message named. */
  anchorDistance: z.object({ name: z.string(), km: z.number() }).optional(),
});

export type HotelCard = z.infer<typeof hotelCardSchema>;
