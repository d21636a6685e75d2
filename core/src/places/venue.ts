import { z } from 'zod';

import { pointSchema } from '../geo/point';
import { hoursSchema } from './hours';

export const sightCategorySchema = z.enum([
  'landmark',
  'museum',
  'gallery',
  'palace',
  'castle',
  'ruins',
  'church',
  'temple',
  'mosque',
  'synagogue',
  'viewpoint',
  'park',
  'garden',
  'nature',
  'hike',
  'beach',
  'quarter',
  'square',
  'market',
  'shop',
  'zoo',
  'aquarium',
  'theme-park',
  'boat',
  'ride',
  'spa',
  'stadium',
  'show',
  'nightlife',
  'activity',
]);

/** What a sight is about, and so what a traveller can be interested in. */
export const tagSchema = z.enum([
  'art',
  'history',
  'architecture',
  'nature',
  'views',
  'food',
  'shopping',
  'nightlife',
  'music',
  'science',
  'religion',
  'beach',
  'adventure',
  'animals',
  'sport',
  'wellness',
  'local-life',
]);

export const dietSchema = z.enum(['vegetarian', 'vegan', 'gluten-free', 'halal', 'kosher']);
export const bestTimeSchema = z.enum(['morning', 'afternoon', 'sunset', 'evening']);
export const settingSchema = z.enum(['indoor', 'outdoor', 'mixed']);
export const childFitSchema = z.enum(['great', 'fine', 'dull', 'no']);
export const effortSchema = z.enum(['easy', 'moderate', 'hard']);
export const bookAheadSchema = z.enum(['no', 'advised', 'required']);
export const servingSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack', 'drinks']);

/** 0 is free, and 4 is a splurge. */
export const priceBandSchema = z.int().min(0).max(4);

const venueSourceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('wikivoyage'),
    url: z.url({ protocol: /^https$/ }),
    hasAssumedHours: z.boolean(),
  }),
  z.object({ kind: z.literal('draft') }),
]);

const venueFields = {
  id: z.string(),
  name: z.string(),
  aliases: z.array(z.string()),
  ...pointSchema.shape,
  areaId: z.string(),
  areaName: z.string(),
  hours: hoursSchema,
  price: priceBandSchema,
  bookAhead: bookAheadSchema,
  /** A few words on why to go, short enough for a row of the plan. */
  why: z.string(),
  tip: z.string().optional(),
  /** Absent for the guides that ship with Daymark. */
  source: venueSourceSchema.optional(),
};

export const sightSchema = z.object({
  kind: z.literal('sight'),
  ...venueFields,
  category: sightCategorySchema,
  tags: z.array(tagSchema),
  /** 5 is what the place is known for; 1 fills a long stay. */
  fame: z.int(),
  minutes: z.int(),
  bestTime: bestTimeSchema.optional(),
  setting: settingSchema,
  needsDaylight: z.boolean(),
  children: childFitSchema,
  effort: effortSchema,
  about: z.string(),
});

export const eaterySchema = z.object({
  kind: z.literal('eatery'),
  ...venueFields,
  cuisines: z.array(z.string()),
  serves: z.array(servingSchema),
  diets: z.array(dietSchema),
  children: childFitSchema,
});

/** Anywhere in a guide that a plan can send people. */
export const venueSchema = z.discriminatedUnion('kind', [sightSchema, eaterySchema]);

export type SightCategory = z.infer<typeof sightCategorySchema>;
export type Tag = z.infer<typeof tagSchema>;
export type Diet = z.infer<typeof dietSchema>;
export type Sight = z.infer<typeof sightSchema>;
export type Eatery = z.infer<typeof eaterySchema>;
export type Venue = z.infer<typeof venueSchema>;
