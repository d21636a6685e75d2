import type { TransportBooking } from '@daymark/core/bookings/transport';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CopyButton } from '@/components/buttons/CopyButton';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { bookingFormWords } from '@/words/bookings';

import { RouteSummary } from './RouteSummary';

export function TransportDetails({ booking }: { booking: TransportBooking }): ReactNode {
  return (
    <>
      <Card>
        <RouteSummary booking={booking} tone="label" />
      </Card>
      {booking.reference !== '' && (
        <Card className="flex-row flex-wrap items-center gap-x-3">
          <View className="max-w-full grow">
            <Text variant="small" tone="secondary">
              {bookingFormWords.reference}
            </Text>
            <Text variant="title" selectable>
              {booking.reference}
            </Text>
          </View>
          <CopyButton text={booking.reference} />
        </Card>
      )}
    </>
  );
}
