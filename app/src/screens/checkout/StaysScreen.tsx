import type { BookedStay } from '@daymark/core/hotels/checkout';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { StayStatusChip } from '@/components/checkout/StayStatusChip';
import { isUpcomingStay, useBookedStays } from '@/components/checkout/useBookedStays';
import { TopBar } from '@/components/headers/TopBar';
import { HotelRow } from '@/components/hotels/HotelRow';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen, useContentStyle } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import { usePhoneDate } from '@/hooks/useNow';
import { describeStayDates, formatPrice } from '@/lib/hotelText';
import type { ScreenProps } from '@/navigation/routes';
import { useShowTrips } from '@/navigation/useShowTrips';
import { stayWords as words } from '@/words/checkout';
import { spoken } from '@/words/grammar';

const SKELETON_HEIGHTS = [116, 116];

export function StaysScreen({ navigation }: ScreenProps<'Stays'>): ReactNode {
  const today = usePhoneDate();
  const showTrips = useShowTrips();
  const contentStyle = useContentStyle();
  const { data: stays = [], error, isLoading, isSuccess, refetch } = useBookedStays();
  const sections = [
    { title: words.upcoming, data: stays.filter((stay) => isUpcomingStay(stay, today)) },
    { title: words.earlier, data: stays.filter((stay) => !isUpcomingStay(stay, today)).reverse() },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen
      hasOwnScroll
      header={
        <>
          <TopBar title={words.listTitle} />
          <ConnectionNotice
            offlineAdvice={words.offlineAdvice}
            error={error}
            onRetry={() => void refetch()}
          />
        </>
      }
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <View className="grow">
            {isLoading && <Skeleton heights={SKELETON_HEIGHTS} />}
            {isSuccess && (
              <EmptyState
                {...words.empty}
                icon={BedDouble}
                action={{ label: words.empty.action, onPress: () => showTrips() }}
              />
            )}
          </View>
        }
        renderSectionHeader={({ section }) => <SectionHeading>{section.title}</SectionHeading>}
        renderItem={({ item }) => (
          <StayCard stay={item} onPress={() => navigation.navigate('Stay', { stayId: item.id })} />
        )}
      />
    </Screen>
  );
}

function StayCard({ stay, onPress }: { stay: BookedStay; onPress: () => void }): ReactNode {
  const dates = describeStayDates(stay, useFormat());
  return (
    <Tappable
      label={spoken(stay.hotelName, dates, words.statuses[stay.status])}
      className="rounded-card bg-card"
      onPress={onPress}
    >
      <HotelRow hotel={stay.hotel}>
        <Text variant="control" tone="accent">
          {dates}
        </Text>
        <View className="w-full flex-row flex-wrap items-center justify-between gap-x-2 pt-1">
          <StayStatusChip status={stay.status} />
          {stay.status === 'confirmed' && (
            <Text variant="value">{formatPrice(stay.quote.total)}</Text>
          )}
        </View>
      </HotelRow>
    </Tappable>
  );
}
