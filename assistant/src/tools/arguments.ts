import { sightCategorySchema, tagSchema } from '@daymark/core/places/venue';
import { z } from 'zod';

export const partOfDaySchema = z.enum([
  'morning',
  'midday',
  'afternoon',
  'sunset',
  'evening',
  'night',
]);

/** A kind of sight. A match has any one of the categories and any one of the tags. */
export const sightKindSchema = z.object({
  /** As the traveller put it, such as "food market". */
  words: z.string(),
  categories: z.array(sightCategorySchema),
  tags: z.array(tagSchema),
  setting: z.enum(['indoor', 'outdoor']).optional(),
  isForChildren: z.boolean().optional(),
  isFree: z.boolean().optional(),
});

/** Somewhere to measure from, search round or ask about. */
export const anchorSchema = z.discriminatedUnion('is', [
  z.object({ is: z.literal('stay') }),
  z.object({ is: z.literal('item'), itemId: z.string() }),
  z.object({ is: z.literal('venue'), venueId: z.string() }),
  /** A neighbourhood or a day trip. */
  z.object({ is: z.literal('area'), areaId: z.string() }),
  z.object({ is: z.literal('hub'), name: z.string() }),
  z.object({ is: z.literal('place'), placeId: z.string() }),
]);

export type PartOfDay = z.infer<typeof partOfDaySchema>;
export type SightKind = z.infer<typeof sightKindSchema>;
export type Anchor = z.infer<typeof anchorSchema>;
