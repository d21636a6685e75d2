import { countGuests, type Occupancy } from '@daymark/core/hotels/criteria';
import type { RoomObstacle, RoomOffer } from '@daymark/core/hotels/rooms';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatPrice } from '@/lib/hotelText';
import { spoken } from '@/words/grammar';
import { hotelDetailWords as words } from '@/words/hotels';

import { HotelPhoto } from './HotelPhoto';
import { RadioMark } from './RadioMark';

const LOW_AVAILABILITY_COUNT = 2;

type Props = PropsWithChildren<{
  offer: RoomOffer;
  occupancy: Occupancy;
  obstacle: RoomObstacle | undefined;
  isSelected: boolean;
  onSelect: () => void;
}>;

export function RoomOfferCard({
  offer,
  occupancy,
  obstacle,
  isSelected,
  onSelect,
  children,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const availability = describeAvailability(offer, occupancy, obstacle);
  const [lowestRate] = offer.rates;
  const fromPrice =
    lowestRate &&
    !obstacle &&
    !isSelected &&
    words.fromPrice(formatPrice(lowestRate.price.nightly));

  return (
    <View
      className={`overflow-hidden rounded-card border-2 bg-card ${isSelected ? 'border-accent' : 'border-card'}`}
    >
      <Tappable
        role="radio"
        label={spoken(offer.name, offer.description, availability, fromPrice)}
        aria-checked={isSelected}
        disabled={obstacle !== undefined}
        className="flex-row flex-wrap items-center gap-3 p-2.5"
        onPress={onSelect}
      >
        <HotelPhoto
          photoId={offer.photoId}
          className={`rounded-xl ${isLargeText ? 'h-28 w-full' : 'h-[76px] w-[76px]'} ${obstacle ? 'opacity-40' : ''}`}
        />
        <View className="flex-1">
          <Text variant="heading" tone={obstacle ? 'secondary' : 'label'}>
            {offer.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {offer.description}
          </Text>
          <Text variant="caption" tone={obstacle ? 'meal' : 'secondary'}>
            {availability}
          </Text>
          {fromPrice && <Text variant="control">{fromPrice}</Text>}
        </View>
        {!obstacle && <RadioMark isSelected={isSelected} />}
      </Tappable>
      {children}
    </View>
  );
}

function describeAvailability(
  { bedOptions, availableCount }: RoomOffer,
  occupancy: Occupancy,
  obstacle: RoomObstacle | undefined,
): string {
  const capacity = Math.max(...bedOptions.map(({ sleeps }) => sleeps));
  if (obstacle === 'too-small') return words.tooSmall(capacity, countGuests(occupancy));
  if (obstacle === 'sold-out') return words.soldOut;
  const isLow = availableCount !== null && availableCount <= LOW_AVAILABILITY_COUNT;
  return joinDetails(words.sleeps(capacity), isLow && words.fewLeft(availableCount));
}
