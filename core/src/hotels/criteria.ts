import { z } from 'zod';

import { type CalendarDate, calendarDateSchema, daysBetween } from '../time/dates';
import { MAX_ADULTS, MAX_CHILD_AGE, MAX_CHILDREN, MAX_NIGHTS } from '../trips/limits';

export const MAX_ROOMS = 8;
/** Suppliers need an age for every child, so this one is used until the real one is given. */
export const ASSUMED_CHILD_AGE = 8;
export const STAY_LENGTH_MESSAGE = `Choose between 1 and ${MAX_NIGHTS} nights`;
const ROOM_COUNT_MESSAGE = 'Each room needs an adult';

const DEFAULT_ADULTS_PER_ROOM = 2;
const DEFAULT_GUESTS_PER_ROOM = 4;

const childAgesSchema = z.array(z.int().min(0).max(MAX_CHILD_AGE)).max(MAX_CHILDREN);

export const occupancySchema = z.object({
  adults: z.int().min(1).max(MAX_ADULTS),
  childAges: childAgesSchema,
});

/** Dates and guests in the flat form of a URL's query. */
export const stayQuerySchema = z
  .object({
    in: calendarDateSchema,
    out: calendarDateSchema,
    adults: z.coerce.number<number>().int().min(1).max(MAX_ADULTS).default(DEFAULT_ADULTS_PER_ROOM),
    children: z.coerce.number<number>().int().min(0).max(MAX_CHILDREN).optional(),
    ages: z
      .string()
      .refine(
        (ages) => childAgesSchema.safeParse(parseAges(ages)).success,
        `List up to ${MAX_CHILDREN} ages from 0 to ${MAX_CHILD_AGE}, such as 4,9`,
      )
      .optional(),
    rooms: z.coerce.number<number>().int().min(1).max(MAX_ROOMS).optional(),
  })
  .refine((query) => isValidStayLength(query.in, query.out), {
    path: ['out'],
    error: STAY_LENGTH_MESSAGE,
  })
  .refine(({ adults, rooms = 1 }) => rooms <= adults, {
    path: ['rooms'],
    error: ROOM_COUNT_MESSAGE,
  });

export type Occupancy = z.infer<typeof occupancySchema>;
export type StayQuery = z.infer<typeof stayQuerySchema>;
export type StayDates = { checkIn: CalendarDate; checkOut: CalendarDate };
export type StayCriteria = StayDates & Occupancy & { roomCount: number };

export function isValidStayLength(checkIn: CalendarDate, checkOut: CalendarDate): boolean {
  const nightCount = daysBetween(checkIn, checkOut);
  return nightCount >= 1 && nightCount <= MAX_NIGHTS;
}

export function countGuests({ adults, childAges }: Occupancy): number {
  return adults + childAges.length;
}

export function hasAssumedAges({ children = 0, ages }: StayQuery): boolean {
  return children > parseAges(ages).length;
}

/** Fills in the missing ages and the room count. */
export function toStayCriteria(query: StayQuery): StayCriteria {
  const { adults, children = 0 } = query;
  const childAges = parseAges(query.ages);
  while (childAges.length < children) childAges.push(ASSUMED_CHILD_AGE);
  const roomCount = query.rooms ?? getDefaultRoomCount({ adults, childAges });
  return { checkIn: query.in, checkOut: query.out, adults, childAges, roomCount };
}

/** Distributes the guests round-robin, adults first, so that every room has an adult and sizes differ by at most 1. */
export function splitParty({
  adults,
  childAges,
  roomCount,
}: Occupancy & { roomCount: number }): Occupancy[] {
  return Array.from({ length: roomCount }, (_, roomIndex) => ({
    adults: Math.ceil((adults - roomIndex) / roomCount),
    childAges: childAges.filter(
      (_age, childIndex) => (adults + childIndex) % roomCount === roomIndex,
    ),
  }));
}

function getDefaultRoomCount(party: Occupancy): number {
  const requiredCount = Math.max(
    party.adults / DEFAULT_ADULTS_PER_ROOM,
    countGuests(party) / DEFAULT_GUESTS_PER_ROOM,
  );
  return Math.min(Math.ceil(requiredCount), party.adults, MAX_ROOMS);
}

/** An empty entry, as in "4,,9", becomes NaN and fails validation. */
export function parseAges(ages: string | undefined): number[] {
  return ages ? ages.split(',').map((age) => (age.trim() ? Number(age) : NaN)) : [];
}
