import { z } from 'zod';

import { countrySchema } from '../places/country';
import { monthClimateSchema } from '../places/place';

/** The climate, daylight and clock of one stop, on the dates spent there. */
export const stopInfoSchema = z.object({
  placeId: z.string(),
  placeName: z.string(),
  country: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  /** Long-run averages, with the rainy days of a whole month. Null where there is no guide. */
  climate: monthClimateSchema.nullable(),
  /** The averages in a few words with no figures, such as "Warm, with the odd shower". */
  outlook: z.string().nullable(),
  /** Sunrise and sunset on the first date, as a Day has them. */
  daylight: z.tuple([z.number(), z.number()]),
  /** How far its clocks are ahead of those at home on the first date. Negative when behind. */
  minutesAhead: z.int(),
});

export const packingItemSchema = z.object({
  /** The same thing has the same id on every list, so ticks outlive a change of plan. */
  id: z.string(),
  label: z.string(),
  reason: z.string().nullable(),
});

export const packingGroupSchema = z.object({
  id: z.enum(['documents', 'clothes', 'gear', 'health', 'children']),
  title: z.string(),
  items: z.array(packingItemSchema),
});

export const tripInfoSchema = z.object({
  tripId: z.uuid(),
  weather: z.string(),
  packing: z.array(z.string()),
  customs: z.array(z.string()),
  /** For the passport known when this was made. `entryFor` answers for any other. */
  visa: z.string(),
  safety: z.array(z.string()),
  /** The highest score of the trip's countries, or null if any of them has none. */
  advisoryScore: z.number().nullable(),
  generatedAt: z.string(),
  stops: z.array(stopInfoSchema),
  packingGroups: z.array(packingGroupSchema),
  /** In the order visited. */
  countries: z.array(countrySchema),
});

export type StopInfo = z.infer<typeof stopInfoSchema>;
export type PackingItem = z.infer<typeof packingItemSchema>;
export type PackingGroup = z.infer<typeof packingGroupSchema>;
export type TripInfo = z.infer<typeof tripInfoSchema>;
