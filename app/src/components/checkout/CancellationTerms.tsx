import type { Quote } from '@daymark/core/hotels/rates';
import { isSameMoney } from '@daymark/core/money/money';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { Remark } from '@/components/text/Remark';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Card } from '@/components/views/Card';
import { useFormat } from '@/hooks/useFormat';
import { formatDeadline, formatPrice } from '@/lib/hotelText';
import { checkoutWords } from '@/words/checkout';

const words = checkoutWords.terms;

type Props = { quote: Quote; timeZone: string };

export function CancellationTerms({ quote: { refundWindows, total }, timeZone }: Props): ReactNode {
  const format = useFormat();
  return (
    <>
      <SectionHeading>{words.title}</SectionHeading>
      <Card className="gap-3">
        {refundWindows.map(({ until, refund }) => (
          <Remark
            key={until}
            icon={CalendarCheck}
            label={
              isSameMoney(refund, total) ? words.fullRefund : words.partRefund(formatPrice(refund))
            }
            text={words.until(formatDeadline(until, timeZone, format))}
          />
        ))}
        {refundWindows.length > 0 ? (
          <Remark icon={Ban} label={words.noRefund} text={words.afterwards} />
        ) : (
          <Remark icon={Ban} label={words.nonRefundable} text={words.nonRefundableDetail} />
        )}
      </Card>
    </>
  );
}
