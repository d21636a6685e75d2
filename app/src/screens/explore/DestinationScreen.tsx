import BedDouble from 'lucide-react-native/icons/bed-double';
import Compass from 'lucide-react-native/icons/compass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TextButton } from '@/components/buttons/TextButton';
import { DestinationGuide } from '@/components/explore/DestinationGuide';
import { TopBar } from '@/components/headers/TopBar';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePlanTripTo } from '@/hooks/usePlanTripTo';
import type { ScreenProps } from '@/navigation/routes';
import { useExploreAction } from '@/navigation/useExploreAction';
import { useScreenTitle } from '@/navigation/useScreenTitle';
import { isRefusal } from '@/services/api/problem';
import { destinationWords } from '@/words/explore';
import { hotelSearchWords } from '@/words/hotels';

import { useDestination } from './useDestination';

const SKELETON_HEIGHTS = [280, 68, 160];

export function DestinationScreen({ route, navigation }: ScreenProps<'Destination'>): ReactNode {
  const isLargeText = useIsLargeText();
  const planTripTo = usePlanTripTo();
  const exploreAction = useExploreAction();
  const {
    data: destination,
    error,
    isFetching,
    refetch,
  } = useDestination(route.params.destinationId);
  useScreenTitle(destination?.name);

  if (isRefusal(error)) {
    return (
      <Screen header={<TopBar />}>
        <EmptyState {...destinationWords.missing} icon={Compass} action={exploreAction} />
      </Screen>
    );
  }

  if (!destination) {
    return (
      <Screen header={<TopBar />}>
        <ConnectionNotice
          offlineAdvice={destinationWords.offlineAdvice}
          error={error}
          onRetry={() => void refetch()}
        />
        {isFetching && <Skeleton heights={SKELETON_HEIGHTS} />}
      </Screen>
    );
  }

  return (
    <Screen
      header={<TopBar title={destination.name} />}
      footer={
        <View className={isLargeText ? '' : 'flex-row items-center gap-4 pl-1'}>
          <TextButton
            label={hotelSearchWords.title}
            icon={BedDouble}
            onPress={() => navigation.navigate('HotelSearch', { placeId: destination.id })}
          />
          <Button
            label={destinationWords.planHere}
            icon={Sparkles}
            className={isLargeText ? '' : 'flex-1'}
            onPress={() => planTripTo(destination)}
          />
        </View>
      }
    >
      <DestinationGuide destination={destination} />
    </Screen>
  );
}
