import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { hotelWords } from '@/words/hotels';

type Props = { rating: number };

export function RatingBadge({ rating }: Props): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={hotelWords.rating(rating)}
      className="min-w-9 items-center rounded-[10px] bg-accent px-1.5 py-1"
    >
      <Text variant="value" tone="onAccent">
        {rating === 10 ? rating : rating.toFixed(1)}
      </Text>
    </View>
  );
}
