import { factTopicSchema } from '@daymark/core/chat/message';
import { dietSchema, servingSchema } from '@daymark/core/places/venue';
import { clockTimeSchema } from '@daymark/core/time/clock';
import { calendarDateSchema } from '@daymark/core/time/dates';
import { z } from 'zod';

import { anchorSchema, partOfDaySchema, sightKindSchema } from '../arguments';

const date = calendarDateSchema.optional();
const moment = { date, time: clockTimeSchema.optional(), partOfDay: partOfDaySchema.optional() };
const search = {
  ...moment,
  near: anchorSchema.optional(),
  exceptVenueIds: z.array(z.string()).optional(),
};

/** The tools that answer, and change nothing. */
export const answerCallSchema = z.discriminatedUnion('tool', [
  z.object({
    tool: z.literal('findFood'),
    /** The cuisine, dish or drink wanted, if any was named. */
    words: z.string(),
    serving: servingSchema.optional(),
    diets: z.array(dietSchema),
    price: z.enum(['cheap', 'special']).optional(),
    ...search,
  }),
  z.object({ tool: z.literal('findSights'), kind: sightKindSchema.optional(), ...search }),
  /** A pharmacy, a cash machine, a supermarket: things that no guide lists. */
  z.object({ tool: z.literal('findErrand'), words: z.string(), ...search }),
  z.object({
    tool: z.literal('aboutTrip'),
    asks: z.enum([
      'overview',
      'dates',
      'party',
      'stay',
      'bookings',
      'busiest',
      'lightest',
      'free-time',
      'walking',
      'book-ahead',
      'missing',
      'cost',
      'next',
      'day-trips',
    ]),
  }),
  z.object({
    tool: z.literal('aboutDay'),
    asks: z.enum(['schedule', 'start', 'end', 'meals', 'free-time', 'walking', 'why', 'cost']),
    ...moment,
    date: calendarDateSchema,
  }),
  z.object({
    tool: z.literal('aboutThing'),
    asks: z.enum([
      'what',
      'when',
      'how-long',
      'where',
      'hours',
      'price',
      'book-ahead',
      'children',
      'effort',
      'why',
      'before',
      'after',
    ]),
    thing: anchorSchema,
    date,
  }),
  /** How far, and by what. With no start, from wherever the plan has them just before. */
  z.object({ tool: z.literal('route'), from: anchorSchema.optional(), to: anchorSchema }),
  z.object({
    tool: z.literal('fact'),
    topic: factTopicSchema,
    /** The traveller's words, which decide what the answer leads with. */
    question: z.string(),
    /** A place other than the trip's own. */
    placeId: z.string().optional(),
    /** The code of a country other than the trip's own, when no place in it is named. */
    country: z.string().optional(),
    /** The country of a passport, plug or home that the question names. */
    fromCountry: z.string().optional(),
    date,
  }),
  z.object({ tool: z.literal('chooseDestination'), mood: z.string() }),
  z.object({
    tool: z.literal('chat'),
    is: z.enum([
      'greeting',
      'thanks',
      'goodbye',
      'identity',
      'abilities',
      'how-undo-works',
      'how-to-change-dates',
      'out-of-scope',
    ]),
  }),
]);

export type AnswerCall = z.infer<typeof answerCallSchema>;
export type CallOf<Tool extends AnswerCall['tool']> = Extract<AnswerCall, { tool: Tool }>;
