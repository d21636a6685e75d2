import { z } from 'zod';

import { monthClimateSchema, placeSchema } from './place';

export const regionSchema = z.enum([
  'europe',
  'asia',
  'middle-east',
  'africa',
  'north-america',
  'latin-america',
  'oceania',
]);
export const destinationCategorySchema = z.enum(['beach', 'city', 'adventure', 'hidden-gems']);

/** The summary of a guide. Those of the full guides are bundled with the app. */
export const destinationSchema = placeSchema.extend({
  region: regionSchema,
  categories: z.array(destinationCategorySchema),
  tagline: z.string(),
  expect: z.string(),
  highlights: z.array(z.string()),
  bestMonths: z.array(z.int()),
  /** The fewest and the most nights that suit a first visit. */
  nights: z.tuple([z.int(), z.int()]),
  climate: z.array(monthClimateSchema),
});

export type Region = z.infer<typeof regionSchema>;
export type DestinationCategory = z.infer<typeof destinationCategorySchema>;
export type Destination = z.infer<typeof destinationSchema>;
