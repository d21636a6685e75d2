import type { HotelSummary } from '@daymark/core/hotels/hotel';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { hotelWords } from '@/words/hotels';

import { RatingBadge } from './RatingBadge';

type Props = { hotel: HotelSummary; variant: 'heading' | 'title' };

export function HotelHeading({ hotel, variant }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const { name, stars, areaName, rating, reviewCount } = hotel;
  const colors = useColors();
  return (
    <View className={isLargeText ? 'gap-1' : 'flex-row gap-3'}>
      <View className={`gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant={variant}>{name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {stars >= 1 && (
            <View accessible role="img" aria-label={hotelWords.stars(stars)} className="flex-row">
              {Array.from({ length: Math.floor(stars) }, (_, index) => (
                <Star key={index} size={12} color={colors.sun} fill={colors.sun} />
              ))}
            </View>
          )}
          <Text variant="caption" tone="secondary" className="shrink">
            {areaName}
          </Text>
        </View>
      </View>
      {rating !== null && (
        <View className={isLargeText ? 'flex-row items-center gap-2' : 'items-end gap-0.5'}>
          <RatingBadge rating={rating} />
          <Text variant="small" tone="secondary">
            {hotelWords.reviewCount(reviewCount)}
          </Text>
        </View>
      )}
    </View>
  );
}
