import { latitudeSchema, longitudeSchema } from '@daymark/core/geo/point';
import { travelModeSchema } from '@daymark/core/geo/travel';
import { destinationCategorySchema, regionSchema } from '@daymark/core/places/destination';
import { guideDepthSchema } from '@daymark/core/places/place';
import {
  bestTimeSchema,
  bookAheadSchema,
  childFitSchema,
  dietSchema,
  effortSchema,
  priceBandSchema,
  servingSchema,
  settingSchema,
  sightCategorySchema,
  tagSchema,
} from '@daymark/core/places/venue';
import { timeZoneSchema } from '@daymark/core/time/zones';
import { countries } from 'countries-list';
import { z } from 'zod';

import { parseHours } from './parseHours';

const name = z.string().min(1).max(60);
const sentence = z.string().min(15).max(240);
const aliases = z.array(name).default([]);
const journeyMinutes = z.int().min(5).max(240);
const twelveMonths = z.array(z.number()).length(12);

const point = z.tuple([latitudeSchema, longitudeSchema]).transform(([lat, lng]) => ({ lat, lng }));

const hours = z.string().transform((text, context) => {
  try {
    return parseHours(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    context.addIssue(error.message);
    return z.NEVER;
  }
});

const venue = z.strictObject({
  name,
  id: z
    .string()
    .regex(/^[a-z0-9-]+$/)
    .optional(),
  aka: aliases,
  at: point,
  hours,
  price: priceBandSchema,
  book: bookAheadSchema.default('no'),
  kids: childFitSchema.default('fine'),
  why: z.string().min(8).max(44),
  tip: sentence.optional(),
});

const sight = venue.extend({
  is: sightCategorySchema,
  tags: z.array(tagSchema).min(1).max(4),
  fame: z.int().min(1).max(5),
  minutes: z.int().min(15).max(480).multipleOf(5),
  best: bestTimeSchema.optional(),
  setting: settingSchema,
  daylight: z.boolean().optional(),
  effort: effortSchema.default('easy'),
  everyDay: z.boolean().default(false),
  about: sentence,
});

const eatery = venue.extend({
  cuisine: z.array(z.string().regex(/^[a-z-]+$/, 'Use lower-case words such as dim-sum')).min(1),
  serves: z.array(servingSchema).min(1),
  diets: z.array(dietSchema).default([]),
});

const inArea = { area: name };

/** A guide as it is written. docs/guides.md explains each field. */
export const guideFileSchema = z.strictObject({
  name,
  aka: aliases,
  depth: guideDepthSchema,
  country: z
    .string()
    .refine((code) => Object.hasOwn(countries, code), 'Use an ISO country code such as GB'),
  region: regionSchema,
  timeZone: timeZoneSchema,
  at: point,
  categories: z.array(destinationCategorySchema).min(1),
  rhythm: z.enum(['city', 'beach', 'nature']).default('city'),
  tagline: z.string().min(8).max(40),
  expect: z.string().min(80).max(600),
  highlights: z.array(z.string().min(8).max(80)).min(3).max(6),
  bestMonths: z.array(z.int().min(1).max(12)).min(1),
  nights: z.tuple([z.int().min(1), z.int().max(21)]),
  climate: z.strictObject({ highC: twelveMonths, lowC: twelveMonths, rainDays: twelveMonths }),
  closingDays: hours.default([]),
  transport: z.strictObject({
    mode: travelModeSchema.exclude(['walk']),
    kmh: z.number().min(8).max(70),
    accessMinutes: z.int().min(5).max(30),
    advice: z.string().min(40).max(500),
    links: z.array(z.tuple([name, name, travelModeSchema, journeyMinutes])).default([]),
  }),
  areas: z
    .array(
      z.strictObject({
        name,
        aka: aliases,
        at: point,
        stay: z.boolean().default(false),
        about: sentence,
      }),
    )
    .min(1),
  hubs: z
    .array(
      z.strictObject({
        name,
        aka: aliases,
        is: z.enum(['airport', 'station', 'coach', 'port']),
        code: z
          .string()
          .regex(/^[A-Z]{3}$/)
          .optional(),
        at: point,
        by: travelModeSchema,
        minutes: journeyMinutes,
        how: sentence,
      }),
    )
    .min(1),
  dishes: z
    .array(
      z.strictObject({
        name,
        for: z.enum(['meal', 'snack', 'drink']),
        diets: z.array(dietSchema).default([]),
        about: sentence,
      }),
    )
    .min(3),
  sights: z.array(sight.extend(inArea)).min(10),
  eateries: z.array(eatery.extend(inArea)).min(3),
  dayTrips: z
    .array(
      z.strictObject({
        name,
        aka: aliases,
        at: point,
        by: travelModeSchema.exclude(['walk']),
        minutes: journeyMinutes,
        around: travelModeSchema.exclude(['walk']).default('bus'),
        how: sentence,
        about: sentence,
        sights: z.array(sight).min(1),
        eateries: z.array(eatery).default([]),
      }),
    )
    .default([]),
});

export type GuideFile = z.output<typeof guideFileSchema>;
export type WrittenSight = z.output<typeof sight>;
export type WrittenEatery = z.output<typeof eatery>;
