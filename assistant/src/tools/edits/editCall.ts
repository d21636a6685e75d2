import { dietSchema } from '@daymark/core/places/venue';
import { mealSchema } from '@daymark/core/plan/item';
import { clockTimeSchema } from '@daymark/core/time/clock';
import { calendarDateSchema } from '@daymark/core/time/dates';
import { z } from 'zod';

import { partOfDaySchema, sightKindSchema } from '../arguments';

const itemId = z.string();
const minutes = z.int().min(5).max(1440);
const dates = z.array(calendarDateSchema);

/** Something to put in the plan. */
const activitySchema = z.discriminatedUnion('is', [
  z.object({ is: z.literal('venue'), venueId: z.string() }),
  sightKindSchema.extend({ is: z.literal('kind') }),
  /** Somewhere to eat. `words` is the food wanted, if any was named. */
  z.object({
    is: z.literal('food'),
    words: z.string(),
    diets: z.array(dietSchema),
    price: z.enum(['cheap', 'special']).optional(),
  }),
  /** In no guide: "Cooking class", "Work call". */
  z.object({
    is: z.literal('own'),
    title: z.string().min(1).max(120),
    kind: z.enum(['sight', 'meal', 'rest']),
  }),
  z.object({ is: z.literal('anything') }),
]);

/** Whatever is left out is the planner's to choose. */
const whenSchema = z.object({
  date: calendarDateSchema.optional(),
  time: clockTimeSchema.optional(),
  partOfDay: partOfDaySchema.optional(),
  position: z.enum(['first', 'last']).optional(),
  beforeItemId: itemId.optional(),
  afterItemId: itemId.optional(),
});

const reshapingSchema = z.discriminatedUnion('is', [
  z.object({ is: z.literal('slower'), mostSights: z.int().min(0).optional() }),
  z.object({ is: z.enum(['fuller', 'different', 'rain', 'children', 'less-walking', 'cheaper']) }),
  z.object({
    is: z.enum(['late-start', 'early-start', 'early-finish', 'early-night']),
    time: clockTimeSchema.optional(),
  }),
  z.object({ is: z.literal('free'), partOfDay: partOfDaySchema.optional() }),
  z.object({ is: z.enum(['more-of', 'fewer-of', 'none-of']), kind: sightKindSchema }),
]);

/** The tools that change the plan. All the calls of one message make one proposal. */
export const editCallSchema = z.discriminatedUnion('tool', [
  z.object({
    tool: z.literal('add'),
    activity: activitySchema,
    when: whenSchema,
    minutes: minutes.optional(),
    asMeal: mealSchema.optional(),
  }),
  z.object({ tool: z.literal('swap'), itemId, activity: activitySchema }),
  z.object({ tool: z.literal('remove'), itemId }),
  /** To another day, time or position. With an empty `when`, to whichever other day suits. */
  z.object({ tool: z.literal('move'), itemId, when: whenSchema }),
  z.object({
    tool: z.literal('shift'),
    itemId,
    direction: z.enum(['earlier', 'later']),
    minutes: minutes.optional(),
  }),
  z.object({
    tool: z.literal('resize'),
    itemId,
    direction: z.enum(['longer', 'shorter', 'exactly']),
    minutes: minutes.optional(),
  }),
  z.object({ tool: z.literal('exchangeItems'), itemId, otherItemId: itemId }),
  z.object({ tool: z.literal('note'), itemId, text: z.string().min(1) }),
  z.object({ tool: z.literal('reshape'), dates, reshaping: reshapingSchema }),
  z.object({
    tool: z.literal('exchangeDays'),
    date: calendarDateSchema,
    otherDate: calendarDateSchema,
  }),
  z.object({ tool: z.literal('runLate'), minutes }),
  /** To a guide's day trip, any other place, a kind of place or, with none of them, the best one. */
  z.object({
    tool: z.literal('dayTrip'),
    dayTripId: z.string().optional(),
    placeId: z.string().optional(),
    /** The stop to set out from, on a trip with several. */
    fromPlaceId: z.string().optional(),
    kind: sightKindSchema.optional(),
    date: calendarDateSchema.optional(),
  }),
  z.object({ tool: z.literal('cancelDayTrip'), date: calendarDateSchema }),
  /** Pick what to see. With no sights, it offers the picker. */
  z.object({ tool: z.literal('planAround'), sightIds: z.array(z.string()) }),
  /** What the message's other edits must leave alone. */
  z.object({ tool: z.literal('keep'), itemIds: z.array(itemId), dates }),
]);

export type Activity = z.infer<typeof activitySchema>;
export type When = z.infer<typeof whenSchema>;
export type Reshaping = z.infer<typeof reshapingSchema>;
export type EditCall = z.infer<typeof editCallSchema>;

/** What one tool is told. */
export type Asked<Tool extends EditCall['tool']> = Omit<
  Extract<EditCall, { tool: Tool }>,
  'tool' | 'itemId'
>;
