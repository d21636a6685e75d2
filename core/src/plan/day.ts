import { z } from 'zod';

import { monthClimateSchema } from '../places/place';
import { type PlanItem, planItemSchema } from './item';

export const daySchema = z.object({
  id: z.uuid(),
  tripId: z.uuid(),
  date: z.iso.date(),
  /** The day's title, such as "Alfama and the castle". */
  summary: z.string(),
  /** Where its night is spent. */
  placeId: z.string(),
  placeName: z.string(),
  timeZone: z.string(),
  /** Sunrise and sunset in minutes since midnight: the whole day under the midnight sun, and equal in polar night. */
  daylight: z.tuple([z.number(), z.number()]),
  /** Averages for the time of year, where the place has a guide. */
  climate: monthClimateSchema.nullable(),
  /** The name of a public holiday on that date. */
  holiday: z.string().nullable(),
  items: z.array(planItemSchema),
});

export type Day = z.infer<typeof daySchema>;

/** One numbered day for each night, and a card for the day of leaving unless the trip lasts one day. */
export type Plan = { days: Day[]; departure?: Day };

export function everyDay({ days, departure }: Plan): Day[] {
  return departure ? [...days, departure] : days;
}

export function everyItem(plan: Plan): PlanItem[] {
  return everyDay(plan).flatMap((day) => day.items);
}

/** The inverse of `everyDay`. */
export function toPlan(days: Day[]): Plan {
  return days.length > 1 ? { days: days.slice(0, -1), departure: days.at(-1) } : { days };
}

export function findDay(plan: Plan, dayId: string): Day | undefined {
  return everyDay(plan).find(({ id }) => id === dayId);
}

export function findItem(plan: Plan, itemId: string): PlanItem | undefined {
  return everyItem(plan).find(({ id }) => id === itemId);
}
