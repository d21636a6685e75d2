import { z } from 'zod';

import { pointSchema } from '../geo/point';
import { destinationSchema } from '../places/destination';
import { monthClimateSchema, placeIdSchema, placeSchema } from '../places/place';
import { routeAreaSchema } from '../places/route';
import { MAX_MOOD_LENGTH, suggestionResultSchema } from '../places/suggestion';
import { sightSchema } from '../places/venue';
import { typedText } from '../text';
import { calendarDateSchema } from '../time/dates';
import type { Endpoints } from './endpoint';

const placeParamsSchema = z.object({ id: placeIdSchema });

export const placeEndpoints = {
  searchPlaces: {
    summary: 'Find a destination as people type it, best first',
    method: 'GET',
    path: '/places',
    access: 'guest',
    query: z.object({ q: typedText(200) }),
    reply: z.object({
      places: z.array(placeSchema),
      /** Present when the text names a country or region that has several guides. */
      area: routeAreaSchema.optional(),
    }),
  },
  getPlace: {
    summary: 'One place',
    method: 'GET',
    path: '/places/:id',
    access: 'guest',
    params: placeParamsSchema,
    reply: placeSchema.extend({
      climate: z.array(monthClimateSchema).optional(),
      areas: z.array(
        pointSchema.extend({
          id: z.string(),
          name: z.string(),
          about: z.string(),
          isGoodBase: z.boolean(),
        }),
      ),
      /** For a place with no guide, those with one that are within a day trip's reach. */
      nearbyGuides: z.array(placeSchema),
    }),
  },
  listSights: {
    summary: "A place's own sights, best first, with their hours on a date",
    method: 'GET',
    path: '/places/:id/sights',
    access: 'guest',
    params: placeParamsSchema,
    query: z.object({ date: calendarDateSchema.optional() }),
    reply: z.object({
      sights: z.array(
        sightSchema.extend({ open: z.array(z.tuple([z.string(), z.string()])).optional() }),
      ),
    }),
  },
  listDayTripSights: {
    summary: "The sights a day trip away from a place. A sight's area is its day trip",
    method: 'GET',
    path: '/places/:id/day-trip-sights',
    access: 'guest',
    params: placeParamsSchema,
    reply: z.object({ sights: z.array(sightSchema) }),
  },
  listDestinations: {
    summary: 'Every place with a guide',
    method: 'GET',
    path: '/destinations',
    access: 'guest',
    reply: z.object({ destinations: z.array(placeSchema) }),
  },
  getDestination: {
    summary: "The summary of a place's guide",
    method: 'GET',
    path: '/destinations/:id',
    access: 'guest',
    params: placeParamsSchema,
    reply: destinationSchema,
  },
  suggestDestinations: {
    summary: 'Help me choose: 3 to 6 destinations that suit a mood, each with a reason',
    method: 'POST',
    path: '/destinations/suggest',
    access: 'guest',
    body: z.object({
      text: typedText(MAX_MOOD_LENGTH).min(1, 'Say what kind of trip you would like'),
      units: z.enum(['metric', 'imperial']).default('metric'),
    }),
    reply: suggestionResultSchema,
  },
} as const satisfies Endpoints;
