import type { SharedStay } from '@daymark/core/sharing/sharedContent';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { Text } from '@/components/text/Text';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { bookingWords } from '@/words/bookings';

import { BOOKING_ICONS } from './bookingIcons';

type Props = { stay: Pick<SharedStay, 'checkIn' | 'checkOut' | 'rooms'> };

export function StayDetails({ stay }: Props): ReactNode {
  const format = useFormat();
  return (
    <RowGroup>
      <Row label={bookingWords.checkIn} icon={LogIn}>
        <Text variant="value">{format.dateWithWeekday(stay.checkIn)}</Text>
      </Row>
      <Row label={bookingWords.checkOut} icon={LogOut}>
        <Text variant="value">{format.dateWithWeekday(stay.checkOut)}</Text>
      </Row>
      {stay.rooms.map(({ name, beds }, index) => (
        <Row key={index} label={name} detail={beds} icon={BOOKING_ICONS.stay} />
      ))}
    </RowGroup>
  );
}
