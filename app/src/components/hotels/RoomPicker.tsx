import {
  type ChosenRoom,
  findRoomObstacle,
  type RoomAvailability,
  type RoomPreference,
} from '@daymark/core/hotels/rooms';
import { joinDetails } from '@daymark/core/wording/grammar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/components/text/SectionHeading';
import { Notice } from '@/components/views/Notice';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { hotelDetailWords as words, hotelWords } from '@/words/hotels';
import { tripsWords } from '@/words/trips';

import { RoomOfferCard } from './RoomOfferCard';
import { RoomOptions } from './RoomOptions';

type Props = {
  rooms: RoomAvailability[];
  chosenRooms: (ChosenRoom | undefined)[];
  timeZone: string;
  onChange: (roomIndex: number, preference: RoomPreference) => void;
  onEditCriteria: () => void;
};

/** Expands one requested room at a time, and summarises the choice for each of the others. */
export function RoomPicker({
  rooms,
  chosenRooms,
  timeZone,
  onChange,
  onEditCriteria,
}: Props): ReactNode {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const expandedIndex = Math.min(requestedIndex, rooms.length - 1);

  return rooms.map(({ occupancy, offers }, index) => {
    const chosenRoom = chosenRooms[index];
    const party = tripsWords.party(occupancy.adults, occupancy.childAges.length);
    const title =
      rooms.length > 1 ? joinDetails(words.roomNumber(index + 1), party) : words.chooseRoom;
    const isFullyBooked =
      offers.length > 0 && offers.every(({ availableCount }) => availableCount === 0);
    const isCollapsed = chosenRoom && index !== expandedIndex;
    return (
      <View key={index} role="group" aria-label={title} className="gap-3">
        <SectionHeading>{title}</SectionHeading>
        {!chosenRoom && (
          <Notice
            isError
            message={isFullyBooked ? words.fullyBooked : words.noFit}
            action={{ label: hotelWords.criteria.change, onPress: onEditCriteria }}
          />
        )}
        {isCollapsed ? (
          <RowGroup>
            <LinkRow
              label={chosenRoom.offer.name}
              detail={describeChoice(chosenRoom)}
              value={hotelWords.criteria.change}
              onPress={() => setRequestedIndex(index)}
            />
          </RowGroup>
        ) : (
          offers.map((offer) => (
            <RoomOfferCard
              key={offer.id}
              offer={offer}
              occupancy={occupancy}
              obstacle={findRoomObstacle(offer, occupancy, chosenRooms.slice(0, index))}
              isSelected={offer.id === chosenRoom?.offer.id}
              onSelect={() => onChange(index, { roomId: offer.id })}
            >
              {offer.id === chosenRoom?.offer.id && (
                <RoomOptions
                  room={chosenRoom}
                  occupancy={occupancy}
                  timeZone={timeZone}
                  onChange={(preference) => onChange(index, preference)}
                />
              )}
            </RoomOfferCard>
          ))
        )}
      </View>
    );
  });
}

function describeChoice({ bed, rate }: ChosenRoom): string {
  return joinDetails(
    bed.label,
    rate.hasBreakfast && hotelWords.breakfast,
    rate.freeCancellationUntil ? hotelWords.freeCancellation : words.noFreeCancellation,
  );
}
