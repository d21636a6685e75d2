import type { Review } from '@daymark/core/hotels/hotel';
import { joinDetails } from '@daymark/core/wording/grammar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { RowGroup } from '@/components/views/RowGroup';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { monthKeyOf } from '@/lib/calendar';
import { formatMonth } from '@/lib/format';
import { hotelDetailWords } from '@/words/hotels';

import { RatingBadge } from './RatingBadge';

const COLLAPSED_COUNT = 3;

type Props = { reviews: Review[] };

export function HotelReviews({ reviews }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  if (reviews.length === 0) return null;
  const visibleReviews = isExpanded ? reviews : reviews.slice(0, COLLAPSED_COUNT);

  return (
    <>
      <SectionHeading>{hotelDetailWords.reviews}</SectionHeading>
      <RowGroup>
        {visibleReviews.map(({ author, date, rating, text }, index) => (
          <View key={index} className={`items-start gap-3 p-3.5 ${isLargeText ? '' : 'flex-row'}`}>
            <RatingBadge rating={rating} />
            <View className={`gap-1 ${isLargeText ? 'w-full' : 'flex-1'}`}>
              <Text>{text}</Text>
              <Text variant="small" tone="secondary">
                {joinDetails(author, formatMonth(monthKeyOf(date)))}
              </Text>
            </View>
          </View>
        ))}
        {visibleReviews.length < reviews.length && (
          <TextButton label={hotelDetailWords.moreReviews} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
    </>
  );
}
