import type { StayDates } from '@daymark/core/hotels/criteria';
import type { Quote } from '@daymark/core/hotels/rates';
import { isZeroMoney } from '@daymark/core/money/money';
import { daysBetween } from '@daymark/core/time/dates';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatColumnPrice } from '@/lib/hotelText';
import { checkoutWords } from '@/words/checkout';
import { spoken } from '@/words/grammar';
import { hotelWords } from '@/words/hotels';
import { measureWords } from '@/words/measures';

const words = checkoutWords.price;

type Props = { quote: Quote; dates: StayDates; totalLabel: string };

export function PriceBreakdown({ quote, dates, totalLabel }: Props): ReactNode {
  const nights = measureWords.nights(daysBetween(dates.checkIn, dates.checkOut));
  return (
    <>
      <SectionHeading>{words.title}</SectionHeading>
      <Card className="gap-2">
        <PriceLine
          label={spoken(hotelWords.roomCount(quote.rooms.length), nights)}
          value={formatColumnPrice(quote.subtotal)}
        />
        {!isZeroMoney(quote.discount) && (
          <PriceLine
            tone="rest"
            label={words.discount(hotelWords.tierNames[quote.tier])}
            value={`−${formatColumnPrice(quote.discount)}`}
          />
        )}
        <PriceLine label={words.taxes} value={formatColumnPrice(quote.taxes)} />
        <View className="bg-separator" style={{ height: StyleSheet.hairlineWidth }} />
        <PriceLine variant="heading" label={totalLabel} value={formatColumnPrice(quote.total)} />
        {quote.dueAtHotel.map(({ label, amount }, index) => (
          <PriceLine
            key={index}
            variant="caption"
            tone="secondary"
            label={words.dueAtHotel(label)}
            value={formatColumnPrice(amount)}
          />
        ))}
      </Card>
    </>
  );
}

type PriceLineProps = Pick<ComponentProps<typeof Text>, 'variant' | 'tone'> & {
  label: string;
  value: string;
};

function PriceLine({ label, value, ...textProps }: PriceLineProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View accessible className={isLargeText ? '' : 'flex-row gap-3'}>
      <Text {...textProps} className={isLargeText ? '' : 'flex-1'}>
        {label}
      </Text>
      <Text {...textProps} className="text-right">
        {value}
      </Text>
    </View>
  );
}
