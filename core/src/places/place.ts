import { z } from 'zod';

import { pointSchema } from '../geo/point';

export const guideDepthSchema = z.enum(['full', 'short']);

export const placeIdSchema = z
  .string('Choose a destination')
  .regex(/^[\w-]{1,80}$/, 'Choose a destination');

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The state or province, which tells namesakes apart. */
  regionName: z.string().nullable(),
  country: z.string(),
  countryName: z.string(),
  ...pointSchema.shape,
  timeZone: z.string(),
  guide: guideDepthSchema.nullable(),
});

/** One month's long-run averages. */
export const monthClimateSchema = z.object({
  highC: z.number(),
  lowC: z.number(),
  rainDays: z.number(),
});

export type Place = z.infer<typeof placeSchema>;
export type MonthClimate = z.infer<typeof monthClimateSchema>;
