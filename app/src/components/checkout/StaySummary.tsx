import type { BookedHotel } from '@daymark/core/hotels/checkout';
import type { StayDates } from '@daymark/core/hotels/criteria';
import type { Quote } from '@daymark/core/hotels/rates';
import { joinDetails } from '@daymark/core/wording/grammar';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { HotelRow } from '@/components/hotels/HotelRow';
import { Text } from '@/components/text/Text';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { stayWords } from '@/words/checkout';
import { hotelWords } from '@/words/hotels';

type Props = PropsWithChildren<{ hotel: BookedHotel; dates: StayDates; rooms: Quote['rooms'] }>;

/** `children` go under the hotel's name. */
export function StaySummary({ hotel, dates, rooms, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const columns = [
    {
      label: stayWords.checkIn,
      date: dates.checkIn,
      time: stayWords.from(format.time(hotel.checkInTime)),
    },
    {
      label: stayWords.checkOut,
      date: dates.checkOut,
      time: stayWords.by(format.time(hotel.checkOutTime)),
    },
  ];
  return (
    <RowGroup>
      <HotelRow hotel={hotel}>{children}</HotelRow>
      <View className={`gap-3 px-3.5 py-3 ${isLargeText ? '' : 'flex-row'}`}>
        {columns.map(({ label, date, time }) => (
          <View key={label} className={isLargeText ? '' : 'flex-1'}>
            <Text variant="overline" tone="secondary">
              {label}
            </Text>
            <Text variant="heading" tone="accent">
              {format.dateWithWeekday(date)}
            </Text>
            <Text variant="caption" tone="secondary">
              {time}
            </Text>
          </View>
        ))}
      </View>
      {rooms.map(({ name, beds, guests, hasBreakfast }, index) => (
        <Row
          key={index}
          icon={BedDouble}
          label={name}
          detail={joinDetails(
            beds,
            hotelWords.guestCount(guests),
            hasBreakfast && hotelWords.breakfast,
          )}
        />
      ))}
    </RowGroup>
  );
}
