import type { StayQuery } from '@daymark/core/hotels/criteria';
import {
  chooseRooms,
  type ChosenRoom,
  type RoomAvailability,
  type RoomPreference,
  type RoomSelection,
  type StaySelection,
} from '@daymark/core/hotels/rooms';
import type { Money } from '@daymark/core/money/money';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { AVAILABILITY_KEY, PRICE_STALE_MS, useQuote } from '@/components/hotels/hotelQueries';
import { useApi } from '@/providers/ServicesProvider';
import { haptics } from '@/services/haptics';

type RoomSelectionState = {
  roomsQuery: UseQueryResult<RoomAvailability[]>;
  chosenRooms: (ChosenRoom | undefined)[];
  /** Undefined unless every requested room has a type that fits its guests. */
  selection: StaySelection | undefined;
  total: Money | undefined;
  handleRoomChange: (roomIndex: number, preference: RoomPreference) => void;
};

export function useRoomSelection(hotelId: string, query: StayQuery): RoomSelectionState {
  const api = useApi();
  const [preferences, setPreferences] = useState<Record<number, RoomPreference>>({});
  const roomsQuery = useQuery({
    queryKey: [AVAILABILITY_KEY, 'rooms', hotelId, query],
    queryFn: async () => (await api.listHotelRooms({ params: { id: hotelId }, query })).rooms,
    staleTime: PRICE_STALE_MS,
  });

  const requestedRooms = roomsQuery.data ?? [];
  const chosenRooms = chooseRooms(requestedRooms, preferences);
  const rooms = requestedRooms.flatMap(({ occupancy }, index): RoomSelection | [] => {
    const room = chosenRooms[index];
    return room
      ? { ...occupancy, roomId: room.offer.id, rateId: room.rate.id, bedId: room.bed.id }
      : [];
  });
  const isComplete = rooms.length > 0 && rooms.length === requestedRooms.length;
  const selection = isComplete
    ? { hotelId, checkIn: query.in, checkOut: query.out, rooms }
    : undefined;

  // The app never adds prices, so the total of several rooms is a quote from the supplier.
  const hasSeveralRooms = requestedRooms.length > 1;
  const quoteQuery = useQuote(hasSeveralRooms ? selection : undefined);
  const total = hasSeveralRooms ? quoteQuery.data?.quote.total : chosenRooms[0]?.rate.price.total;

  function handleRoomChange(roomIndex: number, preference: RoomPreference): void {
    haptics.select();
    setPreferences((current) => ({
      ...current,
      [roomIndex]: { ...current[roomIndex], ...preference },
    }));
  }

  return { roomsQuery, chosenRooms, selection, total, handleRoomChange };
}
