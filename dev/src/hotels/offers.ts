import type { Occupancy } from '@daymark/core/hotels/criteria';
import type { Quote } from '@daymark/core/hotels/rates';
import { listFittingBeds, type RoomOffer, type RoomSelection } from '@daymark/core/hotels/rooms';
import { isSameMoney } from '@daymark/core/money/money';
import type { HotelRate } from '@daymark/server/features/hotels/supplierProtocol';

import { getPictureId } from './pictures/drawPicture';
import {
  calculatePrice,
  calculateQuote,
  listRatePlans,
  listRefundWindows,
  type PricedRoom,
  type PricedStay,
} from './pricing';
import { listRoomTypes, type RoomType } from './roomTypes';
import { createRandom } from './seededRandom';

/** One hotel on given dates. `reservedRoomIds` has one room type id for each room that is taken. */
export type Inventory = PricedStay & { reservedRoomIds: string[] };

/** Prices the cheapest rooms that take every occupancy, or returns undefined if there are none. */
export function findLowestRate(
  inventory: Inventory,
  occupancies: Occupancy[],
): HotelRate | undefined {
  const [ratePlan] = listRatePlans(inventory.hotel);
  if (!ratePlan) return undefined;
  const rooms: PricedRoom[] = [];
  for (const occupancy of occupancies) {
    const [roomType] = listBookableTypes(inventory, occupancy, rooms);
    if (!roomType) return undefined;
    rooms.push({ roomType, ratePlan, occupancy });
  }
  return {
    hotelId: inventory.hotel.content.id,
    price: calculatePrice(inventory, rooms),
    hasBreakfast: ratePlan.hasBreakfast,
    hasFreeCancellation: findFreeCancellationDeadline(inventory, rooms) !== null,
  };
}

export function listRoomOffers(inventory: Inventory, occupancy: Occupancy): RoomOffer[] {
  const { hotel } = inventory;
  const bookableTypes = listBookableTypes(inventory, occupancy, []);
  return listRoomTypes(hotel).map((roomType) => {
    const { id, name, description, scene, bedOptions } = roomType;
    const ratePlans = bookableTypes.includes(roomType) ? listRatePlans(hotel) : [];
    return {
      id,
      name,
      description,
      bedOptions,
      photoId: getPictureId(scene, createRandom(hotel.content.id + id).below(1000)),
      availableCount: countAvailableRooms(inventory, roomType, []),
      rates: ratePlans.map((ratePlan) => {
        const rooms = [{ roomType, ratePlan, occupancy }];
        return {
          id: ratePlan.id,
          price: calculatePrice(inventory, rooms),
          hasBreakfast: ratePlan.hasBreakfast,
          freeCancellationUntil: findFreeCancellationDeadline(inventory, rooms),
        };
      }),
    };
  });
}

/** Returns undefined if a selected room is unknown, sold out or too small for its guests. */
export function quoteRooms(inventory: Inventory, selections: RoomSelection[]): Quote | undefined {
  const rooms: (PricedRoom & { beds: string })[] = [];
  for (const { roomId, rateId, bedId, ...occupancy } of selections) {
    const roomType = listBookableTypes(inventory, occupancy, rooms).find(({ id }) => id === roomId);
    const ratePlan = listRatePlans(inventory.hotel).find(({ id }) => id === rateId);
    const bed = roomType && listFittingBeds(roomType, occupancy).find(({ id }) => id === bedId);
    if (!roomType || !ratePlan || !bed) return undefined;
    rooms.push({ roomType, ratePlan, occupancy, beds: bed.label });
  }
  return calculateQuote(inventory, rooms);
}

function listBookableTypes(
  inventory: Inventory,
  occupancy: Occupancy,
  chosenRooms: PricedRoom[],
): RoomType[] {
  return listRoomTypes(inventory.hotel).filter(
    (roomType) =>
      listFittingBeds(roomType, occupancy).length > 0 &&
      countAvailableRooms(inventory, roomType, chosenRooms) > 0,
  );
}

function countAvailableRooms(
  { reservedRoomIds }: Inventory,
  { id, roomCount }: RoomType,
  chosenRooms: PricedRoom[],
): number {
  const takenIds = [...reservedRoomIds, ...chosenRooms.map(({ roomType }) => roomType.id)];
  return Math.max(0, roomCount - takenIds.filter((takenId) => takenId === id).length);
}

function findFreeCancellationDeadline(stay: PricedStay, rooms: PricedRoom[]): string | null {
  const [firstWindow] = listRefundWindows(stay, rooms);
  return firstWindow && isSameMoney(firstWindow.refund, calculatePrice(stay, rooms).total)
    ? firstWindow.until
    : null;
}
