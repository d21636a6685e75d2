import type { HotelResult } from '@daymark/core/hotels/hotel';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Chip } from '@/components/views/Chip';
import { useFormat } from '@/hooks/useFormat';
import { describeDistance, describeHotel, describeSaving } from '@/lib/hotelText';
import { spoken } from '@/words/grammar';
import { hotelWords } from '@/words/hotels';

import { HotelHeading } from './HotelHeading';
import { HotelPhoto } from './HotelPhoto';
import { IconLabel } from './IconLabel';
import { describePrice, PriceTag } from './PriceTag';

type Props = { hotel: HotelResult; onPress: () => void };

export function HotelResultCard({ hotel, onPress }: Props): ReactNode {
  const { price, planDistance, hasFreeCancellation, hasBreakfast } = hotel;
  const distance = describeDistance(hotel, useFormat());
  const saving = describeSaving(price);
  const label = spoken(
    describeHotel(hotel),
    distance,
    describePrice(price),
    saving,
    hasFreeCancellation && hotelWords.freeCancellation,
    hasBreakfast && hotelWords.breakfast,
  );

  return (
    <Tappable
      testID="hotel-result"
      label={label}
      className="overflow-hidden rounded-poster bg-card"
      onPress={onPress}
    >
      <HotelPhoto photoId={hotel.photoId} className="aspect-[2/1]" />
      <View className="absolute inset-x-3 top-3 flex-row flex-wrap justify-between gap-1.5">
        {hotel.isSandbox && <Chip tone="onPoster" label={hotelWords.sandbox} />}
        {saving && <Chip tone="onPoster" label={saving} />}
      </View>
      <View className="gap-2 p-3.5">
        <HotelHeading hotel={hotel} variant="heading" />
        <View className="flex-row flex-wrap items-end gap-x-2">
          <View className="max-w-full gap-0.5">
            <IconLabel icon={Route} tone="accent" label={distance} />
            {!!planDistance?.walkableCount && (
              <IconLabel
                icon={Footprints}
                label={hotelWords.walkable(planDistance.walkableCount, planDistance.sightCount)}
              />
            )}
            {hasFreeCancellation && (
              <IconLabel icon={Check} tone="rest" label={hotelWords.freeCancellation} />
            )}
            {hasBreakfast && <IconLabel icon={Coffee} tone="meal" label={hotelWords.breakfast} />}
          </View>
          <PriceTag price={price} />
        </View>
      </View>
    </Tappable>
  );
}
