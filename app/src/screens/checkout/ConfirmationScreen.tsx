import { BONUS_PLANS_A_STAY } from '@daymark/core/accounts/quota';
import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { PriceBreakdown } from '@/components/checkout/PriceBreakdown';
import { StaySummary } from '@/components/checkout/StaySummary';
import { StayTripRows } from '@/components/checkout/StayTripRows';
import { useBookedStays } from '@/components/checkout/useBookedStays';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { Screen } from '@/components/views/Screen';
import { gradients } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';
import { checkoutWords, stayWords } from '@/words/checkout';
import { commonWords } from '@/words/common';

import { StayView } from './StayScreen';

const words = stayWords.confirmation;

export function ConfirmationScreen({
  route: { params },
  navigation,
}: ScreenProps<'Confirmation'>): ReactNode {
  const stay = useBookedStays().data?.find(({ id }) => id === params.stayId);
  if (stay?.status !== 'confirmed') return <StayView stayId={params.stayId} />;

  return (
    <Screen
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            look="secondary"
            label={words.view}
            className="grow"
            onPress={() => navigation.replace('Stay', params)}
          />
          <Button label={commonWords.done} className="grow" onPress={navigation.goBack} />
        </View>
      }
    >
      <View className="overflow-hidden rounded-poster">
        <LinearGradient colors={gradients.next} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
          <View className="items-center gap-1 p-5">
            <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-onPoster/20">
              <Icon icon={Check} tone="onPoster" size={30} />
            </View>
            <Text variant="largeTitle" tone="onPoster" role="heading" className="text-center">
              {words.title}
            </Text>
            <Text variant="caption" tone="onPoster" className="text-center">
              {words.sentTo(stay.guest.email)}
            </Text>
            <Text variant="overline" tone="onPoster" className="pt-3 text-center">
              {words.number}
            </Text>
            <Text variant="title" tone="onPoster" selectable className="text-center">
              {stay.providerReservationId}
            </Text>
          </View>
        </LinearGradient>
      </View>
      <StayTripRows stay={stay} />
      <RowGroup>
        <Row icon={Gift} label={words.bonus(BONUS_PLANS_A_STAY)} detail={words.bonusDetail} />
      </RowGroup>
      <StaySummary hotel={stay.hotel} dates={stay} rooms={stay.quote.rooms} />
      <PriceBreakdown quote={stay.quote} dates={stay} totalLabel={checkoutWords.price.paid} />
    </Screen>
  );
}
