import { hasAssumedAges, toStayCriteria } from '@daymark/core/hotels/criteria';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TopBar } from '@/components/headers/TopBar';
import { CriteriaBar } from '@/components/hotels/CriteriaBar';
import { CriteriaSheet } from '@/components/hotels/CriteriaSheet';
import { HotelAmenities } from '@/components/hotels/HotelAmenities';
import { HotelHeading } from '@/components/hotels/HotelHeading';
import { parseStayQuery, useHotel } from '@/components/hotels/hotelQueries';
import { HotelQueryFallback } from '@/components/hotels/HotelQueryFallback';
import { HotelReviews } from '@/components/hotels/HotelReviews';
import { IconLabel } from '@/components/hotels/IconLabel';
import { PhotoCarousel } from '@/components/hotels/PhotoCarousel';
import { RoomPicker } from '@/components/hotels/RoomPicker';
import { ShareButton } from '@/components/sharing/ShareButton';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Screen } from '@/components/views/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useGate } from '@/hooks/useGate';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhoneDate } from '@/hooks/useNow';
import { describeStayDates, formatPrice } from '@/lib/hotelText';
import type { ScreenProps } from '@/navigation/routes';
import { useScreenTitle } from '@/navigation/useScreenTitle';
import { hotelDetailWords as words } from '@/words/hotels';

import { useRoomSelection } from './useRoomSelection';

const HOTEL_SKELETON_HEIGHTS = [238, 190, 60];
const ROOM_SKELETON_HEIGHTS = [260, 100];

export function HotelScreen({ route: { params }, navigation }: ScreenProps<'Hotel'>): ReactNode {
  const isLargeText = useIsLargeText();
  const { hotelId, tripId } = params;
  const format = useFormat();
  const passGate = useGate();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const query = parseStayQuery(params, usePhoneDate());
  const hotelQuery = useHotel(hotelId);
  const { roomsQuery, chosenRooms, selection, total, handleRoomChange } = useRoomSelection(
    hotelId,
    query,
  );
  const hotel = hotelQuery.data;
  useScreenTitle(hotel?.name);

  const handleEdit = (): void => setIsEditing(true);

  async function handleBook(): Promise<void> {
    if (hasAssumedAges(query)) handleEdit();
    else if (await passGate({ needs: 'member', reason: 'book-hotel' }))
      navigation.navigate('Checkout', { selection, tripId });
  }

  if (!hotel) {
    return (
      <Screen header={<TopBar />}>
        <HotelQueryFallback query={hotelQuery} skeletonHeights={HOTEL_SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <TopBar title={hotel.name}>
          <ShareButton target={{ targetType: 'hotel', targetId: hotel.id }} title={hotel.name} />
        </TopBar>
      }
      footer={
        <>
          <ConnectionNotice offlineAdvice={words.offlineAdvice} />
          <View className="flex-row items-center gap-3">
            <View aria-live="polite" className="flex-1">
              {total && (
                <Text variant={isLargeText ? 'heading' : 'title'}>{formatPrice(total)}</Text>
              )}
              <Text variant="small" tone="secondary">
                {describeStayDates(toStayCriteria(query), format)}
              </Text>
            </View>
            <Button
              label={words.book}
              className={isLargeText ? '' : 'min-w-[40%]'}
              isDisabled={!selection || !isOnline}
              onPress={() => void handleBook()}
            />
          </View>
        </>
      }
    >
      <PhotoCarousel hotel={hotel} />
      <Card className="gap-2.5">
        <HotelHeading hotel={hotel} variant="title" />
        <Text>{hotel.description}</Text>
        <View className="gap-1">
          <IconLabel icon={MapPin} label={hotel.address} />
          <IconLabel
            icon={Clock}
            label={words.times(format.time(hotel.checkInTime), format.time(hotel.checkOutTime))}
          />
        </View>
      </Card>
      <CriteriaBar query={query} onEdit={handleEdit} />
      {roomsQuery.data ? (
        <RoomPicker
          rooms={roomsQuery.data}
          chosenRooms={chosenRooms}
          timeZone={hotel.timeZone}
          onChange={handleRoomChange}
          onEditCriteria={handleEdit}
        />
      ) : (
        <HotelQueryFallback query={roomsQuery} skeletonHeights={ROOM_SKELETON_HEIGHTS} />
      )}
      <HotelAmenities amenities={hotel.amenities} />
      <HotelReviews reviews={hotel.reviews} />
      {isEditing && (
        <CriteriaSheet
          query={query}
          onChange={navigation.setParams}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
