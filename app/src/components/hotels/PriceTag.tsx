import type { Price } from '@daymark/core/hotels/rates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { formatPrice } from '@/lib/hotelText';
import { spoken } from '@/words/grammar';
import { hotelWords } from '@/words/hotels';

type Props = { price: Price };

export function PriceTag({ price }: Props): ReactNode {
  return (
    <View className="ml-auto items-end">
      {price.savingPercent > 0 && (
        <Text variant="caption" tone="secondary" className="line-through">
          {formatPrice(price.standardNightly)}
        </Text>
      )}
      <View className="flex-row items-baseline gap-1">
        <Text variant="heading">{formatPrice(price.nightly)}</Text>
        <Text variant="small" tone="secondary">
          {hotelWords.perNight}
        </Text>
      </View>
      {hasDistinctTotal(price) && (
        <Text variant="caption" tone="secondary">
          {hotelWords.total(formatPrice(price.total))}
        </Text>
      )}
    </View>
  );
}

export function describePrice(price: Price): string {
  return spoken(
    `${formatPrice(price.nightly)} ${hotelWords.perNight}`,
    hasDistinctTotal(price) && hotelWords.total(formatPrice(price.total)),
  );
}

/** False for a one-night stay, whose total would repeat the nightly price. */
function hasDistinctTotal({ nightly, total }: Price): boolean {
  return nightly.amount !== total.amount;
}
