import { z } from 'zod';

import { calendarDateSchema } from '../time/dates';
import { instantSchema } from '../time/zones';
import {
  countGuests,
  isValidStayLength,
  MAX_ROOMS,
  type Occupancy,
  occupancySchema,
  STAY_LENGTH_MESSAGE,
} from './criteria';
import { supplierIdSchema } from './hotel';
import { priceSchema } from './rates';

const opaqueTokenSchema = z.string().min(1).max(4000);

const bedOptionSchema = z.object({
  id: opaqueTokenSchema,
  label: z.string().describe('Such as "2 single beds"'),
  sleeps: z.int().min(1),
});

const rateSchema = z.object({
  id: opaqueTokenSchema,
  price: priceSchema,
  hasBreakfast: z.boolean(),
  freeCancellationUntil: instantSchema.nullable(),
});

/** A type of room, priced for one room's occupancy. */
export const roomOfferSchema = z.object({
  id: opaqueTokenSchema,
  name: z.string(),
  description: z.string(),
  photoId: supplierIdSchema.nullable(),
  availableCount: z
    .int()
    .min(0)
    .nullable()
    .describe('Rooms of this type that are left, null if unknown'),
  bedOptions: z.array(bedOptionSchema).min(1),
  rates: z
    .array(rateSchema)
    .describe('Lowest first. Empty if the occupancy does not fit or the type is sold out'),
});

export const roomSelectionSchema = occupancySchema.extend({
  roomId: opaqueTokenSchema,
  rateId: opaqueTokenSchema,
  bedId: opaqueTokenSchema,
});

export const staySelectionSchema = z
  .object({
    hotelId: supplierIdSchema,
    checkIn: calendarDateSchema,
    checkOut: calendarDateSchema,
    rooms: z.array(roomSelectionSchema).min(1).max(MAX_ROOMS),
  })
  .refine(({ checkIn, checkOut }) => isValidStayLength(checkIn, checkOut), {
    path: ['checkOut'],
    error: STAY_LENGTH_MESSAGE,
  });

export type BedOption = z.infer<typeof bedOptionSchema>;
export type Rate = z.infer<typeof rateSchema>;
export type RoomOffer = z.infer<typeof roomOfferSchema>;
export type RoomSelection = z.infer<typeof roomSelectionSchema>;
export type StaySelection = z.infer<typeof staySelectionSchema>;

export type RoomPreference = Partial<Pick<RoomSelection, 'roomId' | 'rateId' | 'bedId'>>;
export type ChosenRoom = { offer: RoomOffer; rate: Rate; bed: BedOption };
/** One requested room: its guests, and the types of room on offer for them. */
export type RoomAvailability = { occupancy: Occupancy; offers: RoomOffer[] };
export type RoomObstacle = 'too-small' | 'sold-out';

export function listFittingBeds(
  { bedOptions }: Pick<RoomOffer, 'bedOptions'>,
  occupancy: Occupancy,
): BedOption[] {
  return bedOptions.filter(({ sleeps }) => sleeps >= countGuests(occupancy));
}

/** Returns why `offer` cannot be chosen after `earlierRooms`, or undefined if it can. */
export function findRoomObstacle(
  offer: RoomOffer,
  occupancy: Occupancy,
  earlierRooms: (ChosenRoom | undefined)[],
): RoomObstacle | undefined {
  if (listFittingBeds(offer, occupancy).length === 0) return 'too-small';
  const takenCount = earlierRooms.filter((room) => room?.offer.id === offer.id).length;
  const isSoldOut = offer.rates.length === 0 || takenCount >= (offer.availableCount ?? Infinity);
  return isSoldOut ? 'sold-out' : undefined;
}

/**
 * Chooses a type, a rate and beds for each requested room: the preferred ones where possible, and
 * otherwise the first that fit. An entry is undefined if nothing fits that room's guests.
 */
export function chooseRooms(
  rooms: RoomAvailability[],
  preferencesByIndex: Record<number, RoomPreference> = {},
): (ChosenRoom | undefined)[] {
  const chosenRooms: (ChosenRoom | undefined)[] = [];
  for (const [index, { occupancy, offers }] of rooms.entries()) {
    const { roomId, rateId, bedId } = preferencesByIndex[index] ?? {};
    const candidates = offers.filter((offer) => !findRoomObstacle(offer, occupancy, chosenRooms));
    const offer = findOrFirst(candidates, roomId);
    const rate = offer && findOrFirst(offer.rates, rateId);
    const bed = offer && findOrFirst(listFittingBeds(offer, occupancy), bedId);
    chosenRooms.push(offer && rate && bed && { offer, rate, bed });
  }
  return chosenRooms;
}

function findOrFirst<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
): Item | undefined {
  return items.find((item) => item.id === id) ?? items[0];
}
