import { dietSchema } from '@daymark/core/places/venue';
import { mealSchema } from '@daymark/core/plan/item';
import { z } from 'zod';

import { anchorSchema, partOfDaySchema, sightKindSchema } from '../../tools/arguments';

/** `item` is in the plan and `venue` is not. `outing` is a guide's day trip, and `here` one of the trip's stops. */
export const nameTypeSchema = z.enum([
  'here',
  'item',
  'outing',
  'stay',
  'hub',
  'venue',
  'area',
  'town',
]);

export const entitySchema = z.discriminatedUnion('type', [
  /** A name, with everything that bears it. */
  z.object({ type: nameTypeSchema, anchors: z.array(anchorSchema) }),
  z.object({ type: z.literal('meal'), meal: mealSchema, isEvery: z.boolean() }),
  /** "The second sight" of a day, or "the second one" of a list. The last is -1. */
  z.object({ type: z.enum(['nth', 'choice']), index: z.int() }),
  /** "The museum" is definite, and "a museum" is not. */
  z.object({ type: z.literal('kind'), kind: sightKindSchema, isDefinite: z.boolean() }),
  z.object({
    type: z.literal('day'),
    /** They may lie outside the trip. A weekday that the trip lacks has none. */
    dates: z.array(z.iso.date()),
    /** Only one of the dates is meant, as with "Tuesday" on a long trip. */
    isOneOf: z.boolean().optional(),
    /** Days from the one under discussion: 0 for "that day", 1 for "the day after". */
    offset: z.int().optional(),
  }),
  /** Without `isExact`, am or pm is still to be settled. An impossible time has no minutes. */
  z.object({ type: z.literal('time'), minutes: z.int().nullable(), isExact: z.boolean() }),
  z.object({ type: z.literal('part'), partOfDay: partOfDaySchema }),
  z.object({
    type: z.enum(['minutes', 'days', 'sights', 'money', 'stars', 'number']),
    amount: z.number(),
  }),
  z.object({ type: z.literal('diet'), diet: dietSchema }),
  z.object({ type: z.enum(['country', 'nationality']), country: z.string() }),
  /** Known by their words alone. */
  z.object({ type: z.enum(['food', 'errand', 'currency', 'month', 'code']) }),
]);

/** What the words before a mention make of it. `main` is no such word. */
export const roleSchema = z.enum([
  'main',
  'to',
  'from',
  'before',
  'after',
  'near',
  'beside',
  'instead',
  'except',
  'until',
  'by',
  'distractor',
]);

export const mentionSchema = z.intersection(
  entitySchema,
  z.object({
    words: z.string(),
    role: roleSchema,
    /** 0 in the clause that makes the request, and higher in those that only lend it something. */
    rank: z.int(),
  }),
);

export type NameType = z.infer<typeof nameTypeSchema>;
export type Entity = z.infer<typeof entitySchema>;
export type EntityType = Entity['type'];
export type Role = z.infer<typeof roleSchema>;
export type Mention<Type extends EntityType = EntityType> = z.infer<typeof mentionSchema> & {
  type: Type;
};
