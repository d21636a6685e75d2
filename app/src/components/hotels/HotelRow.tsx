import type { HotelSummary } from '@daymark/core/hotels/hotel';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { hotelWords } from '@/words/hotels';

import { HotelPhoto } from './HotelPhoto';

type Props = PropsWithChildren<{ hotel: HotelSummary }>;

/** A thumbnail beside the hotel's name and area. `children` are further lines. */
export function HotelRow({ hotel, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className={`gap-3 p-3 ${isLargeText ? '' : 'flex-row'}`}>
      <HotelPhoto
        photoId={hotel.photoId}
        className={`rounded-xl ${isLargeText ? 'h-28' : 'min-h-[76px] w-[84px]'}`}
      />
      <View className={`items-start justify-center gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant="heading">{hotel.name}</Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(hotel.areaName, hotel.isSandbox && hotelWords.sandbox)}
        </Text>
        {children}
      </View>
    </View>
  );
}
